import type { LayerKind, MapLayer } from '@latvus/domain/records/mapLayer.ts';

import type { IconName } from '../../components/Icon.tsx';
import { formatLayerDate } from './layerText.ts';
import { t } from '../../i18n/i18n.ts';

interface LayerKindView {
  icon: IconName;
  hasOpacityControl: boolean;
  /** Describes the layers of the kind that reach the visible area, given from the bottom. */
  formatSummary: (layers: readonly MapLayer[]) => string;
}

function formatSheetSummary(layers: readonly MapLayer[]): string {
  if (layers.length === 0) return t('layers:panel.noneInArea');
  return layers.length === 1 ? layers[0].name : t('layers:panel.sheetCount', { count: layers.length });
}

function formatScanSummary(layers: readonly MapLayer[]): string {
  const dates = layers.flatMap(({ acquiredAt }) => (acquiredAt ? [formatLayerDate(acquiredAt)] : []));
  if (dates.length === 0) return t('layers:panel.noneInArea');
  return t('layers:panel.scanned', { dates: [...new Set([dates[0], dates[dates.length - 1]])].join(' – ') });
}

function formatFlightSummary({ length: count }: readonly MapLayer[]): string {
  return count === 0 ? t('layers:panel.fromFlights') : t('layers:panel.flightCount', { count });
}

export const LAYER_KIND_VIEWS: Record<LayerKind, LayerKindView> = {
  basemap: { icon: 'map-outline', hasOpacityControl: false, formatSummary: formatSheetSummary },
  satellite: { icon: 'satellite-variant', hasOpacityControl: true, formatSummary: formatSheetSummary },
  treeHeight: { icon: 'pine-tree', hasOpacityControl: true, formatSummary: formatScanSummary },
  terrain: { icon: 'terrain', hasOpacityControl: true, formatSummary: formatScanSummary },
  flightHeight: { icon: 'pine-tree-variant-outline', hasOpacityControl: true, formatSummary: formatFlightSummary },
  orthophoto: { icon: 'quadcopter', hasOpacityControl: true, formatSummary: formatFlightSummary },
};
