import type { Adjustment, ExceedingCutting } from '@latvus/domain/actions/followUps.ts';

import { t } from '../i18n/i18n.ts';
import { formatActionSummary } from '../utils/formatActionSummary.ts';
import { useFeedback } from './useFeedback.ts';
import { useUnits } from './useUnits.ts';

const MAX_LISTED_COUNT = 6;

/** Returns a function that asks what becomes of the `exceeding` cuttings. It resolves to null when they stay as they are. */
export function useAdjustmentRequest(): (exceeding: readonly ExceedingCutting[]) => Promise<Adjustment | null> {
  const { unitSystem, formatQuantity } = useUnits();
  const { requestChoice } = useFeedback();

  return async (exceeding) => {
    const count = exceeding.length;
    if (count === 0) return null;
    const lines = exceeding
      .slice(0, MAX_LISTED_COUNT)
      .map(
        ({ action, availableM3 }) =>
          `${formatActionSummary(action, unitSystem)} → ${formatQuantity(availableM3, 'volume')}`,
      );
    const canAdjust = exceeding.some(({ availableM3 }) => availableM3 > 0);
    return requestChoice<Adjustment>({
      title: t('actions:adjustment.title', { count }),
      message: [...lines, ...(count > lines.length ? ['…'] : [])].join('\n'),
      choices: [
        ...(canAdjust ? [{ value: 'adjust' as const, label: t('actions:adjustment.adjust') }] : []),
        { value: 'cancel', label: t('actions:adjustment.cancel', { count }), isDestructive: true },
      ],
      cancelLabel: t('actions:notNow'),
    });
  };
}
