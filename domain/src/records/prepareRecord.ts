import type { LineString } from 'geojson';

import { calculateAreaHa, calculateAreaM2, roundAreaHa } from '../geometry/area.ts';
import { normalizeAreaGeometry, normalizePositions } from '../geometry/normalization.ts';
import { findNormalizedGeometryProblem } from '../geometry/validation.ts';
import { createMessage } from '../i18n/messages.ts';
import { MAX_VERTEX_COUNT } from '../limits.ts';
import { RuleError } from '../RuleError.ts';
import { parseRecord } from './createRecord.ts';
import type { EditableEntity, RecordByEntity } from './entities.ts';
import type { AreaGeometry, DamageGeometry } from '../geometry/geometrySchemas.ts';

export const MAX_FLIGHT_AREA_HA = 200;

type Payload = Record<string, unknown>;

/** Parsing copies the geometry object. The original is kept, unless it has extra members, so that caches stay valid. */
function restoreIdentity<Geometry extends DamageGeometry>(parsed: Geometry, original: unknown): Geometry {
  return Object.keys(original as Geometry).length === Object.keys(parsed).length ? (original as Geometry) : parsed;
}

function prepareAreaGeometry(parsed: AreaGeometry, payload: Payload, field: string): AreaGeometry {
  const geometry = normalizeAreaGeometry(restoreIdentity(parsed, payload[field]));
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

function prepareDamageGeometry(parsed: DamageGeometry, payload: Payload): DamageGeometry {
  switch (parsed.type) {
    case 'Point':
      return parsed.coordinates.length === 2
        ? restoreIdentity(parsed, payload.geometry)
        : { type: 'Point', coordinates: parsed.coordinates.slice(0, 2) };
    case 'LineString':
      return prepareTrack(restoreIdentity(parsed, payload.geometry));
    default:
      return prepareAreaGeometry(parsed, payload, 'geometry');
  }
}

const GEOMETRY_RULES: {
  [Name in EditableEntity]?: (record: RecordByEntity[Name], payload: Payload) => RecordByEntity[Name];
} = {
  property(record, payload) {
    if (!record.boundary) return record;
    const boundary = prepareAreaGeometry(record.boundary, payload, 'boundary');
    return { ...record, boundary, areaHa: calculateAreaHa(boundary) };
  },
  compartment(record, payload) {
    const geometry = prepareAreaGeometry(record.geometry, payload, 'geometry');
    const areaM2 = calculateAreaM2(geometry);
    // A time from a clock that runs ahead would make the volume look newer than a later final felling.
    const volumeEnteredAt =
      (record.volumeEnteredAt ?? '') > record.updatedAt ? record.updatedAt : record.volumeEnteredAt;
    return { ...record, geometry, areaM2, areaHa: roundAreaHa(areaM2), volumeEnteredAt };
  },
  damageRecord(record, payload) {
    const geometry = prepareDamageGeometry(record.geometry, payload);
    return { ...record, geometry, areaM2: calculateAreaM2(geometry) };
  },
  flightMission(record, payload) {
    const area = prepareAreaGeometry(record.area, payload, 'area');
    if (calculateAreaHa(area) > MAX_FLIGHT_AREA_HA) {
      throw new RuleError(
        'areaTooLarge',
        createMessage('records:flightAreaTooLarge', { maxAreaHa: MAX_FLIGHT_AREA_HA }),
        'area',
      );
    }
    return { ...record, area };
  },
};

/**
 * The rule that the phone and the server both apply to every saved record: parses `payload`, normalises and validates
 * its geometry, and computes its area. Throws RuleError. An unchanged geometry keeps its object identity.
 */
export function prepareRecord<Name extends EditableEntity>(entity: Name, payload: unknown): RecordByEntity[Name] {
  const record = parseRecord(entity, payload);
  return GEOMETRY_RULES[entity]?.(record, payload as Payload) ?? record;
}
