import type { AreaGeometry } from '../../geometry/geometrySchemas.ts';
import type { Message } from '../../i18n/messages.ts';
import type { Compartment } from '../../records/compartment.ts';
import type { ImportRow } from '../rows/importRows.ts';

export interface ValidMatch {
  row: ImportRow;
  geometry: AreaGeometry;
  /** The compartment that the row updates; without it the row creates one. */
  existing?: Compartment;
  /** `existing` keeps its own boundary, because `geometry` would undo a later edit, split or merge. */
  isBoundaryKept?: boolean;
  isRepaired?: boolean;
}

export type RowMatch = { row: ImportRow; error: Message } | ValidMatch;

export function isValidMatch(match: RowMatch): match is ValidMatch {
  return !('error' in match);
}
