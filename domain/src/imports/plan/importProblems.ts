import { createMessage, type Message, translateMessage } from '../../i18n/messages.ts';
import { groupByKey } from '../../utils/groupByKey.ts';
import type { ImportRow } from '../rows/importRows.ts';

/** Most severe first: the row is left out, a part of it is not applied, or it is imported in spite of the problem. */
const OUTCOMES = ['skipped', 'ignored', 'applied'] as const;
export type ProblemOutcome = (typeof OUTCOMES)[number];

export interface RowProblem {
  outcome: ProblemOutcome;
  /** Says nothing about the particular row, so that identical problems can be grouped. */
  message: Message;
  /** The cell's text, or the number of the other compartment. */
  subject?: string;
}

export interface ImportProblem extends RowProblem {
  rowNumber: number;
  compartmentNumber: string;
}

export interface ProblemGroup {
  outcome: ProblemOutcome;
  text: string;
  problems: ImportProblem[];
}

export function locateProblem({ rowNumber, numberText, values }: ImportRow, problem: RowProblem): ImportProblem {
  return { ...problem, rowNumber, compartmentNumber: values.number ?? numberText };
}

export function describeOverlap({ number }: { number: string }): string {
  return translateMessage(createMessage('imports:rows.overlapSubject', { number }));
}

export function groupProblems(problems: readonly ImportProblem[]): ProblemGroup[] {
  return [...groupByKey(problems, ({ outcome, message }) => JSON.stringify([outcome, message])).values()]
    .map((group) => ({ outcome: group[0].outcome, text: translateMessage(group[0].message), problems: group }))
    .sort((first, second) => OUTCOMES.indexOf(first.outcome) - OUTCOMES.indexOf(second.outcome));
}
