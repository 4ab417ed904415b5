import { createRecord } from '@latvus/domain/records/createRecord.ts';
import type { MarkerType, SiteMarker } from '@latvus/domain/records/siteMarker.ts';

import type { Placement } from '../../types/placement.ts';
import type { AppThunk } from '../core/storeTypes.ts';
import { saveRecords } from '../records/recordThunks.ts';

const DEFAULT_TYPES: Record<Placement['geometry']['type'], MarkerType> = {
  Point: 'landing',
  LineString: 'haulRoad',
  Polygon: 'retentionTrees',
  MultiPolygon: 'retentionTrees',
};

export function createSiteMarker(id: string, propertyId: string, placement: Placement): SiteMarker {
  return createRecord('siteMarker', {
    ...placement,
    id,
    propertyId,
    type: DEFAULT_TYPES[placement.geometry.type],
    updatedAt: placement.observedAt,
  });
}

export function saveSiteMarker(record: SiteMarker): AppThunk {
  return async (dispatch) => {
    await dispatch(saveRecords([{ entity: 'siteMarker', record }]));
  };
}
