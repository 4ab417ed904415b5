import type { LineString } from 'geojson';
import { type ReactElement, useMemo } from 'react';

import { useAppSelector } from '../../../store/core/hooks.ts';
import { selectActiveTrack, selectTrackPositions } from '../../../store/damage/trackRecording.ts';
import { mapColors } from '../../../theme/theme.ts';
import { createLineLayers } from './layerStyles.ts';
import { GeoJsonOverlay } from './MapOverlay.tsx';

const LAYERS = createLineLayers('track', mapColors.damage, { widthDp: 4, isDashed: true });

export function TrackLayer(): ReactElement | null {
  const track = useAppSelector(selectActiveTrack);
  const coordinates = useAppSelector(selectTrackPositions);
  const line = useMemo((): LineString => ({ type: 'LineString', coordinates }), [coordinates]);
  return track && coordinates.length >= 2 ? (
    <GeoJsonOverlay id="track" slot="sketch" data={line} layers={LAYERS} />
  ) : null;
}
