import type { MapModeProps } from '../map/mapModeProps.ts';

export function MarkDamageMode(_props: MapModeProps): null {
  return null;
}
