import type { Adjustment, ExceedingCutting } from '@latvus/domain/actions/followUps.ts';
import { formatCompartmentNumbers } from '@latvus/domain/proposals/proposalText.ts';

import { t } from '../i18n/i18n.ts';
import { useAppStore } from '../store/core/hooks.ts';
import { selectCompartmentsByIds } from '../store/planning/planSelectors.ts';
import { formatActionSummary } from '../utils/formatActionSummary.ts';
import { useDisplayNumber } from './useDisplayNumber.ts';
import { useFeedback } from './useFeedback.ts';
import { useUnits } from './useUnits.ts';

/** More would push the choices off a small phone's screen. */
const MAX_LISTED_COUNT = 5;

/** Returns a function that asks what becomes of the `exceeding` cuttings. It resolves to null when they stay as they are. */
export function useAdjustmentRequest(): (exceeding: readonly ExceedingCutting[]) => Promise<Adjustment | null> {
  const { unitSystem, formatQuantity } = useUnits();
  const { requestChoice } = useFeedback();
  const store = useAppStore();
  const getDisplayNumber = useDisplayNumber();

  function formatCutting({ action, availableM3 }: ExceedingCutting): string {
    const numbers = selectCompartmentsByIds(store.getState(), action.compartmentIds).map(getDisplayNumber);
    const summary = formatActionSummary(action, unitSystem);
    return `${formatCompartmentNumbers(numbers)}: ${summary} → ${formatQuantity(availableM3, 'volume')}`;
  }

  return async (exceeding) => {
    const count = exceeding.length;
    if (count === 0) return null;
    // Those with nothing left come first, since either choice cancels them.
    const lines = [...exceeding]
      .sort((first, second) => first.availableM3 - second.availableM3)
      .slice(0, MAX_LISTED_COUNT)
      .map(formatCutting);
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
