import { z } from 'zod';

import { flightMissionSchema, type FlightSettings } from '@latvus/domain/records/flightMission.ts';
import type { UnitSystem } from '@latvus/domain/units/units.ts';

import { createNumberInputSchema, formatNumberInput } from '../../../utils/forms/numberInput.ts';

export type FlightFields = FlightSettings & { name: string };
type FlightFormValues = Record<keyof FlightFields, string>;

/** The whole numbers that convert to a valid altitude. */
const ALTITUDE_RANGE_LABELS: Record<UnitSystem, string> = { metric: '30 and 120 m', imperial: '99 and 393 ft' };

export function createFlightFormSchema(unitSystem: UnitSystem): z.ZodType<FlightFields, FlightFormValues> {
  const { name, altitudeM, frontOverlapPct, sideOverlapPct } = flightMissionSchema.shape;
  const altitudeSchema = z.custom<number>(
    (value) => altitudeM.safeParse(value).success,
    `Altitude must be between ${ALTITUDE_RANGE_LABELS[unitSystem]}.`,
  );
  return z.object({
    name: name.unwrap(),
    altitudeM: createNumberInputSchema('Altitude', altitudeSchema, { quantity: 'length', unitSystem }),
    frontOverlapPct: createNumberInputSchema('Front overlap', frontOverlapPct),
    sideOverlapPct: createNumberInputSchema('Side overlap', sideOverlapPct),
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
