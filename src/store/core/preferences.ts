import { z } from 'zod';

import type { UnitSystem } from '@latvus/domain/units/units.ts';

import type { MapCamera } from '../../types/mapView.ts';
import { COMPARTMENT_COLORINGS, type CompartmentColoring } from '../../utils/map/compartmentColors.ts';
import { defineStoredValue } from './storedValues.ts';

export const unitSystemPreference = defineStoredValue<UnitSystem>(
  'unitSystem',
  'metric',
  z.enum(['metric', 'imperial']),
);
export const lastCameraPreference = defineStoredValue<MapCamera | null>(
  'lastCamera',
  null,
  z.object({ center: z.array(z.number()).min(2), zoom: z.number() }),
);
export const compartmentColoringPreference = defineStoredValue<CompartmentColoring>(
  'compartmentColoring',
  'none',
  z.enum(COMPARTMENT_COLORINGS),
);
/** A layer that is not listed is visible. */
export const featureVisibilityPreference = defineStoredValue<Partial<Record<string, boolean>>>('featureVisibility', {
  compartments: true,
  damage: true,
  actions: true,
});
