import type { Compartment } from '../records/compartment.ts';
import type { AreaGeometry } from '../geometry/geometrySchemas.ts';
import type { Message } from '../i18n/messages.ts';
import type { ImportRow } from './importRows.ts';

/**
 * `existing` is the compartment that the row updates; without it the row creates one. `isReshaped` is true when the
 * row repeats the boundary that `existing` was imported with, which has been edited since.
 */
export type RowMatch =
  | { row: ImportRow; error: Message | string }
  | { row: ImportRow; geometry: AreaGeometry; existing?: Compartment; isReshaped?: boolean };

export type ValidMatch = Extract<RowMatch, { geometry: AreaGeometry }>;
