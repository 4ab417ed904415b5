import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

import { LAYER_KINDS, LAYER_KIND_NAMES } from '@latvus/domain/layers/layerKinds.ts';

import { mapColors } from '../../theme/theme.ts';

/** Drawing order, from the bottom. Each slot is a hidden style layer below which overlays are inserted. */
const MAP_SLOTS = [
  'grid',
  ...[...LAYER_KIND_NAMES].sort((first, second) => LAYER_KINDS[first].zIndex - LAYER_KINDS[second].zIndex),
  'compartments',
  'highlight',
  'actions',
  'damage',
  'selection',
  'labels',
  'sketch',
  'markers',
  'position',
] as const;

export type MapSlot = (typeof MAP_SLOTS)[number];

export function getSlotLayerId(slot: MapSlot): string {
  return `slot-${slot}`;
}

export function createMapStyle(glyphsUrl: string): StyleSpecification {
  return {
    version: 8,
    glyphs: glyphsUrl,
    sources: {},
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': mapColors.background } },
      ...MAP_SLOTS.map(
        (slot) => ({ id: getSlotLayerId(slot), type: 'background', layout: { visibility: 'none' } }) as const,
      ),
    ],
  };
}
