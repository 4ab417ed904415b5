const jsonByValue = new WeakMap<object, string>();

/** Formatting coordinates is slow, so the text of a record or a notice is cached by identity for its write and the reply. */
export function serializeCached(value: object): string {
  const json = jsonByValue.get(value) ?? JSON.stringify(value);
  jsonByValue.set(value, json);
  return json;
}

/** Serialises `fields` together with the members of `jsonByName`, whose values, or their items, are already JSON text. */
export function serializeWithMembers(fields: object, jsonByName: Record<string, string | string[]>): string {
  const members = Object.entries(jsonByName).map(
    ([name, json]) => `${JSON.stringify(name)}:${Array.isArray(json) ? `[${json.join()}]` : json}`,
  );
  return `{${[JSON.stringify(fields).slice(1, -1), ...members].filter(Boolean).join()}}`;
}
