import { type ReactElement, useState } from 'react';

import { groupPhotos } from '@latvus/domain/flights/photoGroups.ts';

import { AppButton } from '../../../components/AppButton.tsx';
import { AppText } from '../../../components/AppText.tsx';
import { InlineMessage } from '../../../components/InlineMessage.tsx';
import { LoadingState } from '../../../components/LoadingState.tsx';
import type { MissionProps } from '../../../components/missions/createMissionScreen.tsx';
import { Screen } from '../../../components/Screen.tsx';
import { useAppNavigation } from '../../../hooks/useAppNavigation.ts';
import { useAsyncValue } from '../../../hooks/useAsyncValue.ts';
import { useFeedback } from '../../../hooks/useFeedback.ts';
import { t } from '../../../i18n/i18n.ts';
import { useAppDispatch } from '../../../store/core/hooks.ts';
import { fetchUploadedPhotos, removeUploadedPhotos } from '../../../store/missions/uploadedPhotoThunks.ts';
import { PhotoGroupCard } from './PhotoGroupCard.tsx';

export function MissionPhotosScreen({ mission }: MissionProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { requestConfirmation } = useFeedback();
  const [isCheckedByKey, setIsCheckedByKey] = useState<Record<string, boolean>>({});
  const {
    value: groups,
    error,
    reloadValue,
  } = useAsyncValue(String(mission.uploadedPhotoCount), async () =>
    groupPhotos(await dispatch(fetchUploadedPhotos(mission.id)), mission.area),
  );

  if (error) {
    return (
      <Screen>
        <InlineMessage tone="error" message={error.message} />
        <AppButton label={t('common:tryAgain')} variant="secondary" onPress={reloadValue} />
      </Screen>
    );
  }
  if (!groups) return <LoadingState label={t('missions:removal.loading')} />;
  const keys = groups.flatMap(({ photos }) => (isCheckedByKey[photos[0].key] ? photos.map(({ key }) => key) : []));

  async function removePhotos(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('missions:removal.title', { count: keys.length }),
      message: t('missions:removal.message'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(removeUploadedPhotos(mission, keys));
    navigation.goBack();
  }

  return (
    <Screen
      footer={
        <AppButton
          label={t('missions:removal.confirm', { count: keys.length })}
          variant="destructive"
          isDisabled={keys.length === 0}
          onPress={removePhotos}
        />
      }
    >
      <AppText variant="secondary">{t('missions:removal.hint')}</AppText>
      {groups.map((group) => {
        const [{ key }] = group.photos;
        return (
          <PhotoGroupCard
            key={key}
            group={group}
            isChecked={isCheckedByKey[key] ?? false}
            onPress={() => setIsCheckedByKey({ ...isCheckedByKey, [key]: !isCheckedByKey[key] })}
          />
        );
      })}
    </Screen>
  );
}
