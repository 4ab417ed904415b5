import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';

import { createMessage } from '@latvus/domain/i18n/messages.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import type { EditableEntity, RecordByEntity } from '@latvus/domain/records/entities.ts';
import { type FieldValues, getDefinition } from '@latvus/domain/records/entityAccess.ts';
import { idSchema, recordMetadataShape, timestampSchema } from '@latvus/domain/records/fieldSchemas.ts';
import { CLIENT_MISSION_STATES, type FlightMission } from '@latvus/domain/records/flightMission.ts';
import { prepareRecord } from '@latvus/domain/records/prepareRecord.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';
import type { IncomingChange } from '@latvus/domain/sync/conflictTypes.ts';
import { listChangedFields } from '@latvus/domain/sync/fieldGroups.ts';
import type { EditableRecord } from '@latvus/domain/sync/recordHistory.ts';
import { datePushedValues } from '@latvus/domain/timber/datePushedValues.ts';

import type { Member } from '../../repositories/userRepository.ts';
import { completeFlightPlan } from './completeFlightPlan.ts';
import type { ValidChange } from './parsePushRequest.ts';

export interface Authorship {
  member: Member;
  /** Server time of the push. */
  now: string;
  serverUpdatedAt: string;
}

type FieldRule<Name extends EditableEntity> = (
  stored: RecordByEntity[Name] | undefined,
  input: Authorship & Pick<ValidChange, 'payload'>,
) => Record<string, unknown>;

/** The fields that a payload cannot change. An undefined value takes the schema's default. */
function getProtectedFields(
  { entity, payload, kind }: ValidChange,
  stored: FieldValues | undefined,
  { member, now }: Authorship,
): FieldValues {
  const { serverOwnedFields = [], creationTimeFields = [] } = getDefinition(entity);
  const createdBy = (kind === 'recovery' && idSchema.safeParse(payload.createdBy).data) || member.id;
  const initialValues: FieldValues = { teamId: member.teamId, createdBy };
  return Object.fromEntries([
    ...serverOwnedFields.map((field) => [field, stored?.[field] ?? initialValues[field]]),
    ...creationTimeFields.map((field) => [field, stored?.[field] ?? payload[field] ?? payload.updatedAt ?? now]),
  ]);
}

/** Fields that the server fills in. */
const FIELD_RULES: { [Name in EditableEntity]?: FieldRule<Name> } = {
  compartment(stored, { payload, now }) {
    const isAgeChanged = typeof payload.ageYears === 'number' && payload.ageYears !== stored?.ageYears;
    return {
      ...(isAgeChanged && !payload.inventoryYear && { inventoryYear: new Date(now).getUTCFullYear() }),
      ...(stored && datePushedValues(stored, payload, new Date(parseEditTime(payload.updatedAt, now)))),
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

/** Returns the author's whole version. Throws RuleError for an invalid payload. */
function buildRecordVersion(
  change: ValidChange,
  stored: EditableRecord | undefined,
  authorship: Authorship,
): EditableRecord {
  const { member, now } = authorship;
  const { id: changeId, entity, recordId, op, payload, changedFields, kind } = change;
  const metadata = { id: recordId, changeId, updatedBy: member.id, updatedAt: parseEditTime(payload.updatedAt, now) };
  const isPlainDelete = op === 'delete' && kind !== 'recovery' && !changedFields?.some((field) => field !== 'deleted');
  if (isPlainDelete && stored) return { ...stored, ...metadata, deleted: true };

  const record = prepareRecord(entity, {
    // A field that the payload omits keeps its value, so a client that does not know the field cannot erase it.
    ...stored,
    ...payload,
    ...(payload.note === null && { note: '' }),
    ...(entity === 'property' && payload.ownerName === null && { ownerName: '' }),
    ...getProtectedFields(change, stored, authorship),
    ...(FIELD_RULES[entity] as FieldRule<EditableEntity> | undefined)?.(stored, { ...authorship, payload }),
    ...metadata,
    deleted: op === 'delete' || (payload.deleted ?? false),
    serverUpdatedAt: null,
  });
  if (stored && 'propertyId' in stored && stored.propertyId !== (record as typeof stored).propertyId) {
    throw new RuleError('propertyChanged', createMessage('syncRules:propertyChanged'), 'propertyId');
  }
  return entity === 'flightMission'
    ? completeFlightPlan(record as FlightMission, stored as FlightMission | undefined)
    : record;
}

const recoveredMetadataSchema = z.object({
  changeId: recordMetadataShape.changeId.unwrap().unwrap(),
  updatedBy: idSchema,
  serverUpdatedAt: timestampSchema,
});

/** A version that a restore lost keeps its identity and its authors. Its times are clamped like those of any edit. */
function getRecoveredMetadata(
  { payload }: ValidChange,
  { fieldVersions }: EditableRecord,
  authorship: Authorship,
): FieldValues {
  const { data, error } = recoveredMetadataSchema.safeParse(payload);
  if (error) throw new RuleError('invalidField', error.issues[0].message, error.issues[0].path.join('.'));
  const serverUpdatedAt = parseEditTime(data.serverUpdatedAt, authorship.serverUpdatedAt);
  const entries = Object.entries(fieldVersions ?? {}).map(([name, version]) => [
    name,
    {
      ...version,
      updatedBy: version.updatedBy ?? data.updatedBy,
      updatedAt: parseEditTime(version.updatedAt, authorship.now),
      storedAt: parseEditTime(version.storedAt, serverUpdatedAt),
    },
  ]);
  return { ...data, serverUpdatedAt, fieldVersions: fieldVersions && Object.fromEntries(entries) };
}

/** A client that completes a cutting without removals may subtract it itself, so an earlier completion's must not apply. */
function clearUnusedRemovals(change: ValidChange, stored: FieldValues | undefined): ValidChange {
  const isCompletion = change.entity === 'action' && change.payload.status === 'done' && stored?.status !== 'done';
  return isCompletion ? { ...change, payload: { removals: null, ...change.payload } } : change;
}

/** Throws RuleError for an invalid payload. */
export function buildIncomingChange(
  pushedChange: ValidChange,
  stored: EditableRecord | undefined,
  authorship: Authorship,
): IncomingChange {
  const change = clearUnusedRemovals(pushedChange, stored);
  const { entity, baseChangeId, changedFields, kind, payload } = change;
  const version = buildRecordVersion(change, stored, authorship);
  const metadata =
    kind === 'recovery'
      ? getRecoveredMetadata(change, version, authorship)
      : { serverUpdatedAt: authorship.serverUpdatedAt, fieldVersions: undefined };
  const editableFields = listChangedFields(entity, version);
  // A delete needs no payload. Any other field that the payload omits has the stored value, and so is no change.
  const isChanged = (field: string): boolean | undefined =>
    changedFields?.includes(field) && (field in payload || field === 'deleted');
  return {
    entity,
    record: { ...version, ...metadata },
    baseChangeId,
    kind,
    isPartial: kind === 'recovery' && change.isPartial,
    changedFields: changedFields && editableFields.filter(isChanged),
    payloadFields: editableFields.filter((field) => field in payload),
  } as IncomingChange;
}
