import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import type { Compartment } from '@latvus/domain/records/compartment.ts';

import { CardList } from '../../components/CardList.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { SearchField } from '../../components/SearchField.tsx';
import { useCurrentYear } from '../../hooks/useClock.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectSortedCompartments } from '../../store/planning/planSelectors.ts';
import { ProtectedPill } from '../../components/planning/HarvestPill.tsx';
import { formatCompartmentSummary } from './compartmentText.ts';

interface CompartmentSearchListProps {
  propertyId: string;
  /** When defined, the rows are checkboxes. */
  selectedIds?: readonly string[];
  onPress: (compartment: Compartment) => void;
  /** Buttons for a property without compartments. */
  emptyStateButtons?: ReactNode;
}

export function CompartmentSearchList({
  propertyId,
  selectedIds,
  onPress,
  emptyStateButtons,
}: CompartmentSearchListProps): ReactElement {
  const currentYear = useCurrentYear();
  const units = useUnits();
  const [query, setQuery] = useState('');
  const compartments = useAppSelector((state) => selectSortedCompartments(state, propertyId));
  const matches = useMemo(() => {
    const searchText = query.trim().toLowerCase();
    const hasExactNumber = ({ number }: Compartment): boolean => number.toLowerCase() === searchText;
    return compartments
      .filter(({ number, species, note }) =>
        [number, species, note].some((text) => text?.toLowerCase().includes(searchText)),
      )
      .sort((first, second) => Number(hasExactNumber(second)) - Number(hasExactNumber(first)));
  }, [compartments, query]);

  if (compartments.length === 0) {
    return (
      <EmptyState
        icon="vector-polygon"
        title="No compartments yet"
        message="Draw one on the map, or import a stand file."
      >
        {emptyStateButtons}
      </EmptyState>
    );
  }
  return (
    <CardList
      data={matches}
      keyExtractor={({ id }) => id}
      header={<SearchField label="Search by number, species or note" value={query} onChange={setQuery} />}
      emptyState={<EmptyState icon="magnify" title="No compartment matches" message="Try another number or word." />}
      renderItem={({ item }) => (
        <ListCard
          title={`Compartment ${item.number}`}
          subtitle={formatCompartmentSummary(item, units, currentYear)}
          pills={item.isProtected && <ProtectedPill />}
          isChecked={selectedIds?.includes(item.id)}
          onPress={() => onPress(item)}
          testID={`compartment:${item.number}`}
        />
      )}
    />
  );
}
