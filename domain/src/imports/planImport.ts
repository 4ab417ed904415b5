import { COMPARTMENT_LIMIT_MESSAGE } from '../compartments/compartmentCount.ts';
import { findNextNumbers } from '../compartments/numbering.ts';
import type { Message } from '../i18n/messages.ts';
import { MAX_COMPARTMENTS_PER_PROPERTY } from '../limits.ts';
import type { Compartment } from '../records/compartment.ts';
import { createRecord } from '../records/createRecord.ts';
import type { EntityRecord } from '../records/entities.ts';
import { applyRow } from './applyRow.ts';
import { IMPORT_FIELDS, type ImportPreview } from './importPreview.ts';
import { type ImportRow, type ImportSettings, readImportRows } from './importRows.ts';
import { matchAttributeRows } from './matchAttributeRows.ts';
import { matchBoundaryRows } from './matchBoundaryRows.ts';

interface ImportTarget {
  propertyId: string;
  /** The property's compartments, without deleted ones. */
  compartments: readonly Compartment[];
  now: Date;
  createId: () => string;
}

export interface ImportProblem {
  rowNumber: number;
  compartmentNumber: string | undefined;
  /** False when the row is imported in spite of the problem. */
  isSkipped: boolean;
  messages: (Message | string)[];
}

export interface ImportPlan {
  additions: EntityRecord<'compartment'>[];
  updates: EntityRecord<'compartment'>[];
  unchangedCount: number;
  /** Rows to which defaultInventoryYear applies. */
  undatedRowCount: number;
  /** In row order. */
  problems: ImportProblem[];
}

function hasChanges(existing: Compartment, record: Compartment): boolean {
  return existing.geometry !== record.geometry || IMPORT_FIELDS.some((field) => existing[field] !== record[field]);
}

/** Decides what each row of `preview` does to the property. Applying the plan and planning again gives no edits. */
export function planImport(preview: ImportPreview, settings: ImportSettings, target: ImportTarget): ImportPlan {
  const { propertyId, compartments, now, createId } = target;
  const rows = readImportRows(preview, settings);
  const undatedRowCount = rows.filter((row) => row.isUndated).length;
  const plan: ImportPlan = { additions: [], updates: [], unchangedCount: 0, undatedRowCount, problems: [] };
  const emptyRecord = createRecord('compartment', {
    id: propertyId,
    propertyId,
    number: '0',
    geometry: { type: 'Polygon', coordinates: [] },
    updatedAt: now.toISOString(),
  });
  const numberedRows = rows.flatMap(({ values: { number } }) => (number ? [{ number }] : []));
  const freeNumbers = findNextNumbers([...compartments, ...numberedRows], rows.length - numberedRows.length);
  let freeNumberIndex = 0;

  function addProblem({ rowNumber, values }: ImportRow, isSkipped: boolean, messages: ImportProblem['messages']): void {
    plan.problems.push({ rowNumber, compartmentNumber: values.number, isSkipped, messages });
  }

  const matchRows = preview.isAttributeTable ? matchAttributeRows : matchBoundaryRows;
  for (const [rowIndex, match] of matchRows(rows, compartments).entries()) {
    if ('error' in match) {
      addProblem(rows[rowIndex], true, [match.error]);
      continue;
    }
    const { row, existing } = match;
    if (!existing && compartments.length + plan.additions.length >= MAX_COMPARTMENTS_PER_PROPERTY) {
      addProblem(row, true, [COMPARTMENT_LIMIT_MESSAGE]);
      continue;
    }
    const base = existing ?? {
      ...emptyRecord,
      id: createId(),
      number: row.values.number ?? freeNumbers[freeNumberIndex++],
    };
    const { record, warnings } = applyRow(base, match, now.getFullYear());
    if (warnings.length > 0) addProblem(rows[rowIndex], false, warnings);

    if (existing && !hasChanges(existing, record)) plan.unchangedCount++;
    else (existing ? plan.updates : plan.additions).push({ entity: 'compartment', record });
  }
  return plan;
}
