import type { Proposal, ProposalLine, ProposalStatus } from '@latvus/domain/records/proposal.ts';

import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { type ChoiceRequest, useFeedback } from '../../hooks/useFeedback.ts';
import { useAppDispatch } from '../../store/core/hooks.ts';
import { advanceProposal } from '../../store/planning/proposalThunks.ts';
import { t } from '../../i18n/i18n.ts';

type NextStatus = Exclude<ProposalStatus, 'draft'>;

function createStatusRequests(): Record<NextStatus, ChoiceRequest<'confirm' | 'sign'>> {
  return {
    sent: {
      title: t('proposals:status.sentTitle'),
      message: t('proposals:status.sentMessage'),
      choices: [{ value: 'confirm', label: t('proposals:status.markSent') }],
    },
    accepted: {
      title: t('proposals:status.acceptedTitle'),
      message: t('proposals:status.acceptedMessage'),
      choices: [
        { value: 'confirm', label: t('proposals:status.markAccepted') },
        { value: 'sign', label: t('proposals:status.sign') },
      ],
    },
    rejected: {
      title: t('proposals:status.rejectedTitle'),
      message: t('proposals:status.rejectedMessage'),
      choices: [{ value: 'confirm', label: t('proposals:status.markRejected'), isDestructive: true }],
    },
  };
}

/** Returns a function that asks for confirmation and then moves `proposal` to a status. */
export function useProposalStatus(
  proposal: Proposal,
  lines: readonly ProposalLine[],
): (status: NextStatus) => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { requestChoice, showMessage } = useFeedback();
  const isDraft = proposal.status === 'draft';
  const unpricedCount = lines.filter(({ volumeM3, pricePerM3 }) => volumeM3 > 0 && pricePerM3 === 0).length;

  return async (status) => {
    if (isDraft && lines.length === 0) return showMessage(t('proposals:status.actionRequired'));
    const request = createStatusRequests()[status];
    const sentences = [
      isDraft && unpricedCount > 0 && t('proposals:status.unpricedCount', { count: unpricedCount }),
      isDraft && status !== 'sent' && t('proposals:status.sentFirst'),
      request.message,
    ];
    const choice = await requestChoice({ ...request, message: sentences.filter(Boolean).join(' ') });
    if (choice === 'sign')
      navigation.navigate('ProposalSignature', { propertyId: proposal.propertyId, proposalId: proposal.id });
    if (choice === 'confirm') await dispatch(advanceProposal(proposal.id, status));
  };
}
