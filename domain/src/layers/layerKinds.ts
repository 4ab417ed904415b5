import type { LayerKind } from '../records/mapLayer.ts';

interface LayerKindDefinition {
  /** A flight's layer belongs to one property and is downloaded whole. The others belong to the team. */
  origin: 'import' | 'scan' | 'flight';
  /** A scan's tree heights, whose mean in each compartment counts in the harvest rule. */
  hasHeights: boolean;
  /** The server also sends its values as height tiles, for flight planning. */
  hasHeightTiles: boolean;
  /** A higher value is drawn on top. */
  zIndex: number;
  /** A layer that covers a much larger area lies under the others of its kind, whatever its date. */
  isOrderedByExtent: boolean;
  defaultDisplay: { isVisible: boolean; opacity: number };
}

export const LAYER_KINDS = {
  basemap: {
    origin: 'import',
    hasHeights: false,
    hasHeightTiles: false,
    zIndex: 0,
    isOrderedByExtent: true,
    defaultDisplay: { isVisible: true, opacity: 1 },
  },
  satellite: {
    origin: 'import',
    hasHeights: false,
    hasHeightTiles: false,
    zIndex: 1,
    isOrderedByExtent: true,
    defaultDisplay: { isVisible: true, opacity: 1 },
  },
  treeHeight: {
    origin: 'import',
    hasHeights: true,
    hasHeightTiles: true,
    zIndex: 4,
    isOrderedByExtent: false,
    defaultDisplay: { isVisible: false, opacity: 0.75 },
  },
  terrain: {
    origin: 'scan',
    hasHeights: false,
    hasHeightTiles: true,
    zIndex: 3,
    isOrderedByExtent: false,
    defaultDisplay: { isVisible: false, opacity: 0.75 },
  },
  orthophoto: {
    origin: 'flight',
    hasHeights: false,
    hasHeightTiles: false,
    zIndex: 2,
    isOrderedByExtent: false,
    defaultDisplay: { isVisible: true, opacity: 1 },
  },
  flightHeight: {
    origin: 'flight',
    hasHeights: false,
    hasHeightTiles: false,
    zIndex: 5,
    isOrderedByExtent: false,
    defaultDisplay: { isVisible: false, opacity: 0.75 },
  },
} as const satisfies Record<LayerKind, LayerKindDefinition>;

export type ImportedLayerKind = {
  [Kind in LayerKind]: (typeof LAYER_KINDS)[Kind]['origin'] extends 'import' ? Kind : never;
}[LayerKind];

export const LAYER_KIND_NAMES = Object.keys(LAYER_KINDS) as LayerKind[];

/** False for a kind that a newer server has added. The app stores such a layer and leaves it off the map. */
export function isKnownLayerKind(kind: string): kind is LayerKind {
  return Object.hasOwn(LAYER_KINDS, kind);
}

export function isImportedLayerKind(kind: LayerKind): kind is ImportedLayerKind {
  return LAYER_KINDS[kind].origin === 'import';
}

export function isTeamLayerKind(kind: LayerKind): boolean {
  return LAYER_KINDS[kind].origin !== 'flight';
}

export const IMPORTED_LAYER_KINDS = LAYER_KIND_NAMES.filter(isImportedLayerKind);
