import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Appbar } from 'react-native-paper';

import { useMaxBarFontScale } from '../hooks/useMaxBarFontScale.ts';
import { t } from '../i18n/i18n.ts';
import { AppText } from './AppText.tsx';
import { IconButton } from './IconButton.tsx';
import { colors, sizes, spacing } from '../theme/theme.ts';

interface AppHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Controls at the right. */
  children?: ReactNode;
}

export function AppHeader({ title, subtitle, onBack, children }: AppHeaderProps): ReactElement {
  const maxFontScale = useMaxBarFontScale();
  return (
    <Appbar.Header style={styles.header}>
      {onBack && <IconButton icon="arrow-left" label={t('common:back')} color={colors.text} onPress={onBack} />}
      <View style={[styles.titleColumn, !onBack && styles.indented]}>
        <AppText
          variant="heading"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale}
          style={styles.title}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={1} maxFontSizeMultiplier={maxFontScale}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </Appbar.Header>
  );
}

const styles = StyleSheet.create({
  header: {
    height: sizes.mapControl,
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
    backgroundColor: colors.card,
  },
  titleColumn: { flex: 1, paddingHorizontal: spacing.xs },
  indented: { paddingLeft: 12 },
  title: { fontSize: 19, lineHeight: 24 },
});
