import { CommonActions } from '@react-navigation/native';
import type { Position } from 'geojson';
import type { ReactElement } from 'react';

import { AppButton } from '../../components/AppButton.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { MapResultCard } from '../../components/map/controls/MapResultCard.tsx';
import { MapToolbar } from '../../components/map/controls/MapToolbar.tsx';
import { ToolButton } from '../../components/map/controls/ToolButton.tsx';
import { Crosshair } from '../../components/map/sketch/Crosshair.tsx';
import { revealPositions } from '../../components/map/sketch/revealPositions.ts';
import { useAppNavigation, useOpenMap } from '../../hooks/useAppNavigation.ts';
import { useMap, useMapPress } from '../../hooks/map/useMap.ts';
import { usePosition } from '../../hooks/usePosition.ts';
import { useServices } from '../../hooks/useServices.ts';
import { selectDrafts } from '../../store/records/drafts.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectActiveTrack, startTrack } from '../../store/damage/trackRecording.ts';
import { getDamageDraftKey, useOpenDamageForm } from './useOpenDamageForm.ts';

interface DamagePointToolsProps {
  propertyId: string;
  onDrawArea: () => void;
  onExit: () => void;
}

export function DamagePointTools({ propertyId, onDrawArea, onExit }: DamagePointToolsProps): ReactElement {
  const map = useMap();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openMap = useOpenMap();
  const openDamageForm = useOpenDamageForm(propertyId);
  const { appLifecycle } = useServices();
  const { permission, fix } = usePosition();
  const activeTrack = useAppSelector(selectActiveTrack);
  const draft = useAppSelector((state) =>
    selectDrafts(state).find(({ key }) => key.startsWith(getDamageDraftKey(propertyId, ''))),
  );

  const markPoint = (coordinates: Position, accuracyM?: number | null): void =>
    void openDamageForm({ type: 'Point', coordinates }, accuracyM);
  useMapPress(markPoint);

  function markGpsPosition(): void {
    if (!fix) return;
    revealPositions(map, [fix.position]);
    markPoint(fix.position, fix.accuracyM);
  }

  async function showTrack(): Promise<void> {
    if (!activeTrack) await dispatch(startTrack(propertyId));
    openMap({ propertyId: activeTrack?.propertyId ?? propertyId });
  }

  return (
    <>
      <Crosshair />
      <MapResultCard
        title="Where is the damage?"
        message={
          permission === 'granted' && !fix
            ? 'Waiting for GPS. You can tap the map instead.'
            : 'Tap the map, or choose a tool below.'
        }
        tone="warning"
        onClose={onExit}
      >
        {permission === 'denied' && (
          <InlineMessage
            tone="amber"
            icon="crosshairs-off"
            message="Location access is off, so GPS points and walked tracks are not available."
          >
            <AppButton
              label="Settings"
              accessibilityLabel="Open settings"
              variant="text"
              onPress={appLifecycle.openSystemSettings}
            />
          </InlineMessage>
        )}
        {draft && (
          <AppButton
            label="Continue unsaved record"
            variant="secondary"
            icon="history"
            onPress={() => navigation.dispatch(CommonActions.navigate(draft.route.name, draft.route.params))}
          />
        )}
      </MapResultCard>
      <MapToolbar>
        <ToolButton
          icon="walk"
          label={activeTrack ? 'Show track' : 'Walk a track'}
          isDisabled={!activeTrack && permission !== 'granted'}
          onPress={showTrack}
        />
        <ToolButton icon="vector-polygon" label="Draw area" onPress={onDrawArea} />
        <ToolButton icon="plus" label="At crosshair" onPress={() => markPoint(map.viewport.getValue().center)} />
        <ToolButton
          isPrimary
          icon="crosshairs-gps"
          label="At my position"
          isDisabled={!fix}
          onPress={markGpsPosition}
        />
      </MapToolbar>
    </>
  );
}
