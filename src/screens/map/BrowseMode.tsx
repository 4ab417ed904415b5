import type { ReactElement } from 'react';

import { isActionOpen } from '@latvus/domain/records/actionStatus.ts';
import { getRecordGeometry } from '@latvus/domain/records/entityAccess.ts';

import { useAppNavigation, useOpenMap } from '../../hooks/useAppNavigation.ts';
import { useMap, useMapPress } from '../../hooks/map/useMap.ts';
import { useAppSelector, useAppStore } from '../../store/core/hooks.ts';
import { selectEntityRecords, selectPropertyRecords } from '../../store/records/recordSelectors.ts';
import { selectOpenSuggestions } from '../../store/damage/suggestionThunks.ts';
import { selectActiveTrack } from '../../store/damage/trackRecording.ts';
import { findFeatureAt } from '../../utils/map/featureHitTest.ts';
import { SuggestionMapCard } from '../damage/SuggestionCards.tsx';
import { MarkerLegend } from '../markers/MarkerLegend.tsx';
import { WalkingTools } from '../placement/WalkingTools.tsx';
import { getEntityView } from '../entities/entityViews.tsx';
import { useVisibleEntities } from '../entities/useVisibleEntities.ts';
import { ColorLegend } from './ColorLegend.tsx';
import { CurrentCompartmentButton } from './CurrentCompartmentButton.tsx';
import { EmptyPropertyCard } from './EmptyPropertyCard.tsx';
import { SelectionLayer } from './SelectionLayer.tsx';
import { useRevealGeometry } from './useRevealGeometry.ts';
import { hasSheet, useSheetRecord } from './useSheetRecord.ts';

interface BrowseModeProps {
  propertyId: string;
  selectedRecordId: string | undefined;
  onSelect: (recordId?: string) => void;
}

/** The map with no mode active: a tap opens a feature's sheet. */
export function BrowseMode({ propertyId, selectedRecordId, onSelect }: BrowseModeProps): ReactElement {
  const map = useMap();
  const store = useAppStore();
  const navigation = useAppNavigation();
  const openMap = useOpenMap();
  const visibleEntities = useVisibleEntities();
  const selected = useSheetRecord(selectedRecordId);
  const track = useAppSelector(selectActiveTrack);
  const selectedGeometry = (selected && getRecordGeometry(selected)) ?? undefined;
  useRevealGeometry(selectedGeometry);

  useMapPress((position) => {
    const state = store.getState();
    const markedEntities = visibleEntities.filter((entity) => entity !== 'compartment' && hasSheet(entity));
    const suggestions = visibleEntities.includes('damageRecord') ? selectOpenSuggestions(state, propertyId) : [];
    const feature = findFeatureAt(map.viewport.getValue(), position, {
      compartments: selectPropertyRecords(state, 'compartment', propertyId),
      markedRecords: [
        ...selectEntityRecords(state, markedEntities, propertyId),
        ...suggestions.map((record) => ({ entity: 'damageSuggestion' as const, record })),
      ],
      outlinedActions: visibleEntities.includes('action')
        ? selectPropertyRecords(state, 'action', propertyId).filter(isActionOpen)
        : [],
    });
    if (feature?.entity === 'action') navigation.navigate('ActionEditor', { propertyId, actionId: feature.record.id });
    else if (feature?.entity === 'damageSuggestion')
      openMap({ propertyId, mode: 'reviewDamage', recordId: feature.record.id });
    else onSelect(feature?.record.id);
  });

  return (
    <>
      {!selected && !track && <MarkerLegend propertyId={propertyId} />}
      {visibleEntities.includes('compartment') && <ColorLegend />}
      {!selected && <CurrentCompartmentButton propertyId={propertyId} onPress={onSelect} />}
      {track ? (
        <WalkingTools track={track} propertyId={propertyId} />
      ) : (
        !selected && <EmptyPropertyCard propertyId={propertyId} />
      )}
      {!selected && !track && <SuggestionMapCard propertyId={propertyId} />}
      {selectedGeometry && <SelectionLayer geometry={selectedGeometry} />}
      {selected && getEntityView(selected.entity).renderSheet?.(selected.record, () => onSelect())}
    </>
  );
}
