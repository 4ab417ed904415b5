import { sumAreaM2 } from '../geometry/area.ts';
import { sumMoney } from '../pricing/money.ts';
import { isRestricted } from '../proposals/cuttingWarnings.ts';
import { calculateCoveredAreaM2 } from '../proposals/offeredGround.ts';
import { calculateTotals } from '../proposals/totals.ts';
import { type Action, getActionMethod } from '../records/action.ts';
import { isActionOpen } from '../records/actionStatus.ts';
import type { Compartment } from '../records/compartment.ts';
import { getActionGround, type GroundPart } from '../timber/actionGround.ts';
import { isCutting } from '../timber/cuttingHistory.ts';
import { getPlanningDate, type OverCut, type PlanRecords, projectPlan } from '../timber/projectPlan.ts';
import { createTimberLookup, isFelledSince, type StandingTimber } from '../timber/standingTimber.ts';
import { groupByKey } from '../utils/groupByKey.ts';
import { forecastTimber, type TimberForecast } from './timberForecast.ts';

const YEAR_COUNT = 10;

export interface PlannedWork {
  action: Action;
  ground: GroundPart[];
}

export interface PlanTotals extends ReturnType<typeof calculateTotals> {
  /** Before VAT. */
  netValue: number;
}

interface PlanYear extends PlanTotals {
  year: number;
  /** The proposed and planned actions. The first year includes the overdue ones. */
  work: PlannedWork[];
}

export interface Outlook extends TimberForecast {
  firstYear: number;
  lastYear: number;
  planYears: PlanYear[];
  totals: PlanTotals;
  /** Today's, in the order of the compartments. */
  timbers: StandingTimber[];
  overCuts: OverCut[];
  /** The compartments that are cut although protected or restricted, and those planted before their final felling. */
  conflictingIds: Record<'protected' | 'restricted' | 'plantedEarly', string[]>;
  /** Open actions after lastYear. */
  laterActionCount: number;
  /** The area on which each value is missing. */
  missingAreasM2: Record<'volume' | 'growth' | 'price' | 'cost', number>;
}

export function calculatePlanTotals(work: readonly PlannedWork[]): PlanTotals {
  const totals = calculateTotals(work.map(({ action }) => action));
  return { ...totals, netValue: sumMoney([totals.totalValue, -totals.totalCost]) };
}

/** Energy wood is often left in the forest, so it needs no price. */
function lacksPrice({ action: { volumeM3, pricePerM3, assortments } }: PlannedWork): boolean {
  return (
    (volumeM3 > 0 && pricePerM3 === 0) ||
    assortments.some((line) => line.grade !== 'energyWood' && line.volumeM3 > 0 && line.pricePerM3 === 0)
  );
}

function lacksCost({ action }: PlannedWork): boolean {
  const isFree = getActionMethod(action) === 'naturalRegeneration';
  return !isCutting(action) && !isFree && action.volumeM3 === 0 && action.cost === 0;
}

/** Ground under several actions counts once. */
export function sumWorkAreaM2(work: readonly PlannedWork[]): number {
  const partGroups = groupByKey(
    work.flatMap(({ ground }) => ground),
    ({ compartment }) => compartment.id,
  );
  return [...partGroups.values()].reduce((sumM2, parts) => sumM2 + calculateCoveredAreaM2(parts), 0);
}

function findConflictingIds(work: readonly PlannedWork[], firstYear: number): Outlook['conflictingIds'] {
  const listIds = (isMatch: (action: Action, part: GroundPart) => boolean): string[] =>
    work
      .flatMap(({ action, ground }) => ground.filter((part) => isMatch(action, part)))
      .map(({ compartment }) => compartment.id);
  const fellingYears = new Map<Compartment, number>();
  for (const { action, ground } of work) {
    if (action.type !== 'finalFelling' || action.plannedYear <= firstYear) continue;
    for (const { compartment, isWhole } of ground) if (isWhole) fellingYears.set(compartment, action.plannedYear);
  }
  return {
    protected: listIds((action, { compartment }) => isCutting(action) && compartment.isProtected),
    restricted: listIds((action, { compartment }) => isCutting(action) && isRestricted(compartment, action)),
    plantedEarly: listIds(
      ({ type, plannedYear }, { compartment }) =>
        type === 'planting' && plannedYear < (fellingYears.get(compartment) ?? 0),
    ),
  };
}

/** This year and the next nine, if every open action is carried out in its year. */
export function calculateOutlook(records: PlanRecords, now: Date): Outlook {
  const { actions, compartments } = records;
  const firstYear = now.getFullYear();
  const years = Array.from({ length: YEAR_COUNT }, (_, index) => firstYear + index);
  const compartmentsById = new Map(compartments.map((compartment) => [compartment.id, compartment]));
  const openActions = actions.filter(isActionOpen);
  const workByYear = years.map((): PlannedWork[] => []);
  for (const action of openActions) {
    const covered = action.compartmentIds.flatMap((id) => compartmentsById.get(id) ?? []);
    workByYear
      .at(Math.max(0, action.plannedYear - firstYear))
      ?.push({ action, ground: getActionGround(action, covered) });
  }
  const allWork = workByYear.flat();
  const timbers = compartments.map(createTimberLookup(actions, getPlanningDate(now)));
  const { cuttingIndex, overCuts } = projectPlan(records, now);
  return {
    ...forecastTimber(timbers, cuttingIndex, years),
    firstYear,
    lastYear: firstYear + YEAR_COUNT - 1,
    planYears: workByYear.map((work, index) => ({ year: years[index], work, ...calculatePlanTotals(work) })),
    totals: calculatePlanTotals(allWork),
    timbers,
    overCuts: overCuts.filter(({ year }) => years.includes(year)),
    conflictingIds: findConflictingIds(allWork, firstYear),
    laterActionCount: openActions.length - allWork.length,
    missingAreasM2: {
      volume: sumAreaM2(timbers.filter(({ volumeM3Ha }) => volumeM3Ha === null)),
      growth: sumAreaM2(
        timbers.filter(
          (timber) => timber.compartment.growthM3Ha === null || isFelledSince(timber, 'structureEnteredAt'),
        ),
      ),
      price: sumWorkAreaM2(allWork.filter(lacksPrice)),
      cost: sumWorkAreaM2(allWork.filter(lacksCost)),
    },
  };
}
