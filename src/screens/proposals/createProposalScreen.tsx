import type { ComponentType, ReactElement } from 'react';

import type { Proposal } from '@latvus/domain/records/proposal.ts';

import { MissingRecord } from '../../components/MissingRecord.tsx';
import type { ScreenProps } from '../../navigation/types.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectRecord } from '../../store/records/recordSelectors.ts';

type ProposalRoute = 'Proposal' | 'ProposalSignature' | 'ProposalTerms' | 'Settlement';

/** A screen that renders `Content` with the proposal that its route names. */
export function createProposalScreen(
  Content: ComponentType<{ proposal: Proposal }>,
): (props: { route: ScreenProps<ProposalRoute>['route'] }) => ReactElement {
  return function ProposalRouteScreen({ route }) {
    const proposal = useAppSelector((state) => selectRecord(state, 'proposal', route.params.proposalId));
    return proposal ? <Content key={proposal.id} proposal={proposal} /> : <MissingRecord entity="proposal" />;
  };
}
