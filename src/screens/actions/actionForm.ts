import { format } from 'date-fns/format';
import { z } from 'zod';

import { type Action, actionSchema } from '@latvus/domain/records/action.ts';
import { costSchema, type Assortment } from '@latvus/domain/records/assortment.ts';
import type { UnitSystem } from '@latvus/domain/units/units.ts';
import { setActionCompartments } from '@latvus/domain/actions/actionCoverage.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import { parseMeasurementTime } from '@latvus/domain/timber/recordMeasurement.ts';

import { createAmountInputSchema, createPriceInputSchema } from '../../utils/forms/amountInput.ts';
import { createNumberInputSchema, formatNumberInput } from '../../utils/forms/numberInput.ts';
import { t } from '../../i18n/i18n.ts';
import type { Clock } from '../../services/sync/clock.ts';
import { dateInputSchema, formatDateInput } from '../../utils/forms/dateInput.ts';
import { applyTypedTotals, createPricingFormValues } from './pricingForm.ts';

type TypedFieldName = 'plannedYear' | 'volumeM3' | 'pricePerM3' | 'cost' | 'completedAt';

export type ActionFields = Pick<Action, 'type' | 'status' | 'compartmentIds' | 'assortments' | 'note' | TypedFieldName>;
export type ActionFormValues = Omit<ActionFields, TypedFieldName> & Record<TypedFieldName, string>;

const { shape } = actionSchema;

export function formatDayInput(date: Date): string {
  return formatDateInput(format(date, 'yyyy-MM-dd'));
}

/** A past day or year means its end, and today means now. Empty text is null. */
function createCompletionInputSchema(clock: Clock): z.ZodType<string | null, string> {
  const getToday = (): string => format(clock.now(), 'yyyy-MM-dd');
  return z
    .string()
    .trim()
    .transform((text) =>
      text.replace(/^\d{4}$/, (year) => (getToday().startsWith(year) ? getToday() : `${year}-12-31`)),
    )
    .pipe(dateInputSchema)
    .refine((day) => day === null || (day >= '1900' && day <= getToday()), {
      error: () => t('actions:editor.invalidCompletion'),
    })
    .transform((day) => day && (day === getToday() ? clock.now() : parseMeasurementTime(day)).toISOString());
}

export function createActionFormSchema(
  unitSystem: UnitSystem,
  clock: Clock,
): z.ZodType<ActionFields, ActionFormValues> {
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
        assortments: z.custom<Assortment[]>((lines) => shape.assortments.safeParse(lines).success, {
          error: t('offers:assortments.invalid'),
        }),
        cost: createAmountInputSchema(t('pricing:fields.cost'), costSchema),
        completedAt: createCompletionInputSchema(clock),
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
      .transform((fields) => ({ ...fields, assortments: applyTypedTotals(fields, unitSystem) }))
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
    ...createPricingFormValues(action, unitSystem),
    completedAt: action.completedAt ? formatDayInput(new Date(action.completedAt)) : '',
  };
}

/** `action` with the form's type, status, compartments and year, and no other value, which may still be invalid. */
export function applyFormScope(action: Action, values: ActionFormValues, compartments: readonly Compartment[]): Action {
  return {
    ...setActionCompartments(action, values.compartmentIds, compartments),
    type: values.type,
    status: values.status,
    plannedYear: shape.plannedYear.safeParse(Number(values.plannedYear)).data ?? action.plannedYear,
  };
}
