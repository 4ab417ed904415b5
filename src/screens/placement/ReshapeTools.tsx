import type { LineString } from 'geojson';
import type { ReactElement } from 'react';

import { resolveBaseChangeId } from '@latvus/domain/compartments/boundaryChanges.ts';
import { calculateAreaM2 } from '@latvus/domain/geometry/area.ts';
import { calculateLengthM } from '@latvus/domain/geometry/distance.ts';
import type { AreaGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';

import { ToolButton } from '../../components/map/controls/ToolButton.tsx';
import { SketchCard } from '../../components/map/sketch/SketchCard.tsx';
import { SketchLayer } from '../../components/map/sketch/SketchLayer.tsx';
import { SketchToolbar } from '../../components/map/sketch/SketchToolbar.tsx';
import { useSketch } from '../../components/map/sketch/useSketch.ts';
import { t } from '../../i18n/i18n.ts';
import { useFitOnOpen } from '../boundaries/useFitOnOpen.ts';

type Shape = LineString | AreaGeometry;

interface ReshapeToolsProps<Result> {
  record: { id: string; propertyId: string; changeId: string | null; geometry: Shape };
  saveLabel: string;
  /** `baseChangeId` is an older version's if a colleague has reshaped the record meanwhile. */
  onSave: (geometry: Shape, baseChangeId: string | null) => Promise<Result>;
  /** Called after the draft is removed. */
  onSaved: (result: Result) => void;
  onCancel: () => void;
}

export function getReshapeDraftKey(recordId: string): string {
  return `reshape/${recordId}`;
}

export function ReshapeTools<Result>({
  record,
  saveLabel,
  onSave,
  onSaved,
  onCancel,
}: ReshapeToolsProps<Result>): ReactElement {
  const { id, propertyId, changeId, geometry } = record;
  const title = t('map:modes.relocate');
  const isLine = geometry.type === 'LineString';
  // areaM2 serves only as the geometry's fingerprint, for which a line gives its length.
  const base = { changeId, areaM2: isLine ? calculateLengthM(geometry.coordinates) : calculateAreaM2(geometry) };
  const sketch = useSketch({
    propertyId,
    shape: isLine ? 'line' : 'area',
    draft: { key: getReshapeDraftKey(id), title },
    ...(isLine ? { initialPath: geometry.coordinates } : { initialArea: geometry }),
    record: { id, base },
  });
  useFitOnOpen(geometry);

  async function saveShape(): Promise<void> {
    const shape = isLine ? sketch.geometry : sketch.validateArea();
    if (!shape) return;
    const result = await onSave(shape, resolveBaseChangeId(sketch.base ?? base, base));
    await sketch.clearSketch();
    onSaved(result);
  }

  return (
    <>
      <SketchLayer sketch={sketch} />
      <SketchCard sketch={sketch} title={title} onExit={onCancel} />
      <SketchToolbar sketch={sketch}>
        <ToolButton isPrimary icon="check" label={saveLabel} onPress={saveShape} />
      </SketchToolbar>
    </>
  );
}
