import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import type { Compartment } from '@latvus/domain/records/compartment.ts';

import { CardList } from '../../components/CardList.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { SearchField } from '../../components/SearchField.tsx';
import { useUnits } from '../../hooks/useUnits.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectSortedCompartments } from '../../store/planning/planSelectors.ts';
import { ProtectedPill } from '../../components/planning/HarvestPill.tsx';
import { formatCompartmentSummary } from './compartmentText.ts';
import { t } from '../../i18n/i18n.ts';
import { useTimberLookup } from '../../hooks/useTimberLookup.ts';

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
  const getTimber = useTimberLookup(propertyId);
  const units = useUnits();
  const [query, setQuery] = useState('');
  const compartments = useAppSelector((state) => selectSortedCompartments(state, propertyId));
  const matches = useMemo(() => {
    const searchText = query.trim().toLowerCase();
    const hasExactNumber = ({ number }: Compartment): boolean => number.toLowerCase() === searchText;
    return compartments
      .filter(({ number, species, note }) =>
        [number, species && t(`records:species.${species}`), note].some((text) =>
          text?.toLowerCase().includes(searchText),
        ),
      )
      .sort((first, second) => Number(hasExactNumber(second)) - Number(hasExactNumber(first)));
  }, [compartments, query]);

  if (compartments.length === 0) {
    return (
      <EmptyState
        icon="vector-polygon"
        title={t('compartments:list.emptyTitle')}
        message={t('compartments:list.emptyMessage')}
      >
        {emptyStateButtons}
      </EmptyState>
    );
  }
  return (
    <CardList
      data={matches}
      keyExtractor={({ id }) => id}
      header={<SearchField label={t('compartments:list.search')} value={query} onChange={setQuery} />}
      emptyState={
        <EmptyState
          icon="magnify"
          title={t('compartments:list.noMatchTitle')}
          message={t('compartments:list.noMatchMessage')}
        />
      }
      renderItem={({ item }) => (
        <ListCard
          title={t('compartments:title', { number: item.number })}
          subtitle={formatCompartmentSummary(getTimber(item), units)}
          pills={item.isProtected && <ProtectedPill />}
          isChecked={selectedIds?.includes(item.id)}
          onPress={() => onPress(item)}
          testID={`compartment:${item.number}`}
        />
      )}
    />
  );
}
