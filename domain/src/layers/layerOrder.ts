import type { MapLayer } from '../records/mapLayer.ts';

type DatedLayer = Pick<MapLayer, 'acquiredAt' | 'dataVersion'>;

/** Orders layers of one kind from the oldest scan to the newest. The map and the mean heights both prefer the last. */
export function compareLayerAge(first: DatedLayer, second: DatedLayer): number {
  // A dataVersion starts with its creation time.
  const [firstKey, secondKey] = [first, second].map((layer) => `${layer.acquiredAt ?? ''} ${layer.dataVersion}`);
  return Number(firstKey > secondKey) - Number(firstKey < secondKey);
}
