import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { NIL } from 'uuid';

import { createRecord } from '@latvus/domain/records/createRecord.ts';
import { PRICED_TYPES, COST_KEYS } from '@latvus/domain/records/priceList.ts';
import { splitIntoBatches } from '@latvus/domain/utils/splitIntoBatches.ts';

import { AppText } from '../../components/AppText.tsx';
import { EditingHint } from '../../components/EditingHint.tsx';
import { FoldedSection } from '../../components/FoldedSection.tsx';
import { DraftNotice } from '../../components/forms/DraftNotice.tsx';
import { FieldRow } from '../../components/forms/FieldRow.tsx';
import { SubmitButton } from '../../components/forms/SubmitButton.tsx';
import { NumberField, TextField } from '../../components/forms/TextField.tsx';
import { Screen } from '../../components/Screen.tsx';
import { SectionTitle } from '../../components/SectionTitle.tsx';
import { useDraftForm } from '../../hooks/forms/useDraftForm.ts';
import { useClock } from '../../hooks/useClock.ts';
import { useEditingHint } from '../../hooks/useEditingHint.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { formatWorkName } from '../../utils/formatActionSummary.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectTeam } from '../../store/core/sessionSelectors.ts';
import { selectPriceList } from '../../store/planning/planSelectors.ts';
import { savePriceList } from '../../store/planning/pricingThunks.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import {
  createPriceListFormSchema,
  createPriceListFormValues,
  getAmountFieldName,
  nestAmountFields,
  PRICE_KEY_ROWS,
  QUANTITY_BY_FIELD,
} from './priceListForm.ts';

export function PriceListScreen({ navigation }: ScreenProps<'PriceList'>): ReactElement {
  const dispatch = useAppDispatch();
  const clock = useClock();
  const { showMessage } = useFeedback();
  const { unitSystem, currency, getUnitLabel } = useUnits();
  const teamId = useAppSelector((state) => selectTeam(state)?.id ?? NIL);
  const priceList =
    useAppSelector(selectPriceList) ?? createRecord('priceList', { id: teamId, updatedAt: clock.now().toISOString() });
  const { form, draft, applyChanges } = useDraftForm({
    schema: createPriceListFormSchema(unitSystem),
    recordValues: createPriceListFormValues(priceList, unitSystem),
    changeId: priceList.changeId,
    quantityByField: QUANTITY_BY_FIELD,
    draftKey: `priceList/${teamId}`,
    draftTitle: t('navigation:titles.PriceList'),
  });
  const { control } = form;
  const errorNames = Object.keys(useFormState({ control }).errors);
  useEditingHint('priceList', priceList.changeId && teamId);

  async function submitPriceList(fields: Record<string, unknown>): Promise<void> {
    await dispatch(savePriceList(nestAmountFields(applyChanges(priceList, fields))));
    await draft.clearDraft();
    navigation.goBack();
    showMessage(t('offers:priceList.saved'));
  }

  return (
    <Screen footer={<SubmitButton form={form} label={t('common:save')} onSubmit={submitPriceList} />}>
      <DraftNotice draft={draft} />
      <EditingHint recordId={teamId} />
      <AppText variant="secondary">{t('offers:priceList.hint')}</AppText>
      {PRICED_TYPES.map((type, index) => (
        <FoldedSection
          key={type}
          title={t(`records:actionTypes.${type}`)}
          summary={joinDetails(
            `${currency} ${getUnitLabel('pricePerVolume')}`,
            t('offers:priceList.priceCount', { count: Object.keys(priceList[`${type}Prices`]).length }),
          )}
          isInitiallyOpen={index === 0}
          hasError={errorNames.some((name) => name.startsWith(type))}
        >
          {PRICE_KEY_ROWS.map((keys) => (
            <FieldRow key={keys[0]}>
              {keys.map((key) => (
                <NumberField
                  key={key}
                  control={control}
                  name={getAmountFieldName(`${type}Prices`, key)}
                  label={t(`pricing:timber.${key}`)}
                  unit={currency}
                />
              ))}
            </FieldRow>
          ))}
        </FoldedSection>
      ))}
      <SectionTitle>{t('offers:priceList.costs', { unit: getUnitLabel('pricePerArea') })}</SectionTitle>
      {splitIntoBatches(COST_KEYS, 2).map((keys) => (
        <FieldRow key={keys[0]}>
          {keys.map((key) => (
            <NumberField
              key={key}
              control={control}
              name={getAmountFieldName('costsPerHa', key)}
              label={formatWorkName(key)}
              unit={currency}
            />
          ))}
        </FieldRow>
      ))}
      <SectionTitle>{t('offers:priceList.offers')}</SectionTitle>
      <NumberField control={control} name="vatPct" label={t('pricing:fields.vat')} unit="%" />
      <TextField
        control={control}
        name="companyDetails"
        label={t('offers:priceList.companyDetails')}
        hint={t('offers:priceList.companyDetailsHint')}
        multiline
      />
      <TextField control={control} name="defaultTerms" label={t('offers:priceList.defaultTerms')} multiline />
    </Screen>
  );
}
