import type { ReactElement } from 'react';

import type { HarvestCandidate } from '@latvus/domain/harvest/harvestCandidates.ts';

import { StatusPill } from '../StatusPill.tsx';
import { t } from '../../i18n/i18n.ts';
import { formatActionName } from '../../utils/formatActionSummary.ts';

export function ProtectedPill(): ReactElement {
  return <StatusPill label={t('compartmentRules:fields.isProtected')} tone="warning" icon="shield-outline" />;
}

export function HarvestPill({ candidate }: { candidate: HarvestCandidate }): ReactElement {
  if (candidate.availability === 'protected') return <ProtectedPill />;
  const { openCutting, qualifyingAge, qualifyingHeight } = candidate;
  if (openCutting) {
    const key =
      openCutting.status === 'planned' ? 'compartments:harvest.cuttingPlanned' : 'compartments:harvest.cuttingProposed';
    return <StatusPill label={t(key, { cutting: formatActionName(openCutting) })} tone="information" icon="axe" />;
  }
  const label = t(
    qualifyingAge || qualifyingHeight ? 'compartments:harvest.ready' : 'compartments:harvest.thinningDue',
  );
  return <StatusPill label={label} tone="green" icon="pine-tree" />;
}
