import type { Property } from '@latvus/domain/records/property.ts';

import type { AppThunk } from '../core/storeTypes.ts';
import { saveRecords } from '../records/recordThunks.ts';

export function saveProperty(record: Property): AppThunk {
  return async (dispatch) => {
    await dispatch(saveRecords([{ entity: 'property', record }]));
  };
}
