import { t } from '../../i18n/i18n.ts';
import type { StackParams } from '../../navigation/types.ts';
import { mapColors } from '../../theme/theme.ts';
import type { PlacedEntity, Placement } from '../../types/placement.ts';

export type DrawnShape = 'area' | 'line';

type Route<Name extends keyof StackParams> = { name: Name; params: StackParams[Name] };

interface PlacementTarget {
  draftKeyPrefix: string;
  color: string;
  drawnShapes: readonly DrawnShape[];
  getQuestion: () => string;
  getSketchTitle: () => string;
  getDraftTitle: () => string;
  getFormRoute: (
    propertyId: string,
    id: string,
    observation: Placement,
  ) => Route<'DamageEditor'> | Route<'MarkerEditor'>;
}

export const PLACEMENT_TARGETS: Record<PlacedEntity, PlacementTarget> = {
  damageRecord: {
    draftKeyPrefix: 'damage',
    color: mapColors.damage,
    drawnShapes: ['area'],
    getQuestion: () => t('damage:tools.title'),
    getSketchTitle: () => t('damage:areaTitle'),
    getDraftTitle: () => t('damage:draftTitle'),
    getFormRoute: (propertyId, damageId, observation) => ({
      name: 'DamageEditor',
      params: { propertyId, damageId, observation },
    }),
  },
  siteMarker: {
    draftKeyPrefix: 'marker',
    color: mapColors.action,
    drawnShapes: ['line', 'area'],
    getQuestion: () => t('field:marker.question'),
    getSketchTitle: () => t('field:marker.title'),
    getDraftTitle: () => t('field:marker.title'),
    getFormRoute: (propertyId, markerId, observation) => ({
      name: 'MarkerEditor',
      params: { propertyId, markerId, observation },
    }),
  },
};

export function getFormDraftKey(entity: PlacedEntity, propertyId: string, recordId: string): string {
  return `${PLACEMENT_TARGETS[entity].draftKeyPrefix}/${propertyId}/${recordId}`;
}

export function getSketchDraftKey(entity: PlacedEntity, propertyId: string, shape: DrawnShape): string {
  return `${PLACEMENT_TARGETS[entity].draftKeyPrefix}Area/${propertyId}${shape === 'line' ? '/line' : ''}`;
}
