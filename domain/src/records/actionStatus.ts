import type { Action } from './action.ts';

export function isActionOpen({ status }: Pick<Action, 'status'>): boolean {
  return status === 'proposed' || status === 'planned';
}

export function isActionOverdue(action: Action, currentYear: number): boolean {
  return isActionOpen(action) && action.plannedYear < currentYear;
}
