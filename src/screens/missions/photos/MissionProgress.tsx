import type { ReactElement } from 'react';

import { MIN_MISSION_PHOTO_COUNT } from '@latvus/domain/limits.ts';
import { formatCount } from '@latvus/domain/units/format.ts';

import { AppButton } from '../../../components/AppButton.tsx';
import { AppText } from '../../../components/AppText.tsx';
import { Card } from '../../../components/Card.tsx';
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
          <AppText variant="heading">{formatCount(mission.uploadedPhotoCount, 'photo')} uploaded</AppText>
          <AppText variant="secondary">
            Another phone may still be uploading. If the upload was stopped, add the remaining photos.
          </AppText>
          {mission.uploadedPhotoCount >= MIN_MISSION_PHOTO_COUNT && (
            <AppButton label="Process these photos" variant="secondary" onPress={startProcessing} />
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
          <AppText variant="heading">Processing failed</AppText>
          <AppText>{mission.errorMessage}</AppText>
          <AppButton label="Retry" icon="refresh" onPress={startProcessing} />
        </Card>
      );
    default:
      return null;
  }
}
