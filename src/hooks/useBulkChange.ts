import { groupByKey } from '@latvus/domain/utils/groupByKey.ts';

import { t } from '../i18n/i18n.ts';
import type { BulkThunk } from '../store/bulk/bulkThunks.ts';
import { useAppDispatch } from '../store/core/hooks.ts';
import { useFeedback } from './useFeedback.ts';

/** Long enough to look through the changed rows. */
const UNDO_TIMEOUT_MS = 30_000;

type ResultVerb = 'changed' | 'planned' | 'adopted' | 'priced' | 'deleted';

/** Returns a function that runs a bulk change, says what it changed and what it left, and offers Undo. */
export function useBulkChange(): (thunk: BulkThunk, verb?: ResultVerb) => Promise<void> {
  const dispatch = useAppDispatch();
  const { showMessage } = useFeedback();

  return async (thunk, verb = 'changed') => {
    const { changedCount, skipReasons, undoChange } = await dispatch(thunk);
    const skipTexts = [...groupByKey(skipReasons, String).values()].map((reasons) =>
      t(`bulk:skipped.${reasons[0]}`, { count: reasons.length }),
    );
    if (changedCount === 0) return showMessage([t('bulk:result.nothing'), ...skipTexts].join(' '));
    showMessage([t(`bulk:result.${verb}`, { count: changedCount }), ...skipTexts].join(' '), {
      label: t('common:undo'),
      timeoutMs: UNDO_TIMEOUT_MS,
      async onPress() {
        const count = await dispatch(undoChange);
        showMessage(count > 0 ? t('bulk:result.kept', { count }) : t('bulk:result.undone'));
      },
    });
  };
}
