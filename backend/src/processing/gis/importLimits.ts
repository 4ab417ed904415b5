import { describeGeometryProblem } from '@latvus/domain/geometry/validation.ts';
import { translateMessage } from '@latvus/domain/i18n/messages.ts';
import { MAX_COMPARTMENTS_PER_PROPERTY } from '@latvus/domain/limits.ts';
import { formatNumber } from '@latvus/domain/units/format.ts';

import { HttpError } from '../../platform/HttpError.ts';

/** As many as a GeoJSON file of MAX_IMPORT_BYTES holds at full precision, which also bounds the reply. */
const MAX_FILE_VERTEX_COUNT = 5_000_000;
/** A smaller geometry past MAX_VERTEX_COUNT is cheap to parse, so only its row is refused. */
const MAX_PARSED_VERTEX_COUNT = 500_000;

export function createLimitError(message: string): HttpError {
  return new HttpError(413, 'fileTooLarge', message);
}

export function checkRowCount(rowCount: number): void {
  if (rowCount <= MAX_COMPARTMENTS_PER_PROPERTY) return;
  const limit = formatNumber(MAX_COMPARTMENTS_PER_PROPERTY);
  throw createLimitError(
    `The file has more than ${limit} rows, and a property can have at most ${limit} compartments. Split the file by property.`,
  );
}

export function checkVertexCount(vertexCount: number): void {
  if (vertexCount <= MAX_FILE_VERTEX_COUNT) return;
  throw createLimitError(`The file has more than ${formatNumber(MAX_FILE_VERTEX_COUNT)} boundary points. Split it.`);
}

export function checkRowVertexCount(vertexCount: number): void {
  if (vertexCount > MAX_PARSED_VERTEX_COUNT)
    throw createLimitError(translateMessage(describeGeometryProblem('tooManyVertices')));
}
