import { type ReactElement, useCallback } from 'react';

import { getProposalState } from '@latvus/domain/proposals/proposalTransitions.ts';
import { sumValuesByCurrency } from '@latvus/domain/proposals/totals.ts';
import { type Proposal, PROPOSAL_STATUSES, type ProposalStatus } from '@latvus/domain/records/proposal.ts';
import { formatMoney } from '@latvus/domain/units/format.ts';

import { FigureGrid, FigureTile } from '../../components/FigureTile.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectProposals } from '../../store/planning/planSelectors.ts';
import { selectPlanningTimeMs } from '../../store/planning/timberSelectors.ts';
import { groupProposals } from '../../utils/offerDeadlines.ts';
import type { PlanListProps } from '../../types/planListProps.ts';
import { PROPOSAL_APPEARANCE } from '../../components/planning/proposalAppearance.ts';
import { ProposalCard } from '../../components/planning/ProposalCard.tsx';
import { PlanList } from '../../components/planning/PlanList.tsx';
import { t } from '../../i18n/i18n.ts';

function renderProposalCard(proposal: Proposal): ReactElement {
  return <ProposalCard proposal={proposal} />;
}

interface StatusTileProps {
  caption: string;
  status: ProposalStatus;
  proposals: readonly Proposal[];
}

/** Values in different currencies cannot be added, so each currency has its own sum. */
function StatusTile({ caption, status, proposals }: StatusTileProps): ReactElement {
  const { currency: teamCurrency } = useUnits();
  const matches = proposals.filter((proposal) => getProposalState(proposal) === status);
  const sums = sumValuesByCurrency(matches, teamCurrency).map(({ value, currency }) =>
    formatMoney(Math.round(value), currency),
  );
  return (
    <FigureTile
      caption={caption}
      value={sums.join('\n') || formatMoney(0, teamCurrency)}
      detail={t('proposals:proposalCount', { count: matches.length })}
      tone={PROPOSAL_APPEARANCE[status].tone}
    />
  );
}

export function ProposalList({ propertyId }: PlanListProps): ReactElement {
  const navigation = useAppNavigation();
  const proposals = useAppSelector((state) => selectProposals(state, propertyId));
  const timeMs = useAppSelector(selectPlanningTimeMs);
  const createRows = useCallback(
    (matches: Proposal[]) =>
      groupProposals(matches, new Date(timeMs)).flatMap(({ group, members }) => [
        t(`proposals:list.groups.${group}`),
        ...members,
      ]),
    [timeMs],
  );
  return (
    <PlanList
      namespace="proposals"
      icon="file-sign"
      records={proposals}
      statusOptions={PROPOSAL_STATUSES.map((value) => ({
        value,
        label: t(`records:proposalStatuses.${value}`),
        emptyTitle: t(`proposals:list.noMatches.${value}`),
      }))}
      createRows={createRows}
      renderCard={renderProposalCard}
      renderHeader={(statusFilter) => (
        <>
          <FigureGrid>
            <StatusTile caption={t('proposals:list.awaitingReply')} status="sent" proposals={proposals} />
            <StatusTile caption={t('records:proposalStatuses.accepted')} status="accepted" proposals={proposals} />
          </FigureGrid>
          {statusFilter}
        </>
      )}
      onCreate={propertyId ? () => navigation.navigate('ProposalActions', { propertyId }) : undefined}
    />
  );
}

export function ProposalListScreen({ route }: ScreenProps<'ProposalList'>): ReactElement {
  return <ProposalList propertyId={route.params.propertyId} />;
}
