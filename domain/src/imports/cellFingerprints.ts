import MurmurHash3 from 'imurmurhash';

import { calculateAreaM2 } from '../geometry/area.ts';
import { calculateBounds } from '../geometry/bounds.ts';
import type { AreaGeometry } from '../geometry/geometrySchemas.ts';
import type { Compartment } from '../records/compartment.ts';
import { IMPORT_FIELDS, type ImportField } from './importPreview.ts';

/** The column of an exported row's fingerprints. The name fits a Shapefile. */
export const FINGERPRINT_COLUMN = 'checksums';

/** Also keeps a spreadsheet from reading the cell as a number. */
const FORMAT_PREFIX = 'v1_';
const KEY_LENGTH = 3;
const HASH_LENGTH = 6;

type FingerprintField = ImportField | 'geometry';
/** A field without an entry was empty. */
export type RowFingerprints = Partial<Record<FingerprintField, string>>;

/** Removes what storage and file formats alter: key order, digits past the sixth decimal, line endings and outer spaces. */
function normalizeValue(_key: string, value: unknown): unknown {
  if (typeof value === 'number') return Number(value.toFixed(6));
  if (typeof value === 'string') return value.replace(/\r\n?/g, '\n').trim() || null;
  if (Array.isArray(value)) return value.length > 0 ? value : null;
  if (typeof value !== 'object' || value === null) return value ?? null;
  return Object.fromEntries(Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1)));
}

/** Equal for a missing value, empty text and an empty list. */
export function createFingerprint(value: unknown): string {
  const hash = MurmurHash3(JSON.stringify(value, normalizeValue)).result();
  return hash.toString(36).padStart(HASH_LENGTH, '0').slice(-HASH_LENGTH);
}

export const EMPTY_FINGERPRINT = createFingerprint(null);

export function areValuesEqual(first: unknown, second: unknown): boolean {
  return first === second || JSON.stringify(first, normalizeValue) === JSON.stringify(second, normalizeValue);
}

/** Identifies a boundary by its area and south-west corner, to about 0.1 m. */
export function createBoundaryFingerprint(geometry: AreaGeometry): string {
  const [west, south] = calculateBounds(geometry);
  return [calculateAreaM2(geometry).toFixed(1), west.toFixed(6), south.toFixed(6)].join();
}

// Each fingerprint is keyed by a hash of its field's name, so that a file stays readable when fields are added.
const FIELDS_BY_KEY = new Map(
  (['geometry', ...IMPORT_FIELDS] as const).map((field) => [createFingerprint(field).slice(-KEY_LENGTH), field]),
);

export function serializeRowFingerprints(compartment: Compartment): string {
  const tokens = [...FIELDS_BY_KEY].map(
    ([key, field]) =>
      key +
      createFingerprint(field === 'geometry' ? createBoundaryFingerprint(compartment.geometry) : compartment[field]),
  );
  return FORMAT_PREFIX + tokens.filter((token) => !token.endsWith(EMPTY_FINGERPRINT)).join('');
}

/** Null when `text` is not a result of serializeRowFingerprints. */
export function parseRowFingerprints(text: string): RowFingerprints | null {
  const tokens = text.toLowerCase();
  if (!tokens.startsWith(FORMAT_PREFIX)) return null;
  const fingerprints: RowFingerprints = {};
  for (
    let offset = FORMAT_PREFIX.length;
    offset + KEY_LENGTH + HASH_LENGTH <= tokens.length;
    offset += KEY_LENGTH + HASH_LENGTH
  ) {
    const field = FIELDS_BY_KEY.get(tokens.slice(offset, offset + KEY_LENGTH));
    if (field) fingerprints[field] = tokens.slice(offset + KEY_LENGTH, offset + KEY_LENGTH + HASH_LENGTH);
  }
  return fingerprints;
}
