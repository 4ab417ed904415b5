import { memo, type ReactElement, useMemo } from 'react';

import { useAppSelector } from '../../../store/core/hooks.ts';
import { selectPropertyRecords } from '../../../store/records/recordSelectors.ts';
import { mapColors } from '../../../theme/theme.ts';
import { createFeatureCollection } from '../../../utils/map/geoJson.ts';
import { createPointLayer } from './layerStyles.ts';
import { GeoJsonOverlay } from './MapOverlay.tsx';

const LAYERS = [createPointLayer('plot', mapColors.plot, 8), createPointLayer('plot-center', mapColors.plot, 2.5)];

export const PlotLayer = memo(function PlotLayer({ propertyId }: { propertyId: string }): ReactElement {
  const plots = useAppSelector((state) => selectPropertyRecords(state, 'samplePlot', propertyId));
  const points = useMemo(
    () => createFeatureCollection(plots.flatMap(({ geometry }) => (geometry ? [{ geometry }] : []))),
    [plots],
  );
  return <GeoJsonOverlay id="plots" slot="damage" data={points} layers={LAYERS} />;
});
