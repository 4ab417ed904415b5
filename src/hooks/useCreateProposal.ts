import type { Action } from '@latvus/domain/records/action.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import type { Proposal } from '@latvus/domain/records/proposal.ts';

import { useAppNavigation } from './useAppNavigation.ts';
import { useAppDispatch } from '../store/core/hooks.ts';
import { createHarvestProposal, createProposal } from '../store/planning/proposalThunks.ts';

/** Each function saves a draft and opens it. */
interface ProposalCreators {
  proposeHarvest: (compartments: readonly Compartment[]) => Promise<void>;
  proposeActions: (actions: readonly Action[], original?: Proposal) => Promise<void>;
}

export function useCreateProposal(): ProposalCreators {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openProposal = ({ id, propertyId }: Proposal): void =>
    navigation.navigate('Proposal', { propertyId, proposalId: id });
  return {
    proposeHarvest: (compartments) => dispatch(createHarvestProposal(compartments)).then(openProposal),
    proposeActions: (actions, original) => dispatch(createProposal(actions, original)).then(openProposal),
  };
}
