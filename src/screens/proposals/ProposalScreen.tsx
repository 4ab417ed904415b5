import type { ReactElement } from 'react';

import type { Proposal } from '@latvus/domain/records/proposal.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { CardList } from '../../components/CardList.tsx';
import { DocumentLanguageRow } from '../../components/DocumentLanguageRow.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useEditingHint } from '../../hooks/useEditingHint.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { shareProposal } from '../../store/planning/documentThunks.ts';
import { useAppDispatch } from '../../store/core/hooks.ts';
import { createProposalScreen } from './createProposalScreen.tsx';
import { DeleteDraftAction } from './DeleteDraftAction.tsx';
import { DraftControls } from './DraftControls.tsx';
import { ProposalHeader } from './ProposalHeader.tsx';
import { ProposalLineCard } from './ProposalLineCard.tsx';
import { SentDetails } from './SentDetails.tsx';
import { useDraftInputs } from './useDraftInputs.ts';
import { t } from '../../i18n/i18n.ts';
import { useProposalStatus } from './useProposalStatus.ts';

function ProposalDetails({ proposal }: { proposal: Proposal }): ReactElement {
  const dispatch = useAppDispatch();
  const { showMessage } = useFeedback();
  const inputs = useDraftInputs(proposal);
  const requestStatus = useProposalStatus(proposal.id);
  const isDraft = proposal.status === 'draft';
  useEditingHint('proposal', isDraft ? proposal.id : null);

  async function sharePdf(): Promise<void> {
    await inputs.commitInputs();
    await dispatch(shareProposal(proposal.id));
    // The share sheet does not report whether anything was sent, so the status is left to the user.
    if (isDraft)
      showMessage(t('proposals:draft.stillDraft'), {
        label: t('proposals:status.markSent'),
        onPress: () => requestStatus('sent', true),
      });
  }

  return (
    <Screen
      isScrollable={false}
      footer={
        <DocumentLanguageRow propertyId={proposal.propertyId}>
          <AppButton
            label={t('proposals:sharePdf')}
            icon="share-variant"
            isDisabled={inputs.lines.length === 0}
            onPress={sharePdf}
          />
        </DocumentLanguageRow>
      }
    >
      {isDraft && <DeleteDraftAction proposalId={proposal.id} />}
      <CardList
        data={[...inputs.lines, 'footer' as const]}
        keyExtractor={(row) => (row === 'footer' ? row : row.actionId)}
        getItemType={(row) => typeof row}
        header={<ProposalHeader proposal={proposal} inputs={inputs} />}
        renderItem={({ item }) => {
          if (item !== 'footer') return <ProposalLineCard proposal={proposal} line={item} inputs={inputs} />;
          return isDraft ? <DraftControls proposal={proposal} inputs={inputs} /> : <SentDetails proposal={proposal} />;
        }}
      />
    </Screen>
  );
}

export const ProposalScreen = createProposalScreen(ProposalDetails);
