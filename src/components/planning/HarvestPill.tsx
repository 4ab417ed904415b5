import type { ReactElement } from 'react';

import type { HarvestCandidate } from '@latvus/domain/harvest/harvestCandidates.ts';

import { StatusPill } from '../StatusPill.tsx';

export function ProtectedPill(): ReactElement {
  return <StatusPill label="Protected" tone="warning" icon="shield-outline" />;
}

export function HarvestPill({ candidate }: { candidate: HarvestCandidate }): ReactElement {
  if (candidate.availability === 'protected') return <ProtectedPill />;
  if (candidate.openFelling)
    return <StatusPill label={`Final felling ${candidate.openFelling.status}`} tone="information" icon="axe" />;
  return <StatusPill label="Harvest-ready" tone="green" icon="pine-tree" />;
}
