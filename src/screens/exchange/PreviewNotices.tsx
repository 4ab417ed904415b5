import type { ReactElement } from 'react';

import { type Message, translateMessage } from '@latvus/domain/i18n/messages.ts';
import { type ColumnMapping, type ImportField, type ImportPreview } from '@latvus/domain/imports/importPreview.ts';

import { InlineMessage } from '../../components/InlineMessage.tsx';
import { t } from '../../i18n/i18n.ts';
import { isOmissionWarning } from './OmittedDataCard.tsx';

/** The fields that name a compartment and decide whether it is harvest-ready. */
const MAIN_FIELDS: ImportField[] = ['number', 'species', 'ageYears', 'volumeM3Ha'];

interface PreviewNoticesProps {
  preview: ImportPreview;
  mapping: ColumnMapping;
  propertyWarning: Message | null;
}

export function PreviewNotices({ preview, mapping, propertyWarning }: PreviewNoticesProps): ReactElement {
  const expectedFields: ImportField[] = preview.isAttributeTable ? ['number'] : MAIN_FIELDS;
  const missingLabels = expectedFields
    .filter((field) => !mapping[field])
    .map((field) => t(`compartmentRules:fields.${field}`).toLowerCase());
  const hasUnusedColumns = preview.columns.some((column) => !Object.values(mapping).includes(column));

  return (
    <>
      {propertyWarning && <InlineMessage tone="error" message={translateMessage(propertyWarning)} />}
      {preview.warningDetails
        .filter((warning) => !isOmissionWarning(warning))
        .map(translateMessage)
        .map((warning) => (
          <InlineMessage key={warning} tone="information" message={warning} />
        ))}
      {hasUnusedColumns && missingLabels.length > 0 && (
        <InlineMessage
          tone="amber"
          message={t('exchange:review.missingFields', { fields: missingLabels.join(', ') })}
        />
      )}
    </>
  );
}
