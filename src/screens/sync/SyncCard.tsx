import type { ReactElement } from 'react';

import { ListCard } from '../../components/ListCard.tsx';
import { StoppedUploadCard } from '../../components/missions/StoppedUploadCard.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { t } from '../../i18n/i18n.ts';
import { selectDrafts } from '../../store/records/drafts.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectStoppedMissions } from '../../store/records/uploadSelectors.ts';
import { SyncStatusCard } from './SyncStatusCard.tsx';

export function SyncCard(): ReactElement {
  const navigation = useAppNavigation();
  const draftCount = useAppSelector((state) => selectDrafts(state).length);
  const stoppedMissions = useAppSelector(selectStoppedMissions);
  return (
    <>
      <SyncStatusCard onPress={() => navigation.navigate('Sync')} />
      {stoppedMissions.map((mission) => (
        <StoppedUploadCard key={mission.id} mission={mission} />
      ))}
      {draftCount > 0 && (
        <ListCard
          icon="file-edit-outline"
          tone="amber"
          title={t('sync:drafts.count', { count: draftCount })}
          onPress={() => navigation.navigate('Drafts')}
        />
      )}
    </>
  );
}
