import type { Action } from '../records/action.ts';
import type { DamageRecord } from '../records/damageRecord.ts';
import { getActionGround } from '../timber/actionGround.ts';
import { getCompletionTime, isCutting } from '../timber/cuttingHistory.ts';
import type { PlanRecords } from '../timber/projectPlan.ts';
import type { TimberLookup } from '../timber/standingTimber.ts';
import { calculateCoveredRatio, listAreas } from './damageOverlap.ts';
import type { DamagePart } from './damageTotals.ts';

/** Two drawings of the same ground never match exactly. */
const MIN_SALVAGED_RATIO = 0.9;

export type SalvageState = 'none' | 'planned' | 'done';

export function isSalvageSuggested({ type, severity }: Pick<DamageRecord, 'type' | 'severity'>): boolean {
  return severity === 3 && (type === 'storm' || type === 'fire');
}

function canSalvage(action: Action): boolean {
  const { type, status, damageIds } = action;
  if (status === 'cancelled' || !isCutting(action)) return false;
  return damageIds.length > 0 || type === 'salvageCutting' || (type === 'finalFelling' && status === 'done');
}

function listSalvagedRecords(action: Action, records: readonly DamageRecord[], plan: PlanRecords): DamageRecord[] {
  const damageIds = new Set(action.damageIds);
  if (damageIds.size === 0) {
    return records.filter(
      ({ compartmentId, observedAt, geometry }) =>
        action.compartmentIds.includes(compartmentId ?? '') &&
        observedAt <= (action.status === 'done' ? getCompletionTime(action) : action.updatedAt) &&
        calculateCoveredRatio(geometry, listAreas(getActionGround(action, plan.compartments))) >= MIN_SALVAGED_RATIO,
    );
  }
  const ownRecords = records.filter(({ id }) => damageIds.has(id));
  const isRepeat = ({ type, observedAt, geometry }: DamageRecord): boolean =>
    (action.status !== 'done' || observedAt <= getCompletionTime(action)) &&
    calculateCoveredRatio(geometry, listAreas(ownRecords.filter((own) => own.type === type))) >= MIN_SALVAGED_RATIO;
  return records.filter((record) => damageIds.has(record.id) || isRepeat(record));
}

/**
 * By damage id, the cuttings that take its timber: those made for it or for an area that contains it, and any other
 * salvage cutting or done final felling of its ground since it was observed.
 */
export function indexSalvageActions(
  records: readonly DamageRecord[],
  plan: PlanRecords,
): ReadonlyMap<string, Action[]> {
  const actionsByDamageId = new Map<string, Action[]>();
  for (const action of plan.actions.filter(canSalvage)) {
    for (const { id } of listSalvagedRecords(action, records, plan)) {
      actionsByDamageId.set(id, [...(actionsByDamageId.get(id) ?? []), action]);
    }
  }
  return actionsByDamageId;
}

export function getSalvageState(actions: readonly Action[] = []): SalvageState {
  if (actions.length === 0) return 'none';
  return actions.some(({ status }) => status === 'done') ? 'done' : 'planned';
}

/** Leaves out the parts whose compartment has been felled since, although the rest of their record still lies. */
export function omitFelledParts(parts: readonly DamagePart[], getTimber: TimberLookup): DamagePart[] {
  return parts.filter(({ record, timber }) => {
    const felling = timber && getTimber(timber.compartment).lastFelling;
    return !felling || getCompletionTime(felling) < record.observedAt;
  });
}
