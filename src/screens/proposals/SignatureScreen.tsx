import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { type Proposal, type Signature, signatureSchema } from '@latvus/domain/records/proposal.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { FieldFrame } from '../../components/forms/FieldFrame.tsx';
import { SubmitButton } from '../../components/forms/SubmitButton.tsx';
import { TextField } from '../../components/forms/TextField.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { MissingRecord } from '../../components/MissingRecord.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectProposalParties } from '../../store/planning/planSelectors.ts';
import { advanceProposal } from '../../store/planning/proposalThunks.ts';
import { selectRecord } from '../../store/records/recordSelectors.ts';
import { ProposalSummary } from './ProposalSummary.tsx';
import { SignatureInput } from './SignatureInput.tsx';
import { t } from '../../i18n/i18n.ts';

function SignatureForm({ proposal, onClose }: { proposal: Proposal; onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const ownerName = useAppSelector((state) => selectProposalParties(state, proposal).ownerName);
  const form = useSchemaForm(signatureSchema, { signerName: ownerName, path: '' });
  const {
    field: { value: path, onChange: setPath },
    fieldState,
  } = useController({ control: form.control, name: 'path' });

  async function acceptProposal(signature: Signature): Promise<void> {
    await dispatch(advanceProposal(proposal.id, 'accepted', signature));
    onClose();
  }

  return (
    <Screen footer={<SubmitButton form={form} label={t('proposals:signature.accept')} onSubmit={acceptProposal} />}>
      <ProposalSummary proposal={proposal} />
      {proposal.note ? <InlineMessage tone="information" icon="text-box-outline" message={proposal.note} /> : null}
      <FieldFrame
        label={t('proposals:signature.label')}
        hint={t('proposals:signature.hint')}
        errorMessage={fieldState.error?.message}
      >
        <SignatureInput path={path} onDraw={(commands) => setPath(form.getValues('path') + commands)} />
      </FieldFrame>
      <AppButton
        label={t('proposals:signature.clear')}
        variant="secondary"
        icon="eraser"
        isDisabled={path === ''}
        onPress={() => setPath('')}
      />
      <TextField control={form.control} name="signerName" label={t('common:name')} autoCapitalize="words" />
    </Screen>
  );
}

export function SignatureScreen({ route, navigation }: ScreenProps<'ProposalSignature'>): ReactElement {
  const proposal = useAppSelector((state) => selectRecord(state, 'proposal', route.params.proposalId));
  return proposal ? (
    <SignatureForm proposal={proposal} onClose={navigation.goBack} />
  ) : (
    <MissingRecord recordLabel="proposal" />
  );
}
