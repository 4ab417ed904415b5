import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { isActionOpen } from '@latvus/domain/records/actionStatus.ts';
import { EDITABLE_ENTITIES, type EditableEntity, type RecordEdit } from '@latvus/domain/records/entities.ts';
import { getRecordGeometry } from '@latvus/domain/records/entityAccess.ts';

import { GeometryLayer } from '../../components/map/layers/GeometryLayer.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useMap, useMapPress } from '../../hooks/map/useMap.ts';
import { useAppSelector, useAppStore } from '../../store/core/hooks.ts';
import type { RootState } from '../../store/core/storeTypes.ts';
import { selectEntityRecords, selectPropertyRecords, selectRecord } from '../../store/records/recordSelectors.ts';
import { selectActiveTrack } from '../../store/damage/trackRecording.ts';
import { mapColors } from '../../theme/theme.ts';
import { findFeatureAt } from '../../utils/map/featureHitTest.ts';
import { WalkingTools } from '../damage/WalkingTools.tsx';
import { getEntityView } from '../entities/entityViews.tsx';
import { useVisibleEntities } from '../entities/useVisibleEntities.ts';
import { ColorLegend } from './ColorLegend.tsx';
import { EmptyPropertyCard } from './EmptyPropertyCard.tsx';
import { useRevealGeometry } from './useRevealGeometry.ts';

interface BrowseModeProps {
  propertyId: string;
  selectedRecordId: string | undefined;
  onSelect: (recordId?: string) => void;
}

function hasSheet(entity: EditableEntity): boolean {
  return getEntityView(entity).renderSheet !== null;
}

function selectSheetRecord(state: RootState, recordId: string): RecordEdit | undefined {
  return EDITABLE_ENTITIES.filter(hasSheet)
    .map((entity) => ({ entity, record: selectRecord(state, entity, recordId) }) as RecordEdit)
    .find(({ record }) => record);
}

/** The map with no mode active: a tap opens a feature's sheet. */
export function BrowseMode({ propertyId, selectedRecordId = '', onSelect }: BrowseModeProps): ReactElement {
  const map = useMap();
  const store = useAppStore();
  const navigation = useAppNavigation();
  const visibleEntities = useVisibleEntities();
  const selected = useAppSelector((state) => selectSheetRecord(state, selectedRecordId), shallowEqual);
  const track = useAppSelector(selectActiveTrack);
  const selectedGeometry = (selected && getRecordGeometry(selected)) ?? undefined;
  useRevealGeometry(selectedGeometry);

  useMapPress((position) => {
    const state = store.getState();
    const markedEntities = visibleEntities.filter((entity) => entity !== 'compartment' && hasSheet(entity));
    const feature = findFeatureAt(map.viewport.getValue(), position, {
      compartments: selectPropertyRecords(state, 'compartment', propertyId),
      markedRecords: selectEntityRecords(state, markedEntities, propertyId),
      outlinedActions: visibleEntities.includes('action')
        ? selectPropertyRecords(state, 'action', propertyId).filter(isActionOpen)
        : [],
    });
    if (feature?.entity === 'action') navigation.navigate('ActionEditor', { propertyId, actionId: feature.record.id });
    else onSelect(feature?.record.id);
  });

  return (
    <>
      {visibleEntities.includes('compartment') && <ColorLegend />}
      {track ? <WalkingTools track={track} /> : <EmptyPropertyCard propertyId={propertyId} />}
      {selectedGeometry && (
        <GeometryLayer
          id="selection"
          data={selectedGeometry}
          color={mapColors.selection}
          casingColor={mapColors.darkCasing}
          pointRadiusDp={19}
        />
      )}
      {selected && getEntityView(selected.entity).renderSheet?.(selected.record, () => onSelect())}
    </>
  );
}
