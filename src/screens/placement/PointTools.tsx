import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MapResultCard } from '../../components/map/controls/MapResultCard.tsx';
import { MapToolbar } from '../../components/map/controls/MapToolbar.tsx';
import { ToolButton } from '../../components/map/controls/ToolButton.tsx';
import { Crosshair } from '../../components/map/sketch/Crosshair.tsx';
import { useAppNavigation, useOpenMap } from '../../hooks/useAppNavigation.ts';
import { usePosition } from '../../hooks/usePosition.ts';
import { useServices } from '../../hooks/useServices.ts';
import { t } from '../../i18n/i18n.ts';
import { selectDrafts } from '../../store/records/drafts.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectActiveTrack, startTrack } from '../../store/damage/trackRecording.ts';
import type { PlacedEntity } from '../../types/placement.ts';
import { type DrawnShape, getFormDraftKey, PLACEMENT_TARGETS } from './placementTargets.ts';
import { PointButtons } from './PointButtons.tsx';
import { useOpenPlacedForm } from './useOpenPlacedForm.ts';

interface PointToolsProps {
  entity: PlacedEntity;
  propertyId: string;
  onDraw: (shape: DrawnShape) => void;
  onExit: () => void;
}

// The card holds no buttons, so that it stays below the crosshair on a 360 × 640 dp screen.
export function PointTools({ entity, propertyId, onDraw, onExit }: PointToolsProps): ReactElement {
  const { drawnShapes, getQuestion } = PLACEMENT_TARGETS[entity];
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openMap = useOpenMap();
  const openForm = useOpenPlacedForm(entity, propertyId);
  const { appLifecycle } = useServices();
  const { permission, fix } = usePosition();
  const activeTrack = useAppSelector(selectActiveTrack);
  const draft = useAppSelector((state) =>
    selectDrafts(state).find(({ key }) => key.startsWith(getFormDraftKey(entity, propertyId, ''))),
  );

  async function showTrack(): Promise<void> {
    if (!activeTrack) await dispatch(startTrack(propertyId, entity));
    openMap({ propertyId: activeTrack?.propertyId ?? propertyId });
  }

  const hint = permission === 'denied' ? 'locationDenied' : permission === 'granted' && !fix ? 'waitingForGps' : 'hint';
  return (
    <>
      <Crosshair />
      <MapResultCard title={getQuestion()} message={t(`damage:tools.${hint}`)} tone="warning" onClose={onExit} />
      <MapToolbar>
        {draft ? (
          <ToolButton
            icon="history"
            label={t('damage:tools.continueDraft')}
            onPress={() => navigation.dispatch(CommonActions.navigate(draft.route.name, draft.route.params))}
          />
        ) : (
          permission === 'denied' && (
            <ToolButton
              icon="cog-outline"
              label={t('damage:tools.openSettings')}
              onPress={appLifecycle.openSystemSettings}
            />
          )
        )}
        <ToolButton
          icon="walk"
          label={activeTrack ? t('damage:tools.showTrack') : t('damage:tools.walkTrack')}
          isDisabled={!activeTrack && permission !== 'granted'}
          onPress={showTrack}
        />
        {drawnShapes.map((shape) => (
          <ToolButton
            key={shape}
            icon={shape === 'area' ? 'vector-polygon' : 'vector-polyline'}
            label={t(`damage:tools.draw.${shape}`)}
            onPress={() => onDraw(shape)}
          />
        ))}
        <PointButtons onPlace={(coordinates, accuracyM) => openForm({ type: 'Point', coordinates }, accuracyM)} />
      </MapToolbar>
    </>
  );
}
