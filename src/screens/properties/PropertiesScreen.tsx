import { type ReactElement, useMemo, useState } from 'react';

import { AppButton } from '../../components/AppButton.tsx';
import { CardList } from '../../components/CardList.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { LoadingState } from '../../components/LoadingState.tsx';
import { Screen } from '../../components/Screen.tsx';
import { SearchField } from '../../components/SearchField.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectRecords } from '../../store/records/recordSelectors.ts';
import { selectSyncStatus } from '../../store/records/syncSelectors.ts';
import { syncImmediately } from '../../store/records/syncThunks.ts';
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
  const dispatch = useAppDispatch();
  const { isOnline, lastSyncedAt } = useAppSelector(selectSyncStatus);
  const pullError = useAppSelector(({ sync }) => sync.tasks.pull.lastError);
  if (isSearching)
    return (
      <EmptyState
        icon="magnify"
        title={t('properties:list.noMatchTitle')}
        message={t('properties:list.noMatchMessage')}
      />
    );
  if (!lastSyncedAt && (pullError || !isOnline)) {
    return (
      <EmptyState
        icon="cloud-alert"
        title={t('properties:list.failed')}
        message={pullError?.message ?? t('device:errors.connectionFailed')}
      >
        <AppButton label={t('properties:list.retry')} variant="secondary" onPress={() => dispatch(syncImmediately())} />
      </EmptyState>
    );
  }
  if (!lastSyncedAt) return <LoadingState label={t('properties:list.loading')} />;
  return (
    <EmptyState icon="forest" title={t('properties:list.emptyTitle')} message={t('properties:list.emptyMessage')} />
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
      footer={
        <AppButton label={t('properties:new')} icon="plus" onPress={() => navigation.navigate('PropertyEditor', {})} />
      }
    >
      <HomeHeader />
      <CardList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PropertyCard property={item} />}
        header={
          <>
            <SyncCard />
            {properties.length > 0 && (
              <SearchField label={t('properties:list.search')} value={query} onChange={setQuery} />
            )}
          </>
        }
        emptyState={<NoProperties isSearching={properties.length > 0} />}
      />
    </Screen>
  );
}
