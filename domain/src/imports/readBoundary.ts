import { normalizeAreaGeometry } from '../geometry/normalization.ts';
import { findNormalizedGeometryProblem } from '../geometry/validation.ts';
import type { AreaGeometry } from '../geometry/geometrySchemas.ts';
import { translateMessage } from '../i18n/messages.ts';
import type { TableFeature } from './importPreview.ts';

type BoundaryResult = { geometry: AreaGeometry } | { error: string };

const resultCache = new WeakMap<TableFeature, BoundaryResult>();

function validateBoundary({ geometry }: TableFeature): BoundaryResult {
  if (!geometry) return { error: 'The row has no boundary.' };
  if (geometry.type !== 'Polygon' && geometry.type !== 'MultiPolygon') {
    return { error: `The row is a ${geometry.type.endsWith('Point') ? 'point' : 'line'}, not an area.` };
  }
  const normalizedGeometry = normalizeAreaGeometry(geometry);
  const problem = findNormalizedGeometryProblem(normalizedGeometry);
  return problem ? { error: translateMessage(problem.message) } : { geometry: normalizedGeometry };
}

/** Cached by the identity of `feature`, so that a changed column mapping does not repeat the validation. */
export function readBoundary(feature: TableFeature): BoundaryResult {
  const result = resultCache.get(feature) ?? validateBoundary(feature);
  resultCache.set(feature, result);
  return result;
}
