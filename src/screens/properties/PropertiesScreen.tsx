import { type ReactElement, useMemo, useState } from 'react';

import { AppButton } from '../../components/AppButton.tsx';
import { CardList } from '../../components/CardList.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { LoadingState } from '../../components/LoadingState.tsx';
import { Screen } from '../../components/Screen.tsx';
import { SearchField } from '../../components/SearchField.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectRecords } from '../../store/records/recordSelectors.ts';
import { selectSyncStatus } from '../../store/records/syncSelectors.ts';
import { compareNames } from '../../utils/compareNames.ts';
import { SyncCard } from '../sync/SyncCard.tsx';
import { HomeHeader } from './HomeHeader.tsx';
import { PropertyCard } from './PropertyCard.tsx';

/** Ignores letter case and diacritics, so that "makela" finds "Mäkelä". */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

function NoProperties({ isSearching }: { isSearching: boolean }): ReactElement {
  const { isSyncing, lastSyncedAt } = useAppSelector(selectSyncStatus);
  if (isSearching)
    return (
      <EmptyState icon="magnify" title="No property matches" message="Search by the property’s or the owner’s name." />
    );
  if (isSyncing && !lastSyncedAt) return <LoadingState label="Fetching your team’s properties" />;
  return (
    <EmptyState
      icon="forest"
      title="No properties yet — create one"
      message="A property holds an owner’s compartments, damage, actions and flights."
    />
  );
}

export function PropertiesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const properties = useAppSelector((state) => selectRecords(state, 'property'));
  const matches = useMemo(
    () =>
      properties
        .filter(({ name, ownerName }) =>
          normalizeSearchText(`${name} ${ownerName}`).includes(normalizeSearchText(query)),
        )
        .sort(compareNames),
    [properties, query],
  );

  return (
    <Screen
      isScrollable={false}
      footer={<AppButton label="New property" icon="plus" onPress={() => navigation.navigate('PropertyEditor', {})} />}
    >
      <HomeHeader />
      <CardList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PropertyCard property={item} />}
        header={
          <>
            <SyncCard />
            {properties.length > 0 && <SearchField label="Search properties" value={query} onChange={setQuery} />}
          </>
        }
        emptyState={<NoProperties isSearching={properties.length > 0} />}
      />
    </Screen>
  );
}
