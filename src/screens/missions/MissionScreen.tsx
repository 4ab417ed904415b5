import type { ReactElement } from 'react';

import { getMissionName, hasWithheldResult, isAwaitingPhotos } from '@latvus/domain/records/flightMission.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { AppText } from '../../components/AppText.tsx';
import { ButtonRow } from '../../components/ButtonRow.tsx';
import { Card } from '../../components/Card.tsx';
import { HeaderAction } from '../../components/HeaderAction.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { Screen } from '../../components/Screen.tsx';
import { StatusPill } from '../../components/StatusPill.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useDeleteRecord } from '../../hooks/useDeleteRecord.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectMissionUpload } from '../../store/missions/missionUploadSelectors.ts';
import { discardMissionUpload } from '../../store/missions/missionUploadThunks.ts';
import type { MissionProps } from '../../components/missions/createMissionScreen.tsx';
import { describeMission } from '../../components/missions/missionLabels.ts';
import { StoppedUploadCard } from '../../components/missions/StoppedUploadCard.tsx';
import { useMissionStatus } from '../../components/missions/useMissionStatus.ts';
import { MissionProgress } from './photos/MissionProgress.tsx';
import { OrthophotoReport } from './photos/OrthophotoReport.tsx';
import { RejectedFiles } from './photos/RejectedFiles.tsx';
import { RemovePhotosButton } from './photos/RemovePhotosButton.tsx';
import { UploadCard } from './photos/UploadCard.tsx';
import { useRevealFinishedOrthophoto } from './photos/useRevealFinishedOrthophoto.ts';
import { useShowOrthophoto } from './photos/useShowOrthophoto.ts';
import { FlightPlanSection } from './planner/FlightPlanSection.tsx';

function MissionActions({ mission }: MissionProps): ReactElement {
  const navigation = useAppNavigation();
  const showOrthophoto = useShowOrthophoto(mission);
  const params = { propertyId: mission.propertyId, missionId: mission.id };
  const isImportNext = mission.state === 'exported' || mission.state === 'uploading';
  return (
    <ButtonRow>
      {isAwaitingPhotos(mission) && (
        <AppButton
          label={t('missions:export')}
          icon="export-variant"
          variant={isImportNext ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('FlightExport', params)}
        />
      )}
      <AppButton
        label={isAwaitingPhotos(mission) ? t('navigation:titles.MissionImport') : t('missions:addPhotos')}
        icon="image-plus"
        variant={isImportNext ? 'primary' : 'secondary'}
        onPress={() => navigation.navigate('MissionImport', params)}
      />
      {showOrthophoto && (
        <AppButton
          label={t('missions:showOnMap')}
          icon="map-outline"
          variant={mission.state === 'ready' ? 'primary' : 'secondary'}
          onPress={showOrthophoto}
        />
      )}
    </ButtonRow>
  );
}

export function MissionScreen({ mission }: MissionProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const deleteRecord = useDeleteRecord();
  const units = useUnits();
  const upload = useAppSelector((state) => selectMissionUpload(state, mission.id));
  const isUploading = upload?.isFinished === false;
  const isStopped = Boolean(upload?.stopCause);
  const isIdle = !isUploading && mission.state !== 'processing';
  const status = useMissionStatus(mission);
  useRevealFinishedOrthophoto(
    mission,
    upload !== undefined || hasWithheldResult(mission) || mission.processingReport?.quality === 'approximate',
  );

  async function deleteMission(): Promise<void> {
    const consequence = upload?.queuedCount ? t('missions:deleteWithPhotos', { count: upload.queuedCount }) : undefined;
    const isDeleted = await deleteRecord(
      { entity: 'flightMission', record: mission },
      getMissionName(mission),
      consequence,
    );
    if (isDeleted) navigation.goBack();
  }

  return (
    <Screen footer={isIdle && <MissionActions mission={mission} />}>
      <Card tone={status.tone} testID="mission-summary">
        <AppText variant="title">{getMissionName(mission)}</AppText>
        <AppText variant="secondary">{describeMission(mission, units)}</AppText>
        <StatusPill {...status} />
      </Card>
      <StoppedUploadCard mission={mission} />
      {upload?.errorMessage && !isStopped ? <InlineMessage tone="error" message={upload.errorMessage} /> : null}
      {isUploading && !isStopped && <UploadCard mission={mission} upload={upload} />}
      {!isUploading && <MissionProgress mission={mission} />}
      {isIdle && <OrthophotoReport mission={mission} />}
      {upload && <RejectedFiles files={upload.refusedFiles} />}
      {upload?.isFinished && !isStopped && (
        <AppButton
          label={t('missions:upload.dismiss')}
          variant="text"
          onPress={() => dispatch(discardMissionUpload(mission.id))}
        />
      )}
      {isIdle && mission.uploadedPhotoCount > 0 && mission.errorMessage === null && (
        <RemovePhotosButton mission={mission} variant="text" />
      )}
      <FlightPlanSection mission={mission} />
      <HeaderAction label={t('missions:delete')} onPress={deleteMission} />
    </Screen>
  );
}
