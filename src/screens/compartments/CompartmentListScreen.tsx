import type { ReactElement } from 'react';

import { AppButton } from '../../components/AppButton.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useOpenMap } from '../../hooks/useAppNavigation.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { CompartmentSearchList } from './CompartmentSearchList.tsx';
import { useShowCompartment } from './useShowCompartment.ts';

export function CompartmentListScreen({ route, navigation }: ScreenProps<'CompartmentList'>): ReactElement {
  const { propertyId } = route.params;
  const openMap = useOpenMap();
  const showCompartment = useShowCompartment();
  return (
    <Screen isScrollable={false}>
      <CompartmentSearchList
        propertyId={propertyId}
        onPress={showCompartment}
        emptyStateButtons={
          <>
            <AppButton label="Draw compartment" onPress={() => openMap({ propertyId, mode: 'drawCompartment' })} />
            <AppButton
              label="Import compartments"
              variant="text"
              onPress={() => navigation.navigate('Import', { propertyId })}
            />
          </>
        }
      />
    </Screen>
  );
}
