import { type ReactElement, useEffect, useMemo, useState } from 'react';

import { estimateLengthM } from '@latvus/domain/geometry/localPlane.ts';
import type { DamageGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';
import { closeTrack } from '@latvus/domain/tracks/closeTrack.ts';

import { FigureGrid, FigureTile } from '../../components/FigureTile.tsx';
import { MapResultCard } from '../../components/map/controls/MapResultCard.tsx';
import { MapToolbar } from '../../components/map/controls/MapToolbar.tsx';
import { ToolButton } from '../../components/map/controls/ToolButton.tsx';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { usePosition } from '../../hooks/usePosition.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { type ActiveTrack, clearTrack, selectTrackPositions } from '../../store/damage/trackRecording.ts';
import { useOpenDamageForm } from './useOpenDamageForm.ts';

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
      caption="Time"
      value={[Math.floor(seconds / 3600), ...minutesAndSeconds].join(':')}
      tone="information"
    />
  );
}

export function WalkingTools({ track }: { track: ActiveTrack }): ReactElement {
  const dispatch = useAppDispatch();
  const openDamageForm = useOpenDamageForm(track.propertyId);
  const { requestConfirmation } = useFeedback();
  const { formatQuantity } = useUnits();
  const { permission } = usePosition();
  const positions = useAppSelector(selectTrackPositions);
  const lengthM = useMemo(() => estimateLengthM(positions), [positions]);

  async function finishTrack(geometry: DamageGeometry): Promise<void> {
    await openDamageForm(geometry, null, () => dispatch(clearTrack()));
  }

  async function discardTrack(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this track?',
      message: 'It has not been saved.',
      confirmLabel: 'Discard track',
      cancelLabel: 'Keep walking',
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(clearTrack());
  }

  return (
    <>
      <MapResultCard
        title="Recording your track"
        message={
          permission === 'denied'
            ? 'Location access is off, so the track is not growing.'
            : 'It continues with the screen locked.'
        }
        tone="warning"
      >
        <FigureGrid>
          <FigureTile caption="Distance" value={formatQuantity(Math.round(lengthM), 'length')} />
          <ElapsedTimeTile startedAtMs={track.startedAtMs} />
        </FigureGrid>
      </MapResultCard>
      <MapToolbar>
        <ToolButton icon="delete-outline" label="Discard" onPress={discardTrack} />
        <ToolButton
          icon="vector-polyline"
          label="Save as line"
          isDisabled={positions.length < 2}
          onPress={() => finishTrack({ type: 'LineString', coordinates: positions })}
        />
        <ToolButton
          isPrimary
          icon="vector-polygon"
          label="Close into area"
          isDisabled={positions.length < 3}
          onPress={() => finishTrack(closeTrack(positions))}
        />
      </MapToolbar>
    </>
  );
}
