import type { RecordEdit } from '../records/entities.ts';
import type { FieldValues } from '../records/entityAccess.ts';
import { DELETION_GROUP, type FieldGroup, listFieldGroups, pickFields } from '../sync/fieldGroups.ts';

const INDEPENDENT_ACTION_FIELDS = ['plannedYear', 'note'];

/** An action's type, ground, status, amounts and removals are derived from each other, so they are reverted as one. */
function listRevertedGroups(entity: RecordEdit['entity']): FieldGroup[] {
  const groups = listFieldGroups(entity);
  if (entity !== 'action') return [...groups, DELETION_GROUP];
  const linkedFields = groups.flat().filter((field) => !INDEPENDENT_ACTION_FIELDS.includes(field));
  return [linkedFields, ...INDEPENDENT_ACTION_FIELDS.map((field) => [field]), DELETION_GROUP];
}

/** Ignores the order of keys, which PostgreSQL does not keep. */
function areValuesEqual(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  if (!(first instanceof Object && second instanceof Object)) return false;
  return Object.keys({ ...first, ...second }).every((key) =>
    areValuesEqual(Reflect.get(first, key), Reflect.get(second, key)),
  );
}

function listDifferingFields(fields: FieldGroup, first: FieldValues, second: FieldValues): string[] {
  return fields.filter((field) => !areValuesEqual(first[field], second[field]));
}

export interface Reversal {
  /** To write over the current version. */
  values: FieldValues;
  /** False if a later edit keeps some of the change in place. */
  isComplete: boolean;
}

/** Takes back what `saved` changed in `previous`, except where `current` differs from `saved`. No `previous` means a creation. */
export function revertChange(
  { entity, record: saved }: RecordEdit,
  previous: FieldValues | undefined,
  current: FieldValues,
): Reversal {
  if (current.deleted && !saved.deleted) return { values: {}, isComplete: !previous };
  const groups = previous ? listRevertedGroups(entity) : [listRevertedGroups(entity).flat()];
  const original: FieldValues = previous ?? { ...saved, deleted: true };
  const reversal = { values: {}, isComplete: true };
  for (const group of groups) {
    const fields = listDifferingFields(listDifferingFields(group, saved, original), current, original);
    if (fields.length === 0) continue;
    if (listDifferingFields(group, saved, current).length > 0) reversal.isComplete = false;
    else Object.assign(reversal.values, pickFields(original, fields));
  }
  return reversal;
}
