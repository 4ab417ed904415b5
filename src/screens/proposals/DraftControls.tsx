import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Proposal } from '@latvus/domain/records/proposal.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { LabeledInput } from '../../components/forms/LabeledInput.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { spacing } from '../../theme/theme.ts';
import { listTermRows } from '../../utils/proposalTexts.ts';
import type { DraftInputs } from './useDraftInputs.ts';
import { t } from '../../i18n/i18n.ts';

export function DraftControls({ proposal, inputs }: { proposal: Proposal; inputs: DraftInputs }): ReactElement {
  const { id: proposalId, propertyId } = proposal;
  const navigation = useAppNavigation();
  const { showError } = useFeedback();

  return (
    <View style={styles.controls}>
      <AppButton
        label={t('proposals:draft.addActions')}
        variant="secondary"
        icon="plus"
        onPress={() => navigation.navigate('ProposalActions', { propertyId, proposalId })}
      />
      <ListCard
        icon="calendar-check-outline"
        title={t('navigation:titles.ProposalTerms')}
        subtitle={
          listTermRows(proposal)
            .map((row) => row.join(': '))
            .join('\n') || t('offers:terms.summary')
        }
        onPress={() =>
          inputs.commitInputs().then(() => navigation.navigate('ProposalTerms', { propertyId, proposalId }), showError)
        }
      />
      <LabeledInput
        label={t('proposals:draft.terms')}
        hint={t('proposals:draft.termsHint')}
        multiline
        value={inputs.note}
        onChangeText={inputs.setNote}
        onBlur={inputs.handleBlur}
      />
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.md } });
