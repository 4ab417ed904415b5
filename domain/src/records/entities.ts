import type { z } from 'zod';

import { calculateAreaHa, calculateAreaM2, roundAreaHa } from '../geometry/area.ts';
import { requireValidGeometry } from '../geometry/validation.ts';
import { createMessage } from '../i18n/messages.ts';
import { MAX_FLIGHT_AREA_HA } from '../limits.ts';
import { RuleError } from '../RuleError.ts';
import { actionSchema } from './action.ts';
import { compartmentSchema } from './compartment.ts';
import { damageRecordSchema, doesStockingFit } from './damageRecord.ts';
import { damageSuggestionSchema } from './damageSuggestion.ts';
import { defineEntity } from './defineEntity.ts';
import { flightMissionSchema } from './flightMission.ts';
import type { MapLayer } from './mapLayer.ts';
import { priceListSchema } from './priceList.ts';
import { propertySchema } from './property.ts';
import { proposalSchema } from './proposal.ts';
import { capMeasurementTimes, MEASUREMENT_FIELD_GROUPS } from './measurementGroups.ts';
import { calculateBounds } from '../geometry/bounds.ts';
import { samplePlotSchema } from './samplePlot.ts';
import { siteMarkerSchema } from './siteMarker.ts';

/** The entities that users edit. Each comes after those that it refers to. */
export const ENTITY_DEFINITIONS = {
  property: defineEntity(propertySchema, {
    scope: 'team',
    geometryField: 'boundary',
    photoField: null,
    compartmentLink: null,
    exportContent: null,
    serverOwnedFields: ['teamId', 'canopyInputHash', 'hasUnregisteredHeights'],
    computedFields: ['areaHa'],
    computeFields: ({ boundary }) => (boundary ? { areaHa: calculateAreaHa(boundary) } : {}),
  }),

  compartment: defineEntity(compartmentSchema, {
    scope: 'property',
    geometryField: 'geometry',
    photoField: 'photoKeys',
    compartmentLink: null,
    exportContent: 'compartments',
    internalFields: ['importSnapshot', 'layoutChanges', 'earlierMeasurements'],
    serverOwnedFields: ['rasterHeightM', 'rasterDataVersion', 'rasterAcquiredAt', 'reshapedWith', 'flightHeight'],
    computedFields: ['areaHa', 'areaM2', 'isSouthernHemisphere'],
    fieldGroups: [...MEASUREMENT_FIELD_GROUPS, ['geometry', 'layoutChanges']],
    computeFields(compartment) {
      const areaM2 = calculateAreaM2(compartment.geometry);
      const isSouthernHemisphere = calculateBounds(compartment.geometry)[1] < 0;
      return { areaM2, areaHa: roundAreaHa(areaM2), isSouthernHemisphere, ...capMeasurementTimes(compartment) };
    },
  }),

  damageRecord: defineEntity(damageRecordSchema, {
    scope: 'property',
    geometryField: 'geometry',
    photoField: 'photoKeys',
    compartmentLink: 'compartmentId',
    exportContent: 'damage',
    serverOwnedFields: ['createdBy'],
    creationTimeFields: ['observedAt'],
    computedFields: ['areaM2'],
    fieldGroups: [
      ['geometry', 'accuracyM', 'stocking'],
      ['damagedVolumeM3', 'damagedPct', 'stemCount', 'stemVolumeM3'],
    ],
    internalFields: ['number'],
    computeFields: (record) => ({
      areaM2: calculateAreaM2(record.geometry),
      stocking: doesStockingFit(record) ? record.stocking : null,
    }),
  }),

  damageSuggestion: defineEntity(damageSuggestionSchema, {
    scope: 'property',
    geometryField: 'geometry',
    photoField: null,
    compartmentLink: null,
    exportContent: null,
    computedFields: ['areaM2'],
    computeFields: ({ geometry }) => ({ areaM2: calculateAreaM2(geometry) }),
  }),

  samplePlot: defineEntity(samplePlotSchema, {
    scope: 'property',
    geometryField: 'geometry',
    photoField: 'photoKeys',
    compartmentLink: 'compartmentId',
    exportContent: 'plots',
    serverOwnedFields: ['createdBy'],
    creationTimeFields: ['observedAt'],
    computedFields: ['fertilityClass', 'volumeM3Ha', 'sawlogM3Ha', 'pulpwoodM3Ha'],
    fieldGroups: [
      ['geometry', 'accuracyM'],
      ['strata', 'method', 'relascopeFactor', 'radiusM'],
    ],
  }),

  siteMarker: defineEntity(siteMarkerSchema, {
    scope: 'property',
    geometryField: 'geometry',
    photoField: 'photoKeys',
    compartmentLink: null,
    exportContent: 'markers',
    serverOwnedFields: ['createdBy'],
    creationTimeFields: ['observedAt'],
    fieldGroups: [['geometry', 'accuracyM']],
  }),

  action: defineEntity(actionSchema, {
    scope: 'property',
    geometryField: 'area',
    photoField: null,
    compartmentLink: 'compartmentIds',
    exportContent: 'actions',
    fieldGroups: [
      ['volumeM3', 'pricePerM3', 'assortments', 'settledAt'],
      ['status', 'completedAt'],
      ['compartmentIds', 'area', 'layoutVersions'],
    ],
    computeFields: ({ exclusions }) => ({
      exclusions: exclusions.map((exclusion) => ({ ...exclusion, geometry: requireValidGeometry(exclusion.geometry) })),
    }),
  }),

  proposal: defineEntity(proposalSchema, {
    scope: 'property',
    geometryField: null,
    photoField: null,
    compartmentLink: null,
    exportContent: null,
    creationTimeFields: ['createdAt'],
    computedFields: ['totalVolumeM3', 'totalValue', 'totalCost'],
    // A colleague's edit of the draft must never be merged into the version that was sent or signed.
    isIndivisible: true,
  }),

  priceList: defineEntity(priceListSchema, {
    scope: 'team',
    geometryField: null,
    photoField: null,
    compartmentLink: null,
    exportContent: null,
  }),
  flightMission: defineEntity(flightMissionSchema, {
    scope: 'property',
    geometryField: 'area',
    photoField: null,
    compartmentLink: null,
    exportContent: null,
    serverOwnedFields: [
      'orthophotoKey',
      'errorMessage',
      'errorDetail',
      'uploadedPhotoCount',
      'progressPct',
      'processingReport',
    ],
    fieldGroups: [
      [
        'area',
        'altitudeM',
        'frontOverlapPct',
        'sideOverlapPct',
        'takeOffPoint',
        'followsTerrain',
        'path',
        'photoCount',
        'state',
      ],
    ],
    computeFields({ area }) {
      if (calculateAreaHa(area) <= MAX_FLIGHT_AREA_HA) return {};
      const message = createMessage('records:flightAreaTooLarge', { maxAreaHa: MAX_FLIGHT_AREA_HA });
      throw new RuleError('areaTooLarge', message, 'area');
    },
  }),
};

export type EntityDefinitions = typeof ENTITY_DEFINITIONS;
export type EditableEntity = keyof EntityDefinitions;

export type RecordByEntity = { [Name in EditableEntity]: z.output<EntityDefinitions[Name]['schema']> } & {
  mapLayer: MapLayer;
};
export type Entity = keyof RecordByEntity;

export const EDITABLE_ENTITIES = Object.keys(ENTITY_DEFINITIONS) as EditableEntity[];

/** The entities whose definition matches `Rules`. */
export type EntityWith<Rules> = {
  [Name in EditableEntity]: EntityDefinitions[Name] extends Rules ? Name : never;
}[EditableEntity];

/** A record with its entity name, as a discriminated union. */
export type EntityRecord<Name extends Entity = Entity> = {
  [Key in Name]: { entity: Key; record: RecordByEntity[Key] };
}[Name];

/**
 * A new version of a record. `record.changeId` is that of the version that was edited (null for a new record), and
 * `record.deleted` makes the edit a delete.
 */
export type RecordEdit = EntityRecord<EditableEntity>;
