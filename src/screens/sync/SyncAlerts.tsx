import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppButton } from '../../components/AppButton.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { MapFontScale } from '../../components/map/MapFontScale.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useDisplayNumber } from '../../hooks/useDisplayNumber.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectUnreadNoticeGroups } from '../../store/records/syncSelectors.ts';
import { markNoticesRead } from '../../store/records/noticeThunks.ts';
import { colors, contentColumn, spacing, tones } from '../../theme/theme.ts';
import { getViewLabel, summarizeNotices } from './noticeText.ts';
import { useSyncMessages } from './useSyncMessages.ts';

/** An overwrite notice stays below every screen until it is viewed or dismissed: it often arrives in a pocket. */
export function SyncAlerts(): ReactElement | null {
  useSyncMessages();
  const dispatch = useAppDispatch();
  const getDisplayNumber = useDisplayNumber();
  const navigation = useAppNavigation();
  const { bottom } = useSafeAreaInsets();
  const unreadGroups = useAppSelector(selectUnreadNoticeGroups);
  // After one of several notices is opened, the others wait on the Sync screen instead of crowding it.
  const [deferredNoticeIds, setDeferredNoticeIds] = useState<string[]>([]);
  const notices = unreadGroups.find(([{ id }]) => !deferredNoticeIds.includes(id));
  if (!notices) return null;

  function viewNotice(noticeId: string): void {
    setDeferredNoticeIds(unreadGroups.flat().map(({ id }) => id));
    if (unreadGroups.length > 1) navigation.navigate('Sync');
    navigation.navigate('OverwrittenVersion', { noticeId });
  }

  const sentences = [summarizeNotices(notices, getDisplayNumber)];
  if (unreadGroups.length > 1) sentences.push(t('sync:notice.others', { count: unreadGroups.length - 1 }));
  return (
    <View style={[styles.wrapper, { paddingBottom: bottom + spacing.sm }]}>
      <View role="alert" aria-live="polite" style={styles.alert}>
        <MapFontScale>
          <ListCard
            testID="overwrite-notice"
            icon="history"
            tone="warning"
            title={t(notices[0].isSideEffect ? 'sync:notice.exportTitle' : 'sync:notice.title')}
            subtitle={sentences.join(' ')}
            trailing={
              <IconButton
                icon="close"
                label={t('sync:notice.dismiss')}
                color={colors.textMuted}
                onPress={() => dispatch(markNoticesRead(unreadGroups.flat()))}
              />
            }
          >
            <AppButton label={getViewLabel(notices[0])} onPress={() => viewNotice(notices[0].id)} />
          </ListCard>
        </MapFontScale>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wrapper: { padding: spacing.sm, backgroundColor: tones.warning.fill },
  alert: contentColumn,
});
