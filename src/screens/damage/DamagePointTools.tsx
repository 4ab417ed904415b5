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
import { t } from '../../i18n/i18n.ts';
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
        title={t('damage:tools.title')}
        message={permission === 'granted' && !fix ? t('damage:tools.waitingForGps') : t('damage:tools.hint')}
        tone="warning"
        onClose={onExit}
      >
        {permission === 'denied' && (
          <InlineMessage tone="amber" icon="crosshairs-off" message={t('damage:tools.locationDenied')}>
            <AppButton
              label={t('damage:tools.settings')}
              accessibilityLabel={t('damage:tools.openSettings')}
              variant="text"
              onPress={appLifecycle.openSystemSettings}
            />
          </InlineMessage>
        )}
        {draft && (
          <AppButton
            label={t('damage:tools.continueDraft')}
            variant="secondary"
            icon="history"
            onPress={() => navigation.dispatch(CommonActions.navigate(draft.route.name, draft.route.params))}
          />
        )}
      </MapResultCard>
      <MapToolbar>
        <ToolButton
          icon="walk"
          label={activeTrack ? t('damage:tools.showTrack') : t('damage:tools.walkTrack')}
          isDisabled={!activeTrack && permission !== 'granted'}
          onPress={showTrack}
        />
        <ToolButton icon="vector-polygon" label={t('damage:tools.drawArea')} onPress={onDrawArea} />
        <ToolButton
          icon="plus"
          label={t('damage:tools.atCrosshair')}
          onPress={() => markPoint(map.viewport.getValue().center)}
        />
        <ToolButton
          isPrimary
          icon="crosshairs-gps"
          label={t('damage:tools.atPosition')}
          isDisabled={!fix}
          onPress={markGpsPosition}
        />
      </MapToolbar>
    </>
  );
}
