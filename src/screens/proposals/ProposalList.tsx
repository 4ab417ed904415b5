import { type ReactElement, useState } from 'react';

import {
  type Proposal,
  PROPOSAL_STATUS_LABELS,
  PROPOSAL_STATUSES,
  type ProposalStatus,
} from '@latvus/domain/records/proposal.ts';
import { formatCount } from '@latvus/domain/units/format.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { CardList } from '../../components/CardList.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { FigureGrid, FigureTile } from '../../components/FigureTile.tsx';
import { createChipOptions, FilterChips } from '../../components/FilterChips.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectProposals } from '../../store/planning/planSelectors.ts';
import type { PlanListProps } from '../../types/planListProps.ts';
import { PROPOSAL_APPEARANCE } from '../../components/planning/proposalAppearance.ts';
import { ProposalCard } from '../../components/planning/ProposalCard.tsx';

const STATUS_OPTIONS = createChipOptions({ all: 'All', ...PROPOSAL_STATUS_LABELS });

function compareProposals(first: Proposal, second: Proposal): number {
  return (
    PROPOSAL_STATUSES.indexOf(first.status) - PROPOSAL_STATUSES.indexOf(second.status) ||
    Date.parse(second.createdAt) - Date.parse(first.createdAt)
  );
}

interface StatusTileProps {
  caption: string;
  status: ProposalStatus;
  proposals: readonly Proposal[];
}

/** Leaves out proposals that were sent in an earlier team currency, whose values cannot be added to the others. */
function StatusTile({ caption, status, proposals }: StatusTileProps): ReactElement {
  const { currency, formatMoney } = useUnits();
  const matches = proposals.filter(
    (proposal) => proposal.status === status && (proposal.currency ?? currency) === currency,
  );
  const value = Math.round(matches.reduce((sum, { totalValue }) => sum + totalValue, 0));
  return (
    <FigureTile
      caption={caption}
      value={formatMoney(value)}
      detail={formatCount(matches.length, 'proposal')}
      tone={PROPOSAL_APPEARANCE[status].tone}
    />
  );
}

export function ProposalList({ propertyId }: PlanListProps): ReactElement {
  const navigation = useAppNavigation();
  const [status, setStatus] = useState<ProposalStatus | 'all'>('all');
  const proposals = useAppSelector((state) => selectProposals(state, propertyId));
  return (
    <Screen
      isScrollable={false}
      footer={
        propertyId && (
          <AppButton
            label="New proposal"
            icon="plus"
            onPress={() => navigation.navigate('ProposalActions', { propertyId })}
          />
        )
      }
    >
      <CardList
        data={proposals.filter((proposal) => status === 'all' || proposal.status === status).sort(compareProposals)}
        keyExtractor={({ id }) => id}
        header={
          proposals.length > 0 && (
            <>
              <FigureGrid>
                <StatusTile caption="Awaiting reply" status="sent" proposals={proposals} />
                <StatusTile caption="Accepted" status="accepted" proposals={proposals} />
              </FigureGrid>
              <FilterChips label="Proposal status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
            </>
          )
        }
        emptyState={
          <EmptyState
            icon="file-sign"
            title={proposals.length > 0 ? `No ${status} proposals` : 'No proposals yet'}
            message="Create one from a harvest-ready stand, or from a property’s actions."
          />
        }
        renderItem={({ item }) => <ProposalCard proposal={item} />}
      />
    </Screen>
  );
}

export function ProposalListScreen({ route }: ScreenProps<'ProposalList'>): ReactElement {
  return <ProposalList propertyId={route.params.propertyId} />;
}
