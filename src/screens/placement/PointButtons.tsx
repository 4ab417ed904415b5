import type { Position } from 'geojson';
import type { ReactElement } from 'react';

import { ToolButton } from '../../components/map/controls/ToolButton.tsx';
import { revealPositions } from '../../components/map/sketch/revealPositions.ts';
import { useMap, useMapPress } from '../../hooks/map/useMap.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { usePosition } from '../../hooks/usePosition.ts';
import { t } from '../../i18n/i18n.ts';

/** Places a point at the crosshair, at the GPS position, or where the map is tapped. */
export function PointButtons({
  onPlace,
}: {
  onPlace: (position: Position, accuracyM: number | null) => Promise<void>;
}): ReactElement {
  const map = useMap();
  const { fix } = usePosition();
  const { showError } = useFeedback();
  useMapPress((position) => void onPlace(position, null).catch(showError));

  async function placeAtFix(): Promise<void> {
    if (!fix) return;
    revealPositions(map, [fix.position]);
    await onPlace(fix.position, fix.accuracyM);
  }

  return (
    <>
      <ToolButton
        icon="plus"
        label={t('damage:tools.atCrosshair')}
        onPress={() => onPlace(map.viewport.getValue().center, null)}
      />
      <ToolButton
        isPrimary
        icon="crosshairs-gps"
        label={t('damage:tools.atPosition')}
        isDisabled={!fix}
        onPress={placeAtFix}
      />
    </>
  );
}
