import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone, tones } from '../theme/theme.ts';
import { AppText } from './AppText.tsx';
import { Icon, type IconName } from './Icon.tsx';

export interface StatusPillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusPill({ label, tone, icon }: StatusPillProps): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].fill }]}>
      {icon && <Icon name={icon} size={16} color={tones[tone].text} />}
      <AppText variant="label" color={tones[tone].text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radii.lg,
  },
  label: { flexShrink: 1 },
});
