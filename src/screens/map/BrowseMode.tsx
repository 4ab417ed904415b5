import type { ReactElement } from 'react';

import { isActionOpen } from '@latvus/domain/records/actionStatus.ts';

import { GeometryLayer } from '../../components/map/layers/GeometryLayer.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useMap, useMapPress } from '../../hooks/map/useMap.ts';
import { useStoredValue } from '../../hooks/useStoredValue.ts';
import { useAppSelector, useAppStore } from '../../store/core/hooks.ts';
import { featureVisibilityPreference } from '../../store/core/preferences.ts';
import { selectPropertyRecords, selectRecord } from '../../store/records/recordSelectors.ts';
import { selectActiveTrack } from '../../store/damage/trackRecording.ts';
import { mapColors } from '../../theme/theme.ts';
import { findFeatureAt } from '../../utils/map/featureHitTest.ts';
import { CompartmentSheet } from '../compartments/CompartmentSheet.tsx';
import { DamageSheet } from '../damage/DamageSheet.tsx';
import { WalkingTools } from '../damage/WalkingTools.tsx';
import { ColorLegend } from './ColorLegend.tsx';
import { EmptyPropertyCard } from './EmptyPropertyCard.tsx';
import { useRevealGeometry } from './useRevealGeometry.ts';

interface BrowseModeProps {
  propertyId: string;
  selectedRecordId: string | undefined;
  onSelect: (recordId?: string) => void;
}

/** The map with no mode active: a tap opens a feature's sheet. */
export function BrowseMode({ propertyId, selectedRecordId = '', onSelect }: BrowseModeProps): ReactElement {
  const map = useMap();
  const store = useAppStore();
  const navigation = useAppNavigation();
  const [visibility] = useStoredValue(featureVisibilityPreference);
  const compartment = useAppSelector((state) => selectRecord(state, 'compartment', selectedRecordId));
  const damage = useAppSelector((state) => selectRecord(state, 'damageRecord', selectedRecordId));
  const track = useAppSelector(selectActiveTrack);
  const selectedGeometry = (compartment ?? damage)?.geometry;
  useRevealGeometry(selectedGeometry);

  useMapPress((position) => {
    const state = store.getState();
    const feature = findFeatureAt(map.viewport.getValue(), position, {
      compartments: selectPropertyRecords(state, 'compartment', propertyId),
      damageRecords: visibility.damage ? selectPropertyRecords(state, 'damageRecord', propertyId) : [],
      outlinedActions: visibility.actions
        ? selectPropertyRecords(state, 'action', propertyId).filter(isActionOpen)
        : [],
    });
    if (feature?.entity === 'action') navigation.navigate('ActionEditor', { propertyId, actionId: feature.record.id });
    else onSelect(feature?.record.id);
  });

  return (
    <>
      {visibility.compartments && <ColorLegend />}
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
      {compartment && <CompartmentSheet compartmentId={compartment.id} onClose={() => onSelect()} />}
      {damage && <DamageSheet damage={damage} onClose={() => onSelect()} />}
    </>
  );
}
