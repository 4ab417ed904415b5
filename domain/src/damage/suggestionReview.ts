import { v5 as deriveUuid } from 'uuid';

import type { DamageRecord } from '../records/damageRecord.ts';
import type { DamageSuggestion } from '../records/damageSuggestion.ts';

const damageIdBySuggestion = new WeakMap<DamageSuggestion, string>();

/** Every phone derives the same id, so two users who confirm `suggestion` make one record. */
export function getConfirmedDamageId(suggestion: DamageSuggestion): string {
  const damageId = damageIdBySuggestion.get(suggestion) ?? deriveUuid(suggestion.id, deriveUuid.URL);
  damageIdBySuggestion.set(suggestion, damageId);
  return damageId;
}

/** The suggestions that are neither dismissed nor confirmed. */
export function filterOpenSuggestions(
  suggestions: readonly DamageSuggestion[],
  damageRecords: readonly DamageRecord[],
): DamageSuggestion[] {
  const damageIds = new Set(damageRecords.map(({ id }) => id));
  return suggestions.filter(
    (suggestion) => !suggestion.isDismissed && !damageIds.has(getConfirmedDamageId(suggestion)),
  );
}
