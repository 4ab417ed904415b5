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
import { t } from '../../i18n/i18n.ts';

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
            label={t('common:selectedCount', { count: selectedActions.length })}
            value={joinDetails(formatQuantity(totalVolumeM3, 'volume'), formatMoney(totalValue))}
          />
          <AppButton
            label={proposalId ? t('proposals:picker.add') : t('proposals:create')}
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
            label={t('actions:list.create')}
            variant="secondary"
            icon="plus"
            onPress={() => navigation.navigate('ActionEditor', { propertyId, isForProposal: true })}
          />
        }
        emptyState={
          <EmptyState
            icon="axe"
            title={t('proposals:picker.emptyTitle')}
            message={t('proposals:picker.emptyMessage')}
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
