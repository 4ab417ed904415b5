import { type ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ACTION_STATUSES } from '@latvus/domain/records/action.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { FilterChips } from '../../components/FilterChips.tsx';
import { Screen } from '../../components/Screen.tsx';
import { ListControls, SelectionFooter } from '../../components/table/SelectionControls.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useIsWideLayout } from '../../hooks/useIsWideLayout.ts';
import { type RecordTable, useSelection } from '../../hooks/useRecordTable.ts';
import { useSelectedRecords } from '../../hooks/useSelectedRecords.ts';
import { t } from '../../i18n/i18n.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { colors, spacing } from '../../theme/theme.ts';
import type { PlanListProps } from '../../types/planListProps.ts';
import { type ColumnFilters, filterRows } from '../../utils/table/tableQuery.ts';
import { ActionBulkTools } from './ActionBulkTools.tsx';
import { ActionCardList } from './ActionCardList.tsx';
import type { ActionRow } from './actionRows.ts';
import { ActionTable } from './ActionTable.tsx';
import { useActionTable } from './useActionTable.ts';
import { VolumeChart } from './VolumeChart.tsx';

type TableProps = { table: RecordTable<ActionRow> };

function setFilters({ query, setQuery }: RecordTable<ActionRow>, filters: ColumnFilters): void {
  setQuery({ ...query, filters: { ...query.filters, ...filters } });
}

function StatusFilter({ table }: TableProps): ReactElement {
  return (
    <FilterChips
      label={t('actions:list.statusFilter')}
      options={[
        { value: '', label: t('common:all') },
        ...ACTION_STATUSES.map((value) => ({ value, label: t(`records:actionStatuses.${value}`) })),
      ]}
      value={table.query.filters.status?.values?.join() ?? ''}
      onChange={(status) => setFilters(table, { status: { values: status ? [status] : [] } })}
    />
  );
}

function YearFilter({ table }: TableProps): ReactElement {
  const {
    rows,
    columns,
    query: { filters },
  } = table;
  const { minimum, maximum } = filters.year ?? {};
  return (
    <VolumeChart
      actions={useMemo(
        () => filterRows(rows, columns, { ...filters, year: {} }).map(({ action }) => action),
        [rows, columns, filters],
      )}
      selectedYear={minimum && minimum === maximum ? Number(minimum) : null}
      onSelectYear={(year) => setFilters(table, { year: year ? { minimum: String(year), maximum: String(year) } : {} })}
    />
  );
}

export function ActionList({ propertyId }: PlanListProps): ReactElement {
  const navigation = useAppNavigation();
  const isWide = useIsWideLayout();
  const table = useActionTable(propertyId);
  const selection = useSelection();
  const { ids, summary } = useSelectedRecords('action', propertyId, selection.selectedIds);
  const footer = selection.selectedIds ? (
    <SelectionFooter selection={selection} summary={summary}>
      <ActionBulkTools ids={ids} />
    </SelectionFooter>
  ) : (
    propertyId && (
      <AppButton
        label={t('actions:list.create')}
        icon="plus"
        onPress={() => navigation.navigate('ActionEditor', { propertyId })}
      />
    )
  );
  if (isWide) {
    return (
      <Screen isScrollable={false}>
        <View style={styles.columns}>
          <ActionTable table={table} selection={selection} toolbar={<StatusFilter table={table} />} />
          <View style={styles.sideColumn}>
            <ScrollView contentContainerStyle={styles.sideContent}>
              <YearFilter table={table} />
            </ScrollView>
            {footer ? <View style={[styles.sideContent, styles.sideFooter]}>{footer}</View> : null}
          </View>
        </View>
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false} footer={footer}>
      <ActionCardList
        table={table}
        selection={selection}
        hasPropertyNames={!propertyId}
        header={
          <>
            <StatusFilter table={table} />
            <YearFilter table={table} />
            <ListControls table={table} selection={selection} />
          </>
        }
      />
    </Screen>
  );
}

export function ActionListScreen({ route }: ScreenProps<'ActionList'>): ReactElement {
  return <ActionList propertyId={route.params.propertyId} />;
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  sideColumn: { width: '30%', borderLeftWidth: 1, borderLeftColor: colors.separator },
  sideContent: { padding: spacing.sm },
  sideFooter: { borderTopWidth: 1, borderTopColor: colors.separator, backgroundColor: colors.card },
});
