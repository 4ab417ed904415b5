import type { MapLayer } from '../records/mapLayer.ts';
import { LAYER_KINDS, LAYER_KIND_NAMES } from './layerKinds.ts';

type DatedLayer = Pick<MapLayer, 'acquiredAt' | 'dataVersion'>;

/** Sheets of one series differ in extent by less than this factor. */
const MAX_SIMILAR_EXTENT_RATIO = 4;
/** Its pixels are about 10 m wide. A layer that ends before this zoom is a blur at the scale of a compartment. */
const MIN_DETAIL_ZOOM = 13;

/** Orders layers of one kind from the oldest scan to the newest. The map and the mean heights both prefer the last. */
export function compareLayerAge(first: DatedLayer, second: DatedLayer): number {
  // A dataVersion starts with its creation time.
  const [firstKey, secondKey] = [first, second].map((layer) => `${layer.acquiredAt ?? ''} ${layer.dataVersion}`);
  return Number(firstKey > secondKey) - Number(firstKey < secondKey);
}

function calculateExtent({ kind, bounds: [west, south, east, north] }: MapLayer): number {
  return LAYER_KINDS[kind].isOrderedByExtent ? (east - west) * (north - south) : 1;
}

/** A higher rank lies on top, whatever the extents and dates. */
function calculateDetailRank({ kind, maxZoom, tileFormat }: MapLayer): number {
  if (!LAYER_KINDS[kind].isOrderedByExtent) return 0;
  // A vector tile is drawn whole, so even a small extract covers far more than its bounds.
  return maxZoom < MIN_DETAIL_ZOOM ? maxZoom : MIN_DETAIL_ZOOM + Number(tileFormat !== 'vector');
}

function sortByExtent(layers: MapLayer[]): MapLayer[] {
  const tiers: MapLayer[][] = [];
  for (const layer of layers.sort((first, second) => calculateExtent(second) - calculateExtent(first))) {
    const tier = tiers.at(-1);
    if (tier && calculateExtent(tier[0]) <= MAX_SIMILAR_EXTENT_RATIO * calculateExtent(layer)) tier.push(layer);
    else tiers.push([layer]);
  }
  return tiers.flatMap((tier) => tier.sort(compareLayerAge));
}

/** Orders each kind's layers from the bottom: overview maps under detailed sheets, and among similar ones the newest on top. */
export function sortLayers(layers: readonly MapLayer[]): MapLayer[] {
  return LAYER_KIND_NAMES.flatMap((kind) => {
    const kindLayers = layers.filter((layer) => layer.kind === kind);
    return [...new Set(kindLayers.map(calculateDetailRank))]
      .sort((first, second) => first - second)
      .flatMap((rank) => sortByExtent(kindLayers.filter((layer) => calculateDetailRank(layer) === rank)));
  });
}

export function isOlderReplacement(
  current: Pick<MapLayer, 'acquiredAt'>,
  replacement: Pick<MapLayer, 'acquiredAt'>,
): boolean {
  return current.acquiredAt !== null && replacement.acquiredAt !== null && replacement.acquiredAt < current.acquiredAt;
}
