import { shallowEqual } from 'react-redux';

import { EDITABLE_ENTITIES, type EditableEntity, type RecordEdit } from '@latvus/domain/records/entities.ts';

import { useAppSelector } from '../../store/core/hooks.ts';
import { selectRecord } from '../../store/records/recordSelectors.ts';
import { getEntityView } from '../entities/entityViews.tsx';

export function hasSheet(entity: EditableEntity): boolean {
  return getEntityView(entity).renderSheet !== null;
}

/** The record with `recordId`, of any entity that has a sheet. */
export function useSheetRecord(recordId = ''): RecordEdit | undefined {
  return useAppSelector(
    (state) =>
      EDITABLE_ENTITIES.filter(hasSheet)
        .map((entity) => ({ entity, record: selectRecord(state, entity, recordId) }) as RecordEdit)
        .find(({ record }) => record),
    shallowEqual,
  );
}
