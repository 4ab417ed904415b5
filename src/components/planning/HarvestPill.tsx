import type { ReactElement } from 'react';

import type { HarvestCandidate } from '@latvus/domain/harvest/harvestCandidates.ts';

import { StatusPill } from '../StatusPill.tsx';
import { t } from '../../i18n/i18n.ts';

export function ProtectedPill(): ReactElement {
  return <StatusPill label={t('compartmentRules:fields.isProtected')} tone="warning" icon="shield-outline" />;
}

export function HarvestPill({ candidate }: { candidate: HarvestCandidate }): ReactElement {
  if (candidate.availability === 'protected') return <ProtectedPill />;
  if (candidate.openFelling)
    return (
      <StatusPill
        label={t(
          candidate.openFelling.status === 'planned'
            ? 'compartments:harvest.fellingPlanned'
            : 'compartments:harvest.fellingProposed',
        )}
        tone="information"
        icon="axe"
      />
    );
  return <StatusPill label={t('compartments:harvest.ready')} tone="green" icon="pine-tree" />;
}
