import type { ReactElement } from 'react';

import { AppButton } from '../../components/AppButton.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useOpenMap } from '../../hooks/useAppNavigation.ts';
import { useShowOnMap } from '../../hooks/useShowOnMap.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { CompartmentSearchList } from './CompartmentSearchList.tsx';
import { t } from '../../i18n/i18n.ts';

export function CompartmentListScreen({ route, navigation }: ScreenProps<'CompartmentList'>): ReactElement {
  const { propertyId } = route.params;
  const openMap = useOpenMap();
  const showCompartment = useShowOnMap();
  return (
    <Screen isScrollable={false}>
      <CompartmentSearchList
        propertyId={propertyId}
        onPress={showCompartment}
        emptyStateButtons={
          <>
            <AppButton
              label={t('compartments:list.draw')}
              onPress={() => openMap({ propertyId, mode: 'drawCompartment' })}
            />
            <AppButton
              label={t('compartments:list.import')}
              variant="text"
              onPress={() => navigation.navigate('Import', { propertyId })}
            />
          </>
        }
      />
    </Screen>
  );
}
