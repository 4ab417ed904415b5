import type { Proposal } from '@latvus/domain/records/proposal.ts';

import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useAppDispatch } from '../../store/core/hooks.ts';
import { reviseProposal } from '../../store/planning/proposalThunks.ts';

/** Returns a function that revises a sent proposal, and shows the new draft in its place. */
export function useOpenRevision(): (proposal: Proposal) => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return async (proposal) => {
    const { id, propertyId } = await dispatch(reviseProposal(proposal));
    navigation.navigate('Proposal', { propertyId, proposalId: id });
  };
}
