import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone, tones } from '../theme/theme.ts';
import { AppText } from './AppText.tsx';
import { Icon, type IconName } from './Icon.tsx';

const TONE_ICONS: Record<Tone, IconName> = {
  green: 'check-circle-outline',
  amber: 'alert-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
  information: 'information-outline',
  neutral: 'information-outline',
};

interface InlineMessageProps {
  tone: Tone;
  message: string;
  icon?: IconName;
  /** A control at the right. */
  children?: ReactNode;
}

export function InlineMessage({ tone, message, icon = TONE_ICONS[tone], children }: InlineMessageProps): ReactElement {
  return (
    <View style={[styles.container, { backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} size={20} color={tones[tone].text} />
      <AppText
        variant="secondary"
        role={tone === 'error' ? 'alert' : undefined}
        color={tones[tone].text}
        style={styles.message}
      >
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 12,
    borderRadius: radii.sm,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});
