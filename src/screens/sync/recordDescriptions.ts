import type { RecordEdit } from '@latvus/domain/records/entities.ts';

import type { DisplayNumberLookup } from '../../hooks/useDisplayNumber.ts';
import { t } from '../../i18n/i18n.ts';
import { getEntityView } from '../entities/entityViews.tsx';

export function describeRecord({ entity, record }: RecordEdit, getDisplayNumber: DisplayNumberLookup): string {
  return getEntityView(entity).getTitle(record, getDisplayNumber);
}

/** The proposal among `edits`, whose actions are saved with it, or else the first. */
export function findMainEdit(edits: readonly RecordEdit[]): RecordEdit {
  return edits.find(({ entity }) => entity === 'proposal') ?? edits[0];
}

/** Names the main one of `edits`, which is not empty, and counts the others. */
export function describeRecords(edits: readonly RecordEdit[], getDisplayNumber: DisplayNumberLookup): string {
  const title = describeRecord(findMainEdit(edits), getDisplayNumber);
  return edits.length > 1 ? t('sync:queue.recordsTitle', { title, otherCount: edits.length - 1 }) : title;
}
