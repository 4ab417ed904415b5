import type { ReactElement } from 'react';

import type { Property } from '@latvus/domain/records/property.ts';

import { ListCard } from '../../components/ListCard.tsx';
import { StatusPill, type StatusPillProps } from '../../components/StatusPill.tsx';
import { useOpenMap } from '../../hooks/useAppNavigation.ts';
import { usePropertySummary } from '../../hooks/usePropertySummary.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectPropertySyncState } from '../../store/records/recordSelectors.ts';
import { OfflineMapPill } from '../layers/OfflineMapPill.tsx';

const SYNC_PILLS: Record<ReturnType<typeof selectPropertySyncState>, Omit<StatusPillProps, 'label'>> = {
  synced: { tone: 'green', icon: 'cloud-check-outline' },
  pending: { tone: 'amber', icon: 'cloud-upload-outline' },
  rejected: { tone: 'error', icon: 'cloud-alert' },
};

export function PropertyCard({ property }: { property: Property }): ReactElement {
  const openMap = useOpenMap();
  const summary = usePropertySummary(property);
  const syncState = useAppSelector((state) => selectPropertySyncState(state, property.id));
  const syncPill = SYNC_PILLS[syncState];
  return (
    <ListCard
      icon="forest"
      tone={syncPill.tone}
      title={property.name}
      subtitle={[property.ownerName, summary].filter(Boolean).join('\n')}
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
