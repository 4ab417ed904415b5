import { findDivergedLines } from '@latvus/domain/proposals/reservations.ts';
import { calculateTotals } from '@latvus/domain/proposals/totals.ts';
import type { Offer, ProposalStatus } from '@latvus/domain/records/proposal.ts';
import { formatMoney } from '@latvus/domain/units/format.ts';

import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { type ChoiceRequest, useFeedback } from '../../hooks/useFeedback.ts';
import { useAppStore } from '../../store/core/hooks.ts';
import { selectOfferById } from '../../store/planning/offerSelectors.ts';
import { selectPlanLookup } from '../../store/planning/planSelectors.ts';
import { reopenOfferedActions } from '../../store/planning/pricingThunks.ts';
import { advanceProposal } from '../../store/planning/proposalThunks.ts';
import { t } from '../../i18n/i18n.ts';
import { formatPriceWarning } from '../../utils/proposalTexts.ts';
import { useOpenRevision } from './useOpenRevision.ts';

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

/**
 * Returns a function that asks for confirmation and then moves the proposal to a status. With `isConfirmed` it asks
 * only if there is something to warn about.
 */
export function useProposalStatus(proposalId: string): (status: NextStatus, isConfirmed?: boolean) => Promise<void> {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const openRevision = useOpenRevision();
  const { requestChoice, showMessage } = useFeedback();

  /** Resolves to true when every action of `offer` can be carried out. */
  async function resolveCancelledActions(offer: Offer): Promise<boolean> {
    const { cancelledLines } = findDivergedLines(offer, selectPlanLookup(store.getState(), offer.propertyId));
    if (cancelledLines.length === 0) return true;
    const choice = await requestChoice({
      title: t('offers:cancelled.title', { count: cancelledLines.length }),
      message: t('offers:cancelled.message', {
        value: formatMoney(calculateTotals(cancelledLines).totalValue, offer.currency),
      }),
      choices: [
        { value: 'reopen', label: t('offers:cancelled.reopen') },
        { value: 'revise', label: t('offers:cancelled.revise') },
      ],
    });
    if (choice === 'revise') await openRevision(offer);
    if (choice === 'reopen') await store.dispatch(reopenOfferedActions(offer));
    return choice === 'reopen';
  }

  return async (status, isConfirmed = false) => {
    const offer = selectOfferById(store.getState(), proposalId);
    const isDraft = offer.status === 'draft';
    if (isDraft && offer.lines.length === 0) return showMessage(t('proposals:status.actionRequired'));
    if (status === 'accepted' && !(await resolveCancelledActions({ ...offer, withdrawnAt: null }))) return;
    const request = createStatusRequests()[status];
    const priceWarning = isDraft && formatPriceWarning(offer.lines);
    const sentences = [
      priceWarning,
      isDraft && status !== 'sent' && t('proposals:status.sentFirst'),
      offer.withdrawnAt && status === 'accepted' && t('offers:withdrawal.acceptWarning'),
      request.message,
    ];
    const choice =
      isConfirmed && !priceWarning
        ? 'confirm'
        : await requestChoice({ ...request, message: sentences.filter(Boolean).join(' ') });
    if (choice === 'sign') navigation.navigate('ProposalSignature', { propertyId: offer.propertyId, proposalId });
    if (choice === 'confirm') await store.dispatch(advanceProposal(proposalId, status));
  };
}
