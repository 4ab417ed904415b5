import type { ReactElement } from 'react';

import type { Team } from '@latvus/domain/api/accounts.ts';
import { formatCount } from '@latvus/domain/units/format.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { ButtonRow } from '../../components/ButtonRow.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useAppStore } from '../../store/core/hooks.ts';
import { selectUser } from '../../store/core/sessionSelectors.ts';
import { selectUnsentCount } from '../../store/records/syncSelectors.ts';
import { removeMember } from '../../store/session/teamThunks.ts';

export function TeamCard({
  team,
  memberCount,
  isAdmin,
}: {
  team: Team;
  memberCount: number;
  isAdmin: boolean;
}): ReactElement {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const { requestConfirmation } = useFeedback();

  async function confirmLeaving(): Promise<void> {
    const user = selectUser(store.getState());
    const unsentCount = selectUnsentCount(store.getState());
    const warning =
      unsentCount > 0 ? `The team has not yet received ${formatCount(unsentCount, 'change')} from you. ` : '';
    const message = `${warning}Its data is removed from this phone, and you need a new invitation to come back.`;
    const isConfirmed = await requestConfirmation({
      title: `Leave ${team.name}?`,
      message,
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (isConfirmed && user) await store.dispatch(removeMember(user.id));
  }

  return (
    <ListCard
      icon="account-group"
      title={team.name}
      subtitle={`${formatCount(memberCount, 'member')} · prices in ${team.currency}`}
    >
      <ButtonRow>
        {isAdmin && (
          <AppButton label="Edit team" variant="secondary" onPress={() => navigation.navigate('TeamEditor')} />
        )}
        <AppButton label="Leave team" variant="secondary" onPress={confirmLeaving} />
      </ButtonRow>
    </ListCard>
  );
}
