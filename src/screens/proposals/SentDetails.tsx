import type { ReactElement } from 'react';

import { getProposalState } from '@latvus/domain/proposals/proposalTransitions.ts';
import type { Proposal } from '@latvus/domain/records/proposal.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { DetailRow } from '../../components/DetailRow.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useAppDispatch } from '../../store/core/hooks.ts';
import { withdrawProposal } from '../../store/planning/proposalThunks.ts';
import { formatDateTime } from '../../utils/formatDate.ts';
import { PROPOSAL_APPEARANCE } from '../../components/planning/proposalAppearance.ts';
import { listTermRows } from '../../utils/proposalTexts.ts';
import { SignatureImage } from './SignatureImage.tsx';
import { t } from '../../i18n/i18n.ts';
import { useOpenRevision } from './useOpenRevision.ts';

/** The terms, dates and signature of a proposal that has been sent. */
export function SentDetails({ proposal }: { proposal: Proposal }): ReactElement {
  const { status, note, buyerName, sentAt, decidedAt, signature } = proposal;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openRevision = useOpenRevision();
  const { requestChoice } = useFeedback();

  async function requestWithdrawal(): Promise<void> {
    const choice = await requestChoice({
      title: t('offers:withdrawal.title'),
      message: t('offers:withdrawal.message'),
      choices: [
        { value: 'revise', label: t('offers:withdrawal.revise') },
        { value: 'withdraw', label: t('offers:withdrawal.withdraw'), isDestructive: true },
      ],
    });
    if (choice === 'revise') await openRevision(proposal);
    if (choice === 'withdraw') await dispatch(withdrawProposal(proposal.id));
  }

  return (
    <Card tone={PROPOSAL_APPEARANCE[status].tone}>
      {note ? <AppText>{note}</AppText> : null}
      {listTermRows(proposal).map(([label, value]) => (
        <DetailRow key={label} label={label} value={value} />
      ))}
      {buyerName ? <DetailRow label={t('proposals:buyer')} value={buyerName} /> : null}
      {sentAt ? <DetailRow label={t('proposals:sentOn')} value={formatDateTime(sentAt)} /> : null}
      {decidedAt ? (
        <DetailRow
          label={t(status === 'accepted' ? 'proposals:acceptedOn' : 'proposals:rejectedOn')}
          value={formatDateTime(decidedAt)}
        />
      ) : null}
      {signature && <DetailRow label={t('proposals:signedBy')} value={signature.signerName} />}
      {signature && <SignatureImage path={signature.path} />}
      {status === 'accepted' && !signature && (
        <AppButton
          label={t('proposals:status.sign')}
          variant="secondary"
          icon="draw-pen"
          onPress={() =>
            navigation.navigate('ProposalSignature', { propertyId: proposal.propertyId, proposalId: proposal.id })
          }
        />
      )}
      {getProposalState(proposal) === 'sent' && (
        <AppButton
          label={t('offers:withdrawal.open')}
          variant="secondary"
          icon="undo-variant"
          onPress={requestWithdrawal}
        />
      )}
    </Card>
  );
}
