import { type ReactElement, useMemo } from 'react';

import { CardList } from '../../components/CardList.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { Screen } from '../../components/Screen.tsx';
import { StatusPill } from '../../components/StatusPill.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useByteCount } from '../../hooks/useByteCount.ts';
import { useStoredValue } from '../../hooks/useStoredValue.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { offlinePropertyIdsValue, selectTileDirectory } from '../../store/layers/offlineMapSelectors.ts';
import { selectRecords } from '../../store/records/recordSelectors.ts';
import { compareNames } from '../../utils/compareNames.ts';
import { formatBytes } from '../../utils/formatBytes.ts';
import { getOfflineStatusPill } from './layerText.ts';
import { MapDownloadButton } from './MapDownloadButton.tsx';
import { t } from '../../i18n/i18n.ts';
import { useOfflineMapStatus } from './useOfflineMapStatus.ts';

function OfflineMapCard({ propertyId, name }: { propertyId: string; name: string }): ReactElement {
  const navigation = useAppNavigation();
  const status = useOfflineMapStatus(propertyId);
  const directory = useAppSelector((state) => selectTileDirectory(state, propertyId));
  const storedBytes = useByteCount(directory, status);
  const pill = getOfflineStatusPill(status);
  return (
    <ListCard
      tone={pill.tone}
      title={name}
      subtitle={
        storedBytes
          ? t('layers:offline.storedSize', { size: formatBytes(storedBytes) })
          : t('layers:offline.actions.none')
      }
      pills={status !== 'none' && <StatusPill label={pill.label} tone={pill.tone} />}
      trailing={status !== 'ready' && <MapDownloadButton propertyId={propertyId} name={name} />}
      onPress={() => navigation.navigate('OfflineMap', { propertyId })}
    />
  );
}

export function OfflineMapsScreen(): ReactElement {
  const properties = useAppSelector((state) => selectRecords(state, 'property'));
  const [offlineIds] = useStoredValue(offlinePropertyIdsValue);
  const items = useMemo((): { id: string; name: string }[] => {
    // A deleted property stays listed until its tiles are deleted.
    const deletedIds = offlineIds.filter((offlineId) => !properties.some(({ id }) => id === offlineId));
    return [
      ...[...properties].sort(compareNames),
      ...deletedIds.map((id) => ({ id, name: t('layers:offline.deletedProperty') })),
    ];
  }, [properties, offlineIds]);

  return (
    <Screen isScrollable={false}>
      <CardList
        data={items}
        renderItem={({ item }) => <OfflineMapCard propertyId={item.id} name={item.name} />}
        keyExtractor={({ id }) => id}
        emptyState={
          <EmptyState
            icon="download-outline"
            title={t('layers:offline.noProperties')}
            message={t('layers:offline.noPropertiesMessage')}
          />
        }
      />
    </Screen>
  );
}
