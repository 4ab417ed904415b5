import type { ReactElement } from 'react';

import { translateServerMessage } from '@latvus/domain/i18n/messages.ts';
import { MIN_MISSION_PHOTO_COUNT } from '@latvus/domain/limits.ts';

import { AppButton } from '../../../components/AppButton.tsx';
import { AppText } from '../../../components/AppText.tsx';
import { Card } from '../../../components/Card.tsx';
import { t } from '../../../i18n/i18n.ts';
import { useAppDispatch } from '../../../store/core/hooks.ts';
import { processMission } from '../../../store/missions/missionThunks.ts';
import type { MissionProps } from '../../../components/missions/createMissionScreen.tsx';
import { OrthophotoReport } from './OrthophotoReport.tsx';
import { ProcessingCard } from './ProcessingCard.tsx';

/** The server's state of the mission, for a device that is not uploading to it. */
export function MissionProgress({ mission }: MissionProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const startProcessing = (): Promise<void> => dispatch(processMission(mission.id));

  switch (mission.state) {
    case 'uploading':
      return (
        <Card tone="amber">
          <AppText variant="heading">
            {t('missions:upload.uploadedCount', { count: mission.uploadedPhotoCount })}
          </AppText>
          <AppText variant="secondary">{t('missions:upload.otherPhone')}</AppText>
          {mission.uploadedPhotoCount >= MIN_MISSION_PHOTO_COUNT && (
            <AppButton label={t('missions:processing.start')} variant="secondary" onPress={startProcessing} />
          )}
        </Card>
      );
    case 'processing':
      return <ProcessingCard mission={mission} />;
    case 'ready':
      return <OrthophotoReport mission={mission} />;
    case 'failed':
      return (
        <Card tone="error">
          <AppText variant="heading">{t('missions:processing.failed')}</AppText>
          <AppText>{translateServerMessage(mission.errorDetail, mission.errorMessage ?? '')}</AppText>
          <AppButton label={t('missions:processing.retry')} icon="refresh" onPress={startProcessing} />
        </Card>
      );
    default:
      return null;
  }
}
