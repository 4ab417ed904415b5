import type { ReactElement } from 'react';

import { formatProposalReference } from '@latvus/domain/proposals/proposalText.ts';
import { getProposalState } from '@latvus/domain/proposals/proposalTransitions.ts';
import type { Proposal } from '@latvus/domain/records/proposal.ts';
import { formatMoney } from '@latvus/domain/units/format.ts';

import { ListCard } from '../ListCard.tsx';
import { StatusPill } from '../StatusPill.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { usePropertyName } from '../../hooks/usePropertyName.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { formatDate } from '../../utils/formatDate.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import { PROPOSAL_APPEARANCE } from './proposalAppearance.ts';
import { t } from '../../i18n/i18n.ts';

export function ProposalCard({ proposal }: { proposal: Proposal }): ReactElement {
  const { id: proposalId, propertyId, decidedAt, withdrawnAt, sentAt, createdAt } = proposal;
  const status = getProposalState(proposal);
  const navigation = useAppNavigation();
  const { currency, formatQuantity } = useUnits();
  const propertyName = usePropertyName(propertyId);
  const { tone, icon } = PROPOSAL_APPEARANCE[status];
  return (
    <ListCard
      title={joinDetails(
        formatMoney(proposal.totalValue, proposal.currency ?? currency),
        formatQuantity(proposal.totalVolumeM3, 'volume'),
      )}
      subtitle={joinDetails(propertyName, t('proposals:reference', { reference: formatProposalReference(proposal) }))}
      icon={icon}
      tone={tone}
      pills={
        <StatusPill
          label={`${t(`records:proposalStatuses.${status}`)} ${formatDate(decidedAt ?? withdrawnAt ?? sentAt ?? createdAt)}`}
          tone={tone}
        />
      }
      onPress={() => navigation.navigate('Proposal', { propertyId, proposalId }, { pop: true })}
      testID="proposal"
    />
  );
}
