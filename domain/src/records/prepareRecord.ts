import type { LineString } from 'geojson';

import { normalizeAreaGeometry, normalizePositions } from '../geometry/normalization.ts';
import { findNormalizedGeometryProblem } from '../geometry/validation.ts';
import { createMessage } from '../i18n/messages.ts';
import { MAX_VERTEX_COUNT } from '../limits.ts';
import { RuleError } from '../RuleError.ts';
import { parseRecord } from './createRecord.ts';
import type { EditableEntity, RecordByEntity } from './entities.ts';
import type { AreaGeometry, DamageGeometry } from '../geometry/geometrySchemas.ts';
import { type FieldValues, getDefinition } from './entityAccess.ts';

/** Parsing copies the geometry object. The original is kept, unless it has extra members, so that caches stay valid. */
function restoreIdentity<Geometry extends DamageGeometry>(parsed: Geometry, original: unknown): Geometry {
  return Object.keys(original as Geometry).length === Object.keys(parsed).length ? (original as Geometry) : parsed;
}

function prepareAreaGeometry(parsed: AreaGeometry, field: string): AreaGeometry {
  const geometry = normalizeAreaGeometry(parsed);
  const problem = findNormalizedGeometryProblem(geometry);
  if (problem) throw new RuleError(problem.code, problem.message, field);
  return geometry;
}

function prepareTrack(track: LineString): LineString {
  const coordinates = normalizePositions(track.coordinates);
  if (coordinates.length < 2) throw new RuleError('tooFewVertices', createMessage('records:trackTooShort'), 'geometry');
  if (coordinates.length > MAX_VERTEX_COUNT) {
    const message = createMessage('records:trackTooLong', { maxCount: MAX_VERTEX_COUNT });
    throw new RuleError('tooManyVertices', message, 'geometry');
  }
  return coordinates === track.coordinates ? track : { type: 'LineString', coordinates };
}

function prepareGeometry(geometry: DamageGeometry, field: string): DamageGeometry {
  switch (geometry.type) {
    case 'Point':
      return geometry.coordinates.length === 2
        ? geometry
        : { type: 'Point', coordinates: geometry.coordinates.slice(0, 2) };
    case 'LineString':
      return prepareTrack(geometry);
    default:
      return prepareAreaGeometry(geometry, field);
  }
}

/**
 * The rule that the phone and the server both apply to every saved record: parses `payload`, normalises and validates
 * its geometry, and sets its computed fields. Throws RuleError. An unchanged geometry keeps its object identity.
 */
export function prepareRecord<Name extends EditableEntity>(entity: Name, payload: unknown): RecordByEntity[Name] {
  const { geometryField, computeFields } = getDefinition(entity);
  const record: FieldValues = parseRecord(entity, payload);
  if (geometryField && record[geometryField]) {
    const geometry = restoreIdentity(record[geometryField] as DamageGeometry, (payload as FieldValues)[geometryField]);
    record[geometryField] = prepareGeometry(geometry, geometryField);
  }
  return Object.assign(record, computeFields?.(record)) as RecordByEntity[Name];
}
