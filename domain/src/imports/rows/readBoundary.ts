import { normalizeAreaGeometry } from '../../geometry/normalization.ts';
import { repairBoundary } from '../../geometry/repairBoundary.ts';
import { findNormalizedGeometryProblem } from '../../geometry/validation.ts';
import type { AreaGeometry } from '../../geometry/geometrySchemas.ts';
import { createMessage, type Message } from '../../i18n/messages.ts';
import type { TableFeature } from '../importPreview.ts';

type BoundaryResult = { geometry: AreaGeometry; isRepaired: boolean } | { error: Message };

const resultCache = new WeakMap<TableFeature, BoundaryResult>();

function validateBoundary({ geometry }: TableFeature): BoundaryResult {
  if (!geometry) return { error: createMessage('imports:rows.noBoundary') };
  if (geometry.type !== 'Polygon' && geometry.type !== 'MultiPolygon') {
    return { error: createMessage(geometry.type.endsWith('Point') ? 'imports:rows.point' : 'imports:rows.line') };
  }
  const normalizedGeometry = normalizeAreaGeometry(geometry);
  const problem = findNormalizedGeometryProblem(normalizedGeometry);
  if (!problem) return { geometry: normalizedGeometry, isRepaired: false };
  const repairedGeometry = repairBoundary(normalizedGeometry);
  return repairedGeometry ? { geometry: repairedGeometry, isRepaired: true } : { error: problem.message };
}

/** Cached by the identity of `feature`, so that a changed column mapping does not repeat the validation. */
export function readBoundary(feature: TableFeature): BoundaryResult {
  const result = resultCache.get(feature) ?? validateBoundary(feature);
  resultCache.set(feature, result);
  return result;
}
