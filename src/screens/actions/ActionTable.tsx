import { type ReactElement, type ReactNode, useMemo } from 'react';

import { ACTION_STATUSES } from '@latvus/domain/records/action.ts';

import { EmptyState } from '../../components/EmptyState.tsx';
import { ACTION_STATUS_TONES } from '../../components/planning/actionAppearance.ts';
import { DataTable } from '../../components/table/DataTable.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import type { RecordTable } from '../../hooks/useRecordTable.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { formatActionSummary } from '../../utils/formatActionSummary.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import type { Selection } from '../../utils/table/selection.ts';
import { type ActionRow, createActionSections } from './actionRows.ts';

interface ActionTableProps {
  table: RecordTable<ActionRow>;
  selection: Selection;
  toolbar: ReactNode;
}

export function ActionEmptyState({ table: { rows, query } }: Pick<ActionTableProps, 'table'>): ReactElement {
  const missingStatus = ACTION_STATUSES.find(
    (status) => query.filters.status?.values?.join() === status && rows.every(({ action }) => action.status !== status),
  );
  if (rows.length > 0 && !missingStatus) {
    return (
      <EmptyState icon="magnify" title={t('actions:list.noMatchTitle')} message={t('bulk:query.noMatchMessage')} />
    );
  }
  const title = missingStatus ? t(`actions:list.noMatches.${missingStatus}`) : t('actions:list.emptyTitle');
  return <EmptyState icon="axe" title={title} message={t('actions:list.emptyMessage')} />;
}

export function ActionTable(props: ActionTableProps): ReactElement {
  const { table } = props;
  const navigation = useAppNavigation();
  const { unitSystem } = useUnits();
  return (
    <DataTable
      {...props}
      listedRows={useMemo(() => createActionSections(table).flatMap(({ rows }) => rows), [table])}
      emptyState={<ActionEmptyState table={table} />}
      getAppearance={({ action, compartmentNumbers, isOverdue }) => ({
        title: joinDetails(compartmentNumbers, formatActionSummary(action, unitSystem)),
        tone: isOverdue ? 'error' : ACTION_STATUS_TONES[action.status],
        warnings: isOverdue ? { year: t('actions:overdue') } : undefined,
      })}
      onOpenRow={({ action }) =>
        navigation.navigate('ActionEditor', { propertyId: action.propertyId, actionId: action.id })
      }
    />
  );
}
