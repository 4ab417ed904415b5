import { Fragment, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { PlanLookup } from '@latvus/domain/proposals/proposalLines.ts';
import { calculateSettlement, type Settlement } from '@latvus/domain/proposals/settlement.ts';
import { volumeSchema } from '@latvus/domain/records/assortment.ts';
import type { Proposal } from '@latvus/domain/records/proposal.ts';
import { formatMoney, formatUnitPrice } from '@latvus/domain/units/format.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { DocumentLanguageRow } from '../../components/DocumentLanguageRow.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { FigureGrid, FigureTile } from '../../components/FigureTile.tsx';
import { DraftNotice } from '../../components/forms/DraftNotice.tsx';
import { SubmitButton } from '../../components/forms/SubmitButton.tsx';
import { NumberField } from '../../components/forms/TextField.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { Screen } from '../../components/Screen.tsx';
import { SectionTitle } from '../../components/SectionTitle.tsx';
import { useDraftForm } from '../../hooks/forms/useDraftForm.ts';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { shareSettlement } from '../../store/planning/documentThunks.ts';
import { selectPlanLookup } from '../../store/planning/planSelectors.ts';
import { saveSettlement } from '../../store/planning/pricingThunks.ts';
import { formatVolumeInput } from '../../utils/forms/amountInput.ts';
import { createNumberInputSchema } from '../../utils/forms/numberInput.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import { listBalanceRows } from '../../utils/proposalTexts.ts';
import { CompleteCuttingsButton } from './CompleteCuttingsButton.tsx';
import { createProposalScreen } from './createProposalScreen.tsx';
import { DetailRows } from './DetailRows.tsx';

/** By row id. */
type Volumes = Record<string, number>;

interface SettlementFormProps {
  proposal: Proposal;
  /** As it is saved. */
  settlement: Settlement;
  getAction: PlanLookup['getAction'];
}

function SettlementForm({
  proposal,
  settlement: { rows, lines, estimate },
  getAction,
}: SettlementFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const units = useUnits();
  const currency = proposal.currency ?? units.currency;
  const volumeInputSchema = createNumberInputSchema(t('offers:settlement.measuredVolume'), volumeSchema, {
    quantity: 'volume',
    unitSystem: units.unitSystem,
  });
  // An estimate is never offered as a measurement, so the fields are empty until the volumes have been typed once.
  const recordValues = Object.fromEntries(
    rows.map(({ id, volumeM3, isMeasured }) => [id, isMeasured ? formatVolumeInput(volumeM3, units.unitSystem) : '']),
  );
  const { form, draft } = useDraftForm({
    schema: z.object(Object.fromEntries(rows.map(({ id }) => [id, volumeInputSchema]))),
    recordValues,
    quantityByField: Object.fromEntries(rows.map(({ id }) => [id, 'volume' as const])),
    draftKey: `settlement/${proposal.id}`,
    draftTitle: t('navigation:titles.Settlement'),
  });
  const texts = useWatch({ control: form.control });
  const typedVolumes: Volumes = Object.fromEntries(
    rows
      .filter(({ id, isMeasured }) => !isMeasured || texts[id] !== recordValues[id])
      .map(({ id }) => [id, volumeInputSchema.safeParse(texts[id]).data ?? 0]),
  );
  const preview = calculateSettlement(proposal, getAction, typedVolumes);

  async function saveVolumes(): Promise<void> {
    await dispatch(saveSettlement(proposal, typedVolumes));
    await draft.clearDraft();
  }

  const footer = (
    <DocumentLanguageRow propertyId={proposal.propertyId}>
      <SubmitButton
        form={form}
        label={t('offers:settlement.share')}
        onSubmit={() => saveVolumes().then(() => dispatch(shareSettlement(proposal.id)))}
      />
    </DocumentLanguageRow>
  );
  return (
    <Screen footer={footer}>
      <DraftNotice draft={draft} />
      <FigureGrid>
        <FigureTile
          caption={t('offers:settlement.measuredVolume')}
          value={units.formatQuantity(preview.totalVolumeM3, 'volume')}
          detail={t('offers:settlement.estimate', { value: units.formatQuantity(estimate.totalVolumeM3, 'volume') })}
        />
        <FigureTile
          caption={t('offers:settlement.value')}
          value={formatMoney(preview.totalValue, currency)}
          detail={t('offers:settlement.estimate', { value: formatMoney(estimate.totalValue, currency) })}
          tone="amber"
        />
      </FigureGrid>
      {lines.length < proposal.actionIds.length && (
        <InlineMessage
          tone="information"
          message={t('offers:settlement.omitted', { count: proposal.actionIds.length - lines.length })}
        />
      )}
      <CompleteCuttingsButton proposal={proposal} />
      {rows.map(({ id, type, key, estimatedM3, pricePerM3 }, index) => (
        <Fragment key={id}>
          {type !== rows[index - 1]?.type && <SectionTitle>{t(`records:actionTypes.${type}`)}</SectionTitle>}
          <NumberField
            control={form.control}
            name={id}
            label={t(`pricing:timber.${key}`)}
            unit={units.getUnitLabel('volume')}
            hint={joinDetails(
              t('offers:settlement.estimate', { value: units.formatQuantity(estimatedM3, 'volume') }),
              `${formatUnitPrice(pricePerM3, currency, units.unitSystem)} ${units.getUnitLabel('pricePerVolume')}`,
            )}
          />
        </Fragment>
      ))}
      <DetailRows rows={listBalanceRows(preview, currency)} />
      <AppButton
        label={t('offers:settlement.saveOnly')}
        variant="secondary"
        onPress={() => form.handleSubmit(() => saveVolumes().then(navigation.goBack))()}
      />
    </Screen>
  );
}

function SettlementContent({ proposal }: { proposal: Proposal }): ReactElement {
  const { getAction } = useAppSelector((state) => selectPlanLookup(state, proposal.propertyId));
  const settlement = calculateSettlement(proposal, getAction);
  if (settlement.rows.length > 0) {
    return (
      <SettlementForm
        key={settlement.rows.map(({ id, estimatedM3 }) => id + estimatedM3).join()}
        proposal={proposal}
        settlement={settlement}
        getAction={getAction}
      />
    );
  }
  return (
    <Screen>
      <EmptyState
        icon="scale-balance"
        title={t('offers:settlement.emptyTitle')}
        message={t('offers:settlement.emptyMessage')}
      >
        <CompleteCuttingsButton proposal={proposal} />
      </EmptyState>
    </Screen>
  );
}

export const SettlementScreen = createProposalScreen(SettlementContent);
