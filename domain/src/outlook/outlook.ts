import { sumAreaM2 } from '../geometry/area.ts';
import { sumMoney } from '../pricing/money.ts';
import { calculateTotals } from '../proposals/totals.ts';
import type { Action } from '../records/action.ts';
import { isActionOpen } from '../records/actionStatus.ts';
import { getActionGround, type GroundPart } from '../timber/actionGround.ts';
import { isCutting } from '../timber/cuttingHistory.ts';
import { getPlanningDate, type OverCut, type PlanRecords, projectPlan } from '../timber/projectPlan.ts';
import { createTimberLookup, isFelledSince, type StandingTimber } from '../timber/standingTimber.ts';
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
  const isFree = action.recommendation?.method === 'naturalRegeneration';
  return !isCutting(action) && !isFree && action.volumeM3 === 0 && action.cost === 0;
}

/** A compartment with several actions counts once, by the largest. */
function sumWorkAreaM2(work: readonly PlannedWork[]): number {
  const largestParts = new Map<string, GroundPart>();
  for (const part of work.flatMap(({ ground }) => ground)) {
    if (part.areaM2 > (largestParts.get(part.compartment.id)?.areaM2 ?? 0)) largestParts.set(part.compartment.id, part);
  }
  return sumAreaM2([...largestParts.values()]);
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
