import { type ReactElement, useState } from 'react';

import { calculateLengthM } from '@latvus/domain/geometry/distance.ts';
import { getRings } from '@latvus/domain/geometry/polygons.ts';
import { findGeometryProblem } from '@latvus/domain/geometry/validation.ts';

import { type ChipOption, FilterChips } from '../../components/FilterChips.tsx';
import { ToolButton } from '../../components/map/controls/ToolButton.tsx';
import { SketchCard } from '../../components/map/sketch/SketchCard.tsx';
import { SketchLayer } from '../../components/map/sketch/SketchLayer.tsx';
import { SketchToolbar } from '../../components/map/sketch/SketchToolbar.tsx';
import { type Sketch, useSketch } from '../../components/map/sketch/useSketch.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import type { MapModeProps } from '../../types/mapModeProps.ts';

export function MeasureMode({ propertyId, onExit }: MapModeProps): ReactElement {
  const { formatQuantity } = useUnits();
  const [shape, setShape] = useState<Sketch['shape']>('line');
  const sketch = useSketch({ propertyId, shape });

  const shapeOptions: ChipOption<Sketch['shape']>[] = [
    { value: 'line', label: t('map:measure.distance'), icon: 'ruler' },
    { value: 'area', label: t('common:area'), icon: 'vector-polygon' },
  ];

  function describeArea({ displayedGeometry: geometry }: Sketch): string | undefined {
    if (geometry.type === 'LineString') return undefined;
    return findGeometryProblem(geometry)?.code === 'selfIntersection'
      ? t('map:measure.selfIntersection')
      : t('map:measure.perimeter', { length: formatQuantity(calculateLengthM(getRings(geometry)[0]), 'length') });
  }

  return (
    <>
      <SketchLayer sketch={sketch} />
      <SketchCard
        sketch={sketch}
        title={t('map:modes.measure')}
        message={describeArea(sketch)}
        isDisposable
        onExit={onExit}
      >
        <FilterChips
          label={t('map:measure.shapeLabel')}
          options={shapeOptions}
          value={shape}
          onChange={setShape}
          isWrapped
        />
      </SketchCard>
      <SketchToolbar sketch={sketch}>
        <ToolButton
          icon="eraser"
          label={t('map:measure.clear')}
          isDisabled={sketch.geometry.coordinates.length === 0}
          onPress={() => sketch.commitValue([])}
        />
      </SketchToolbar>
    </>
  );
}
