import { type ReactElement, useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../theme/theme.ts';
import { createActionSections } from '../actions/actionRows.ts';
import { ActionTable } from '../actions/ActionTable.tsx';
import { useActionTable } from '../actions/useActionTable.ts';
import { CompartmentTable } from '../compartments/CompartmentTable.tsx';
import { useCompartmentTable } from '../compartments/useCompartmentTable.ts';
import type { MapSelection } from './mapSelection.ts';
import { EntityChips } from './SelectMode.tsx';

interface TablePaneProps {
  propertyId: string;
  selection: MapSelection;
  /** A hidden pane keeps its sort order and filters. */
  isHidden: boolean;
  openRecordId: string | undefined;
  onOpenRecord: (recordId: string) => void;
}

/** The property's compartments or actions, beside the map of a tablet. */
export function TablePane({
  propertyId,
  selection,
  isHidden,
  openRecordId,
  onOpenRecord,
}: TablePaneProps): ReactElement | null {
  const { top, right, bottom } = useSafeAreaInsets();
  const compartmentTable = useCompartmentTable(propertyId);
  const actionTable = useActionTable(propertyId);
  useImperativeHandle(selection.tableRef, () => ({
    isActionListed: (id) => createActionSections(actionTable).some(({ rows }) => rows.some((row) => row.id === id)),
  }));
  if (isHidden) return null;
  const sharedProps = { selection, toolbar: <EntityChips selection={selection} /> };
  return (
    <View style={[styles.pane, { paddingTop: top, paddingRight: right, paddingBottom: bottom }]} testID="table-pane">
      {selection.entity === 'action' ? (
        <ActionTable {...sharedProps} table={actionTable} />
      ) : (
        <CompartmentTable
          {...sharedProps}
          table={compartmentTable}
          activeId={openRecordId}
          onOpen={({ id }) => onOpenRecord(id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {
    width: '58%',
    maxWidth: 760,
    borderLeftWidth: 1,
    borderLeftColor: colors.separator,
    backgroundColor: colors.card,
  },
});
