import type { Action } from './action.ts';

export function isActionOpen({ status }: Pick<Action, 'status'>): boolean {
  return status === 'proposed' || status === 'planned';
}
