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

export function UnregisteredHeightsNotice({ propertyId }: { propertyId: string }): ReactElement | null {
  const isShown = useAppSelector((state) => selectRecord(state, 'property', propertyId)?.hasUnregisteredHeights);
  return isShown ? <InlineMessage tone="amber" message={t('layerRules:canopyNotRegistered')} /> : null;
}

export function SuggestionListCard({ propertyId }: { propertyId: string }): ReactElement | null {
  const openMap = useOpenMap();
  const { suggestions, summary } = useSuggestions(propertyId);
  if (suggestions.length === 0) return null;
  return (
    <ListCard
      title={summary}
      icon="radar"
      tone="warning"
      onPress={() => openMap({ propertyId, mode: 'reviewDamage' })}
    />
  );
}
