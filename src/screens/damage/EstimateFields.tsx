import { type ReactElement, useMemo } from 'react';
import { type UseFormReturn, useFormState } from 'react-hook-form';

import { calculateCoveredVolumeM3, estimateShareM3 } from '@latvus/domain/damage/damageEstimate.ts';
import { SPECIES } from '@latvus/domain/records/compartment.ts';
import type { DamageRecord } from '@latvus/domain/records/damageRecord.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { FoldedSection } from '../../components/FoldedSection.tsx';
import { ChoiceField } from '../../components/forms/ChoiceField.tsx';
import { FieldRow } from '../../components/forms/FieldRow.tsx';
import { NumberField } from '../../components/forms/TextField.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectPlanRecords } from '../../store/planning/timberSelectors.ts';
import { describeEstimate } from '../../utils/damageTexts.ts';
import { formatNumberInput } from '../../utils/forms/numberInput.ts';
import {
  createEstimateShape,
  type DamageFields,
  type DamageFormValues,
  type EstimateField,
} from './damageFormSchema.ts';

interface EstimateFieldsProps {
  form: UseFormReturn<DamageFormValues, unknown, DamageFields>;
  damage: DamageRecord;
}

/** The volume is typed, or follows from a percentage or from stems. Each way empties the fields of the others. */
export function EstimateFields({ form, damage }: EstimateFieldsProps): ReactElement {
  const { control } = form;
  const { unitSystem, formatQuantity, getUnitLabel } = useUnits();
  const { errors, isSubmitted } = useFormState({ control });
  const plan = useAppSelector((state) => selectPlanRecords(state, damage.propertyId));
  const coveredM3 = useMemo(() => calculateCoveredVolumeM3(damage, plan), [damage, plan]);
  const standingM3 = coveredM3 ?? estimateShareM3(damage, 100, plan);

  const readNumber = (name: EstimateField): number | null =>
    createEstimateShape(unitSystem)[name].safeParse(form.getValues(name)).data ?? null;

  function clearFields(...names: EstimateField[]): void {
    for (const name of names) form.setValue(name, '');
    if (isSubmitted) void form.trigger(names);
  }

  function setVolume(volumeM3: number | null): void {
    form.setValue('damagedVolumeM3', formatNumberInput(volumeM3, { quantity: 'volume', unitSystem }), {
      shouldValidate: isSubmitted,
    });
  }

  function applyShare(): void {
    const damagedPct = readNumber('damagedPct');
    setVolume(damagedPct === null ? null : estimateShareM3(damage, damagedPct, plan));
    clearFields('stemCount', 'stemVolumeM3');
  }

  function applyStems(): void {
    const [stemCount, stemVolumeM3] = [readNumber('stemCount'), readNumber('stemVolumeM3')];
    setVolume(stemCount === null || stemVolumeM3 === null ? null : stemCount * stemVolumeM3);
    clearFields('damagedPct');
  }

  function applyCoveredVolume(): void {
    form.setValue('damagedPct', '100');
    applyShare();
  }

  return (
    <>
      <NumberField
        control={control}
        name="damagedVolumeM3"
        label={t('damage:volume')}
        unit={getUnitLabel('volume')}
        onChangeText={() => clearFields('damagedPct', 'stemCount', 'stemVolumeM3')}
      />
      {coveredM3 !== null && (
        <InlineMessage
          tone="information"
          message={t('damage:coveredVolume', { volume: formatQuantity(coveredM3, 'volume') })}
        >
          <AppButton
            label={t('damage:form.use')}
            accessibilityLabel={t('damage:form.useVolume')}
            variant="text"
            onPress={applyCoveredVolume}
          />
        </InlineMessage>
      )}
      <FoldedSection
        title={t('damage:estimate.title')}
        isInitiallyOpen={describeEstimate(damage, unitSystem) !== ''}
        hasError={Boolean(errors.damagedPct ?? errors.stemCount ?? errors.stemVolumeM3)}
      >
        <ChoiceField
          isOptional
          control={control}
          name="species"
          label={t('damage:estimate.species')}
          options={SPECIES.filter((value) => value !== 'mixed').map((value) => ({
            value,
            label: t(`records:species.${value}`),
          }))}
        />
        {standingM3 !== null && (
          <NumberField
            control={control}
            name="damagedPct"
            label={t('records:fields.damagedShare')}
            unit="%"
            hint={t(coveredM3 === null ? 'damage:estimate.standHint' : 'damage:estimate.areaHint', {
              volume: formatQuantity(standingM3, 'volume'),
            })}
            onChangeText={applyShare}
          />
        )}
        <FieldRow>
          <NumberField
            control={control}
            name="stemCount"
            label={t('records:fields.stemCount')}
            inputMode="numeric"
            onChangeText={applyStems}
          />
          <NumberField
            control={control}
            name="stemVolumeM3"
            label={t('records:fields.stemVolume')}
            unit={getUnitLabel('volume')}
            onChangeText={applyStems}
          />
        </FieldRow>
      </FoldedSection>
    </>
  );
}
