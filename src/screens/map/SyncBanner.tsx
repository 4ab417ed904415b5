import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText.tsx';
import { Icon } from '../../components/Icon.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectIsSessionExpired } from '../../store/core/sessionSelectors.ts';
import { selectAvailability } from '../../store/records/firstSync.ts';
import { selectSyncStatus } from '../../store/records/syncSelectors.ts';
import { radii, shadows, spacing, tones } from '../../theme/theme.ts';

export function SyncBanner({ propertyId }: { propertyId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const { isOnline, isAppTooOld, isPaused, pendingCount, rejectedCount } = useAppSelector(selectSyncStatus);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const isPartial = useAppSelector((state) => selectAvailability(state, propertyId) === 'partial');
  const parts = [
    isPartial && t('properties:firstSync.partial'),
    !isOnline && t(isSessionExpired ? 'accounts:expired.title' : 'map:banner.offline'),
    isAppTooOld && t('sync:status.updateRequired'),
    isOnline && !isAppTooOld && isPaused && t('map:banner.paused'),
    (!isOnline || pendingCount > 0) && t('map:banner.pending', { count: pendingCount }),
    rejectedCount > 0 && t('map:banner.rejected', { count: rejectedCount }),
  ].filter(Boolean);
  if (parts.length === 0) return null;

  const tone = tones[rejectedCount > 0 ? 'error' : isOnline && !isPaused ? 'information' : 'amber'];
  return (
    <Touchable
      onPress={() => navigation.navigate('Sync')}
      hitSlop={spacing.sm}
      style={[styles.banner, { backgroundColor: tone.fill }]}
      testID="sync-banner"
    >
      <Icon name={isOnline ? 'cloud-upload-outline' : 'cloud-off-outline'} size={20} color={tone.text} />
      <AppText variant="label" color={tone.text} style={styles.text}>
        {parts.join(' · ')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.sm,
    ...shadows.low,
  },
  text: { flexShrink: 1 },
});
