import type { Position } from 'geojson';
import type { ReactElement } from 'react';

import { MapResultCard } from '../../components/map/controls/MapResultCard.tsx';
import { MapToolbar } from '../../components/map/controls/MapToolbar.tsx';
import { Crosshair } from '../../components/map/sketch/Crosshair.tsx';
import { t } from '../../i18n/i18n.ts';
import { PointButtons } from './PointButtons.tsx';

interface MovePointToolsProps {
  onMove: (position: Position, accuracyM: number | null) => Promise<void>;
  onCancel: () => void;
}

export function MovePointTools({ onMove, onCancel }: MovePointToolsProps): ReactElement {
  return (
    <>
      <Crosshair />
      <MapResultCard
        title={t('damage:relocation.question')}
        message={t('damage:tools.hint')}
        tone="amber"
        onClose={onCancel}
      />
      <MapToolbar>
        <PointButtons onPlace={onMove} />
      </MapToolbar>
    </>
  );
}
