import { type ReactElement, useMemo, useState } from 'react';

import { MIN_MISSION_PHOTO_COUNT } from '@latvus/domain/limits.ts';
import { formatNumber } from '@latvus/domain/units/format.ts';

import { AppButton } from '../../../components/AppButton.tsx';
import { AppText } from '../../../components/AppText.tsx';
import { ButtonRow } from '../../../components/ButtonRow.tsx';
import { Card } from '../../../components/Card.tsx';
import { FigureGrid, FigureTile } from '../../../components/FigureTile.tsx';
import { InlineMessage } from '../../../components/InlineMessage.tsx';
import { ProgressRow } from '../../../components/ProgressRow.tsx';
import { Screen } from '../../../components/Screen.tsx';
import { useAppNavigation } from '../../../hooks/useAppNavigation.ts';
import { usePhotoPicker } from '../../../hooks/usePhotoPicker.ts';
import { useServices } from '../../../hooks/useServices.ts';
import { t } from '../../../i18n/i18n.ts';
import { type InspectedPhoto, inspectPhotos } from '../../../services/missions/inspectPhotos.ts';
import { summarizeSelection } from '../../../services/missions/photoSelection.ts';
import { useAppDispatch } from '../../../store/core/hooks.ts';
import { queueMissionPhotos } from '../../../store/missions/missionUploadThunks.ts';
import type { MissionProps } from '../../../components/missions/createMissionScreen.tsx';
import type { PhotoSource } from '../../../types/fileServices.ts';
import { PhotoGroupCard } from './PhotoGroupCard.tsx';
import { RejectedFiles } from './RejectedFiles.tsx';

const SOURCE_ICONS = {
  directory: 'micro-sd',
  files: 'file-multiple-outline',
  library: 'image-multiple-outline',
} as const;

export function MissionImportScreen({ mission }: MissionProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const pickFiles = usePhotoPicker();
  const { files: fileStore, pickers } = useServices();
  const [photos, setPhotos] = useState<InspectedPhoto[]>([]);
  const [inspectedPct, setInspectedPct] = useState<number | null>(null);
  const [isSelectedByGroupId, setIsSelectedByGroupId] = useState<Record<string, boolean>>({});
  const { groups, selectedFiles, rejectedFiles, distantCount, blockingMessage } = useMemo(
    () => summarizeSelection(photos, mission, isSelectedByGroupId),
    [photos, mission, isSelectedByGroupId],
  );
  const isInspecting = inspectedPct !== null;

  async function addPhotos(source: PhotoSource): Promise<void> {
    const files = await pickFiles((pickers) => pickers.pickOriginalPhotos(source));
    setPhotos(await inspectPhotos(fileStore, files, photos, (fraction) => setInspectedPct(Math.floor(fraction * 100))));
    setInspectedPct(null);
  }

  function clearSelection(): void {
    setPhotos([]);
    setIsSelectedByGroupId({});
  }

  async function uploadPhotos(): Promise<void> {
    // The mission screen shows the progress from the first copied photo on; an earlier error leaves the selection here.
    const closeScreen = (): void => {
      if (navigation.isFocused()) navigation.goBack();
    };
    await dispatch(queueMissionPhotos(mission.id, selectedFiles, closeScreen));
    closeScreen();
  }

  return (
    <Screen
      footer={
        <AppButton
          label={
            selectedFiles.length > 0
              ? t('missions:import.uploadCount', { count: selectedFiles.length })
              : t('missions:import.upload')
          }
          icon="cloud-upload-outline"
          isDisabled={isInspecting || selectedFiles.length === 0 || blockingMessage !== null}
          onPress={uploadPhotos}
        />
      }
    >
      <Card>
        <AppText variant="heading">
          {photos.length > 0 ? t('missions:import.addMore') : t('missions:import.pick')}
        </AppText>
        <AppText variant="secondary">
          {mission.uploadedPhotoCount > 0
            ? t('missions:import.existingPhotos', { count: mission.uploadedPhotoCount })
            : t('missions:import.requirement', { minCount: MIN_MISSION_PHOTO_COUNT })}
        </AppText>
        <ButtonRow>
          {pickers.listPhotoSources().map((source) => (
            <AppButton
              key={source}
              label={t(`missions:import.sources.${source}`)}
              icon={SOURCE_ICONS[source]}
              variant="secondary"
              isDisabled={isInspecting}
              onPress={() => addPhotos(source)}
            />
          ))}
        </ButtonRow>
        {isInspecting && <ProgressRow label={t('missions:import.checking')} fraction={inspectedPct / 100} />}
      </Card>
      {photos.length > 0 && (
        <>
          <FigureGrid>
            <FigureTile
              caption={t('missions:import.valid')}
              value={formatNumber(photos.length - rejectedFiles.length)}
            />
            <FigureTile
              caption={t('missions:import.rejected')}
              value={formatNumber(rejectedFiles.length)}
              tone={rejectedFiles.length > 0 ? 'error' : 'neutral'}
            />
          </FigureGrid>
          {blockingMessage !== null && <InlineMessage tone="error" message={blockingMessage} />}
          {groups.length > 1 && (
            <>
              <AppText>{t('missions:groups.hint')}</AppText>
              {groups.map((group) => (
                <PhotoGroupCard
                  key={group.id}
                  group={group}
                  isChecked={group.isSelected}
                  onPress={() => setIsSelectedByGroupId({ ...isSelectedByGroupId, [group.id]: !group.isSelected })}
                />
              ))}
            </>
          )}
          <RejectedFiles files={rejectedFiles} />
          {distantCount > 0 && (
            <InlineMessage tone="information" message={t('missions:import.distantPhotos', { count: distantCount })} />
          )}
          <AppButton
            label={t('missions:import.clear')}
            variant="text"
            isDisabled={isInspecting}
            onPress={clearSelection}
          />
        </>
      )}
    </Screen>
  );
}
