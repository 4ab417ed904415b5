import type { EntityRecord } from '@latvus/domain/records/entities.ts';

const jsonByRecord = new WeakMap<object, string>();

/** Formatting coordinates is slow, so the text is cached by identity for the reply that follows a write. */
export function serializeRecord(record: EntityRecord['record']): string {
  const json = jsonByRecord.get(record) ?? JSON.stringify(record);
  jsonByRecord.set(record, json);
  return json;
}

/** Serialises the non-empty object `fields` with one more member, whose value is already JSON text. */
export function serializeWithMember(fields: object, memberName: string, memberJson: string): string {
  return `${JSON.stringify(fields).slice(0, -1)},${JSON.stringify(memberName)}:${memberJson}}`;
}
