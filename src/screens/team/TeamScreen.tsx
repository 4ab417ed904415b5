import type { ReactElement } from 'react';

import { Card } from '../../components/Card.tsx';
import { CardList } from '../../components/CardList.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { PriceListCard } from '../../components/planning/PriceListCard.tsx';
import { Screen } from '../../components/Screen.tsx';
import { SectionTitle } from '../../components/SectionTitle.tsx';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import {
  selectInvitations,
  selectIsAdmin,
  selectIsInvited,
  selectMembers,
  selectTeam,
} from '../../store/core/sessionSelectors.ts';
import { selectIsOnline } from '../../store/records/syncSelectors.ts';
import { InvitationCard } from './InvitationCard.tsx';
import { InviteForm } from './InviteForm.tsx';
import { JoinTeamForm } from './JoinTeamForm.tsx';
import { MemberCard } from './MemberCard.tsx';
import { TeamCard } from './TeamCard.tsx';

export function TeamScreen(): ReactElement | null {
  const team = useAppSelector(selectTeam);
  const members = useAppSelector(selectMembers);
  const invitations = useAppSelector(selectInvitations);
  const isInvited = useAppSelector(selectIsInvited);
  const isAdmin = useAppSelector(selectIsAdmin);
  const isOnline = useAppSelector(selectIsOnline);
  if (!team) return null;

  const header = (
    <>
      {!isOnline && <InlineMessage tone="amber" icon="cloud-off-outline" message={t('accounts:team.offline')} />}
      <TeamCard team={team} memberCount={members.length} isAdmin={isAdmin} />
      <PriceListCard />
      {isInvited && (
        <Card tone="information">
          <SectionTitle>{t('accounts:join.otherTeam')}</SectionTitle>
          <JoinTeamForm />
        </Card>
      )}
      {isAdmin && <InviteForm />}
      <SectionTitle>{t('accounts:team.members')}</SectionTitle>
    </>
  );
  return (
    <Screen isScrollable={false}>
      <CardList
        header={header}
        data={[...invitations, ...members]}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) =>
          'invitationCode' in item ? (
            <InvitationCard invitation={item} teamName={team.name} />
          ) : (
            <MemberCard member={item} />
          )
        }
      />
    </Screen>
  );
}
