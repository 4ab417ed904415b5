import type { ReactElement } from 'react';

import { getMissionName } from '@latvus/domain/records/flightMission.ts';

import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectMissionUpload } from '../../store/missions/missionUploadSelectors.ts';
import { retryMissionUpload } from '../../store/missions/missionUploadThunks.ts';
import { restoreRecord } from '../../store/records/recordThunks.ts';
import { AppButton } from '../AppButton.tsx';
import { ButtonRow } from '../ButtonRow.tsx';
import { InlineMessage } from '../InlineMessage.tsx';
import { ListCard } from '../ListCard.tsx';
import type { MissionProps } from './createMissionScreen.tsx';
import { StopUploadButton } from './StopUploadButton.tsx';

/** An upload that cannot complete without its holder: the cause, the way on, and a way to give it up. */
export function StoppedUploadCard({ mission }: MissionProps): ReactElement | null {
  const { id: missionId, propertyId } = mission;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const upload = useAppSelector((state) => selectMissionUpload(state, missionId));
  if (!upload?.stopCause) return null;

  const { stopCause, totalCount } = upload;
  const { count, message, onPress } = {
    deleted: {
      count: upload.queuedCount,
      message: t('missions:stopped.deletedMessage'),
      onPress: () => dispatch(restoreRecord('flightMission', missionId)),
    },
    refused: {
      count: upload.queuedCount,
      message: upload.refusalMessage,
      onPress: () => dispatch(retryMissionUpload(missionId)),
    },
    interrupted: {
      count: upload.uncopiedCount,
      message: upload.errorMessage,
      onPress: () => navigation.navigate('MissionImport', { propertyId, missionId }),
    },
  }[stopCause];
  return (
    <ListCard
      testID="stopped-upload"
      icon="quadcopter"
      tone="error"
      title={getMissionName(mission)}
      subtitle={t(`missions:stopped.${stopCause === 'interrupted' ? 'uncopied' : 'unsent'}`, {
        photoCount: count,
        totalCount,
      })}
    >
      <InlineMessage tone="error" message={message ?? ''} />
      <ButtonRow>
        <AppButton label={t(`missions:stopped.actions.${stopCause}`)} onPress={onPress} />
        <StopUploadButton missionId={missionId} />
      </ButtonRow>
    </ListCard>
  );
}
