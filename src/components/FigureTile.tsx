import { type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, type Tone, tones } from '../theme/theme.ts';
import { AppText, MaxFontScaleContext } from './AppText.tsx';
import { Card } from './Card.tsx';

const MIN_TILE_WIDTH = 140;

interface FigureTileProps {
  caption: string;
  value: string;
  detail?: string;
  tone?: Tone;
}

export function FigureTile({ caption, value, detail, tone = 'green' }: FigureTileProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  // A map card limits the font scale, and would cover the map if its tiles were stacked.
  const width = MIN_TILE_WIDTH * (useContext(MaxFontScaleContext) ? 1 : Math.max(1, fontScale));
  return (
    <Card accessible tone={tone} style={[styles.tile, { width }]} testID={`figure:${caption}`}>
      <AppText variant="caption">{caption}</AppText>
      <AppText variant="title" color={tones[tone].text} style={styles.value}>
        {value}
      </AppText>
      {detail ? <AppText variant="secondary">{detail}</AppText> : null}
    </Card>
  );
}

/** Two tiles a row on a phone, one with large text, more on a tablet. */
export function FigureGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, flexShrink: 1, gap: 0, paddingHorizontal: 12, paddingVertical: 10 },
  value: { fontSize: 20 },
});
