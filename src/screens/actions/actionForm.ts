import type { z } from 'zod';

import { type Action, actionSchema } from '@latvus/domain/records/action.ts';
import type { UnitSystem } from '@latvus/domain/units/units.ts';

import { createNumberInputSchema, formatNumberInput } from '../../utils/forms/numberInput.ts';
import { t } from '../../i18n/i18n.ts';

type NumberFieldName = 'plannedYear' | 'volumeM3' | 'pricePerM3';

export type ActionFields = Pick<Action, 'type' | 'status' | 'compartmentIds' | 'note' | NumberFieldName>;
export type ActionFormValues = Omit<ActionFields, NumberFieldName> & Record<NumberFieldName, string>;

const { shape } = actionSchema;

/** An empty price is 0. */
export function createPriceInputSchema(unitSystem: UnitSystem): z.ZodType<number, string> {
  const priceSchema = shape.pricePerM3.nullable().transform((price) => price ?? 0);
  return createNumberInputSchema(t('actions:price'), priceSchema, { quantity: 'pricePerVolume', unitSystem });
}

export function formatPriceInput(pricePerM3: number | undefined, unitSystem: UnitSystem): string {
  return formatNumberInput(pricePerM3 || null, { quantity: 'pricePerVolume', unitSystem });
}

export function formatVolumeInput(volumeM3: number, unitSystem: UnitSystem): string {
  return formatNumberInput(volumeM3, { quantity: 'volume', unitSystem });
}

export function createActionFormSchema(unitSystem: UnitSystem): z.ZodType<ActionFields, ActionFormValues> {
  return (
    actionSchema
      .pick({ type: true })
      .extend({
        status: shape.status.unwrap(),
        compartmentIds: shape.compartmentIds.unwrap(),
        note: shape.note.unwrap(),
        plannedYear: createNumberInputSchema(t('actions:editor.plannedYear'), shape.plannedYear),
        volumeM3: createNumberInputSchema(t('common:volume'), shape.volumeM3, { quantity: 'volume', unitSystem }),
        pricePerM3: createPriceInputSchema(unitSystem),
      })
      // Windfall on a road, for example, lies in no compartment.
      .refine(
        ({ type, status, compartmentIds }) =>
          compartmentIds.length > 0 || type === 'salvageCutting' || type === 'other' || status === 'cancelled',
        {
          path: ['compartmentIds'],
          error: t('actions:editor.compartmentRequired'),
        },
      )
  );
}

export function createActionFormValues(action: ActionFields, unitSystem: UnitSystem): ActionFormValues {
  const { type, status, compartmentIds, note } = action;
  return {
    type,
    status,
    compartmentIds,
    note,
    plannedYear: formatNumberInput(action.plannedYear),
    volumeM3: formatVolumeInput(action.volumeM3, unitSystem),
    pricePerM3: formatPriceInput(action.pricePerM3, unitSystem),
  };
}
