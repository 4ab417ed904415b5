import type { ReactElement } from 'react';

import { formatCount, formatNumber } from '@latvus/domain/units/format.ts';

import { AppButton } from '../../../components/AppButton.tsx';
import { ButtonRow } from '../../../components/ButtonRow.tsx';
import { InlineMessage } from '../../../components/InlineMessage.tsx';
import { useFeedback } from '../../../hooks/useFeedback.ts';
import { useAppDispatch, useAppSelector } from '../../../store/core/hooks.ts';
import type { MissionUploadProgress } from '../../../store/missions/missionUploadSelectors.ts';
import { discardMissionUpload } from '../../../store/missions/missionUploadThunks.ts';
import { selectSyncStatus } from '../../../store/records/syncSelectors.ts';
import { syncImmediately } from '../../../store/records/syncThunks.ts';
import { ProgressCard } from './ProgressCard.tsx';

export function UploadCard({ missionId, upload }: { missionId: string; upload: MissionUploadProgress }): ReactElement {
  const dispatch = useAppDispatch();
  const { requestConfirmation } = useFeedback();
  const { isOnline, isPaused } = useAppSelector(selectSyncStatus);

  async function cancelUpload(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Stop uploading?',
      message:
        'Latvus removes its copies of the photos that are not uploaded yet. You will need the originals to continue.',
      confirmLabel: 'Stop',
      cancelLabel: 'Keep uploading',
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(discardMissionUpload(missionId));
  }

  return (
    <ProgressCard
      title={isPaused ? 'Upload paused' : isOnline ? 'Uploading photos' : 'Waiting for a network'}
      message={`${formatNumber(upload.uploadedCount)} of ${formatCount(upload.totalCount, 'photo')} uploaded. You can leave this screen.`}
      progressPct={upload.progressFraction * 100}
    >
      {upload.isCopying && (
        <InlineMessage
          tone="warning"
          icon="micro-sd"
          message="Copying the photos to this phone. Keep the card connected."
        />
      )}
      <ButtonRow>
        {isPaused && <AppButton label="Resume" icon="play" onPress={() => void dispatch(syncImmediately())} />}
        <AppButton label="Stop uploading" variant="text" onPress={cancelUpload} />
      </ButtonRow>
    </ProgressCard>
  );
}
