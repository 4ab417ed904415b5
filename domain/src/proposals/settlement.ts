import { changePricing, summarizeAssortments } from '../pricing/assortments.ts';
import { distributeVolumeM3 } from '../pricing/distribution.ts';
import { sumVolumeM3 } from '../units/sumVolume.ts';
import { calculateBalance, sumMoney, type Balance } from '../pricing/money.ts';
import { listTimberRows, TIMBER_KEYS, type TimberRow } from '../pricing/timberRows.ts';
import { ACTION_TYPES, type Action, type ActionType } from '../records/action.ts';
import { getAssortmentKey } from '../records/assortment.ts';
import type { Proposal, ProposalLine } from '../records/proposal.ts';
import { groupByKey } from '../utils/groupByKey.ts';
import type { PlanLookup } from './proposalLines.ts';
import { calculateActionValue, calculateTotals } from './totals.ts';

/** One assortment at one agreed price, over all stands of one kind of cutting. `volumeM3` is the measured volume. */
export interface SettlementRow extends TimberRow {
  id: string;
  type: ActionType;
  estimatedM3: number;
  /** False while `volumeM3` still includes an estimate. */
  isMeasured: boolean;
}

export interface Settlement extends Balance {
  rows: SettlementRow[];
  /** The proposal's lines whose action is done. The settlement covers only these. */
  lines: ProposalLine[];
  totalVolumeM3: number;
  estimate: Pick<Proposal, 'totalVolumeM3' | 'totalValue'>;
  isMeasured: boolean;
}

interface DoneLine {
  line: ProposalLine;
  action: Action;
  /** The action's volumes at the line's prices. */
  measured: ProposalLine;
}

type SettlementCell = SettlementRow & { actionId: string };

/** An assortment that was not offered has no agreed price, and keeps the action's. */
function applyAgreedPrices(line: ProposalLine, action: Action): ProposalLine {
  if (line.assortments.length === 0 || action.assortments.length === 0) {
    return { ...line, ...changePricing(line, { volumeM3: action.volumeM3 }) };
  }
  const assortmentsByKey = new Map(
    line.assortments.map((agreed) => [getAssortmentKey(agreed), { ...agreed, volumeM3: 0 }]),
  );
  for (const measured of action.assortments) {
    const key = getAssortmentKey(measured);
    assortmentsByKey.set(key, { ...(assortmentsByKey.get(key) ?? measured), volumeM3: measured.volumeM3 });
  }
  return { ...line, ...summarizeAssortments([...assortmentsByKey.values()]) };
}

function listDoneLines(proposal: Proposal, getAction: PlanLookup['getAction']): DoneLine[] {
  return (proposal.lines ?? []).flatMap((line) => {
    const action = getAction(line.actionId);
    return action?.status === 'done' && !action.deleted
      ? { line, action, measured: applyAgreedPrices(line, action) }
      : [];
  });
}

function listCells({ line, action, measured }: DoneLine): SettlementCell[] {
  const estimates = listTimberRows(line);
  return listTimberRows(measured)
    .map((row) => ({
      ...row,
      id: `${line.type}-${row.key}-${String(row.pricePerM3).replace('.', '_')}`,
      type: line.type,
      actionId: line.actionId,
      isMeasured: action.settledAt !== null,
      estimatedM3: estimates.find(({ key }) => key === row.key)?.volumeM3 ?? 0,
    }))
    .filter(({ estimatedM3, volumeM3, pricePerM3 }) => estimatedM3 > 0 || volumeM3 > 0 || pricePerM3 > 0);
}

/** `volumesByRowId` replaces the measured volumes of the rows that it names. */
export function calculateSettlement(
  proposal: Proposal,
  getAction: PlanLookup['getAction'],
  volumesByRowId: Partial<Record<string, number>> = {},
): Settlement {
  const doneLines = listDoneLines(proposal, getAction);
  const rows = [...groupByKey(doneLines.flatMap(listCells), ({ id }) => id).values()]
    .map((cells): SettlementRow => {
      const [{ id, type, key, pricePerM3 }] = cells;
      const volumeM3 = volumesByRowId[id] ?? sumVolumeM3(cells);
      const estimatedM3 = sumVolumeM3(cells.map((cell) => ({ volumeM3: cell.estimatedM3 })));
      return {
        id,
        type,
        key,
        pricePerM3,
        volumeM3,
        estimatedM3,
        isMeasured: cells.every(({ isMeasured }) => isMeasured),
        value: calculateActionValue({ volumeM3, pricePerM3 }),
      };
    })
    .sort(
      (first, second) =>
        ACTION_TYPES.indexOf(first.type) - ACTION_TYPES.indexOf(second.type) ||
        TIMBER_KEYS.indexOf(first.key) - TIMBER_KEYS.indexOf(second.key),
    );
  const lines = doneLines.map(({ line }) => line);
  const { totalCost, ...estimate } = calculateTotals(lines);
  return {
    ...calculateBalance({ totalValue: sumMoney(rows.map(({ value }) => value)), totalCost, vatPct: proposal.vatPct }),
    rows,
    lines,
    totalVolumeM3: sumVolumeM3(rows),
    estimate,
    isMeasured: rows.every(({ isMeasured }) => isMeasured),
  };
}

/**
 * The done cuttings at the agreed prices, with each row's measured volume divided among them as it was estimated.
 * Cuttings that were settled earlier keep their volumes, unless the row's total is now less.
 */
export function settleActions(
  proposal: Proposal,
  getAction: PlanLookup['getAction'],
  volumesByRowId: Partial<Record<string, number>>,
  settledAt: string,
): Action[] {
  const doneLines = listDoneLines(proposal, getAction);
  const settledCells = [...groupByKey(doneLines.flatMap(listCells), ({ id }) => id)].flatMap(([rowId, cells]) => {
    const volumeM3 = volumesByRowId[rowId];
    if (volumeM3 === undefined || volumeM3 === sumVolumeM3(cells)) return cells;
    const measuredCells = cells.filter(({ isMeasured }) => isMeasured);
    const keptCells =
      measuredCells.length < cells.length && sumVolumeM3(measuredCells) <= volumeM3 ? measuredCells : [];
    const dividedCells = cells.filter((cell) => !keptCells.includes(cell));
    const volumes = distributeVolumeM3(
      volumeM3 - sumVolumeM3(keptCells),
      dividedCells.map(({ estimatedM3 }) => estimatedM3),
    );
    return [...keptCells, ...dividedCells.map((cell, index) => ({ ...cell, volumeM3: volumes[index] }))];
  });
  const cellsByActionId = groupByKey(settledCells, ({ actionId }) => actionId);
  return doneLines.flatMap(({ action, measured }) => {
    const cells = cellsByActionId.get(action.id);
    if (!cells) return [];
    const assortments = measured.assortments.map((assortment) => ({
      ...assortment,
      volumeM3: cells.find(({ key }) => key === getAssortmentKey(assortment))?.volumeM3 ?? 0,
    }));
    const pricing = assortments.length > 0 ? summarizeAssortments(assortments) : changePricing(action, cells[0]);
    return { ...action, ...pricing, settledAt };
  });
}
