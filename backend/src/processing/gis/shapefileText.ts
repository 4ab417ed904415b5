import type { TableFeature } from '@latvus/domain/imports/importPreview.ts';

/** The limit of a dBASE text field. Longer text continues in columns such as `note__2`. */
const MAX_FIELD_BYTES = 254;
const PREFIX_LENGTH = 5;

const encoder = new TextEncoder();
const fieldBuffer = new Uint8Array(MAX_FIELD_BYTES);

function getPartColumn(column: string, partIndex: number): string {
  return partIndex === 0 ? column : `${column.slice(0, PREFIX_LENGTH)}__${partIndex + 1}`;
}

function splitText(text: string): string[] {
  const parts = [];
  let remainder = text;
  while (Buffer.byteLength(remainder) > MAX_FIELD_BYTES) {
    const { read: maxLength } = encoder.encodeInto(remainder, fieldBuffer);
    // dBASE readers strip spaces at both ends of a field, so the text is cut between two other characters.
    const length = /^.*[^ ](?=[^ ])/su.exec(remainder.slice(0, maxLength))?.[0].length ?? maxLength;
    parts.push(remainder.slice(0, length));
    remainder = remainder.slice(length);
  }
  return [...parts, remainder];
}

export function splitLongText(features: readonly TableFeature[]): TableFeature[] {
  return features.map((feature) => {
    const entries = Object.entries(feature.properties).flatMap(([column, value]) =>
      typeof value === 'string'
        ? splitText(value).map((part, partIndex) => [getPartColumn(column, partIndex), part])
        : [[column, value]],
    );
    return { ...feature, properties: Object.fromEntries(entries) };
  });
}

/** Reverses splitLongText by mutating `properties`. */
export function joinLongText(properties: Record<string, unknown>): void {
  for (const column of Object.keys(properties)) {
    for (let partIndex = 1; getPartColumn(column, partIndex) in properties; partIndex++) {
      const part = properties[getPartColumn(column, partIndex)];
      if (typeof part === 'string') properties[column] += part;
      delete properties[getPartColumn(column, partIndex)];
    }
  }
}
