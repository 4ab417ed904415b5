import type { ReactElement } from 'react';

import { getSuffixedNumbers } from '@latvus/domain/compartments/numbering.ts';

import { useFeedback } from '../../hooks/useFeedback.ts';
import { t } from '../../i18n/i18n.ts';
import { renumberRepeats, saveNumbers } from '../../store/compartments/compartmentNumbers.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectPropertyRecords } from '../../store/records/recordSelectors.ts';
import { AppButton } from '../AppButton.tsx';
import { InlineMessage } from '../InlineMessage.tsx';

const MAX_LISTED_COUNT = 4;

function formatList(items: readonly string[]): string {
  return items.slice(0, MAX_LISTED_COUNT).join(', ') + (items.length > MAX_LISTED_COUNT ? '…' : '');
}

interface RepeatedNumbersNoticeProps {
  propertyId: string;
  /** When defined, the notice shows only if one of these compartments has a repeated number. */
  compartmentIds?: readonly string[];
}

/** Flags the repeated numbers that come from a file or from two offline edits. */
export function RepeatedNumbersNotice({ propertyId, compartmentIds }: RepeatedNumbersNoticeProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const { showMessage } = useFeedback();
  const numberById = useAppSelector((state) =>
    getSuffixedNumbers(selectPropertyRecords(state, 'compartment', propertyId)),
  );
  if (numberById.size === 0 || compartmentIds?.every((id) => !numberById.has(id))) return null;

  async function renumberCompartments(): Promise<void> {
    const changes = await dispatch(renumberRepeats(propertyId));
    const previousNumbers = new Map(changes.map(({ id, previousNumber }) => [id, previousNumber]));
    const changeList = formatList(changes.map((change) => `${change.previousDisplayNumber} → ${change.number}`));
    showMessage(t('map:numbers.renumbered', { changes: changeList }), {
      label: t('common:undo'),
      onPress: () => dispatch(saveNumbers(propertyId, previousNumbers)),
    });
  }

  return (
    <InlineMessage tone="amber" message={t('map:numbers.repeated', { numbers: formatList([...numberById.values()]) })}>
      <AppButton label={t('map:numbers.renumber')} variant="text" onPress={renumberCompartments} />
    </InlineMessage>
  );
}
