import { type ReactElement, type ReactNode, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardList } from '../../components/CardList.tsx';
import { ActionCard } from '../../components/planning/ActionCard.tsx';
import { SectionTitle } from '../../components/SectionTitle.tsx';
import { SelectionCheckbox } from '../../components/table/SelectionControls.tsx';
import type { RecordTable } from '../../hooks/useRecordTable.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { type Selection, toggleSelected } from '../../utils/table/selection.ts';
import { type ActionRow, type ActionSection, createActionSections, formatSectionHeading } from './actionRows.ts';
import { ActionEmptyState } from './ActionTable.tsx';

interface ActionCardListProps {
  table: RecordTable<ActionRow>;
  selection: Selection;
  hasPropertyNames: boolean;
  header: ReactNode;
}

type ListItem = ActionRow | ActionSection;

function getItemKey(item: ListItem): string {
  return 'id' in item ? item.id : String(item.name);
}

function getItemType(item: ListItem): string {
  return 'id' in item ? 'action' : 'heading';
}

export function ActionCardList({ table, selection, hasPropertyNames, header }: ActionCardListProps): ReactElement {
  const units = useUnits();
  const items = useMemo(
    () =>
      createActionSections(table).flatMap<ListItem>((section) =>
        section.name ? [section, ...section.rows] : section.rows,
      ),
    [table],
  );
  const renderItem = useCallback(
    ({ item }: { item: ListItem }) => {
      const { selectedIds } = selection;
      if ('id' in item) {
        return (
          <ActionCard
            action={item.action}
            hasPropertyName={hasPropertyNames}
            isChecked={selectedIds?.has(item.id)}
            onPress={selectedIds ? () => toggleSelected(selection, [item]) : undefined}
          />
        );
      }
      const heading = formatSectionHeading(item, units);
      return (
        <View style={styles.heading}>
          <View style={styles.title}>
            <SectionTitle>{heading}</SectionTitle>
          </View>
          {selectedIds && <SelectionCheckbox label={heading} selection={selection} items={item.rows} />}
        </View>
      );
    },
    [selection, hasPropertyNames, units],
  );
  return (
    <CardList
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      header={table.rows.length > 0 && header}
      emptyState={<ActionEmptyState table={table} />}
      renderItem={renderItem}
    />
  );
}

const styles = StyleSheet.create({ heading: { flexDirection: 'row', alignItems: 'center' }, title: { flex: 1 } });
