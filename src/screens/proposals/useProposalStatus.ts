import type { Proposal, ProposalLine, ProposalStatus } from '@latvus/domain/records/proposal.ts';
import { formatCount } from '@latvus/domain/units/format.ts';

import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { type ChoiceRequest, useFeedback } from '../../hooks/useFeedback.ts';
import { useAppDispatch } from '../../store/core/hooks.ts';
import { advanceProposal } from '../../store/planning/proposalThunks.ts';

type NextStatus = Exclude<ProposalStatus, 'draft'>;

const REQUESTS: Record<NextStatus, ChoiceRequest<'confirm' | 'sign'>> = {
  sent: {
    title: 'Mark as sent?',
    message: 'Its volumes, prices and terms can no longer be changed.',
    choices: [{ value: 'confirm', label: 'Mark as sent' }],
  },
  accepted: {
    title: 'Did the owner accept?',
    message: 'Its proposed actions become planned. This is final.',
    choices: [
      { value: 'confirm', label: 'Mark as accepted' },
      { value: 'sign', label: 'Owner signs on screen' },
    ],
  },
  rejected: {
    title: 'Did the owner reject it?',
    message: 'This is final. You can then cancel its actions or copy them to a new draft.',
    choices: [{ value: 'confirm', label: 'Mark as rejected', isDestructive: true }],
  },
};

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
    if (isDraft && lines.length === 0) return showMessage('Add an action to the proposal first.');
    const sentences = [
      isDraft && unpricedCount > 0 && `${formatCount(unpricedCount, 'action has', 'actions have')} no price.`,
      isDraft && status !== 'sent' && 'The draft is recorded as sent first.',
      REQUESTS[status].message,
    ];
    const choice = await requestChoice({ ...REQUESTS[status], message: sentences.filter(Boolean).join(' ') });
    if (choice === 'sign')
      navigation.navigate('ProposalSignature', { propertyId: proposal.propertyId, proposalId: proposal.id });
    if (choice === 'confirm') await dispatch(advanceProposal(proposal.id, status));
  };
}
