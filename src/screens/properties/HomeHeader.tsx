import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText.tsx';
import { Avatar } from '../../components/Avatar.tsx';
import { StatusPill } from '../../components/StatusPill.tsx';
import { useIsTextLarge } from '../../hooks/useIsTextLarge.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectTeam, selectUser } from '../../store/core/sessionSelectors.ts';
import { colors, contentColumn, spacing } from '../../theme/theme.ts';

export function HomeHeader(): ReactElement | null {
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const user = useAppSelector(selectUser);
  const team = useAppSelector(selectTeam);
  const isTextLarge = useIsTextLarge();
  if (!user) return null;
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.row}>
        {!isTextLarge && <Avatar name={user.displayName} size={52} />}
        <View style={styles.names}>
          <AppText variant="title" role="heading" color={colors.textInverse} numberOfLines={1}>
            {user.displayName}
          </AppText>
          <View style={styles.teamRow}>
            <AppText variant="secondary" color={colors.tint} numberOfLines={1} style={styles.teamName}>
              {team?.name}
            </AppText>
            {!isTextLarge && <StatusPill label={t(`accounts:roles.${user.role ?? 'member'}`)} tone="green" />}
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.green },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: spacing.md, ...contentColumn },
  names: { flex: 1 },
  teamRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  teamName: { flexShrink: 1 },
});
