import { createMessage } from '../../i18n/messages.ts';
import { MAX_NAME_LENGTH } from '../../limits.ts';
import { createRecord } from '../../records/createRecord.ts';
import type { ImportTable } from '../rows/importRows.ts';
import { filterSelected, groupByCellText } from '../rows/standSelection.ts';
import type { ImportPlan, ImportTarget, PlanOptions } from './importPlan.ts';
import { locateProblem } from './importProblems.ts';
import { planPropertyRows } from './planPropertyRows.ts';

/** Decides what each selected row does. Applying the plan and planning again gives no edits. */
export function planImport(table: ImportTable, options: PlanOptions, target: ImportTarget): ImportPlan {
  const selectedRows = [...filterSelected(table.rows, options.selection)];
  const plan: ImportPlan = {
    properties: [],
    additions: [],
    updates: [],
    unchangedCount: 0,
    undatedRowCount: selectedRows.filter(({ isUndated }) => isUndated).length,
    updatableCount: 0,
    repeatedNumberCount: 0,
    coveringCount: 0,
    problems: [],
    propertyWarning: null,
  };
  const { propertyColumn } = options;
  const rowsByName =
    propertyColumn === undefined ? new Map([['', selectedRows]]) : groupByCellText(selectedRows, propertyColumn);

  for (const [text, rows] of rowsByName) {
    const name = text.slice(0, MAX_NAME_LENGTH);
    const namedIds = (target.properties ?? []).filter((property) => property.name === name).map(({ id }) => id);
    if (name === '' || namedIds.includes(target.propertyId)) {
      planPropertyRows(plan, { ...table, rows }, options, target);
    } else if (namedIds.length > 0) {
      const problem = {
        outcome: 'skipped',
        message: createMessage('imports:rows.propertyExists'),
        subject: name,
      } as const;
      plan.problems.push(...rows.map((row) => locateProblem(row, problem)));
    } else {
      const record = createRecord('property', { id: target.createId(), name, updatedAt: target.now.toISOString() });
      const additionCount = plan.additions.length;
      planPropertyRows(plan, { ...table, rows }, options, {
        ...target,
        propertyId: record.id,
        boundary: null,
        compartments: [],
      });
      if (plan.additions.length > additionCount) plan.properties.push({ entity: 'property', record, previous: null });
    }
  }
  plan.problems.sort((first, second) => first.rowNumber - second.rowNumber);
  return plan;
}
