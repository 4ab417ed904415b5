import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone, tones } from '../theme/theme.ts';
import { AppText } from './AppText.tsx';
import { Card } from './Card.tsx';

interface FigureTileProps {
  caption: string;
  value: string;
  detail?: string;
  tone?: Tone;
}

export function FigureTile({ caption, value, detail, tone = 'green' }: FigureTileProps): ReactElement {
  return (
    <Card accessible tone={tone} style={styles.tile} testID={`figure:${caption}`}>
      <AppText variant="caption">{caption}</AppText>
      <AppText variant="title" color={tones[tone].text} style={styles.value}>
        {value}
      </AppText>
      {detail ? <AppText variant="secondary">{detail}</AppText> : null}
    </Card>
  );
}

/** Two tiles a row on a phone, more on a tablet. */
export function FigureGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, flexBasis: 140, gap: 0, paddingHorizontal: 12, paddingVertical: 10 },
  value: { fontSize: 20 },
});
