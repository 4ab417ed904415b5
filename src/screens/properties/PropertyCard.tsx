import type { ReactElement } from 'react';

import type { Property } from '@latvus/domain/records/property.ts';

import { ListCard } from '../../components/ListCard.tsx';
import { StatusPill, type StatusPillProps } from '../../components/StatusPill.tsx';
import { useOpenMap } from '../../hooks/useAppNavigation.ts';
import { usePropertySummary } from '../../hooks/usePropertySummary.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectAvailability } from '../../store/records/firstSync.ts';
import { selectPropertySyncState } from '../../store/records/recordSelectors.ts';
import { OfflineMapPill } from '../layers/OfflineMapPill.tsx';

const SYNC_PILLS: Record<ReturnType<typeof selectPropertySyncState> | 'fetching', Omit<StatusPillProps, 'label'>> = {
  synced: { tone: 'green', icon: 'cloud-check-outline' },
  fetching: { tone: 'information', icon: 'cloud-download-outline' },
  pending: { tone: 'amber', icon: 'cloud-upload-outline' },
  rejected: { tone: 'error', icon: 'cloud-alert' },
};

export function PropertyCard({ property }: { property: Property }): ReactElement {
  const openMap = useOpenMap();
  const summary = usePropertySummary(property);
  const isComplete = useAppSelector((state) => selectAvailability(state, property.id) === 'complete');
  const syncState = useAppSelector((state) => (isComplete ? selectPropertySyncState(state, property.id) : 'fetching'));
  const syncPill = SYNC_PILLS[syncState];
  return (
    <ListCard
      icon="forest"
      tone={syncPill.tone}
      title={property.name}
      subtitle={[property.ownerName, isComplete && summary].filter(Boolean).join('\n')}
      pills={
        <>
          <StatusPill {...syncPill} label={t(`properties:syncStates.${syncState}`)} />
          <OfflineMapPill propertyId={property.id} />
        </>
      }
      onPress={() => openMap({ propertyId: property.id })}
      testID="property-card"
    />
  );
}
