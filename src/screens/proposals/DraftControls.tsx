import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Proposal } from '@latvus/domain/records/proposal.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { LabeledInput } from '../../components/forms/LabeledInput.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useAppDispatch } from '../../store/core/hooks.ts';
import { deleteDraftProposal } from '../../store/planning/proposalThunks.ts';
import { spacing } from '../../theme/theme.ts';
import type { DraftInputs } from './useDraftInputs.ts';

export function DraftControls({ proposal, inputs }: { proposal: Proposal; inputs: DraftInputs }): ReactElement {
  const { id: proposalId, propertyId } = proposal;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { requestChoice } = useFeedback();

  async function deleteDraft(): Promise<void> {
    const choice = await requestChoice({
      title: 'Delete this draft?',
      message: 'Deleting its proposed actions too frees their stands on the harvest-ready list.',
      choices: [
        { value: 'withActions', label: 'Delete draft and actions', isDestructive: true },
        { value: 'draftOnly', label: 'Delete only the draft', isDestructive: true },
      ],
    });
    if (choice === null) return;
    await dispatch(deleteDraftProposal(proposalId, choice));
    navigation.goBack();
  }

  return (
    <View style={styles.controls}>
      <AppButton
        label="Add actions"
        variant="secondary"
        icon="plus"
        onPress={() => navigation.navigate('ProposalActions', { propertyId, proposalId })}
      />
      <LabeledInput
        label="Terms"
        hint="Printed on the proposal, such as payment and how long the offer stands."
        multiline
        value={inputs.note}
        onChangeText={inputs.setNote}
        onBlur={inputs.handleBlur}
      />
      <AppButton label="Delete draft" variant="destructive" icon="delete-outline" onPress={deleteDraft} />
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.md } });
