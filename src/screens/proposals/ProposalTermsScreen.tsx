import type { ReactElement } from 'react';
import { z } from 'zod';

import { vatSchema } from '@latvus/domain/records/priceList.ts';
import { proposalSchema, SALE_TYPES, type Proposal, type ProposalTerms } from '@latvus/domain/records/proposal.ts';

import { ChoiceField } from '../../components/forms/ChoiceField.tsx';
import { DraftNotice } from '../../components/forms/DraftNotice.tsx';
import { SubmitButton } from '../../components/forms/SubmitButton.tsx';
import { NumberField, TextField } from '../../components/forms/TextField.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { PriceListCard } from '../../components/planning/PriceListCard.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useDraftForm } from '../../hooks/forms/useDraftForm.ts';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useCurrentYear } from '../../hooks/useClock.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppDispatch } from '../../store/core/hooks.ts';
import { updateProposal } from '../../store/planning/proposalThunks.ts';
import { createAmountInputSchema } from '../../utils/forms/amountInput.ts';
import { dateInputSchema, formatDateInput } from '../../utils/forms/dateInput.ts';
import { formatNumberInput } from '../../utils/forms/numberInput.ts';
import { createProposalScreen } from './createProposalScreen.tsx';

function TermsForm({ proposal }: { proposal: Proposal }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const currentYear = useCurrentYear();
  const { form, draft, applyChanges } = useDraftForm({
    schema: z.object({
      saleType: proposalSchema.shape.saleType.unwrap(),
      validUntil: dateInputSchema,
      fellingDeadline: dateInputSchema,
      vatPct: createAmountInputSchema(t('pricing:fields.vat'), vatSchema),
    }),
    recordValues: {
      saleType: proposal.saleType,
      validUntil: formatDateInput(proposal.validUntil),
      fellingDeadline: formatDateInput(proposal.fellingDeadline),
      vatPct: formatNumberInput(proposal.vatPct || null),
    },
    changeId: proposal.changeId,
    draftKey: `proposalTerms/${proposal.id}`,
    draftTitle: t('navigation:titles.ProposalTerms'),
  });
  const { control } = form;
  const dateHint = t('offers:terms.dateHint', { date: formatDateInput(`${currentYear}-12-31`) });

  async function submitTerms(terms: Omit<ProposalTerms, 'note'>): Promise<void> {
    await dispatch(updateProposal(proposal.id, (current) => applyChanges(current, terms)));
    await draft.clearDraft();
    navigation.goBack();
  }

  return (
    <Screen footer={<SubmitButton form={form} label={t('common:save')} onSubmit={submitTerms} />}>
      <DraftNotice draft={draft} />
      <ChoiceField
        control={control}
        name="saleType"
        label={t('offers:terms.saleType')}
        options={SALE_TYPES.map((value) => ({ value, label: t(`offers:saleTypes.${value}`) }))}
        isOptional
      />
      <TextField
        control={control}
        name="validUntil"
        label={t('offers:terms.validUntil')}
        hint={dateHint}
        inputMode="decimal"
      />
      <TextField
        control={control}
        name="fellingDeadline"
        label={t('offers:terms.fellingDeadline')}
        inputMode="decimal"
      />
      <NumberField
        control={control}
        name="vatPct"
        label={t('pricing:fields.vat')}
        unit="%"
        hint={t('offers:terms.vatHint')}
      />
      <ListCard
        icon="card-account-details-outline"
        title={t('offers:owner.title')}
        onPress={() => navigation.navigate('PropertyEditor', { propertyId: proposal.propertyId, isContactOpen: true })}
      />
      <PriceListCard />
    </Screen>
  );
}

export const ProposalTermsScreen = createProposalScreen(TermsForm);
