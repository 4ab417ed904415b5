import { getFieldDefinition } from '../../compartments/compartmentFields.ts';
import type { AreaGeometry } from '../../geometry/geometrySchemas.ts';
import type { Compartment } from '../../records/compartment.ts';
import { createBoundaryFingerprint, createFingerprint, type RowFingerprints } from '../cellFingerprints.ts';
import { type CellValue, IMPORT_FIELDS } from '../importPreview.ts';
import type { RowValues } from '../rows/readAttributes.ts';

/** A snapshot holds only the fingerprint of these values, which can be long. */
const LONG_FIELDS = new Set<string>([
  'note',
  'protectionReason',
  ...IMPORT_FIELDS.filter((field) => getFieldDefinition(field).kind === 'list'),
]);

/** Fields that `values` lacks keep what an earlier file gave them. */
export function createImportSnapshot(
  { importSnapshot }: Compartment,
  geometry: AreaGeometry,
  values: RowValues,
): Compartment['importSnapshot'] {
  const entries = Object.entries(values).map(([field, value]) => [
    field,
    LONG_FIELDS.has(field) ? createFingerprint(value) : (value as CellValue),
  ]);
  return {
    boundaryFingerprint: createBoundaryFingerprint(geometry),
    values: { ...importSnapshot?.values, ...Object.fromEntries(entries) },
  };
}

/** The fingerprints of the row that the compartment was last imported from. */
export function getImportedFingerprints({ importSnapshot }: Compartment): RowFingerprints {
  const entries = Object.entries(importSnapshot?.values ?? {});
  return Object.fromEntries(
    entries.map(([field, value]) => [field, LONG_FIELDS.has(field) ? value : createFingerprint(value)]),
  );
}
