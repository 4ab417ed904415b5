import type { ReactElement } from 'react';

import { AppButton } from '../../../components/AppButton.tsx';
import type { MissionProps } from '../../../components/missions/createMissionScreen.tsx';
import { useAppNavigation } from '../../../hooks/useAppNavigation.ts';
import { t } from '../../../i18n/i18n.ts';

export function RemovePhotosButton({
  mission,
  variant,
}: MissionProps & { variant: 'secondary' | 'text' }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <AppButton
      label={t('navigation:titles.MissionPhotos')}
      icon="image-remove"
      variant={variant}
      onPress={() => navigation.navigate('MissionPhotos', { propertyId: mission.propertyId, missionId: mission.id })}
    />
  );
}
