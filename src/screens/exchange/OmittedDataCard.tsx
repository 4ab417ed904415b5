import { type ReactElement, useMemo } from 'react';

import { type Message, translateMessage } from '@latvus/domain/i18n/messages.ts';
import type { ColumnMapping, ImportPreview } from '@latvus/domain/imports/importPreview.ts';
import { listOmittedColumns } from '@latvus/domain/imports/rows/importRows.ts';

import { ListCard } from '../../components/ListCard.tsx';
import { t } from '../../i18n/i18n.ts';

/** Whether a warning of the preview names data that the server's reader has left out. */
export function isOmissionWarning({ key }: Message): boolean {
  return key.startsWith('standFiles:omitted');
}

interface OmittedDataCardProps {
  preview: ImportPreview;
  mapping: ColumnMapping;
}

export function OmittedDataCard({ preview, mapping }: OmittedDataCardProps): ReactElement | null {
  const columns = useMemo(() => listOmittedColumns(preview, mapping), [preview, mapping]);
  const lines = preview.warningDetails.filter(isOmissionWarning).map(translateMessage);
  if (columns.length > 0)
    lines.push(t('exchange:columns.omitted', { count: columns.length, names: columns.join(', ') }));
  if (lines.length === 0) return null;
  return (
    <ListCard
      testID="omitted-data"
      icon="table-column-remove"
      tone="neutral"
      title={t('exchange:columns.notImported')}
      subtitle={lines.join('\n')}
    />
  );
}
