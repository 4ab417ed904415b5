import { sortByNumber } from '../compartments/sortByNumber.ts';
import { createMessage, type MessageKey, type MessageParameters, translateMessage } from '../i18n/messages.ts';
import type { Action } from '../records/action.ts';
import { isActionOpen } from '../records/actionStatus.ts';
import type { Compartment } from '../records/compartment.ts';
import { listOpenNotifications } from '../timber/composition.ts';
import { isCutting } from '../timber/cuttingHistory.ts';
import { findOverCuts, getPlanningDate, narrowPlanRecords, type PlanRecords } from '../timber/projectPlan.ts';
import { createTimberLookup } from '../timber/standingTimber.ts';
import { formatQuantity } from '../units/format.ts';
import type { UnitSystem } from '../units/units.ts';
import { formatCompartmentNumbers } from './proposalText.ts';

function isRestricted({ cuttingRestriction }: Compartment, { type }: Action): boolean {
  if (cuttingRestriction === 'noThinning') return type === 'thinning';
  return cuttingRestriction === 'noFinalFelling' ? type === 'finalFelling' : cuttingRestriction !== null;
}

function formatWarnings(key: MessageKey, subjects: readonly Compartment[], parameters?: MessageParameters): string[] {
  if (subjects.length === 0) return [];
  const compartments = formatCompartmentNumbers(sortByNumber(subjects).map(({ number }) => number));
  return [translateMessage(createMessage(key, { ...parameters, compartments }))];
}

/** Messages about the open cuttings among `actionIds` that take more than stands, are restricted, or are notified. */
export function findCuttingWarnings(
  actionIds: readonly string[],
  records: PlanRecords,
  now: Date,
  unitSystem: UnitSystem,
): string[] {
  const ids = new Set(actionIds);
  const cuttings = records.actions.filter((action) => ids.has(action.id) && isActionOpen(action) && isCutting(action));
  const { actions, compartments } = narrowPlanRecords(
    records,
    cuttings.flatMap(({ compartmentIds }) => compartmentIds),
  );
  const getTimber = createTimberLookup(actions, getPlanningDate(now));
  const filterCutCompartments = (isMatch: (compartment: Compartment, cutting: Action) => boolean): Compartment[] =>
    compartments.filter((compartment) =>
      cuttings.some((cutting) => cutting.compartmentIds.includes(compartment.id) && isMatch(compartment, cutting)),
    );
  const overCutWarnings = findOverCuts({ actions, compartments }, now)
    .filter((overCut) => overCut.actionIds.some((id) => ids.has(id)))
    .flatMap(({ compartmentIds, year, excessM3 }) =>
      formatWarnings(
        'planning:warnings.overCut',
        compartments.filter(({ id }) => compartmentIds.includes(id)),
        { year, volume: formatQuantity(Math.round(excessM3), 'volume', unitSystem) },
      ),
    );
  return [
    ...new Set(overCutWarnings),
    ...formatWarnings('planning:warnings.restricted', filterCutCompartments(isRestricted)),
    ...formatWarnings(
      'planning:warnings.notified',
      filterCutCompartments((compartment) => listOpenNotifications(getTimber(compartment)).length > 0),
    ),
  ];
}
