import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import logo from '../../../assets/images/logo.png';
import forest from '../../../assets/images/sign-in-forest.jpg';
import { AppText } from '../../components/AppText.tsx';
import { t } from '../../i18n/i18n.ts';
import { colors, radii, shadows, spacing } from '../../theme/theme.ts';

export function AuthLayout({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <Image source={forest} resizeMode="cover" style={styles.background} aria-hidden />
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={[styles.content, { paddingTop: top + spacing.lg, paddingBottom: bottom + spacing.lg }]}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.brand}>
          <Image source={logo} resizeMode="contain" style={styles.logo} aria-hidden />
          <AppText variant="title" color={colors.textInverse} style={styles.name}>
            {t('accounts:appName')}
          </AppText>
          <AppText color={colors.textInverse} style={styles.centered}>
            {t('accounts:tagline')}
          </AppText>
        </View>
        <View style={styles.card}>
          <AppText variant="title" role="heading" style={styles.centered}>
            {title}
          </AppText>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.greenDark },
  background: { position: 'absolute', width: '100%', height: '100%' },
  scrim: { backgroundColor: colors.scrim },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
  },
  brand: { alignItems: 'center', gap: spacing.xs },
  logo: { width: 88, height: 88 },
  name: { fontSize: 32, lineHeight: 40, letterSpacing: 6, textTransform: 'uppercase' },
  centered: { textAlign: 'center' },
  card: {
    width: '100%',
    maxWidth: 440,
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
    ...shadows.high,
  },
});
