import { useMemo } from 'react';

import { roundAreaHa, sumAreaM2 } from '@latvus/domain/geometry/area.ts';
import type { DamageSuggestion } from '@latvus/domain/records/damageSuggestion.ts';

import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { createSuggestedDamage, selectOpenSuggestions } from '../../store/damage/suggestionThunks.ts';
import { selectPlanRecords } from '../../store/planning/timberSelectors.ts';

interface Suggestions {
  suggestions: DamageSuggestion[];
  /** For example "7 possible damage areas, 2.30 ha, about 540 m³". */
  summary: string;
  /** For example "0.20 ha, about 45 m³". */
  describeAmounts: (described: readonly DamageSuggestion[]) => string;
}

export function useSuggestions(propertyId: string): Suggestions {
  const { formatQuantity } = useUnits();
  const suggestions = useAppSelector((state) => selectOpenSuggestions(state, propertyId));
  const plan = useAppSelector((state) => selectPlanRecords(state, propertyId));
  const volumesById = useMemo(
    () =>
      new Map(
        suggestions.map((suggestion) => [suggestion.id, createSuggestedDamage(suggestion, plan).damagedVolumeM3]),
      ),
    [suggestions, plan],
  );

  function describeAmounts(described: readonly DamageSuggestion[]): string {
    const area = formatQuantity(roundAreaHa(sumAreaM2(described)), 'area');
    const volumeM3 = Math.round(described.reduce((sumM3, { id }) => sumM3 + (volumesById.get(id) ?? 0), 0));
    return volumeM3 > 0 ? t('damage:suggestions.amounts', { area, volume: formatQuantity(volumeM3, 'volume') }) : area;
  }

  const summary = `${t('damage:suggestions.count', { count: suggestions.length })}, ${describeAmounts(suggestions)}`;
  return { suggestions, summary, describeAmounts };
}
