import type { ReactElement } from 'react';

import { ToolButton } from '../../components/map/controls/ToolButton.tsx';
import { SketchCard } from '../../components/map/sketch/SketchCard.tsx';
import { SketchLayer } from '../../components/map/sketch/SketchLayer.tsx';
import { SketchToolbar } from '../../components/map/sketch/SketchToolbar.tsx';
import { useSketch } from '../../components/map/sketch/useSketch.ts';
import { t } from '../../i18n/i18n.ts';
import { mapColors } from '../../theme/theme.ts';
import { useOpenDamageForm } from './useOpenDamageForm.ts';

export function getAreaDraftKey(propertyId: string): string {
  return `damageArea/${propertyId}`;
}

export function DamageAreaTools({ propertyId, onExit }: { propertyId: string; onExit: () => void }): ReactElement {
  const openDamageForm = useOpenDamageForm(propertyId);
  const title = t('damage:areaTitle');
  const sketch = useSketch({ propertyId, shape: 'area', draft: { key: getAreaDraftKey(propertyId), title } });

  async function finishArea(): Promise<void> {
    const area = sketch.validateArea();
    if (!area) return;
    await openDamageForm(area, null, sketch.clearSketch);
  }

  return (
    <>
      <SketchLayer sketch={sketch} color={mapColors.damage} />
      <SketchCard sketch={sketch} title={title} onExit={onExit} />
      <SketchToolbar sketch={sketch}>
        <ToolButton isPrimary icon="arrow-right" label={t('common:next')} onPress={finishArea} />
      </SketchToolbar>
    </>
  );
}
