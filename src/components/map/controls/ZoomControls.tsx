import type { ReactElement } from 'react';

import { useMap } from '../../../hooks/map/useMap.ts';
import { t } from '../../../i18n/i18n.ts';
import { MapControlButton, MapControlGroup } from './MapControlGroup.tsx';

export function ZoomControls(): ReactElement {
  const map = useMap();
  const changeZoom = (step: number): void => map.moveCamera({ zoom: map.viewport.getValue().zoom + step });
  return (
    <MapControlGroup>
      <MapControlButton icon="plus" label={t('map:controls.zoomIn')} onPress={() => changeZoom(1)} />
      <MapControlButton icon="minus" label={t('map:controls.zoomOut')} onPress={() => changeZoom(-1)} />
    </MapControlGroup>
  );
}
