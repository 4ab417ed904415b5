import type { ReactElement } from 'react';

import {
  type ColumnMapping,
  IMPORT_FIELD_LABELS,
  type ImportField,
  type ImportPreview,
} from '@latvus/domain/imports/importPreview.ts';

import { InlineMessage } from '../../components/InlineMessage.tsx';

/** The fields that name a compartment and decide whether it is harvest-ready. */
const MAIN_FIELDS: ImportField[] = ['number', 'species', 'ageYears', 'volumeM3Ha'];

export function PreviewNotices({ preview, mapping }: { preview: ImportPreview; mapping: ColumnMapping }): ReactElement {
  const expectedFields: ImportField[] = preview.isAttributeTable ? ['number'] : MAIN_FIELDS;
  const missingLabels = expectedFields
    .filter((field) => !mapping[field])
    .map((field) => IMPORT_FIELD_LABELS[field].toLowerCase());
  const hasUnusedColumns = preview.columns.some((column) => !Object.values(mapping).includes(column));

  return (
    <>
      {preview.warnings.map((warning) => (
        <InlineMessage key={warning} tone="information" message={warning} />
      ))}
      {hasUnusedColumns && missingLabels.length > 0 && (
        <InlineMessage
          tone="amber"
          message={`Not found in the file: ${missingLabels.join(', ')}. Check under Columns.`}
        />
      )}
    </>
  );
}
