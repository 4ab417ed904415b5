import { sumAreaM2 } from '../geometry/area.ts';
import type { AreaGeometry } from '../geometry/geometrySchemas.ts';
import { bufferGeometry } from '../geometry/bufferGeometry.ts';
import { createMessage } from '../i18n/messages.ts';
import { sumVolumeM3 } from '../units/sumVolume.ts';
import type { Action } from '../records/action.ts';
import type { Compartment } from '../records/compartment.ts';
import type { SiteMarker } from '../records/siteMarker.ts';
import { RuleError } from '../RuleError.ts';
import { getActionGround } from '../timber/actionGround.ts';
import { partitionGeometry } from '../timber/partitionGeometry.ts';
import { listAvailableTimber, type PlanRecords, sortByExecutionOrder } from '../timber/projectPlan.ts';
import { estimateActionVolumeM3 } from './volumeEstimate.ts';

export type Exclusion = Action['exclusions'][number];

/** `bufferM` must be positive for a point or a line. */
export function createExclusion({ id, type, geometry }: SiteMarker, bufferM: number): Exclusion {
  return {
    markerId: id,
    markerType: type,
    bufferM,
    geometry: bufferGeometry(geometry, bufferM),
    previousVolumeM3: 0,
    previousCost: 0,
  };
}

export function findExclusion({ exclusions }: Action, markerId: string): Exclusion | undefined {
  return exclusions.find((exclusion) => exclusion.markerId === markerId);
}

export function doesZoneOverlap(action: Action, zone: AreaGeometry, compartments: readonly Compartment[]): boolean {
  return getActionGround(action, compartments).some(
    ({ geometry }) => partitionGeometry(geometry, zone).inside !== null,
  );
}

/**
 * Changes the ground of `action`. A volume that is still the estimate is estimated again; a typed one keeps its share of
 * the timber on the ground, and the cost its rate per hectare. Throws RuleError when no ground is left.
 */
export function changeActionGround(
  action: Action,
  changes: Partial<Pick<Action, 'area' | 'exclusions'>>,
  records: PlanRecords,
  now: Date,
): Action {
  const changed = { ...action, ...changes };
  const [before, after] = [action, changed].map((version) => listAvailableTimber(version, records, now));
  if (after.length === 0) throw new RuleError('noGround', createMessage('fieldRules:noGroundLeft'), 'area');
  const areaRatio = before.length > 0 ? sumAreaM2(after) / sumAreaM2(before) : 1;

  function calculateVolumeM3(): number {
    if (action.volumeM3 === estimateActionVolumeM3(action, records, now))
      return estimateActionVolumeM3(changed, records, now);
    const isKnown = sumVolumeM3(before) > 0 && [...before, ...after].every(({ timber }) => timber.volumeM3Ha !== null);
    // A salvage's area is drawn around its damaged timber, all of which stays in it.
    const isKept = action.type === 'salvageCutting' && changes.area !== undefined;
    const ratio = isKnown ? sumVolumeM3(after) / sumVolumeM3(before) : areaRatio;
    return isKept || ratio === 1 ? action.volumeM3 : Math.round(action.volumeM3 * ratio);
  }

  return {
    ...changed,
    volumeM3: calculateVolumeM3(),
    cost: areaRatio === 1 ? action.cost : Math.round(action.cost * areaRatio),
  };
}

export function removeExclusion(action: Action, markerId: string, records: PlanRecords, now: Date): Action {
  const removed = findExclusion(action, markerId);
  if (!removed) return action;
  const restored = changeActionGround(
    action,
    { exclusions: action.exclusions.filter((exclusion) => exclusion !== removed) },
    records,
    now,
  );
  // Scaling back would not undo the rounding. The amounts from before the exclusion hold if they still lead to the current ones.
  const original = { ...restored, volumeM3: removed.previousVolumeM3, cost: removed.previousCost };
  const hasGround = getActionGround(action, records.compartments).length > 0;
  const repeated = hasGround ? changeActionGround(original, { exclusions: action.exclusions }, records, now) : null;
  const restoreAmount = (field: 'volumeM3' | 'cost'): number =>
    (repeated?.[field] === action[field] ? original : restored)[field];
  return { ...restored, volumeM3: restoreAmount('volumeM3'), cost: restoreAmount('cost') };
}

/** Replaces an earlier exclusion of the same marker. */
export function addExclusion(action: Action, exclusion: Exclusion, records: PlanRecords, now: Date): Action {
  const base = removeExclusion(action, exclusion.markerId, records, now);
  if (!doesZoneOverlap({ ...base, exclusions: [] }, exclusion.geometry, records.compartments)) return base;
  const exclusions = [...base.exclusions, { ...exclusion, previousVolumeM3: base.volumeM3, previousCost: base.cost }];
  return changeActionGround(base, { exclusions }, records, now);
}

/**
 * The changed ones of `actions`, each with the exclusion of `markerId` that `getExclusion` gives it, or none. A zone is
 * valued as the earlier cuttings would leave it, so all lose the old zone, in order, before any gets the new one.
 */
export function replaceExclusions(
  actions: readonly Action[],
  markerId: string,
  getExclusion: (action: Action) => Exclusion | null,
  records: PlanRecords,
  now: Date,
): Action[] {
  const restoredById = new Map<string, Action>();
  const getRestored = (action: Action): Action => restoredById.get(action.id) ?? action;
  const getRecords = (): PlanRecords => ({ ...records, actions: records.actions.map(getRestored) });
  for (const action of sortByExecutionOrder([...actions], now.getFullYear())) {
    restoredById.set(action.id, removeExclusion(action, markerId, getRecords(), now));
  }
  return actions.flatMap((action) => {
    const exclusion = getExclusion(action);
    const changed = exclusion ? addExclusion(getRestored(action), exclusion, getRecords(), now) : getRestored(action);
    return changed === action ? [] : changed;
  });
}
