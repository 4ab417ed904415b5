import type { ReactElement } from 'react';

import { translateServerMessage } from '@latvus/domain/i18n/messages.ts';
import { MIN_MISSION_PHOTO_COUNT } from '@latvus/domain/limits.ts';
import { hasWithheldResult } from '@latvus/domain/records/flightMission.ts';

import { AppButton } from '../../../components/AppButton.tsx';
import { AppText } from '../../../components/AppText.tsx';
import { Card } from '../../../components/Card.tsx';
import { useFeedback } from '../../../hooks/useFeedback.ts';
import { useStoredValue } from '../../../hooks/useStoredValue.ts';
import { t } from '../../../i18n/i18n.ts';
import { useAppDispatch } from '../../../store/core/hooks.ts';
import { processMission } from '../../../store/missions/missionThunks.ts';
import { lastUploadMissionId } from '../../../store/missions/missionUploadSelectors.ts';
import type { MissionProps } from '../../../components/missions/createMissionScreen.tsx';
import { ProcessingCard } from './ProcessingCard.tsx';
import { RemovePhotosButton } from './RemovePhotosButton.tsx';

/** The server's state of the mission, for a device that is not uploading to it. */
export function MissionProgress({ mission }: MissionProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const { requestConfirmation } = useFeedback();
  const isUploader = useStoredValue(lastUploadMissionId)[0] === mission.id;
  const errorMessage = translateServerMessage(mission.errorDetail, mission.errorMessage ?? '');
  const startProcessing = (): Promise<void> => dispatch(processMission(mission.id));

  async function replaceResult(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('missions:processing.replaceTitle'),
      message: t('missions:processing.replaceMessage'),
      confirmLabel: t('missions:processing.replaceConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(processMission(mission.id, { acceptsWorseResult: true }));
  }

  switch (mission.state) {
    case 'uploading':
      return (
        <Card tone="amber">
          <AppText variant="heading">
            {t('missions:upload.uploadedCount', { count: mission.uploadedPhotoCount })}
          </AppText>
          <AppText variant="secondary">
            {t(isUploader ? 'missions:upload.unprocessed' : 'missions:upload.otherPhone')}
          </AppText>
          {mission.uploadedPhotoCount >= MIN_MISSION_PHOTO_COUNT && (
            <AppButton label={t('missions:processing.start')} variant="secondary" onPress={startProcessing} />
          )}
        </Card>
      );
    case 'processing':
      return <ProcessingCard mission={mission} />;
    case 'ready':
      return hasWithheldResult(mission) ? (
        <Card tone="warning">
          <AppText variant="heading">{t('missions:processing.withheld')}</AppText>
          <AppText>{errorMessage}</AppText>
          <RemovePhotosButton mission={mission} variant="secondary" />
          <AppButton label={t('missions:processing.replace')} variant="text" onPress={replaceResult} />
        </Card>
      ) : null;
    case 'failed':
      return (
        <Card tone="error">
          <AppText variant="heading">{t('missions:processing.failed')}</AppText>
          <AppText>{errorMessage}</AppText>
          {mission.errorDetail?.key !== 'flightRules:separateSites' && (
            <AppButton label={t('missions:processing.retry')} icon="refresh" onPress={startProcessing} />
          )}
          <RemovePhotosButton mission={mission} variant="secondary" />
        </Card>
      );
    default:
      return null;
  }
}
