import { calculateAreaM2 } from '../geometry/area.ts';
import { calculateBounds } from '../geometry/bounds.ts';
import type { Compartment } from '../records/compartment.ts';
import type { AreaGeometry } from '../geometry/geometrySchemas.ts';
import type { RowAttributes } from './readAttributes.ts';

type RowValues = RowAttributes['values'];

/** Identifies a boundary by its area and south-west corner, to about 0.1 m. */
export function createBoundaryFingerprint(geometry: AreaGeometry): string {
  const [west, south] = calculateBounds(geometry);
  return [calculateAreaM2(geometry).toFixed(1), west.toFixed(6), south.toFixed(6)].join();
}

export function createImportSnapshot(geometry: AreaGeometry, values: RowValues): Compartment['importSnapshot'] {
  return { boundaryFingerprint: createBoundaryFingerprint(geometry), values };
}

/** A three-way merge: omits each of `values` that repeats the last import while its field has been edited since. */
export function omitSupersededValues(values: RowValues, compartment: Compartment): RowValues {
  const entries = Object.entries(values) as [keyof RowValues, unknown][];
  return Object.fromEntries(
    entries.filter(
      // inventoryYear always stays, because it dates the remaining values.
      ([field, value]) =>
        field === 'inventoryYear' ||
        value === compartment[field] ||
        value !== compartment.importSnapshot?.values[field],
    ),
  );
}
