import type { ComponentType } from 'react';

import type { IconName } from '../../components/Icon.tsx';
import { t } from '../../i18n/i18n.ts';
import type { MapMode } from '../../navigation/params/propertyParams.ts';
import type { MapModeProps } from '../../types/mapModeProps.ts';
import { NewActionMode } from '../actions/NewActionMode.tsx';
import { DrawCompartmentMode } from '../boundaries/DrawCompartmentMode.tsx';
import { EditBoundaryMode } from '../boundaries/EditBoundaryMode.tsx';
import { MeasureMode } from '../boundaries/MeasureMode.tsx';
import { MarkDamageMode, MarkSiteMode } from '../placement/PlacementMode.tsx';
import { RelocateMode } from '../placement/RelocateMode.tsx';
import { ReviewDamageMode } from '../damage/ReviewDamageMode.tsx';
import { HarvestFilterMode } from '../harvest/HarvestFilterMode.tsx';
import { ActionAreaMode } from '../markers/ActionAreaMode.tsx';
import { PlanFlightMode } from '../missions/PlanFlightMode.tsx';
import { GoToMode } from './GoToMode.tsx';
import { SelectMode } from './SelectMode.tsx';

/** Where the user starts a mode: in the strip below the map, from the map's tool control, or from a record's sheet. */
type ModeLauncher = 'strip' | 'control' | 'sheet';

interface MapModeDefinition {
  Component: ComponentType<MapModeProps>;
  icon: IconName;
  launcher: ModeLauncher;
}

/** In the order of display. A mode's label is the text `map:modes.<mode>`. */
export const MAP_MODES: Record<MapMode, MapModeDefinition> = {
  drawCompartment: { Component: DrawCompartmentMode, icon: 'shape-polygon-plus', launcher: 'strip' },
  editBoundary: { Component: EditBoundaryMode, icon: 'vector-square-edit', launcher: 'strip' },
  markDamage: { Component: MarkDamageMode, icon: 'map-marker-alert-outline', launcher: 'strip' },
  newAction: { Component: NewActionMode, icon: 'axe', launcher: 'strip' },
  planFlight: { Component: PlanFlightMode, icon: 'quadcopter', launcher: 'strip' },
  harvestFilter: { Component: HarvestFilterMode, icon: 'filter-check-outline', launcher: 'strip' },
  markSite: { Component: MarkSiteMode, icon: 'flag-plus-outline', launcher: 'control' },
  actionArea: { Component: ActionAreaMode, icon: 'vector-polygon', launcher: 'sheet' },
  relocate: { Component: RelocateMode, icon: 'vector-square-edit', launcher: 'sheet' },
  reviewDamage: { Component: ReviewDamageMode, icon: 'radar', launcher: 'sheet' },
  measure: { Component: MeasureMode, icon: 'ruler', launcher: 'control' },
  select: { Component: SelectMode, icon: 'checkbox-multiple-marked-outline', launcher: 'control' },
  goTo: { Component: GoToMode, icon: 'navigation-variant-outline', launcher: 'sheet' },
};

export function listModes(launcher: ModeLauncher): { mode: MapMode; icon: IconName; label: string }[] {
  return (Object.keys(MAP_MODES) as MapMode[])
    .filter((mode) => MAP_MODES[mode].launcher === launcher)
    .map((mode) => ({ mode, icon: MAP_MODES[mode].icon, label: t(`map:modes.${mode}`) }));
}
