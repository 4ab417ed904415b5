import { t } from '../../i18n/i18n.ts';
import { selectMembers } from '../../store/core/sessionSelectors.ts';
import type { RootState } from '../../store/core/storeTypes.ts';
import { selectDeletedProperties, selectRecords } from '../../store/records/recordSelectors.ts';
import { selectUnsentCount } from '../../store/records/syncSelectors.ts';
import { compareNames } from '../../utils/compareNames.ts';

/** The server erases a team with its last member, and lets that member go only when all properties are deleted. */
export function selectIsTeamErasedOnDeparture(state: RootState): boolean {
  return (
    selectMembers(state).length === 1 &&
    selectRecords(state, 'property').every(({ serverUpdatedAt }) => !serverUpdatedAt)
  );
}

/** What is lost when the user leaves the team `teamName`. */
export function describeDeparture(state: RootState, teamName: string): string {
  const unsentCount = selectUnsentCount(state);
  const sentences = unsentCount > 0 ? [t('accounts:team.unsentWarning', { count: unsentCount })] : [];
  if (!selectIsTeamErasedOnDeparture(state)) return [...sentences, t('accounts:team.leaveMessage')].join(' ');
  const names = [...selectDeletedProperties(state)].sort(compareNames).map(({ name }) => name);
  return [
    ...sentences,
    t('accounts:team.erasure', { teamName }),
    ...(names.length > 0
      ? [t('accounts:team.erasedProperties', { count: names.length, names: names.join(', ') })]
      : []),
  ].join(' ');
}
