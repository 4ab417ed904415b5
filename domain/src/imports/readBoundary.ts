import { normalizeAreaGeometry } from '../geometry/normalization.ts';
import { findNormalizedGeometryProblem } from '../geometry/validation.ts';
import type { AreaGeometry } from '../geometry/geometrySchemas.ts';
import { createMessage, type Message } from '../i18n/messages.ts';
import type { TableFeature } from './importPreview.ts';

type BoundaryResult = { geometry: AreaGeometry } | { error: Message | string };

const resultCache = new WeakMap<TableFeature, BoundaryResult>();

function validateBoundary({ geometry }: TableFeature): BoundaryResult {
  if (!geometry) return { error: createMessage('imports:rows.noBoundary') };
  if (geometry.type !== 'Polygon' && geometry.type !== 'MultiPolygon') {
    return { error: createMessage(geometry.type.endsWith('Point') ? 'imports:rows.point' : 'imports:rows.line') };
  }
  const normalizedGeometry = normalizeAreaGeometry(geometry);
  const problem = findNormalizedGeometryProblem(normalizedGeometry);
  return problem ? { error: problem.message } : { geometry: normalizedGeometry };
}

/** Cached by the identity of `feature`, so that a changed column mapping does not repeat the validation. */
export function readBoundary(feature: TableFeature): BoundaryResult {
  const result = resultCache.get(feature) ?? validateBoundary(feature);
  resultCache.set(feature, result);
  return result;
}
