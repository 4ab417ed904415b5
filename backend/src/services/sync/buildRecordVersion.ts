import { isDeepStrictEqual } from 'node:util';

import type { Compartment } from '@latvus/domain/records/compartment.ts';
import type { EditableEntity, RecordByEntity, RecordEdit } from '@latvus/domain/records/entities.ts';
import { type FieldValues, getDefinition } from '@latvus/domain/records/entityAccess.ts';
import { timestampSchema } from '@latvus/domain/records/fieldSchemas.ts';
import { CLIENT_MISSION_STATES, type FlightMission } from '@latvus/domain/records/flightMission.ts';
import { prepareRecord } from '@latvus/domain/records/prepareRecord.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';

import type { Member } from '../../repositories/userRepository.ts';
import { completeFlightPlan } from './completeFlightPlan.ts';
import type { ValidChange } from './parsePushRequest.ts';

export type EditableRecord = RecordEdit['record'];

export interface Authorship {
  member: Member;
  /** Server time of the push. */
  now: string;
}

type FieldRule<Name extends EditableEntity> = (
  stored: RecordByEntity[Name] | undefined,
  input: Authorship & Pick<ValidChange, 'payload'>,
) => Record<string, unknown>;

const NO_RASTER_HEIGHT = { rasterHeightM: null, rasterDataVersion: null, rasterAcquiredAt: null };

/** The fields that a payload cannot change. An undefined value takes the schema's default. */
function getProtectedFields(
  { entity, payload }: ValidChange,
  stored: FieldValues | undefined,
  { member, now }: Authorship,
): FieldValues {
  const { serverOwnedFields = [], creationTimeFields = [] } = getDefinition(entity);
  const initialValues: FieldValues = { teamId: member.teamId, createdBy: member.id };
  return Object.fromEntries([
    ...serverOwnedFields.map((field) => [field, stored?.[field] ?? initialValues[field]]),
    ...creationTimeFields.map((field) => [field, stored?.[field] ?? payload[field] ?? payload.updatedAt ?? now]),
  ]);
}

/** Fields that the server fills in. */
const FIELD_RULES: { [Name in EditableEntity]?: FieldRule<Name> } = {
  compartment(stored, { payload, now }) {
    const isChanged = (attribute: 'ageYears' | 'volumeM3Ha'): boolean =>
      typeof payload[attribute] === 'number' && payload[attribute] !== stored?.[attribute];
    return {
      ...(isChanged('ageYears') && !payload.inventoryYear && { inventoryYear: new Date(now).getUTCFullYear() }),
      ...(stored && isChanged('volumeM3Ha') && !('volumeEnteredAt' in payload) && { volumeEnteredAt: now }),
    };
  },
  flightMission(stored, { payload }) {
    const canSetState = [payload.state, stored?.state ?? 'planned'].every((state) =>
      CLIENT_MISSION_STATES.includes(state),
    );
    return { state: canSetState ? payload.state : stored?.state };
  },
};

/** Clamped to `now`, so that a clock that runs ahead cannot win against later edits. */
function parseEditTime(value: unknown, now: string): string {
  const { data, error } = timestampSchema.safeParse(value ?? now);
  if (error) throw new RuleError('invalidField', error.issues[0].message, 'updatedAt');
  return Date.parse(data) < Date.parse(now) ? data : now;
}

export function hasSameGeometry(compartment: Compartment, previous: Compartment | undefined): boolean {
  return isDeepStrictEqual(compartment.geometry, previous?.geometry);
}

/** Returns the version that `change` would store. Throws RuleError for an invalid payload. */
export function buildRecordVersion(
  change: ValidChange,
  stored: EditableRecord | undefined,
  { member, now }: Authorship,
): EditableRecord {
  const { id: changeId, entity, recordId, op, payload } = change;
  const metadata = { id: recordId, changeId, updatedBy: member.id, updatedAt: parseEditTime(payload.updatedAt, now) };
  if (op === 'delete' && stored) return { ...stored, ...metadata, deleted: true };

  const record = prepareRecord(entity, {
    // A field that the payload omits keeps its value, so a client that does not know the field cannot erase it.
    ...stored,
    ...payload,
    ...(payload.note === null && { note: '' }),
    ...(payload.ownerName === null && { ownerName: '' }),
    ...getProtectedFields(change, stored, { member, now }),
    ...(FIELD_RULES[entity] as FieldRule<EditableEntity> | undefined)?.(stored, { member, now, payload }),
    ...metadata,
    deleted: op === 'delete' || (payload.deleted ?? false),
    serverUpdatedAt: null,
  });
  if (entity === 'flightMission')
    return completeFlightPlan(record as FlightMission, stored as FlightMission | undefined);
  const isReshaped =
    entity === 'compartment' && stored && !hasSameGeometry(record as Compartment, stored as Compartment);
  return isReshaped ? ({ ...record, ...NO_RASTER_HEIGHT } as Compartment) : record;
}
