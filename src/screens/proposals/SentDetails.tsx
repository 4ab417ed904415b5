import type { ReactElement } from 'react';

import { type Proposal, PROPOSAL_STATUS_LABELS } from '@latvus/domain/records/proposal.ts';

import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { DetailRow } from '../../components/DetailRow.tsx';
import { formatDateTime } from '../../utils/formatDate.ts';
import { PROPOSAL_APPEARANCE } from '../../components/planning/proposalAppearance.ts';
import { SignatureImage } from './SignatureImage.tsx';

/** The terms, dates and signature of a proposal that has been sent. */
export function SentDetails({ proposal }: { proposal: Proposal }): ReactElement {
  const { status, note, buyerName, sentAt, decidedAt, signature } = proposal;
  return (
    <Card tone={PROPOSAL_APPEARANCE[status].tone}>
      {note ? <AppText>{note}</AppText> : null}
      {buyerName ? <DetailRow label="Buyer" value={buyerName} /> : null}
      {sentAt ? <DetailRow label="Sent on" value={formatDateTime(sentAt)} /> : null}
      {decidedAt ? (
        <DetailRow label={`${PROPOSAL_STATUS_LABELS[status]} on`} value={formatDateTime(decidedAt)} />
      ) : null}
      {signature && <DetailRow label="Signed by" value={signature.signerName} />}
      {signature && <SignatureImage path={signature.path} />}
    </Card>
  );
}
