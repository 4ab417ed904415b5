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
import { useClock } from '../../hooks/useClock.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectRecord } from '../../store/records/recordSelectors.ts';
import { countDaysToExpiry, getProposalGroup } from '../../utils/offerDeadlines.ts';
import { formatDate } from '../../utils/formatDate.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import { PROPOSAL_APPEARANCE } from './proposalAppearance.ts';
import { t } from '../../i18n/i18n.ts';

function ExpiryPill({ proposal, now }: { proposal: Proposal; now: Date }): ReactElement | null {
  const count = countDaysToExpiry(proposal, now);
  if (count === null) return null;
  if (count < 0)
    return (
      <StatusPill label={t('proposals:list.expired', { count: -count })} tone="error" icon="clock-alert-outline" />
    );
  return (
    <StatusPill
      label={count === 0 ? t('proposals:list.expiresToday') : t('proposals:list.expiresIn', { count })}
      tone={getProposalGroup(proposal, now) === 'expiring' ? 'warning' : 'neutral'}
      icon="clock-outline"
    />
  );
}

export function ProposalCard({ proposal }: { proposal: Proposal }): ReactElement {
  const { id: proposalId, propertyId, decidedAt, withdrawnAt, sentAt, createdAt } = proposal;
  const status = getProposalState(proposal);
  const navigation = useAppNavigation();
  const { currency, formatQuantity } = useUnits();
  const propertyName = usePropertyName(propertyId);
  const { tone, icon } = PROPOSAL_APPEARANCE[status];
  const now = useClock().now();
  const ownerName = useAppSelector(
    (state) => proposal.ownerName || selectRecord(state, 'property', propertyId)?.ownerName,
  );
  const reference = joinDetails(
    propertyName,
    t('proposals:reference', { reference: formatProposalReference(proposal) }),
  );
  return (
    <ListCard
      title={joinDetails(
        formatMoney(proposal.totalValue, proposal.currency ?? currency),
        formatQuantity(proposal.totalVolumeM3, 'volume'),
      )}
      subtitle={
        status === 'sent' && ownerName ? `${reference}\n${t('proposals:list.waitingFor', { ownerName })}` : reference
      }
      icon={icon}
      tone={tone}
      pills={
        <>
          <StatusPill
            label={`${t(`records:proposalStatuses.${status}`)} ${formatDate(decidedAt ?? withdrawnAt ?? sentAt ?? createdAt)}`}
            tone={tone}
          />
          <ExpiryPill proposal={proposal} now={now} />
        </>
      }
      onPress={() => navigation.navigate('Proposal', { propertyId, proposalId }, { pop: true })}
      testID="proposal"
    />
  );
}
