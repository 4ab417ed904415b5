import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar as PaperAvatar } from 'react-native-paper';

import { colors } from '../theme/theme.ts';

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const initials = name
    .trim()
    .split(/\s+/, 2)
    .map(([firstLetter]) => firstLetter)
    .join('')
    .toUpperCase();
  return (
    <PaperAvatar.Text
      label={initials}
      size={size}
      maxFontSizeMultiplier={1}
      color={colors.greenDark}
      style={styles.avatar}
      labelStyle={[styles.label, { fontSize: size * 0.4, lineHeight: size }]}
      aria-hidden
    />
  );
}

const styles = StyleSheet.create({ avatar: { backgroundColor: colors.amber }, label: { fontWeight: '700' } });
