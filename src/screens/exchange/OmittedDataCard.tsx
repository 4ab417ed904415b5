import { type ReactElement, useMemo } from 'react';

import type { ColumnMapping, ImportPreview } from '@latvus/domain/imports/importPreview.ts';
import { listOmittedColumns } from '@latvus/domain/imports/rows/importRows.ts';

import { ListCard } from '../../components/ListCard.tsx';
import { t } from '../../i18n/i18n.ts';

export function OmittedDataCard({
  preview,
  mapping,
}: {
  preview: ImportPreview;
  mapping: ColumnMapping;
}): ReactElement | null {
  const columns = useMemo(() => listOmittedColumns(preview, mapping), [preview, mapping]);
  if (columns.length === 0) return null;
  return (
    <ListCard
      testID="omitted-columns"
      icon="table-column-remove"
      tone="neutral"
      title={t('exchange:columns.omitted', { count: columns.length })}
      subtitle={columns.join(', ')}
    />
  );
}
