import type { ReactElement } from 'react';

import { useOpenMap } from '../../../hooks/useAppNavigation.ts';
import { t } from '../../../i18n/i18n.ts';
import { AppButton } from '../../AppButton.tsx';

/** `recordId` names a record of any entity that has a sheet. */
export function GoToButton({ propertyId, recordId }: { propertyId: string; recordId: string }): ReactElement {
  const openMap = useOpenMap();
  return (
    <AppButton
      label={t('map:modes.goTo')}
      variant="secondary"
      icon="navigation-variant-outline"
      onPress={() => openMap({ propertyId, mode: 'goTo', recordId })}
    />
  );
}
