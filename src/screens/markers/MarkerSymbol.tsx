import type { ReactElement } from 'react';
import { SvgXml } from 'react-native-svg';

import type { MarkerType } from '@latvus/domain/records/siteMarker.ts';

import { createMarkerSvg } from '../../utils/map/markerSymbols.ts';

export function MarkerSymbol({ type }: { type: MarkerType }): ReactElement {
  return <SvgXml xml={createMarkerSvg(type, 26)} aria-hidden />;
}
