import { describeGeometryProblem } from '@latvus/domain/geometry/validation.ts';
import { createMessage, type Message } from '@latvus/domain/i18n/messages.ts';
import { MAX_COMPARTMENTS_PER_PROPERTY } from '@latvus/domain/limits.ts';

import { HttpError } from '../../platform/HttpError.ts';

/** As many as a GeoJSON file of MAX_IMPORT_BYTES holds at full precision, which also bounds the reply. */
const MAX_FILE_VERTEX_COUNT = 5_000_000;
/** A smaller geometry past MAX_VERTEX_COUNT is cheap to parse, so only its row is refused. */
const MAX_PARSED_VERTEX_COUNT = 500_000;

export function createLimitError(message: Message): HttpError {
  return new HttpError(413, 'fileTooLarge', message);
}

export function checkRowCount(rowCount: number): void {
  if (rowCount <= MAX_COMPARTMENTS_PER_PROPERTY) return;
  throw createLimitError(createMessage('imports:files.tooManyRows', { limit: MAX_COMPARTMENTS_PER_PROPERTY }));
}

export function checkVertexCount(vertexCount: number): void {
  if (vertexCount <= MAX_FILE_VERTEX_COUNT) return;
  throw createLimitError(createMessage('imports:files.tooManyVertices', { limit: MAX_FILE_VERTEX_COUNT }));
}

export function checkRowVertexCount(vertexCount: number): void {
  if (vertexCount > MAX_PARSED_VERTEX_COUNT) throw createLimitError(describeGeometryProblem('tooManyVertices'));
}
