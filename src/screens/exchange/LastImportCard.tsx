import type { ReactElement } from 'react';

import { AppButton } from '../../components/AppButton.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectLastImport } from '../../store/exchange/importHistory.ts';
import { formatDateTime } from '../../utils/formatDate.ts';
import { useUndoImport } from './useUndoImport.ts';

export function LastImportCard({ propertyId }: { propertyId: string }): ReactElement | null {
  const lastImport = useAppSelector((state) => selectLastImport(state, propertyId));
  const undoImport = useUndoImport(propertyId);
  if (!lastImport) return null;
  return (
    <ListCard
      icon="history"
      tone="information"
      title={lastImport.fileName}
      subtitle={t('exchange:undo.importedAt', { time: formatDateTime(lastImport.importedAt) })}
    >
      <AppButton label={t('exchange:undo.start')} icon="undo" variant="secondary" onPress={undoImport} />
    </ListCard>
  );
}
