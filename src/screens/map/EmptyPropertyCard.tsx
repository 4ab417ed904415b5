import type { ReactElement } from 'react';

import { AppButton } from '../../components/AppButton.tsx';
import { MapResultCard } from '../../components/map/controls/MapResultCard.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectPropertyRecords } from '../../store/records/recordSelectors.ts';

export function EmptyPropertyCard({ propertyId }: { propertyId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const hasCompartments = useAppSelector((state) => selectPropertyRecords(state, 'compartment', propertyId).length > 0);
  if (hasCompartments) return null;
  return (
    <MapResultCard
      title="No compartments yet"
      message="Draw the first one with the tool below, or bring in a stand file."
    >
      <AppButton
        label="Import compartments"
        variant="secondary"
        icon="file-import-outline"
        onPress={() => navigation.navigate('Import', { propertyId })}
      />
    </MapResultCard>
  );
}
