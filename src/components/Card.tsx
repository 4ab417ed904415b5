import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, shadows, sizes, spacing, type Tone, tones } from '../theme/theme.ts';

interface CardProps extends ViewProps {
  /** Colour of the left edge. */
  tone?: Tone;
}

export function Card({ tone = 'green', style, ...viewProps }: CardProps): ReactElement {
  return <View {...viewProps} style={[styles.card, { borderLeftColor: tones[tone].edge }, style]} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderLeftWidth: sizes.cardEdge,
    borderRadius: radii.md,
    backgroundColor: colors.card,
    ...shadows.low,
  },
});
