import type { ReactElement } from 'react';

import { resolveCompletion } from '@latvus/domain/actions/completion.ts';
import { findUnaffectedCompartments } from '@latvus/domain/actions/followUps.ts';
import { findCuttingWarnings } from '@latvus/domain/proposals/cuttingWarnings.ts';
import { formatCompartmentNumbers } from '@latvus/domain/proposals/proposalText.ts';
import { findProposalWarnings } from '@latvus/domain/proposals/proposalWarnings.ts';
import type { Action } from '@latvus/domain/records/action.ts';
import { getPlanningDate, narrowPlanRecords, type PlanRecords } from '@latvus/domain/timber/projectPlan.ts';
import { createTimberLookup } from '@latvus/domain/timber/standingTimber.ts';

import { InlineMessage } from '../../components/InlineMessage.tsx';
import { CuttingWarnings } from '../../components/planning/CuttingWarnings.tsx';
import { useClock } from '../../hooks/useClock.ts';
import { useDisplayNumber } from '../../hooks/useDisplayNumber.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectDamageRecords } from '../../store/damage/damageSelectors.ts';

const MAX_PREVIEW_LINE_COUNT = 6;

interface ActionNoticesProps {
  /** With the form's unsaved values. */
  action: Action;
  records: PlanRecords;
}

export function ActionWarnings({ action, records: { actions, compartments } }: ActionNoticesProps): ReactElement {
  const now = useClock().now();
  const otherActions = actions.filter(({ id }) => id !== action.id);
  const warnings = [
    ...findProposalWarnings([action], compartments, otherActions),
    ...findCuttingWarnings([action.id], { actions: [...otherActions, action], compartments }, now),
  ];
  return <CuttingWarnings warnings={warnings} />;
}

/** How saving changes today's volumes, and where a cutting changes nothing. */
export function CompletionPreview({ action, records }: ActionNoticesProps): ReactElement | null {
  const getDisplayNumber = useDisplayNumber();
  const { formatQuantity } = useUnits();
  const now = useClock().now();
  const damageRecords = useAppSelector((state) => selectDamageRecords(state, action.propertyId));
  const edited = resolveCompletion(action, records, now, damageRecords);
  const doneVersion = [edited, records.actions.find(({ id }) => id === action.id)].find(
    (version) => version?.status === 'done',
  );
  if (!doneVersion) return null;

  const { actions, compartments } = narrowPlanRecords(records, action.compartmentIds);
  const lookups = [actions, [...actions.filter(({ id }) => id !== action.id), edited]].map((versions) =>
    createTimberLookup(versions, getPlanningDate(now)),
  );
  const lines = compartments
    .flatMap((compartment) => {
      const [before, after] = lookups.map((getTimber) =>
        formatQuantity(getTimber(compartment).volumeM3Ha ?? 0, 'volumePerArea'),
      );
      return before === after
        ? []
        : `${t('compartments:title', { number: getDisplayNumber(compartment) })}: ${before} → ${after}`;
    })
    .slice(0, MAX_PREVIEW_LINE_COUNT);
  const unaffectedNumbers = findUnaffectedCompartments(doneVersion, compartments).map(getDisplayNumber);
  if (unaffectedNumbers.length > 0) {
    const key = doneVersion.removals ? 'actions:editor.measuredLater' : 'actions:editor.withoutRemovals';
    lines.push(t(key, { compartments: formatCompartmentNumbers(unaffectedNumbers) }));
  }
  return lines.length > 0 ? <InlineMessage tone="information" message={lines.join('\n')} /> : null;
}
