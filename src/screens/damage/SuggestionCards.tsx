import type { ReactElement } from 'react';

import { AppButton } from '../../components/AppButton.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { MapResultCard } from '../../components/map/controls/MapResultCard.tsx';
import { useOpenMap } from '../../hooks/useAppNavigation.ts';
import { useStoredValue } from '../../hooks/useStoredValue.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectRecord } from '../../store/records/recordSelectors.ts';
import { defineTransientValue } from '../../store/core/storedValues.ts';
import { useSuggestions } from './useSuggestions.ts';

const postponedSuggestionIds = defineTransientValue<string[]>('postponedSuggestions', []);

/** Once closed, it returns with a new suggestion or at the next start. */
export function SuggestionMapCard({ propertyId }: { propertyId: string }): ReactElement | null {
  const openMap = useOpenMap();
  const { suggestions, summary } = useSuggestions(propertyId);
  const [postponedIds, setPostponedIds] = useStoredValue(postponedSuggestionIds);
  const newIds = suggestions.map(({ id }) => id).filter((id) => !postponedIds.includes(id));
  if (newIds.length === 0) return null;
  return (
    <MapResultCard title={summary} tone="warning" onClose={() => setPostponedIds([...postponedIds, ...newIds])}>
      <AppButton
        label={t('damage:suggestions.review')}
        icon="radar"
        onPress={() => openMap({ propertyId, mode: 'reviewDamage' })}
      />
    </MapResultCard>
  );
}

/** The result of comparing the property's height data, if there is any to tell. */
export function CanopyLossSummary({ propertyId }: { propertyId: string }): ReactElement {
  const openMap = useOpenMap();
  const { suggestions, summary } = useSuggestions(propertyId);
  const property = useAppSelector((state) => selectRecord(state, 'property', propertyId));
  return (
    <>
      {property?.hasUnregisteredHeights && <InlineMessage tone="amber" message={t('layerRules:canopyNotRegistered')} />}
      {suggestions.length > 0 && (
        <ListCard
          title={summary}
          icon="radar"
          tone="warning"
          onPress={() => openMap({ propertyId, mode: 'reviewDamage' })}
        />
      )}
    </>
  );
}
