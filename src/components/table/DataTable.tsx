import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import type { RecordTable } from '../../hooks/useRecordTable.ts';
import { t } from '../../i18n/i18n.ts';
import { colors, sizes, spacing, type Tone, tones } from '../../theme/theme.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import { type Selection, toggleSelected } from '../../utils/table/selection.ts';
import { type Column, formatCell, isNumericColumn } from '../../utils/table/tableQuery.ts';
import { AppText } from '../AppText.tsx';
import { FreezeWhileHidden } from '../FreezeWhileHidden.tsx';
import { Touchable } from '../Touchable.tsx';
import { QueryButton } from './QueryButton.tsx';
import { SelectionCheckbox } from './SelectionControls.tsx';

interface RowAppearance {
  /** Names the row's checkbox. */
  title: string;
  tone: Tone;
  /** By column key, a warning under the cell's value. */
  warnings?: Partial<Record<string, string>>;
}

interface DataTableProps<Row> {
  table: RecordTable<Row>;
  /** Defaults to the matches of `table`. */
  listedRows?: readonly Row[];
  selection: Selection;
  /** The row whose sheet is open. It is scrolled into view. */
  activeId?: string;
  /** Controls before the filter button. */
  toolbar: ReactNode;
  emptyState: ReactElement;
  getAppearance: (row: Row) => RowAppearance;
  /** While the user is selecting, a press toggles the row instead. */
  onOpenRow: (row: Row) => void;
}

function getCellStyle<Row>(column: Column<Row>): ViewStyle[] {
  return [styles.cell, { flex: column.minWidthDp, alignItems: column.kind === 'amount' ? 'flex-end' : 'flex-start' }];
}

function HeaderCell<Row>({
  table: { query, setQuery },
  column,
}: {
  table: RecordTable<Row>;
  column: Column<Row>;
}): ReactElement {
  const isSorted = query.sortKey === column.key;
  const direction = t(query.isDescending ? 'bulk:query.descending' : 'bulk:query.ascending');
  const arrow = query.isDescending ? '↓' : '↑';
  return (
    <Touchable
      aria-label={joinDetails(
        t('bulk:query.sortByColumn', { label: column.label }),
        column.unit,
        isSorted && direction,
      )}
      onPress={() => setQuery({ ...query, sortKey: column.key, isDescending: isSorted && !query.isDescending })}
      style={getCellStyle(column)}
    >
      <AppText variant="label" color={isSorted ? colors.green : undefined} numberOfLines={1} style={styles.text}>
        {column.label}
      </AppText>
      <AppText variant="secondary" color={isSorted ? colors.green : undefined} numberOfLines={1} style={styles.text}>
        {[column.unit, isSorted && arrow].filter(Boolean).join(' ') || '\u00a0'}
      </AppText>
    </Touchable>
  );
}

/** A sortable table with a checkbox in each row. It scrolls sideways where its columns lack room. */
export function DataTable<Row extends { id: string }>({
  table,
  listedRows = table.matches,
  selection,
  activeId,
  toolbar,
  emptyState,
  getAppearance,
  onOpenRow,
}: DataTableProps<Row>): ReactElement {
  const { columns } = table;
  const listRef = useRef<FlashListRef<Row>>(null);
  const [availableWidth, setAvailableWidth] = useState(0);
  const [isLoaded, setIsLoaded] = useState(false);
  const { fontScale } = useWindowDimensions();
  const minWidth = columns.reduce(
    (sum, { minWidthDp }) => sum + minWidthDp * fontScale,
    sizes.tableRow + sizes.cardEdge,
  );
  const activeIndex = activeId ? listedRows.findIndex(({ id }) => id === activeId) : -1;

  useEffect(() => listRef.current?.scrollToTop(), [table.query]);

  useEffect(() => {
    // computeVisibleIndices throws before the first layout.
    if (activeIndex < 0 || !isLoaded || !listRef.current) return;
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
    if (activeIndex >= startIndex && activeIndex <= endIndex) return;
    void listRef.current.scrollToIndex({ index: activeIndex, viewPosition: 0.5 });
  }, [activeIndex, isLoaded]);

  function renderRow({ item: row }: { item: Row }): ReactElement {
    const { title, tone, warnings } = getAppearance(row);
    const isHighlighted = selection.selectedIds ? selection.selectedIds.has(row.id) : row.id === activeId;
    return (
      <View
        style={[styles.row, { borderLeftColor: tones[tone].edge }, isHighlighted && styles.highlightedRow]}
        testID="table-row"
      >
        <SelectionCheckbox label={title} selection={selection} items={[row]} style={styles.checkbox} />
        <Touchable
          onPress={() => (selection.selectedIds ? toggleSelected(selection, [row]) : onOpenRow(row))}
          style={styles.cells}
        >
          {columns.map((column) => (
            <View key={column.key} style={getCellStyle(column)}>
              <AppText
                variant="secondary"
                color={colors.text}
                numberOfLines={isNumericColumn(column) ? undefined : 2}
                style={styles.text}
              >
                {formatCell(column, row)}
              </AppText>
              {warnings?.[column.key] ? (
                <AppText variant="label" color={tones.error.text} numberOfLines={1} style={styles.text}>
                  {warnings[column.key]}
                </AppText>
              ) : null}
            </View>
          ))}
        </Touchable>
      </View>
    );
  }

  return (
    <FreezeWhileHidden style={styles.table}>
      <View style={styles.toolbar}>
        {toolbar}
        <QueryButton table={table} />
      </View>
      <ScrollView
        horizontal
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
      >
        <View style={{ width: Math.max(minWidth, availableWidth) }}>
          <View style={[styles.row, styles.headerRow]}>
            <SelectionCheckbox
              label={t('bulk:selectAll')}
              selection={selection}
              items={table.matches}
              style={styles.checkbox}
            />
            {columns.map((column) => (
              <HeaderCell key={column.key} table={table} column={column} />
            ))}
          </View>
          <FlashList
            ref={listRef}
            data={listedRows}
            keyExtractor={({ id }) => id}
            renderItem={renderRow}
            ListEmptyComponent={<View style={{ width: availableWidth }}>{emptyState}</View>}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            onLoad={() => setIsLoaded(true)}
          />
        </View>
      </ScrollView>
    </FreezeWhileHidden>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, backgroundColor: colors.card },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
  },
  row: {
    minHeight: sizes.tableRow,
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
    borderLeftWidth: sizes.cardEdge,
  },
  headerRow: { borderLeftColor: colors.page, backgroundColor: colors.page },
  highlightedRow: { backgroundColor: tones.amber.fill },
  checkbox: { width: sizes.tableRow, minHeight: 0 },
  cells: { flex: 1, flexDirection: 'row' },
  cell: { justifyContent: 'center', paddingHorizontal: 6 },
  text: { maxWidth: '100%', fontVariant: ['tabular-nums'] },
});
