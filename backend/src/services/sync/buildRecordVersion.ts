import { isDeepStrictEqual } from 'node:util';

import type { Compartment } from '@latvus/domain/records/compartment.ts';
import type { EditableEntity, RecordByEntity, RecordEdit } from '@latvus/domain/records/entities.ts';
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

function getRasterFields(compartment?: Compartment): Partial<Compartment> {
  const { rasterHeightM = null, rasterDataVersion = null, rasterAcquiredAt = null } = compartment ?? {};
  return { rasterHeightM, rasterDataVersion, rasterAcquiredAt };
}

/** Fields that the server owns or fills in. An undefined value takes the schema's default. */
const FIELD_RULES: { [Name in EditableEntity]: FieldRule<Name> } = {
  property: (_stored, { member }) => ({ teamId: member.teamId }),
  compartment(stored, { payload, now }) {
    const isChanged = (figure: 'ageYears' | 'volumeM3Ha'): boolean =>
      typeof payload[figure] === 'number' && payload[figure] !== stored?.[figure];
    return {
      ...getRasterFields(stored),
      ...(isChanged('ageYears') && !payload.inventoryYear && { inventoryYear: new Date(now).getUTCFullYear() }),
      ...(stored && isChanged('volumeM3Ha') && !('volumeEnteredAt' in payload) && { volumeEnteredAt: now }),
    };
  },
  damageRecord: (stored, { payload, member, now }) => ({
    createdBy: stored?.createdBy ?? member.id,
    observedAt: stored?.observedAt ?? payload.observedAt ?? payload.updatedAt ?? now,
  }),
  action: () => ({}),
  proposal: (stored, { payload, now }) => ({
    createdAt: stored?.createdAt ?? payload.createdAt ?? payload.updatedAt ?? now,
  }),
  flightMission(stored, { payload }) {
    const canSetState = [payload.state, stored?.state ?? 'planned'].every((state) =>
      CLIENT_MISSION_STATES.includes(state),
    );
    const { state, orthophotoKey, errorMessage, uploadedPhotoCount, progressPct, processingReport } = stored ?? {};
    const serverFields = { orthophotoKey, errorMessage, uploadedPhotoCount, progressPct, processingReport };
    return { ...serverFields, state: canSetState ? payload.state : state };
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
  { id: changeId, entity, recordId, op, payload }: ValidChange,
  stored: EditableRecord | undefined,
  { member, now }: Authorship,
): EditableRecord {
  const metadata = { id: recordId, changeId, updatedBy: member.id, updatedAt: parseEditTime(payload.updatedAt, now) };
  if (op === 'delete' && stored) return { ...stored, ...metadata, deleted: true };

  const record = prepareRecord(entity, {
    // A field that the payload omits keeps its value, so a client that does not know the field cannot erase it.
    ...stored,
    ...payload,
    ...(payload.note === null && { note: '' }),
    ...(payload.ownerName === null && { ownerName: '' }),
    ...(FIELD_RULES[entity] as FieldRule<EditableEntity>)(stored, { member, now, payload }),
    ...metadata,
    deleted: op === 'delete' || (payload.deleted ?? false),
    serverUpdatedAt: null,
  });
  if (entity === 'flightMission')
    return completeFlightPlan(record as FlightMission, stored as FlightMission | undefined);
  const isReshaped =
    entity === 'compartment' && stored && !hasSameGeometry(record as Compartment, stored as Compartment);
  return isReshaped ? ({ ...record, ...getRasterFields() } as Compartment) : record;
}
