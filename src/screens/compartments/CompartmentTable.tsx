import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Compartment } from '@latvus/domain/records/compartment.ts';

import { SearchField } from '../../components/SearchField.tsx';
import { DataTable } from '../../components/table/DataTable.tsx';
import { t } from '../../i18n/i18n.ts';
import type { Selection } from '../../utils/table/selection.ts';
import { CompartmentEmptyState } from './CompartmentSearchList.tsx';
import type { SearchableTable } from './useCompartmentTable.ts';

interface CompartmentTableProps {
  table: SearchableTable;
  selection: Selection;
  activeId?: string;
  /** Controls before the search field. */
  toolbar?: ReactNode;
  onOpen: (compartment: Compartment) => void;
}

export function CompartmentTable({ toolbar, onOpen, ...tableProps }: CompartmentTableProps): ReactElement {
  const { table } = tableProps;
  return (
    <DataTable
      {...tableProps}
      toolbar={
        <>
          {toolbar}
          <View style={styles.search}>
            <SearchField label={t('common:search')} value={table.searchText} onChange={table.setSearchText} />
          </View>
        </>
      }
      emptyState={<CompartmentEmptyState table={table} />}
      getAppearance={({ compartment, displayNumber }) => ({
        title: t('compartments:title', { number: displayNumber }),
        tone: compartment.isProtected ? 'neutral' : 'green',
      })}
      onOpenRow={({ compartment }) => onOpen(compartment)}
    />
  );
}

const styles = StyleSheet.create({ search: { flex: 1, minWidth: 120 } });
