import type { ReactElement } from 'react';

import type { Proposal } from '@latvus/domain/records/proposal.ts';
import { formatCount } from '@latvus/domain/units/format.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { saveActions } from '../../store/planning/actionThunks.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectUnreservedActions } from '../../store/planning/planSelectors.ts';
import { useCreateProposal } from '../../hooks/useCreateProposal.ts';

/** Shown while the rejected `proposal` has open actions that no other proposal has taken. */
export function RejectionOptions({ proposal }: { proposal: Proposal }): ReactElement | null {
  const dispatch = useAppDispatch();
  const { requestConfirmation } = useFeedback();
  const { proposeActions } = useCreateProposal();
  const unreservedActions = useAppSelector((state) => selectUnreservedActions(state, proposal.propertyId));
  const actions = proposal.actionIds.flatMap((actionId) => unreservedActions.find(({ id }) => id === actionId) ?? []);
  if (actions.length === 0) return null;

  async function cancelActions(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Cancel ${formatCount(actions.length, 'action')}?`,
      message: 'Stands that meet the harvest rule can then be proposed again.',
      confirmLabel: 'Cancel the actions',
      cancelLabel: 'Keep them',
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(saveActions(actions.map((action) => ({ ...action, status: 'cancelled' }))));
  }

  return (
    <Card tone="error">
      <AppText>{formatCount(actions.length, 'action is', 'actions are')} still open.</AppText>
      <AppButton
        label="Copy to a new draft"
        variant="secondary"
        icon="content-copy"
        onPress={() => proposeActions(actions, proposal.note)}
      />
      <AppButton label="Cancel the actions" variant="destructive" icon="cancel" onPress={cancelActions} />
    </Card>
  );
}
