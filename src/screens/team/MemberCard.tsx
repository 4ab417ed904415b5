import type { ReactElement } from 'react';

import type { Role, User } from '@latvus/domain/api/accounts.ts';

import { Avatar } from '../../components/Avatar.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { StatusPill } from '../../components/StatusPill.tsx';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { t } from '../../i18n/i18n.ts';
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
    const message = t('accounts:member.removeMessage');
    const isConfirmed = await requestConfirmation({
      title: t('accounts:member.removeTitle', { displayName }),
      message,
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(removeMember(id));
  }

  async function manageMember(): Promise<void> {
    const roleChoice = isAdmin
      ? ({ value: 'member', label: t('accounts:member.makeMember') } as const)
      : ({ value: 'admin', label: t('accounts:member.makeAdmin') } as const);
    const choice = await requestChoice<Role | 'remove'>({
      title: displayName,
      message: t('accounts:member.rolesMessage'),
      choices: isSelf
        ? [roleChoice]
        : [roleChoice, { value: 'remove', label: t('accounts:member.remove'), isDestructive: true }],
    });
    if (choice === 'remove') await confirmRemoval();
    else if (choice) await dispatch(setMemberRole(id, choice));
  }

  return (
    <ListCard
      testID="member-card"
      leading={<Avatar name={displayName} />}
      title={isSelf ? t('accounts:member.self', { displayName }) : displayName}
      subtitle={email}
      pills={<StatusPill label={t(`accounts:roles.${role ?? 'member'}`)} tone={isAdmin ? 'green' : 'neutral'} />}
      trailing={
        user?.role === 'admin' && (
          <IconButton
            icon="dots-vertical"
            label={t('accounts:member.manage', { displayName })}
            onPress={manageMember}
          />
        )
      }
    />
  );
}
