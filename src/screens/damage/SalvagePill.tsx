import type { ReactElement } from 'react';

import type { SalvageState } from '@latvus/domain/damage/salvage.ts';

import { StatusPill } from '../../components/StatusPill.tsx';
import { t } from '../../i18n/i18n.ts';

export function SalvagePill({ state }: { state: SalvageState }): ReactElement | null {
  if (state === 'none') return null;
  const isDone = state === 'done';
  return (
    <StatusPill
      label={t(`damage:salvage.${state}`)}
      tone={isDone ? 'green' : 'information'}
      icon={isDone ? 'check' : 'axe'}
    />
  );
}
