import type { ReactElement } from 'react';

import { hasSinglePrice, hasTimber } from '@latvus/domain/pricing/assortments.ts';
import { isProposalActive } from '@latvus/domain/proposals/proposalLines.ts';
import { calculateTotals } from '@latvus/domain/proposals/totals.ts';
import type { Proposal } from '@latvus/domain/records/proposal.ts';

import { EditingHint } from '../../components/EditingHint.tsx';
import { LabeledInput } from '../../components/forms/LabeledInput.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { useUnits } from '../../hooks/useUnits.ts';
import { ProposalNotices } from './ProposalNotices.tsx';
import { ProposalSummary } from './ProposalSummary.tsx';
import { RejectionOptions } from './RejectionOptions.tsx';
import { SettlementCard } from './SettlementCard.tsx';
import { StatusButtons } from './StatusButtons.tsx';
import type { DraftInputs } from './useDraftInputs.ts';
import { useProposalStatus } from './useProposalStatus.ts';
import { t } from '../../i18n/i18n.ts';
import { WorkOrderButton } from '../workOrders/WorkOrderButton.tsx';

export function ProposalHeader({ proposal, inputs }: { proposal: Proposal; inputs: DraftInputs }): ReactElement {
  const { lines } = inputs;
  const { currency, getUnitLabel } = useUnits();
  const requestStatus = useProposalStatus(proposal.id);
  const timberLines = lines.filter(hasTimber);
  const isDraft = proposal.status === 'draft';
  return (
    <>
      <ProposalSummary proposal={{ ...proposal, ...calculateTotals(lines) }} />
      <StatusButtons
        currentStatus={proposal.status}
        onChange={(status) => inputs.commitInputs().then(() => requestStatus(status))}
      />
      <EditingHint recordId={proposal.id} />
      <ProposalNotices proposal={proposal} lines={lines} />
      {!isProposalActive(proposal) && <RejectionOptions proposal={proposal} />}
      {proposal.status === 'accepted' && <WorkOrderButton proposal={proposal} />}
      {proposal.status === 'accepted' && <SettlementCard proposal={proposal} />}
      {isDraft && lines.length === 0 && <InlineMessage tone="information" message={t('proposals:draft.empty')} />}
      {isDraft && timberLines.length > 1 && timberLines.every(hasSinglePrice) && (
        <LabeledInput
          label={t('proposals:samePrice', { actionCount: timberLines.length })}
          unit={`${currency} ${getUnitLabel('pricePerVolume')}`}
          inputMode="decimal"
          value={
            timberLines.every(({ priceText }) => priceText === timberLines[0].priceText) ? timberLines[0].priceText : ''
          }
          onChangeText={(text) => inputs.setPriceText(timberLines, text)}
          onBlur={inputs.handleBlur}
        />
      )}
    </>
  );
}
