import type { Polygon, Position } from 'geojson';

import { findLabelPosition } from '@latvus/domain/geometry/labelPosition.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import { createRecord } from '@latvus/domain/records/createRecord.ts';

import { offsetPosition } from '../../support/offsetPosition.ts';
import { renderDamagePhoto } from '../damagePhoto.ts';
import type { SeedContext } from './seedContext.ts';

const WINDTHROW_RADII_M = [17, 26, 30, 19, 14, 22, 27, 16];
// Keeps a damage marker clear of the compartment's number.
const LABEL_CLEARANCE_M = 45;

function findDamagePosition({ geometry }: Compartment): Position {
  return offsetPosition(findLabelPosition(geometry), 0, LABEL_CLEARANCE_M);
}

function createWindthrowArea(center: Position): Polygon {
  const ring = WINDTHROW_RADII_M.map((radiusM, index) =>
    offsetPosition(center, (360 * index) / WINDTHROW_RADII_M.length, radiusM),
  );
  return { type: 'Polygon', coordinates: [[...ring, ring[0]]] };
}

/** Windthrow with a photo, and a bark beetle find, in the two largest mature spruce compartments. */
export async function seedDamage(
  { colleague, createId, saveMissing }: SeedContext,
  compartments: Compartment[],
): Promise<void> {
  const [stormCompartment, insectCompartment] = compartments
    .filter(({ species, ageYears, isProtected }) => species === 'spruce' && (ageYears ?? 0) > 40 && !isProtected)
    .sort((first, second) => second.areaM2 - first.areaM2);
  const { propertyId } = stormCompartment;
  const now = new Date().toISOString();
  const commonFields = { propertyId, observedAt: now, updatedAt: now };
  const photoKey = createId(`${propertyId}/stormPhoto`);
  const storm = createRecord('damageRecord', {
    ...commonFields,
    id: createId(`${propertyId}/storm`),
    compartmentId: stormCompartment.id,
    type: 'storm',
    severity: 3,
    geometry: createWindthrowArea(findDamagePosition(stormCompartment)),
    damagedVolumeM3: 30,
    note: 'Spruce uprooted towards the north-east. Remove before the bark beetles swarm.',
    photoKeys: [photoKey],
  });
  const insect = createRecord('damageRecord', {
    ...commonFields,
    id: createId(`${propertyId}/insect`),
    compartmentId: insectCompartment.id,
    type: 'insect',
    severity: 2,
    geometry: { type: 'Point', coordinates: findDamagePosition(insectCompartment) },
    accuracyM: 4,
    damagedVolumeM3: 6,
    note: 'Bore dust and resin flow on about ten spruces.',
  });
  await colleague.uploadFile(
    '/media',
    { recordId: storm.id, key: photoKey },
    new Blob([await renderDamagePhoto()]),
    'windthrow.jpg',
  );
  await saveMissing(
    colleague,
    [storm, insect].map((record) => ({ entity: 'damageRecord', record })),
  );
}
