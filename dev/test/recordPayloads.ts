import { randomUUID } from 'node:crypto';
import type { Polygon } from 'geojson';

import { calculateBounds } from '@latvus/domain/geometry/bounds.ts';
import { createBoundsPolygon } from '@latvus/domain/geometry/test/createBoundsPolygon.ts';
import { MAX_VERTEX_COUNT } from '@latvus/domain/limits.ts';
import type { EditableEntity } from '@latvus/domain/records/entities.ts';

export type Payload = { id: string; changeId?: string | null } & Record<string, unknown>;

/** A rectangle of about `widthRatio` hectares at 60°N. Consecutive values of `index` give neighbours. */
export function createRectangle(index = 0, widthRatio = 1): Polygon {
  const west = 24 + (index % 100) * 0.0018;
  const south = 60 + Math.floor(index / 100) * 0.0009;
  return createBoundsPolygon([west, south, west + 0.0018 * widthRatio, south + 0.0009]);
}

/** An ellipse of about 750 kB inside createRectangle(index). */
export function createDetailedPolygon(index = 0): Polygon {
  const [west, south, east, north] = calculateBounds(createRectangle(index));
  const ring = Array.from({ length: MAX_VERTEX_COUNT - 1 }, (_, step) => {
    const angle = (2 * Math.PI * step) / MAX_VERTEX_COUNT;
    return [west + ((east - west) * (1 + Math.cos(angle))) / 2, south + ((north - south) * (1 + Math.sin(angle))) / 2];
  });
  return { type: 'Polygon', coordinates: [[...ring, ring[0]]] };
}

/** A valid polygon of about 750 kB, 2 km long from createRectangle(index). Intersecting two takes quadratic time. */
export function createZigzag(index = 0): Polygon {
  const [west, south, east] = calculateBounds(createRectangle(index));
  const north = south + 0.018;
  const stepCount = MAX_VERTEX_COUNT - 4;
  const teeth = Array.from({ length: stepCount + 1 }, (_, step) => [
    step % 2 === 0 ? east - 1e-5 / 3 : west + 1e-4 / 3,
    south + ((north - south) * step) / stepCount,
  ]);
  return { type: 'Polygon', coordinates: [[[west, south], ...teeth, [west, north], [west, south]]] };
}

function createPayload(defaults: object, fields?: object): Payload {
  return { id: randomUUID(), updatedAt: new Date().toISOString(), ...defaults, ...fields };
}

export function createPropertyPayload(fields?: object) {
  return createPayload({ name: 'Kuusela', ownerName: 'Aino Virtanen' }, fields);
}

export function createCompartmentPayload(propertyId: string, fields?: object) {
  const attributes = { number: '1', species: 'spruce', ageYears: 70, volumeM3Ha: 200 };
  return createPayload({ propertyId, geometry: createRectangle(), ...attributes }, fields);
}

export function createDamagePayload(propertyId: string, fields?: object) {
  const geometry = { type: 'Point', coordinates: [24.001, 60.0005] };
  return createPayload(
    { propertyId, type: 'storm', severity: 2, geometry, observedAt: new Date().toISOString() },
    fields,
  );
}

export function createSuggestionPayload(propertyId: string, fields?: object) {
  const sources = { earlierAt: '2024-06-01T12:00:00.000Z', laterAt: '2026-11-02T12:00:00.000Z' };
  return createPayload({ propertyId, geometry: createRectangle(0, 0.25), ...sources }, fields);
}

export function createActionPayload(propertyId: string, fields?: object) {
  return createPayload({ propertyId, type: 'finalFelling', plannedYear: 2030, volumeM3: 100, pricePerM3: 50 }, fields);
}

export function createProposalPayload(propertyId: string, fields?: object) {
  return createPayload({ propertyId, actionIds: [], status: 'draft', createdAt: new Date().toISOString() }, fields);
}

export function createMissionPayload(propertyId: string, fields?: object) {
  const plan = { altitudeM: 80, frontOverlapPct: 75, sideOverlapPct: 65, photoCount: 25, state: 'planned' };
  return createPayload({ propertyId, area: createRectangle(), ...plan }, fields);
}

/** An upsert based on the version that `payload.changeId` names. */
export function createChange(entity: EditableEntity, payload: Payload, fields?: object) {
  const baseChangeId = payload.changeId ?? null;
  return { id: randomUUID(), entity, recordId: payload.id, op: 'upsert', payload, baseChangeId, ...fields };
}
