import type { ReactElement } from 'react';

import { createChipOptions, FilterChips } from '../../components/FilterChips.tsx';
import { t } from '../../i18n/i18n.ts';
import type { HarvestFilterControls } from './useHarvestCandidates.ts';

export function HarvestFilterChips({ filter, setFilter }: HarvestFilterControls): ReactElement | null {
  if (!setFilter) return null;
  const options = createChipOptions({
    ready: t('compartments:harvest.meetsRule'),
    thinningDue: t('compartments:harvest.thinningDue'),
  });
  return <FilterChips label={t('compartments:harvest.filter')} options={options} value={filter} onChange={setFilter} />;
}
