import type { ComponentType } from 'react';

import type { MapMode } from '../../navigation/params/propertyParams.ts';
import { NewActionMode } from '../actions/NewActionMode.tsx';
import { DrawCompartmentMode } from '../boundaries/DrawCompartmentMode.tsx';
import { EditBoundaryMode } from '../boundaries/EditBoundaryMode.tsx';
import { MeasureMode } from '../boundaries/MeasureMode.tsx';
import { MarkDamageMode } from '../damage/MarkDamageMode.tsx';
import { HarvestFilterMode } from '../harvest/HarvestFilterMode.tsx';
import { PlanFlightMode } from '../missions/PlanFlightMode.tsx';
import type { MapModeProps } from '../../types/mapModeProps.ts';

export const MODE_COMPONENTS: Record<MapMode, ComponentType<MapModeProps>> = {
  drawCompartment: DrawCompartmentMode,
  editBoundary: EditBoundaryMode,
  markDamage: MarkDamageMode,
  newAction: NewActionMode,
  planFlight: PlanFlightMode,
  harvestFilter: HarvestFilterMode,
  measure: MeasureMode,
};
