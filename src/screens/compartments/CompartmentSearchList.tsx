import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import type { Compartment } from '@latvus/domain/records/compartment.ts';

import { CardList } from '../../components/CardList.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { RepeatedNumbersNotice } from '../../components/planning/RepeatedNumbersNotice.tsx';
import { SearchField } from '../../components/SearchField.tsx';
import { useDisplayNumber } from '../../hooks/useDisplayNumber.ts';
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

function normalizeSearchText(text: string): string {
  return text.trim().toLowerCase().replaceAll(',', '.');
}

function filterMatches(texts: readonly unknown[], searchText: string): string[] {
  return [...new Set(texts)].filter(
    (text): text is string => typeof text === 'string' && normalizeSearchText(text).includes(searchText),
  );
}

function listSourceIdentifiers({ sourceNumber, sourceId, importSnapshot }: Compartment): unknown[] {
  return [sourceNumber, importSnapshot?.values.number, sourceId];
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
  const getDisplayNumber = useDisplayNumber();
  const searchText = normalizeSearchText(query);
  const matches = useMemo(() => {
    const hasExactNumber = (compartment: Compartment): boolean =>
      [compartment.number, getDisplayNumber(compartment)].map(normalizeSearchText).includes(searchText);
    return compartments
      .filter((compartment) => {
        const { species, note } = compartment;
        const texts = [
          getDisplayNumber(compartment),
          species && t(`records:species.${species}`),
          note,
          ...listSourceIdentifiers(compartment),
        ];
        return filterMatches(texts, searchText).length > 0;
      })
      .sort((first, second) => Number(hasExactNumber(second)) - Number(hasExactNumber(first)));
  }, [compartments, getDisplayNumber, searchText]);

  /** Also names the source file's number or id where only that explains the match. */
  function formatSubtitle(compartment: Compartment): string {
    const summary = formatCompartmentSummary(getTimber(compartment), units);
    const identifiers = filterMatches(listSourceIdentifiers(compartment), searchText).join(', ');
    const isNumberMatch = filterMatches([getDisplayNumber(compartment)], searchText).length > 0;
    return identifiers && !isNumberMatch ? `${summary}\n${t('map:numbers.source', { identifiers })}` : summary;
  }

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
      header={
        <>
          <SearchField label={t('compartments:list.search')} value={query} onChange={setQuery} />
          <RepeatedNumbersNotice propertyId={propertyId} />
        </>
      }
      emptyState={
        <EmptyState
          icon="magnify"
          title={t('compartments:list.noMatchTitle')}
          message={t('compartments:list.noMatchMessage')}
        />
      }
      renderItem={({ item }) => (
        <ListCard
          title={t('compartments:title', { number: getDisplayNumber(item) })}
          subtitle={formatSubtitle(item)}
          pills={item.isProtected && <ProtectedPill />}
          isChecked={selectedIds?.includes(item.id)}
          onPress={() => onPress(item)}
          testID={`compartment:${getDisplayNumber(item)}`}
        />
      )}
    />
  );
}
