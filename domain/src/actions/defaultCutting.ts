import type { Action } from '../records/action.ts';
import { isActionOpen } from '../records/actionStatus.ts';
import { listOpenRecommendations } from '../timber/composition.ts';
import type { StandingTimber } from '../timber/standingTimber.ts';

/** The source's next recommended cutting, unless that is a thinning already in the plan; otherwise a final felling. */
export function getDefaultCuttingType(timber: StandingTimber, actions: readonly Action[]): 'thinning' | 'finalFelling' {
  const { id, cuttingRestriction } = timber.compartment;
  if (cuttingRestriction === 'noFinalFelling') return 'thinning';
  const next = listOpenRecommendations(timber).find(({ type }) => type === 'thinning' || type === 'finalFelling');
  if (next?.type !== 'thinning') return 'finalFelling';
  const isPlanned = actions.some(
    (action) => action.type === 'thinning' && isActionOpen(action) && action.compartmentIds.includes(id),
  );
  return isPlanned ? 'finalFelling' : 'thinning';
}
