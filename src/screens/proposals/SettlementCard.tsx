import type { ReactElement } from 'react';

import { calculateSettlement } from '@latvus/domain/proposals/settlement.ts';
import type { Proposal } from '@latvus/domain/records/proposal.ts';
import { formatMoney } from '@latvus/domain/units/format.ts';

import { ListCard } from '../../components/ListCard.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectPlanLookup } from '../../store/planning/planSelectors.ts';
import { joinDetails } from '../../utils/joinDetails.ts';

/** Leads from the accepted `proposal` to its settlement. */
export function SettlementCard({ proposal }: { proposal: Proposal }): ReactElement | null {
  const { id: proposalId, propertyId } = proposal;
  const navigation = useAppNavigation();
  const { currency, formatQuantity } = useUnits();
  const { getAction } = useAppSelector((state) => selectPlanLookup(state, propertyId));
  const { rows, isMeasured, totalVolumeM3, totalValue } = calculateSettlement(proposal, getAction);
  const isSettled = isMeasured && rows.length > 0;
  if (proposal.totalVolumeM3 === 0) return null;
  return (
    <ListCard
      icon="scale-balance"
      tone={isSettled ? 'green' : 'amber'}
      title={t('navigation:titles.Settlement')}
      subtitle={
        isSettled
          ? joinDetails(formatQuantity(totalVolumeM3, 'volume'), formatMoney(totalValue, proposal.currency ?? currency))
          : t('offers:settlement.summary')
      }
      onPress={() => navigation.navigate('Settlement', { propertyId, proposalId })}
    />
  );
}
