import { type ReactElement, useState } from 'react';

import { getProposalState } from '@latvus/domain/proposals/proposalTransitions.ts';
import { sumValuesByCurrency } from '@latvus/domain/proposals/totals.ts';
import { type Proposal, PROPOSAL_STATUSES, type ProposalStatus } from '@latvus/domain/records/proposal.ts';
import { formatMoney } from '@latvus/domain/units/format.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { CardList } from '../../components/CardList.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { FigureGrid, FigureTile } from '../../components/FigureTile.tsx';
import { FilterChips } from '../../components/FilterChips.tsx';
import { Screen } from '../../components/Screen.tsx';
import { SectionTitle } from '../../components/SectionTitle.tsx';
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
import { t } from '../../i18n/i18n.ts';

/** A string is a heading. */
type Row = Proposal | string;

function renderRow({ item }: { item: Row }): ReactElement {
  return typeof item === 'string' ? <SectionTitle>{item}</SectionTitle> : <ProposalCard proposal={item} />;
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
  const [status, setStatus] = useState<ProposalStatus | null>(null);
  const matches = proposals.filter((proposal) => !status || proposal.status === status);
  const rows = groupProposals(matches, new Date(timeMs)).flatMap(({ group, members }): Row[] => [
    t(`proposals:list.groups.${group}`),
    ...members,
  ]);
  const statusOptions = PROPOSAL_STATUSES.map((value) => ({ value, label: t(`records:proposalStatuses.${value}`) }));
  const footer = propertyId && (
    <AppButton
      label={t('proposals:list.create')}
      icon="plus"
      onPress={() => navigation.navigate('ProposalActions', { propertyId })}
    />
  );
  return (
    <Screen isScrollable={false} footer={footer}>
      <CardList
        data={rows}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => typeof row}
        header={
          proposals.length > 0 && (
            <>
              <FigureGrid>
                <StatusTile caption={t('proposals:list.awaitingReply')} status="sent" proposals={proposals} />
                <StatusTile caption={t('records:proposalStatuses.accepted')} status="accepted" proposals={proposals} />
              </FigureGrid>
              <FilterChips
                label={t('proposals:list.statusFilter')}
                options={[{ value: null, label: t('common:all') }, ...statusOptions]}
                value={status}
                onChange={setStatus}
              />
            </>
          )
        }
        emptyState={
          <EmptyState
            icon="file-sign"
            title={t(
              status && proposals.length > 0 ? `proposals:list.noMatches.${status}` : 'proposals:list.emptyTitle',
            )}
            message={t('proposals:list.emptyMessage')}
          />
        }
        renderItem={renderRow}
      />
    </Screen>
  );
}

export function ProposalListScreen({ route }: ScreenProps<'ProposalList'>): ReactElement {
  return <ProposalList propertyId={route.params.propertyId} />;
}
