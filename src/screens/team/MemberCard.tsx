import type { ReactElement } from 'react';

import type { Role, User } from '@latvus/domain/api/accounts.ts';

import { Avatar } from '../../components/Avatar.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { StatusPill } from '../../components/StatusPill.tsx';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectUser } from '../../store/core/sessionSelectors.ts';
import { removeMember, setMemberRole } from '../../store/session/teamThunks.ts';

export function MemberCard({ member }: { member: User }): ReactElement {
  const { id, displayName, email, role } = member;
  const dispatch = useAppDispatch();
  const { requestChoice, requestConfirmation } = useFeedback();
  const user = useAppSelector(selectUser);
  const isSelf = user?.id === id;
  const isAdmin = role === 'admin';

  async function confirmRemoval(): Promise<void> {
    const message = 'The team’s data is removed from their phone. What they have synced stays with the team.';
    const isConfirmed = await requestConfirmation({
      title: `Remove ${displayName}?`,
      message,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(removeMember(id));
  }

  async function manageMember(): Promise<void> {
    const roleChoice = isAdmin
      ? ({ value: 'member', label: 'Make member' } as const)
      : ({ value: 'admin', label: 'Make admin' } as const);
    const choice = await requestChoice<Role | 'remove'>({
      title: displayName,
      message: 'Members see and edit all properties. Admins also manage members and map layers.',
      choices: isSelf
        ? [roleChoice]
        : [roleChoice, { value: 'remove', label: 'Remove from team', isDestructive: true }],
    });
    if (choice === 'remove') await confirmRemoval();
    else if (choice) await dispatch(setMemberRole(id, choice));
  }

  return (
    <ListCard
      testID="member-card"
      leading={<Avatar name={displayName} />}
      title={isSelf ? `${displayName} (you)` : displayName}
      subtitle={email}
      pills={<StatusPill label={isAdmin ? 'Admin' : 'Member'} tone={isAdmin ? 'green' : 'neutral'} />}
      trailing={
        user?.role === 'admin' && (
          <IconButton icon="dots-vertical" label={`Manage ${displayName}`} onPress={manageMember} />
        )
      }
    />
  );
}
