import type { ReactElement } from 'react';

import { calculateTotals } from '@latvus/domain/proposals/totals.ts';
import type { Proposal } from '@latvus/domain/records/proposal.ts';

import { EditingHint } from '../../components/EditingHint.tsx';
import { LabeledInput } from '../../components/forms/LabeledInput.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { useUnits } from '../../hooks/useUnits.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectProposalWarnings } from '../../store/planning/planSelectors.ts';
import { ProposalSummary } from './ProposalSummary.tsx';
import { RejectionOptions } from './RejectionOptions.tsx';
import { StatusButtons } from './StatusButtons.tsx';
import type { DraftInputs } from './useDraftInputs.ts';
import { useProposalStatus } from './useProposalStatus.ts';
import { t } from '../../i18n/i18n.ts';

export function ProposalHeader({ proposal, inputs }: { proposal: Proposal; inputs: DraftInputs }): ReactElement {
  const { lines } = inputs;
  const { currency, getUnitLabel } = useUnits();
  const requestStatus = useProposalStatus(proposal, lines);
  const warnings = useAppSelector((state) => selectProposalWarnings(state, proposal.propertyId, proposal));
  const isDraft = proposal.status === 'draft';
  return (
    <>
      <ProposalSummary proposal={{ ...proposal, ...calculateTotals(lines) }} />
      <StatusButtons
        currentStatus={proposal.status}
        onChange={(status) => inputs.commitInputs().then(() => requestStatus(status))}
      />
      <EditingHint recordId={proposal.id} />
      {warnings.map((warning) => (
        <InlineMessage key={warning} tone="amber" message={warning} />
      ))}
      {proposal.status === 'rejected' && <RejectionOptions proposal={proposal} />}
      {isDraft && lines.length === 0 && <InlineMessage tone="information" message={t('proposals:draft.empty')} />}
      {isDraft && lines.length > 1 && (
        <LabeledInput
          label={t('proposals:samePrice', { actionCount: lines.length })}
          unit={`${currency} ${getUnitLabel('pricePerVolume')}`}
          inputMode="decimal"
          value={lines.every(({ priceText }) => priceText === lines[0].priceText) ? lines[0].priceText : ''}
          onChangeText={(text) => inputs.setPriceText(lines, text)}
          onBlur={inputs.handleBlur}
        />
      )}
    </>
  );
}
