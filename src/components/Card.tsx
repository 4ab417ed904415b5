import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Surface } from 'react-native-paper';

import { colors, radii, shadows, sizes, spacing, type Tone, tones } from '../theme/theme.ts';

interface CardProps extends ViewProps {
  /** Colour of the left edge. */
  tone?: Tone;
}

// Paper's Card is this Surface, but it also overwrites the index and total props of its children.
export function Card({ tone = 'green', style, children, ...viewProps }: CardProps): ReactElement {
  return (
    <Surface {...viewProps} mode="flat" style={[styles.card, { borderLeftColor: tones[tone].edge }, style]}>
      {children}
    </Surface>
  );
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
