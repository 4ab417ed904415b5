import type { ReactElement } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';

import { hasSinglePrice, summarizeAssortments } from '@latvus/domain/pricing/assortments.ts';
import {
  ASSORTMENT_KINDS,
  getAssortmentKey,
  pricingShape,
  type Assortment,
} from '@latvus/domain/records/assortment.ts';
import { isSilviculture } from '@latvus/domain/records/priceList.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { FoldedSection } from '../../components/FoldedSection.tsx';
import { FieldRow } from '../../components/forms/FieldRow.tsx';
import { NumberField } from '../../components/forms/TextField.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { createPriceInputSchema, createVolumeInputSchema } from '../../utils/forms/amountInput.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import type { ActionFormValues } from './actionForm.ts';
import { AssortmentCard } from './AssortmentCard.tsx';
import { applyTypedTotals, createPricingFormValues } from './pricingForm.ts';

interface PricingFieldsProps<Output> {
  form: UseFormReturn<ActionFormValues, unknown, Output>;
  volumeLabel: string;
}

/** The volume and price of a cutting with its assortments and cost folded away, or the cost of silviculture. */
export function PricingFields<Output>({ form, volumeLabel }: PricingFieldsProps<Output>): ReactElement {
  const { control } = form;
  const { unitSystem, currency, getUnitLabel } = useUnits();
  const { requestChoice } = useFeedback();
  const { errors, isSubmitted } = useFormState({ control });
  const [type, formLines, volumeText, priceText, costText] = useWatch({
    control,
    name: ['type', 'assortments', 'volumeM3', 'pricePerM3', 'cost'],
  });
  const totals = {
    volumeM3: createVolumeInputSchema(unitSystem).safeParse(volumeText).data,
    pricePerM3: createPriceInputSchema(unitSystem).safeParse(priceText).data,
  };
  const areLinesValid = (assortments: Assortment[]): boolean => pricingShape.assortments.safeParse(assortments).success;
  const lines = areLinesValid(formLines)
    ? applyTypedTotals({ assortments: formLines, ...totals }, unitSystem)
    : formLines;
  const isCostFirst = isSilviculture(type);

  function changeLines(assortments: Assortment[]): void {
    form.setValue('assortments', assortments, { shouldValidate: isSubmitted });
    if (assortments.length === 0 || !areLinesValid(assortments)) return;
    const texts = createPricingFormValues({ ...summarizeAssortments(assortments), cost: 0 }, unitSystem);
    for (const name of ['volumeM3', 'pricePerM3'] as const)
      form.setValue(name, texts[name], { shouldValidate: isSubmitted });
  }

  async function addLine(): Promise<void> {
    const kinds = ASSORTMENT_KINDS.filter((kind) => !lines.map(getAssortmentKey).includes(getAssortmentKey(kind)));
    const key = await requestChoice({
      title: t('offers:assortments.add'),
      choices: kinds.map(getAssortmentKey).map((value) => ({ value, label: t(`pricing:timber.${value}`) })),
    });
    const kind = kinds.find((candidate) => getAssortmentKey(candidate) === key);
    // The first line takes over the totals, which would otherwise be lost.
    const { volumeM3 = 0, pricePerM3 = 0 } = lines.length === 0 ? totals : {};
    if (kind) changeLines([...lines, { ...kind, volumeM3, pricePerM3 }]);
  }

  const totalFields = (
    <FieldRow>
      <NumberField control={control} name="volumeM3" label={volumeLabel} unit={getUnitLabel('volume')} />
      <NumberField
        control={control}
        name="pricePerM3"
        label={t('actions:priceWithUnit', { unit: getUnitLabel('pricePerVolume') })}
        unit={currency}
        hint={hasSinglePrice({ assortments: lines }) ? undefined : t('offers:assortments.meanPrice')}
      />
    </FieldRow>
  );
  const costField = (
    <NumberField control={control} name="cost" label={t('offers:cost')} unit={currency} hint={t('offers:costHint')} />
  );
  return (
    <>
      {isCostFirst ? costField : totalFields}
      <FoldedSection
        key={String(isCostFirst)}
        title={t(isCostFirst ? 'offers:assortments.income' : 'offers:assortments.title')}
        summary={joinDetails(
          lines.length > 0 && t('offers:assortments.count', { count: lines.length }),
          !isCostFirst && costText !== '' && `${costText} ${currency}`,
        )}
        isInitiallyOpen={isCostFirst && Boolean(totals.volumeM3 || totals.pricePerM3)}
        hasError={Boolean(errors.assortments || (isCostFirst ? errors.volumeM3 || errors.pricePerM3 : errors.cost))}
      >
        {isCostFirst && totalFields}
        {lines.map((line) => (
          <AssortmentCard
            key={getAssortmentKey(line)}
            assortment={line}
            onChange={(changed) => changeLines(lines.flatMap((other) => (other === line ? (changed ?? []) : other)))}
          />
        ))}
        {errors.assortments && <InlineMessage tone="error" message={t('offers:assortments.invalid')} />}
        {lines.length < ASSORTMENT_KINDS.length && (
          <AppButton label={t('offers:assortments.add')} variant="secondary" icon="plus" onPress={addLine} />
        )}
        {!isCostFirst && costField}
      </FoldedSection>
    </>
  );
}
