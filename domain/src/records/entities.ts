import { type Action, actionSchema } from './action.ts';
import { type Compartment, compartmentSchema } from './compartment.ts';
import { type DamageRecord, damageRecordSchema } from './damageRecord.ts';
import { type FlightMission, flightMissionSchema } from './flightMission.ts';
import type { MapLayer } from './mapLayer.ts';
import { type Property, propertySchema } from './property.ts';
import { type Proposal, proposalSchema } from './proposal.ts';

export interface RecordByEntity {
  property: Property;
  compartment: Compartment;
  damageRecord: DamageRecord;
  action: Action;
  proposal: Proposal;
  flightMission: FlightMission;
  mapLayer: MapLayer;
}

export type Entity = keyof RecordByEntity;

export const EDITABLE_ENTITIES = [
  'property',
  'compartment',
  'damageRecord',
  'action',
  'proposal',
  'flightMission',
] as const;
export type EditableEntity = (typeof EDITABLE_ENTITIES)[number];

export const RECORD_SCHEMAS = {
  property: propertySchema,
  compartment: compartmentSchema,
  damageRecord: damageRecordSchema,
  action: actionSchema,
  proposal: proposalSchema,
  flightMission: flightMissionSchema,
} as const;

/** A record with its entity name, as a discriminated union. */
export type EntityRecord<Name extends Entity = Entity> = {
  [Key in Name]: { entity: Key; record: RecordByEntity[Key] };
}[Name];

/**
 * A new version of a record. `record.changeId` is that of the version that was edited (null for a new record), and
 * `record.deleted` makes the edit a delete.
 */
export type RecordEdit = EntityRecord<EditableEntity>;
