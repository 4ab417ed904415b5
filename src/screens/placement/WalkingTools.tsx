import { type ReactElement, useEffect, useMemo, useState } from 'react';

import { estimateLengthM } from '@latvus/domain/geometry/localPlane.ts';
import type { DamageGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';
import { closeTrack } from '@latvus/domain/tracks/closeTrack.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { FigureGrid, FigureTile } from '../../components/FigureTile.tsx';
import { MapResultCard } from '../../components/map/controls/MapResultCard.tsx';
import { MapToolbar } from '../../components/map/controls/MapToolbar.tsx';
import { ToolButton } from '../../components/map/controls/ToolButton.tsx';
import { useOpenMap } from '../../hooks/useAppNavigation.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { usePosition } from '../../hooks/usePosition.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { type ActiveTrack, clearTrack, selectTrackPositions } from '../../store/damage/trackRecording.ts';
import { selectRecord } from '../../store/records/recordSelectors.ts';
import { useOpenPlacedForm } from './useOpenPlacedForm.ts';

function ElapsedTimeTile({ startedAtMs }: { startedAtMs: number }): ReactElement {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const seconds = Math.max(0, Math.floor((nowMs - startedAtMs) / 1000));
  const minutesAndSeconds = [Math.floor(seconds / 60) % 60, seconds % 60].map((part) => String(part).padStart(2, '0'));
  return (
    <FigureTile
      caption={t('damage:track.time')}
      value={[Math.floor(seconds / 3600), ...minutesAndSeconds].join(':')}
      tone="information"
    />
  );
}

function TrackTools({ track }: { track: ActiveTrack }): ReactElement {
  const dispatch = useAppDispatch();
  const openForm = useOpenPlacedForm(track.entity ?? 'damageRecord', track.propertyId);
  const { requestConfirmation } = useFeedback();
  const { formatQuantity } = useUnits();
  const { permission } = usePosition();
  const positions = useAppSelector(selectTrackPositions);
  const lengthM = useMemo(() => estimateLengthM(positions), [positions]);

  async function finishTrack(geometry: DamageGeometry): Promise<void> {
    await openForm(geometry, null, () => dispatch(clearTrack()));
  }

  async function discardTrack(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('damage:track.discardTitle'),
      message: t('damage:track.discardMessage'),
      confirmLabel: t('damage:track.discard'),
      cancelLabel: t('damage:track.keepWalking'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(clearTrack());
  }

  return (
    <>
      <MapResultCard
        title={t('damage:track.title')}
        message={permission === 'denied' ? t('damage:track.locationDenied') : t('damage:track.hint')}
        tone="warning"
      >
        <FigureGrid>
          <FigureTile caption={t('damage:track.distance')} value={formatQuantity(Math.round(lengthM), 'length')} />
          <ElapsedTimeTile startedAtMs={track.startedAtMs} />
        </FigureGrid>
      </MapResultCard>
      <MapToolbar>
        <ToolButton icon="delete-outline" label={t('common:discard')} onPress={discardTrack} />
        <ToolButton
          icon="vector-polyline"
          label={t('damage:track.saveLine')}
          isDisabled={positions.length < 2}
          onPress={() => finishTrack({ type: 'LineString', coordinates: positions })}
        />
        <ToolButton
          isPrimary
          icon="vector-polygon"
          label={t('damage:track.closeArea')}
          isDisabled={positions.length < 3}
          onPress={() => finishTrack(closeTrack(positions))}
        />
      </MapToolbar>
    </>
  );
}

/** A track is finished on the map of its own property. If that has been deleted, the open property takes the track. */
export function WalkingTools({ track, propertyId }: { track: ActiveTrack; propertyId: string }): ReactElement {
  const openMap = useOpenMap();
  const trackProperty = useAppSelector((state) => selectRecord(state, 'property', track.propertyId));
  if (!trackProperty || trackProperty.id === propertyId) return <TrackTools track={{ ...track, propertyId }} />;
  return (
    <MapResultCard title={t('damage:track.elsewhere', { propertyName: trackProperty.name })} tone="warning">
      <AppButton
        label={t('damage:track.openProperty')}
        variant="secondary"
        onPress={() => openMap({ propertyId: trackProperty.id })}
      />
    </MapResultCard>
  );
}
