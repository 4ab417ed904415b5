import { z } from 'zod';

import { flightMissionSchema, type FlightSettings } from '@latvus/domain/records/flightMission.ts';
import type { UnitSystem } from '@latvus/domain/units/units.ts';

import { createNumberInputSchema, formatNumberInput } from '../../../utils/forms/numberInput.ts';
import { t } from '../../../i18n/i18n.ts';

export type FlightFields = FlightSettings & { name: string };
type FlightFormValues = Record<keyof FlightFields, string>;

export function createFlightFormSchema(unitSystem: UnitSystem): z.ZodType<FlightFields, FlightFormValues> {
  const { name, altitudeM, frontOverlapPct, sideOverlapPct } = flightMissionSchema.shape;
  const altitudeSchema = z.custom<number>((value) => altitudeM.safeParse(value).success, {
    error: () => t(`flights:planner.altitudeRange.${unitSystem}`),
  });
  return z.object({
    name: name.unwrap(),
    altitudeM: createNumberInputSchema(t('records:fields.altitude'), altitudeSchema, {
      quantity: 'length',
      unitSystem,
    }),
    frontOverlapPct: createNumberInputSchema(t('records:fields.frontOverlap'), frontOverlapPct),
    sideOverlapPct: createNumberInputSchema(t('records:fields.sideOverlap'), sideOverlapPct),
  });
}

export function formatFlightForm(
  { name, altitudeM, frontOverlapPct, sideOverlapPct }: FlightFields,
  unitSystem: UnitSystem,
): FlightFormValues {
  return {
    name,
    altitudeM: formatNumberInput(altitudeM, { quantity: 'length', unitSystem }),
    frontOverlapPct: formatNumberInput(frontOverlapPct),
    sideOverlapPct: formatNumberInput(sideOverlapPct),
  };
}
