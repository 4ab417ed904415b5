import type { ReactElement } from 'react';

import type { Proposal } from '@latvus/domain/records/proposal.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { saveActions } from '../../store/planning/actionThunks.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectUnreservedActions } from '../../store/planning/planSelectors.ts';
import { useCreateProposal } from '../../hooks/useCreateProposal.ts';
import { t } from '../../i18n/i18n.ts';

/** Shown while the rejected or withdrawn `proposal` has open actions that no other proposal has taken. */
export function RejectionOptions({ proposal }: { proposal: Proposal }): ReactElement | null {
  const dispatch = useAppDispatch();
  const { requestConfirmation } = useFeedback();
  const { proposeActions } = useCreateProposal();
  const unreservedActions = useAppSelector((state) => selectUnreservedActions(state, proposal.propertyId));
  const actions = proposal.actionIds.flatMap((actionId) => unreservedActions.find(({ id }) => id === actionId) ?? []);
  if (actions.length === 0) return null;

  async function cancelActions(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('proposals:rejection.cancelTitle', { count: actions.length }),
      message: t('proposals:rejection.cancelMessage'),
      confirmLabel: t('proposals:rejection.cancel'),
      cancelLabel: t('proposals:rejection.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(saveActions(actions.map((action) => ({ ...action, status: 'cancelled' }))));
  }

  return (
    <Card tone="error">
      <AppText>{t('proposals:rejection.openCount', { count: actions.length })}</AppText>
      <AppButton
        label={t('proposals:rejection.copy')}
        variant="secondary"
        icon="content-copy"
        onPress={() => proposeActions(actions, proposal)}
      />
      <AppButton label={t('proposals:rejection.cancel')} variant="destructive" icon="cancel" onPress={cancelActions} />
    </Card>
  );
}
