import type { ReactElement } from 'react';

import { AppButton } from '../../../components/AppButton.tsx';
import { ButtonRow } from '../../../components/ButtonRow.tsx';
import { InlineMessage } from '../../../components/InlineMessage.tsx';
import type { MissionProps } from '../../../components/missions/createMissionScreen.tsx';
import { StopUploadButton } from '../../../components/missions/StopUploadButton.tsx';
import { t } from '../../../i18n/i18n.ts';
import { useAppDispatch, useAppSelector } from '../../../store/core/hooks.ts';
import type { MissionUploadProgress } from '../../../store/missions/missionUploadSelectors.ts';
import { selectStorageFullMessage, selectSyncStatus } from '../../../store/records/syncSelectors.ts';
import { syncImmediately } from '../../../store/records/syncThunks.ts';
import { ProgressCard } from './ProgressCard.tsx';

export function UploadCard({ mission, upload }: MissionProps & { upload: MissionUploadProgress }): ReactElement {
  const dispatch = useAppDispatch();
  const { isOnline, isPaused } = useAppSelector(selectSyncStatus);
  const reason = useAppSelector(selectStorageFullMessage);
  const isWaiting = mission.state === 'processing' && upload.queuedCount > 0;
  const phase = isPaused ? 'paused' : !isOnline ? 'offline' : isWaiting ? 'waitingForProcessing' : 'running';

  return (
    <ProgressCard
      title={t(`missions:upload.${phase}`)}
      message={t('missions:upload.progress', { uploadedCount: upload.uploadedCount, count: upload.totalCount })}
      progressPct={upload.progressFraction * 100}
    >
      {upload.isCopying && <InlineMessage tone="warning" icon="micro-sd" message={t('missions:upload.copying')} />}
      {reason && <InlineMessage tone="warning" message={t('sync:status.error', { reason })} />}
      <ButtonRow>
        {isPaused && (
          <AppButton label={t('missions:upload.resume')} icon="play" onPress={() => void dispatch(syncImmediately())} />
        )}
        <StopUploadButton missionId={mission.id} />
      </ButtonRow>
    </ProgressCard>
  );
}
