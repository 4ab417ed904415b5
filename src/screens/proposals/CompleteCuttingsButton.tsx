import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { isActionOpen } from '@latvus/domain/records/actionStatus.ts';
import type { Proposal } from '@latvus/domain/records/proposal.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectProposalActions } from '../../store/planning/planSelectors.ts';
import { useSaveAction } from '../../hooks/useSaveAction.ts';

/** Marks the open cuttings of `proposal` as done. Renders nothing when there are none. */
export function CompleteCuttingsButton({ proposal }: { proposal: Proposal }): ReactElement | null {
  const saveAction = useSaveAction();
  const { requestConfirmation } = useFeedback();
  const actions = useAppSelector((state) => selectProposalActions(state, proposal), shallowEqual);
  const cuttings = actions.filter((action) => isActionOpen(action) && action.volumeM3 > 0);
  if (cuttings.length === 0) return null;

  async function completeCuttings(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('offers:settlement.completeTitle', { count: cuttings.length }),
      message: t('offers:settlement.completeMessage'),
      confirmLabel: t('offers:settlement.completeConfirm'),
    });
    if (isConfirmed) await saveAction(...cuttings.map((action) => ({ ...action, status: 'done' as const })));
  }

  return (
    <AppButton label={t('offers:settlement.complete')} variant="secondary" icon="check" onPress={completeCuttings} />
  );
}
