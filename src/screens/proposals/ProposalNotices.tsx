import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { fillMissingPrices } from '@latvus/domain/pricing/priceListLookup.ts';
import { listUnpricedKeys } from '@latvus/domain/pricing/timberRows.ts';
import { formatCompartmentNumbers, formatProposalReference } from '@latvus/domain/proposals/proposalText.ts';
import { getProposalState } from '@latvus/domain/proposals/proposalTransitions.ts';
import { findCompetingProposals, findDivergedLines } from '@latvus/domain/proposals/reservations.ts';
import type { Proposal, ProposalLine } from '@latvus/domain/records/proposal.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { CuttingWarnings } from '../../components/planning/CuttingWarnings.tsx';
import { RepeatedNumbersNotice } from '../../components/planning/RepeatedNumbersNotice.tsx';
import { useClock } from '../../hooks/useClock.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { saveActions } from '../../store/planning/actionThunks.ts';
import { selectProposalWarnings } from '../../store/planning/offerSelectors.ts';
import { selectPlanLookup, selectPriceList, selectProposals } from '../../store/planning/planSelectors.ts';
import { reopenOfferedActions } from '../../store/planning/pricingThunks.ts';
import { formatDate } from '../../utils/formatDate.ts';
import { formatPriceWarning } from '../../utils/proposalTexts.ts';

/** What is wrong with the timber or the prices of `proposal`, and where the plan no longer matches it. */
export function ProposalNotices({
  proposal,
  lines,
}: {
  proposal: Proposal;
  lines: readonly ProposalLine[];
}): ReactElement {
  const { propertyId, withdrawnAt, supersededById, validUntil } = proposal;
  const dispatch = useAppDispatch();
  const clock = useClock();
  const cuttingWarnings = useAppSelector((state) => selectProposalWarnings(state, propertyId, proposal));
  const lookup = useAppSelector((state) => selectPlanLookup(state, propertyId));
  const proposals = useAppSelector((state) => selectProposals(state, propertyId));
  const priceList = useAppSelector(selectPriceList);
  const state = getProposalState(proposal);
  const isDraft = state === 'draft';
  const { cancelledLines, changedLines } = findDivergedLines(proposal, lookup);
  const formatLines = (subjects: readonly ProposalLine[]): string =>
    formatCompartmentNumbers([...new Set(subjects.flatMap(({ compartmentNumbers }) => compartmentNumbers))]);
  const repricedActions = (isDraft ? lines : []).flatMap(({ actionId }) => {
    const action = lookup.getAction(actionId);
    const pricing = action && fillMissingPrices(action, action.type, priceList);
    return pricing && pricing.pricePerM3 !== action.pricePerM3 ? { ...action, ...pricing } : [];
  });
  const warnings = [
    isDraft && listUnpricedKeys(lines).length > 0 && formatPriceWarning(lines),
    (isDraft || state === 'sent') &&
      validUntil &&
      endOfDay(parseISO(validUntil)) < clock.now() &&
      t('offers:notices.expired'),
    isDraft &&
      supersededById &&
      t('offers:notices.superseded', { reference: formatProposalReference({ id: supersededById }) }),
    cancelledLines.length > 0 && t('offers:notices.cancelled', { compartments: formatLines(cancelledLines) }),
    changedLines.length > 0 && t('offers:notices.changed', { compartments: formatLines(changedLines) }),
    ...findCompetingProposals(proposal, proposals).map((other) =>
      t('offers:notices.competing', { reference: formatProposalReference(other) }),
    ),
  ];
  return (
    <>
      {withdrawnAt ? (
        <InlineMessage
          tone="neutral"
          icon="undo-variant"
          message={t('offers:notices.withdrawn', { date: formatDate(withdrawnAt) })}
        />
      ) : null}
      {isDraft && (
        <RepeatedNumbersNotice
          propertyId={propertyId}
          compartmentIds={lines.flatMap(({ compartmentIds }) => compartmentIds)}
        />
      )}
      <CuttingWarnings warnings={cuttingWarnings} />
      {warnings.map((warning) => (warning ? <InlineMessage key={warning} tone="amber" message={warning} /> : null))}
      {state === 'accepted' && cancelledLines.length > 0 && (
        <AppButton
          label={t('offers:cancelled.reopen')}
          variant="secondary"
          icon="undo-variant"
          onPress={() => dispatch(reopenOfferedActions(proposal))}
        />
      )}
      {repricedActions.length > 0 && (
        <AppButton
          label={t('offers:priceList.fill')}
          variant="secondary"
          icon="tag-multiple-outline"
          onPress={() => dispatch(saveActions(repricedActions))}
        />
      )}
    </>
  );
}
