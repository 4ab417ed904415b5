import type { Position } from 'geojson';

/** Five decimals resolve about one metre. */
export function formatPosition([longitude, latitude]: Position): string {
  return `${Math.abs(latitude).toFixed(5)}° ${latitude < 0 ? 'S' : 'N'}, ${Math.abs(longitude).toFixed(5)}° ${longitude < 0 ? 'W' : 'E'}`;
}
