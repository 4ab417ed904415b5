import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Invitation } from '@latvus/domain/api/accounts.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { AppText } from '../../components/AppText.tsx';
import { ButtonRow } from '../../components/ButtonRow.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { StatusPill } from '../../components/StatusPill.tsx';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useServices } from '../../hooks/useServices.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppDispatch } from '../../store/core/hooks.ts';
import { revokeInvitation } from '../../store/session/teamThunks.ts';
import { colors, radii, spacing } from '../../theme/theme.ts';
import { formatDate } from '../../utils/formatDate.ts';

export function InvitationCard({ invitation, teamName }: { invitation: Invitation; teamName: string }): ReactElement {
  const { id, email, invitationCode, expiresAt } = invitation;
  const dispatch = useAppDispatch();
  const { documents } = useServices();
  const { requestConfirmation } = useFeedback();
  const invitationText = t('accounts:invitation.shareText', {
    teamName,
    email,
    invitationCode,
    date: formatDate(expiresAt),
  });

  async function confirmRevocation(): Promise<void> {
    const message = t('accounts:invitation.revokeMessage', { email });
    const isConfirmed = await requestConfirmation({
      title: t('accounts:invitation.revokeTitle'),
      message,
      confirmLabel: t('accounts:invitation.revokeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(revokeInvitation(id));
  }

  return (
    <ListCard
      testID="invitation-card"
      icon="email-outline"
      tone="amber"
      title={email}
      subtitle={t('accounts:invitation.validUntil', { date: formatDate(expiresAt) })}
      pills={<StatusPill label={t('accounts:invitation.invited')} tone="amber" />}
    >
      <AppText variant="title" selectable style={styles.code} testID="invitation-code">
        {invitationCode}
      </AppText>
      <ButtonRow>
        <AppButton
          label={t('accounts:invitation.shareCode')}
          icon="share-variant"
          variant="secondary"
          onPress={() => documents.shareText(invitationText)}
        />
        <AppButton label={t('accounts:invitation.revoke')} variant="destructive" onPress={confirmRevocation} />
      </ButtonRow>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  code: {
    padding: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.page,
    letterSpacing: 3,
    textAlign: 'center',
  },
});
