import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import { SQUARE_METRES_PER_HECTARE } from '@latvus/domain/geometry/area.ts';
import { hasTimber } from '@latvus/domain/pricing/assortments.ts';
import { formatCompartmentNumbers } from '@latvus/domain/proposals/proposalText.ts';
import { serializeSignedTerms } from '@latvus/domain/proposals/proposalTransitions.ts';
import { signatureSchema, type Offer, type Proposal } from '@latvus/domain/records/proposal.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { FieldFrame } from '../../components/forms/FieldFrame.tsx';
import { SubmitButton } from '../../components/forms/SubmitButton.tsx';
import { TextField } from '../../components/forms/TextField.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { CuttingWarnings } from '../../components/planning/CuttingWarnings.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm.ts';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectOffer } from '../../store/planning/offerSelectors.ts';
import { signProposal } from '../../store/planning/proposalThunks.ts';
import { formatLineName } from '../../utils/formatActionSummary.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import { listTermRows } from '../../utils/proposalTexts.ts';
import { createProposalScreen } from './createProposalScreen.tsx';
import { DetailRows } from './DetailRows.tsx';
import { LineDetails } from './LineDetails.tsx';
import { ProposalSummary } from './ProposalSummary.tsx';
import { SignatureInput } from './SignatureInput.tsx';
import { t } from '../../i18n/i18n.ts';

const formSchema = signatureSchema.omit({ signedAt: true });

function SignatureForm({ offer, hasChanged }: { offer: Offer; hasChanged: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { formatQuantity } = useUnits();
  const form = useSchemaForm(formSchema, { signerName: offer.ownerName, path: '' });
  const {
    field: { value: path, onChange: setPath },
    fieldState,
  } = useController({ control: form.control, name: 'path' });

  async function acceptProposal(signature: z.output<typeof formSchema>): Promise<void> {
    await dispatch(signProposal(offer, signature));
    navigation.goBack();
  }

  return (
    <Screen
      footer={
        <>
          {/* The lines may push the signature box below the fold, so its error is shown at the button. */}
          {fieldState.error?.message ? <InlineMessage tone="error" message={fieldState.error.message} /> : null}
          <SubmitButton form={form} label={t('proposals:signature.accept')} onSubmit={acceptProposal} />
        </>
      }
    >
      {hasChanged && <InlineMessage tone="error" message={t('offers:signature.termsChanged')} />}
      <ProposalSummary proposal={offer} />
      {offer.lines.map((line) => (
        <ListCard
          key={line.actionId}
          title={formatCompartmentNumbers(line.compartmentNumbers)}
          subtitle={joinDetails(
            formatLineName(line),
            String(line.plannedYear),
            line.areaM2 > 0 && formatQuantity(line.areaM2 / SQUARE_METRES_PER_HECTARE, 'area'),
            hasTimber(line) && formatQuantity(line.volumeM3, 'volume'),
          )}
          testID="signed-line"
        >
          <LineDetails line={line} currency={offer.currency} />
        </ListCard>
      ))}
      <CuttingWarnings warnings={offer.snapshot.warnings} />
      <DetailRows rows={listTermRows(offer)} />
      {offer.note ? <InlineMessage tone="information" icon="text-box-outline" message={offer.note} /> : null}
      <FieldFrame label={t('proposals:signature.label')} hint={t('proposals:signature.hint')}>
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

/** A change of the terms mounts the form again, which clears the signature and scrolls to the notice. */
function SignatureContent({ proposal }: { proposal: Proposal }): ReactElement {
  const offer = useAppSelector(
    (state) => selectOffer(state, proposal),
    (first, second) =>
      first.snapshot === second.snapshot && serializeSignedTerms(first) === serializeSignedTerms(second),
  );
  const terms = serializeSignedTerms(offer);
  const [initialTerms] = useState(terms);
  return <SignatureForm key={terms} offer={offer} hasChanged={terms !== initialTerms} />;
}

export const SignatureScreen = createProposalScreen(SignatureContent);
