import type { z } from 'zod';

import { type DamageRecord, damageRecordSchema } from '@latvus/domain/records/damageRecord.ts';
import type { UnitSystem } from '@latvus/domain/units/units.ts';

import { t } from '../../i18n/i18n.ts';
import { createNumberInputSchema, formatNumberInput } from '../../utils/forms/numberInput.ts';

export type EstimateField = 'damagedVolumeM3' | 'damagedPct' | 'stemCount' | 'stemVolumeM3';
export type DamageFields = Pick<DamageRecord, 'type' | 'severity' | 'species' | 'photoKeys' | 'note' | EstimateField>;
export type DamageFormValues = Omit<DamageFields, EstimateField> & Record<EstimateField, string>;

const { shape } = damageRecordSchema;

export function createEstimateShape(unitSystem: UnitSystem): Record<EstimateField, z.ZodType<number | null, string>> {
  const volumeUnit = { quantity: 'volume', unitSystem } as const;
  return {
    damagedVolumeM3: createNumberInputSchema(t('damage:volume'), shape.damagedVolumeM3, volumeUnit),
    damagedPct: createNumberInputSchema(t('records:fields.damagedShare'), shape.damagedPct),
    stemCount: createNumberInputSchema(t('records:fields.stemCount'), shape.stemCount),
    stemVolumeM3: createNumberInputSchema(t('records:fields.stemVolume'), shape.stemVolumeM3, volumeUnit),
  };
}

export function createDamageFormSchema(unitSystem: UnitSystem): z.ZodType<DamageFields, DamageFormValues> {
  const stemError = { error: t('damage:estimate.incompleteStems') };
  return damageRecordSchema
    .pick({ type: true, severity: true })
    .extend({
      ...createEstimateShape(unitSystem),
      species: shape.species.unwrap(),
      photoKeys: shape.photoKeys.unwrap(),
      note: shape.note.unwrap(),
    })
    .refine(({ stemCount, stemVolumeM3 }) => stemCount === null || stemVolumeM3 !== null, {
      ...stemError,
      path: ['stemVolumeM3'],
    })
    .refine(({ stemCount, stemVolumeM3 }) => stemCount !== null || stemVolumeM3 === null, {
      ...stemError,
      path: ['stemCount'],
    });
}

export function createDamageFormValues(damage: DamageRecord, unitSystem: UnitSystem): DamageFormValues {
  const { type, severity, species, photoKeys, note } = damage;
  const volumeUnit = { quantity: 'volume', unitSystem } as const;
  return {
    type,
    severity,
    species,
    photoKeys,
    note,
    damagedVolumeM3: formatNumberInput(damage.damagedVolumeM3, volumeUnit),
    damagedPct: formatNumberInput(damage.damagedPct),
    stemCount: formatNumberInput(damage.stemCount),
    stemVolumeM3: formatNumberInput(damage.stemVolumeM3, volumeUnit),
  };
}
