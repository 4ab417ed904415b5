import type { ReactElement } from 'react';

import { createBoundaryBase, resolveBaseChangeId } from '@latvus/domain/compartments/boundaryChanges.ts';
import type { Action } from '@latvus/domain/records/action.ts';

import { ToolButton } from '../../components/map/controls/ToolButton.tsx';
import { SketchCard } from '../../components/map/sketch/SketchCard.tsx';
import { SketchLayer } from '../../components/map/sketch/SketchLayer.tsx';
import { SketchToolbar } from '../../components/map/sketch/SketchToolbar.tsx';
import { useSketch } from '../../components/map/sketch/useSketch.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppDispatch } from '../../store/core/hooks.ts';
import { saveActionArea } from '../../store/markers/exclusionThunks.ts';

export function getAreaDraftKey(actionId: string): string {
  return `actionArea/${actionId}`;
}

export function ActionAreaSketch({ action, onExit }: { action: Action; onExit: () => void }): ReactElement {
  const { id, propertyId, area } = action;
  const dispatch = useAppDispatch();
  const title = t('map:modes.actionArea');
  const base = createBoundaryBase(action.changeId, area);
  const sketch = useSketch({
    propertyId,
    shape: 'area',
    draft: { key: getAreaDraftKey(id), title },
    initialArea: area,
    record: { id, base },
  });

  async function saveArea(): Promise<void> {
    const drawnArea = sketch.validateArea();
    if (!drawnArea) return;
    await dispatch(saveActionArea({ ...action, changeId: resolveBaseChangeId(sketch.base ?? base, base) }, drawnArea));
    await sketch.clearSketch();
    onExit();
  }

  return (
    <>
      <SketchLayer sketch={sketch} />
      <SketchCard
        sketch={sketch}
        title={title}
        message={sketch.area ? t('field:area.hint') : undefined}
        onExit={onExit}
      />
      <SketchToolbar sketch={sketch}>
        <ToolButton isPrimary icon="check" label={t('common:save')} onPress={saveArea} />
      </SketchToolbar>
    </>
  );
}
