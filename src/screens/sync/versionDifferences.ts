import { t } from '../../i18n/i18n.ts';
import { type DisplayField, EMPTY_TEXT } from '../entities/displayFields.ts';

interface FieldDifference {
  label: string;
  ownText: string;
  currentText: string;
}

/** The fields in which two versions of a record differ. A field that `currentFields` lacks counts as empty. */
export function findVersionDifferences(
  ownFields: readonly DisplayField[],
  currentFields: readonly DisplayField[],
): FieldDifference[] {
  return ownFields.flatMap(({ label, value, text: ownText }) => {
    const current = currentFields.find((field) => field.label === label);
    const text = current?.text ?? EMPTY_TEXT;
    if (ownText !== text) return { label, ownText, currentText: text };
    if (text === EMPTY_TEXT || JSON.stringify(value) === JSON.stringify(current?.value)) return [];
    return { label, ownText, currentText: t('sync:comparison.changed', { text }) };
  });
}
