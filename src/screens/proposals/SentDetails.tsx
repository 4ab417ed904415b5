import type { ReactElement } from 'react';

import { type Proposal } from '@latvus/domain/records/proposal.ts';

import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { DetailRow } from '../../components/DetailRow.tsx';
import { formatDateTime } from '../../utils/formatDate.ts';
import { PROPOSAL_APPEARANCE } from '../../components/planning/proposalAppearance.ts';
import { SignatureImage } from './SignatureImage.tsx';
import { t } from '../../i18n/i18n.ts';

/** The terms, dates and signature of a proposal that has been sent. */
export function SentDetails({ proposal }: { proposal: Proposal }): ReactElement {
  const { status, note, buyerName, sentAt, decidedAt, signature } = proposal;
  return (
    <Card tone={PROPOSAL_APPEARANCE[status].tone}>
      {note ? <AppText>{note}</AppText> : null}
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
    </Card>
  );
}
