import type { RecordEdit } from '../records/entities.ts';
import { getDefinition } from '../records/entityAccess.ts';
import type { FieldVersion } from '../records/fieldVersion.ts';
import { groupByKey } from '../utils/groupByKey.ts';
import type { AnalyzedChange, Loss } from './conflictTypes.ts';
import { type FieldGroup, listFieldGroups, pickFields } from './fieldGroups.ts';
import { getFieldVersion } from './recordHistory.ts';

/** One loss for each author of the values that `groups` have in `version`. Each also lists `sharedFields`. */
export function createLosses(
  { entity, record }: RecordEdit,
  groups: readonly FieldGroup[],
  winner: FieldVersion,
  sharedFields: readonly string[] = [],
): Loss[] {
  const { internalFields = [] } = getDefinition(entity);
  const visibleGroups = groups.filter(([name]) => !internalFields.includes(name) && name !== 'compartmentId');
  const listAuthorIds = ([name]: FieldGroup): string[] => {
    const { updatedBy, coauthorIds = [] } = getFieldVersion(record, name);
    return updatedBy ? [updatedBy, ...coauthorIds] : coauthorIds;
  };
  return [...new Set(visibleGroups.flatMap(listAuthorIds))].map((updatedBy) => {
    const authorGroups = visibleGroups.filter((group) => listAuthorIds(group).includes(updatedBy));
    const [{ changeId, updatedAt }] = authorGroups
      .map(([name]) => getFieldVersion(record, name))
      .sort((first, second) => second.sequence - first.sequence);
    const lostFields = [...new Set([...authorGroups.flat(), ...sharedFields])];
    const lostRecord = { ...record, changeId, updatedAt, updatedBy, fieldVersions: undefined };
    return { entity, record: lostRecord, lostFields, winner } as Loss;
  });
}

/** Makes `change` the base of the edit that restores each of `losses`. */
export function attributeToChange(losses: readonly Loss[], { record: { changeId } }: AnalyzedChange): Loss[] {
  return losses.map((loss) => ({ ...loss, record: { ...loss.record, changeId } }) as Loss);
}

/** The groups whose values a user saved, and that `isAffected` selects. */
export function listAuthoredGroups(
  { entity, record }: RecordEdit,
  isAffected: (version: FieldVersion, groupName: string) => boolean,
): FieldGroup[] {
  return listFieldGroups(entity).filter(([name]) => {
    const version = getFieldVersion(record, name);
    return version.origin !== 'link' && isAffected(version, name);
  });
}

/** Joins the losses of the same change of one record, so that its author gets one notice. */
export function combineLosses(losses: readonly Loss[]): Loss[] {
  const lossesByChange = groupByKey(losses, ({ record }) => `${record.id} ${record.updatedBy} ${record.changeId}`);
  return [...lossesByChange.values()].map((sameChangeLosses) =>
    sameChangeLosses.reduce(
      (combined, { record, lostFields }) =>
        ({
          ...combined,
          record: { ...combined.record, ...pickFields(record, lostFields) },
          lostFields: [...new Set([...combined.lostFields, ...lostFields])],
        }) as Loss,
    ),
  );
}
