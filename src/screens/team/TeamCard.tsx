import type { ReactElement } from 'react';

import type { Team } from '@latvus/domain/api/accounts.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { ButtonRow } from '../../components/ButtonRow.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppStore } from '../../store/core/hooks.ts';
import { selectUser } from '../../store/core/sessionSelectors.ts';
import { removeMember } from '../../store/session/teamThunks.ts';
import { describeDeparture } from './describeDeparture.ts';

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
    const message = describeDeparture(store.getState(), team.name);
    const isConfirmed = await requestConfirmation({
      title: t('accounts:team.leaveTitle', { name: team.name }),
      message,
      confirmLabel: t('accounts:team.leaveConfirm'),
      isDestructive: true,
    });
    if (isConfirmed && user) await store.dispatch(removeMember(user.id));
  }

  return (
    <ListCard
      icon="account-group"
      title={team.name}
      subtitle={t('accounts:team.summary', { count: memberCount, currency: team.currency })}
    >
      <ButtonRow>
        {isAdmin && (
          <AppButton
            label={t('navigation:titles.TeamEditor')}
            variant="secondary"
            onPress={() => navigation.navigate('TeamEditor')}
          />
        )}
        <AppButton label={t('accounts:team.leave')} variant="secondary" onPress={confirmLeaving} />
      </ButtonRow>
    </ListCard>
  );
}
