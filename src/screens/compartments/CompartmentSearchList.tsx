import type { ReactElement, ReactNode } from 'react';

import type { Compartment } from '@latvus/domain/records/compartment.ts';

import { CardList } from '../../components/CardList.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { ProtectedPill } from '../../components/planning/HarvestPill.tsx';
import { RepeatedNumbersNotice } from '../../components/planning/RepeatedNumbersNotice.tsx';
import { SearchField } from '../../components/SearchField.tsx';
import { useUnits } from '../../hooks/useUnits.ts';
import { useIsTextLarge } from '../../hooks/useIsTextLarge.ts';
import { t } from '../../i18n/i18n.ts';
import { type CompartmentRow, listSourceMatches } from './compartmentRows.ts';
import { formatCompartmentSummary } from './compartmentText.ts';
import type { SearchableTable } from './useCompartmentTable.ts';

interface CompartmentSearchListProps {
  propertyId: string;
  table: SearchableTable;
  /** Unless null, the rows are checkboxes. */
  selectedIds: ReadonlySet<string> | null;
  /** Shown below the search field. */
  controls?: ReactNode;
  onPress: (compartment: Compartment) => void;
}

/** `children` are the buttons for a property without compartments. */
export function CompartmentEmptyState({
  table,
  children,
}: {
  table: SearchableTable;
  children?: ReactNode;
}): ReactElement {
  if (table.hasCompartments) {
    const message = t(table.rows.length > 0 ? 'bulk:query.noMatchMessage' : 'compartments:list.noMatchMessage');
    return <EmptyState icon="magnify" title={t('compartments:list.noMatchTitle')} message={message} />;
  }
  return (
    <EmptyState
      icon="vector-polygon"
      title={t('compartments:list.emptyTitle')}
      message={t('compartments:list.emptyMessage')}
    >
      {children}
    </EmptyState>
  );
}

export function CompartmentSearchList({
  propertyId,
  table,
  selectedIds,
  controls,
  onPress,
}: CompartmentSearchListProps): ReactElement {
  const units = useUnits();

  function formatSubtitle(row: CompartmentRow): string {
    const summary = formatCompartmentSummary(row.timber, units);
    const identifiers = listSourceMatches(row, table.searchText).join(', ');
    return identifiers ? `${summary}\n${t('map:numbers.source', { identifiers })}` : summary;
  }

  const isTextLarge = useIsTextLarge();
  return (
    <CardList
      data={table.matches}
      keyExtractor={({ id }) => id}
      header={
        table.hasCompartments && (
          <>
            <SearchField
              label={t(isTextLarge ? 'common:search' : 'compartments:list.search')}
              value={table.searchText}
              onChange={table.setSearchText}
            />
            {controls}
            <RepeatedNumbersNotice propertyId={propertyId} />
          </>
        )
      }
      emptyState={<CompartmentEmptyState table={table} />}
      renderItem={({ item: row }) => (
        <ListCard
          title={t('compartments:title', { number: row.displayNumber })}
          subtitle={formatSubtitle(row)}
          pills={row.compartment.isProtected && <ProtectedPill />}
          isChecked={selectedIds?.has(row.id)}
          onPress={() => onPress(row.compartment)}
          testID={`compartment:${row.displayNumber}`}
        />
      )}
    />
  );
}
