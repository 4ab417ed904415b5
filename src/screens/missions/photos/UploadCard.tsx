import type { ReactElement } from 'react';

import { AppButton } from '../../../components/AppButton.tsx';
import { ButtonRow } from '../../../components/ButtonRow.tsx';
import { InlineMessage } from '../../../components/InlineMessage.tsx';
import { useFeedback } from '../../../hooks/useFeedback.ts';
import { t } from '../../../i18n/i18n.ts';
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
      title: t('missions:upload.stopTitle'),
      message: t('missions:upload.stopMessage'),
      confirmLabel: t('missions:upload.stopConfirm'),
      cancelLabel: t('missions:upload.stopCancel'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(discardMissionUpload(missionId));
  }

  return (
    <ProgressCard
      title={
        isPaused ? t('missions:upload.paused') : isOnline ? t('missions:upload.running') : t('missions:upload.offline')
      }
      message={t('missions:upload.progress', { uploadedCount: upload.uploadedCount, count: upload.totalCount })}
      progressPct={upload.progressFraction * 100}
    >
      {upload.isCopying && <InlineMessage tone="warning" icon="micro-sd" message={t('missions:upload.copying')} />}
      <ButtonRow>
        {isPaused && (
          <AppButton label={t('missions:upload.resume')} icon="play" onPress={() => void dispatch(syncImmediately())} />
        )}
        <AppButton label={t('missions:upload.stop')} variant="text" onPress={cancelUpload} />
      </ButtonRow>
    </ProgressCard>
  );
}
