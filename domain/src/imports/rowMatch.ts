import type { Compartment } from '../records/compartment.ts';
import type { AreaGeometry } from '../records/geometrySchemas.ts';
import type { ImportRow } from './importRows.ts';

/** `existing` is the compartment that the row updates; without it the row creates one. */
export type RowMatch =
  { row: ImportRow; error: string } | { row: ImportRow; geometry: AreaGeometry; existing?: Compartment };
