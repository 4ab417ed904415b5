import { type ReactElement, useState } from 'react';

import { calculateTotals } from '@latvus/domain/proposals/totals.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { CardList } from '../../components/CardList.tsx';
import { DetailRow } from '../../components/DetailRow.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useUnits } from '../../hooks/useUnits.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectUnreservedActions } from '../../store/planning/planSelectors.ts';
import { createProposal, updateProposal } from '../../store/planning/proposalThunks.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import { toggleItem } from '../../utils/toggleItem.ts';
import { ActionCard } from '../../components/planning/ActionCard.tsx';

/** Chooses the actions of a new proposal or, with `proposalId`, those to add to a draft. */
export function ProposalActionsScreen({ route, navigation }: ScreenProps<'ProposalActions'>): ReactElement {
  const { propertyId, proposalId } = route.params;
  const dispatch = useAppDispatch();
  const { formatQuantity, formatMoney } = useUnits();
  const actions = useAppSelector((state) => selectUnreservedActions(state, propertyId));
  // Proposed actions, including those created from this screen, start selected; toggledIds inverts that default.
  const [toggledIds, setToggledIds] = useState<string[]>([]);
  const selectedActions = actions.filter(({ id, status }) => (status === 'proposed') !== toggledIds.includes(id));
  const { totalVolumeM3, totalValue } = calculateTotals(selectedActions);

  async function saveSelection(): Promise<void> {
    if (proposalId) {
      const addedIds = selectedActions.map(({ id }) => id);
      await dispatch(updateProposal(proposalId, ({ actionIds }) => ({ actionIds: [...actionIds, ...addedIds] })));
      navigation.goBack();
    } else {
      const proposal = await dispatch(createProposal(selectedActions));
      navigation.replace('Proposal', { propertyId, proposalId: proposal.id });
    }
  }

  return (
    <Screen
      isScrollable={false}
      footer={
        <>
          <DetailRow
            label={`${selectedActions.length} selected`}
            value={joinDetails(formatQuantity(totalVolumeM3, 'volume'), formatMoney(totalValue))}
          />
          <AppButton
            label={proposalId ? 'Add to proposal' : 'Create proposal'}
            isDisabled={selectedActions.length === 0}
            onPress={saveSelection}
          />
        </>
      }
    >
      <CardList
        data={actions}
        keyExtractor={({ id }) => id}
        header={
          <AppButton
            label="New action"
            variant="secondary"
            icon="plus"
            onPress={() => navigation.navigate('ActionEditor', { propertyId, isForProposal: true })}
          />
        }
        emptyState={
          <EmptyState
            icon="axe"
            title="No actions to choose from"
            message="Open actions that are in no proposal yet appear here. Start with New action."
          />
        }
        renderItem={({ item }) => (
          <ActionCard
            action={item}
            isChecked={selectedActions.includes(item)}
            onPress={() => setToggledIds(toggleItem(toggledIds, item.id))}
          />
        )}
      />
    </Screen>
  );
}
