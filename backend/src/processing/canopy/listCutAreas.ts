import type { Action } from '@latvus/domain/records/action.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import { getActionGround } from '@latvus/domain/timber/actionGround.ts';

import type { CanopyLossRequest } from './findCanopyLoss.ts';

export interface DoneCutting {
  action: Action;
  compartments: Compartment[];
  doneAt: string;
}

export function listCutAreas(cuttings: DoneCutting[]): CanopyLossRequest['exclusions'] {
  return cuttings.flatMap(({ action, compartments, doneAt }) =>
    getActionGround(action, compartments).map(({ geometry }) => ({ geometry, earliestAt: doneAt, latestAt: doneAt })),
  );
}
