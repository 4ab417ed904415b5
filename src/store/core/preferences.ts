import type { UnitSystem } from '@latvus/domain/units/units.ts';

import type { MapCamera } from '../../types/mapView.ts';
import type { CompartmentColoring } from '../../utils/map/compartmentColors.ts';
import { defineStoredValue } from './storedValues.ts';

export const unitSystemPreference = defineStoredValue<UnitSystem>('unitSystem', 'metric');
export const lastCameraPreference = defineStoredValue<MapCamera | null>('lastCamera', null);
export const compartmentColoringPreference = defineStoredValue<CompartmentColoring>('compartmentColoring', 'none');
export const featureVisibilityPreference = defineStoredValue('featureVisibility', {
  compartments: true,
  damage: true,
  actions: true,
});
