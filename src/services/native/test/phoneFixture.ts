import AsyncStorage from '@react-native-async-storage/async-storage';

import { calculateBounds } from '@latvus/domain/geometry/bounds.ts';

import { createSiteMarker } from '../../../store/markers/markerThunks.ts';
import storageFixture from '../../../store/test/storageVersion1.json';
import { nativeTokenStore } from '../nativeTokenStore.ts';

const fixtureEntries = Object.entries(storageFixture.rows);

function listFixtureValues(collection) {
  return fixtureEntries.filter(([key]) => key.includes(`/${collection}/`)).map(([, text]) => JSON.parse(text));
}

export const [{ record: compartment }] = listFixtureValues('records/compartment');
export const { propertyId, geometry } = compartment;
const groups = listFixtureValues('groups');
const marker = createSiteMarker('00000000-0000-4000-8000-000000000002', propertyId, {
  geometry,
  accuracyM: null,
  observedAt: compartment.updatedAt,
});
/** The union of all routes' parameters. */
export const routeParams = {
  layerId: 'vector-map',
  kind: 'basemap',
  propertyId,
  compartmentId: compartment.id,
  actionId: listFixtureValues('records/action')[0].record.id,
  proposalId: listFixtureValues('records/proposal')[0].record.id,
  missionId: listFixtureValues('records/flightMission')[0].record.id,
  damageId: groups.flatMap(({ changes }) => changes).find(({ entity }) => entity === 'damageRecord').recordId,
  groupId: groups.find(({ rejectionMessage }) => rejectionMessage !== null).id,
  noticeId: listFixtureValues('notices')[0].id,
  area: geometry,
  plotId: '00000000-0000-4000-8000-000000000001',
  newPlot: { compartmentId: compartment.id, observedAt: compartment.updatedAt },
  markerId: marker.id,
  uri: 'file:///mock/document/photo.jpg',
};
/** It has no unsent work and no route names it, so it starts unloaded. */
export const otherProperty = {
  ...listFixtureValues('records/property')[0].record,
  id: 'other-property',
  name: 'Mäntylä',
};
const otherCompartment = { ...compartment, id: 'other-compartment', propertyId: otherProperty.id };
export const basemap = {
  id: 'basemap',
  kind: 'basemap',
  name: 'Topographic map',
  url: '/tiles/basemap/1/{z}/{x}/{y}',
  dataVersion: '1',
  bounds: calculateBounds(geometry),
  minZoom: 8,
  maxZoom: 16,
  attribution: '',
  acquiredAt: null,
  meanTileBytes: 10_000,
  propertyId: null,
};

export const [pullCursor] = listFixtureValues('cursors');
export const profile = JSON.parse(storageFixture.rows['profiles/https_latvus.invalid']);

/** Stores a signed-in account with unsent work, as release 1.0.0 left it. */
export async function writePhoneStorage() {
  const layerKey = fixtureEntries.find(([key]) => key.includes('/records/'))[0].replace(/records\/.*/, 'records/');
  await AsyncStorage.multiSet([
    ...fixtureEntries,
    ...Object.entries({ siteMarker: marker, property: otherProperty, compartment: otherCompartment }).map(
      ([entity, record]) => [`${layerKey}${entity}/${record.id}`, JSON.stringify({ entity, record })],
    ),
    ...[basemap, { ...basemap, id: 'vector-map', tileFormat: 'vector' }].map((record) => [
      `${layerKey}mapLayer/${record.id}`,
      JSON.stringify({ entity: 'mapLayer', record }),
    ]),
  ]);
  await nativeTokenStore.setItem(...Object.entries(storageFixture.tokens)[0]);
}
