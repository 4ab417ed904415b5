import type { ReactElement } from 'react';
import { z } from 'zod';

import { AppButton } from '../../components/AppButton.tsx';
import { MapResultCard } from '../../components/map/controls/MapResultCard.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useStoredValue } from '../../hooks/useStoredValue.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { defineStoredValue } from '../../store/core/storedValues.ts';
import { selectAvailability } from '../../store/records/firstSync.ts';
import { selectPropertyRecords } from '../../store/records/recordSelectors.ts';

const dismissedPropertyIds = defineStoredValue<string[]>('dismissedEmptyProperties', [], z.array(z.string()));

export function EmptyPropertyCard({ propertyId }: { propertyId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const hasCompartments = useAppSelector((state) => selectPropertyRecords(state, 'compartment', propertyId).length > 0);
  const [dismissedIds, setDismissedIds] = useStoredValue(dismissedPropertyIds);
  const isPartial = useAppSelector((state) => selectAvailability(state, propertyId) === 'partial');
  if (isPartial || hasCompartments || dismissedIds.includes(propertyId)) return null;
  return (
    <MapResultCard
      title={t('map:empty.title')}
      message={t('map:empty.message')}
      onClose={() => setDismissedIds([...dismissedIds, propertyId])}
    >
      <AppButton
        label={t('map:empty.import')}
        variant="secondary"
        icon="file-import-outline"
        onPress={() => navigation.navigate('Import', { propertyId })}
      />
    </MapResultCard>
  );
}
