import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { Icon } from '../../components/Icon.tsx';
import { useIsTextLarge } from '../../hooks/useIsTextLarge.ts';
import { colors, spacing, type Tone, typography } from '../../theme/theme.ts';
import type { OutlookChart, OutlookSection } from '../../utils/outlookTexts.ts';
import { splitColumns } from '../../utils/table/splitColumns.ts';

const CHART_HEIGHT = 110;
const CHARACTER_WIDTH = 0.58 * typography.label.fontSize;
/** Clearly wider than the space that groups digits. */
const CELL_GAP = 10;

/** A separator or a narrow letter is half as wide as a digit. */
function estimateTextWidth(text: string): number {
  return (CHARACTER_WIDTH * (text.length + text.replace(/[\s,.Iilrt]/g, '').length)) / 2;
}

/** Hidden from screen readers, which get the same values from the table. */
function ColumnChart({ series, columns, isStacked, maxValue }: OutlookChart): ReactElement {
  const labelInterval = useIsTextLarge() ? 2 : 1;
  return (
    <View aria-hidden style={styles.chart}>
      <View style={styles.plot}>
        {columns.map(({ label, values }) => (
          <View key={label} style={[styles.column, isStacked ? styles.stackedBars : styles.groupedBars]}>
            {values.map((value, index) => (
              <View
                key={index}
                style={{
                  flexGrow: isStacked ? 0 : 1,
                  height: (CHART_HEIGHT * value) / maxValue,
                  backgroundColor: series[index].color,
                }}
              />
            ))}
          </View>
        ))}
      </View>
      <View style={styles.axis}>
        {columns
          .filter((_column, index) => index % labelInterval === 0)
          .map(({ label }, index) => (
            <AppText
              key={label}
              variant="secondary"
              style={{
                flex: Math.min(labelInterval, columns.length - index * labelInterval),
                textAlign: labelInterval > 1 ? 'left' : 'center',
              }}
            >
              {label}
            </AppText>
          ))}
      </View>
      <View style={styles.legend}>
        {series.map(({ label, color }) => (
          <AppText key={label} variant="secondary">
            <Icon name="square-rounded" size={14} color={color} /> {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

/** Columns that do not fit continue in another table below. */
function FigureTables({ title, headings, rows, totals }: OutlookSection): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(width);
  const allRows = [headings.map((heading) => heading.replace(', ', '\n')), ...rows, totals];
  const widths = headings.map((_heading, index) => {
    const lines = allRows.flatMap((cells) => cells[index].split('\n'));
    return (Math.max(...lines.map(estimateTextWidth)) + CELL_GAP) * fontScale;
  });
  const renderTable = (indices: number[]): ReactElement => (
    <View key={indices[1]} role="table" aria-label={title} tabIndex={0}>
      {allRows
        .filter((cells) => indices.slice(1).some((index) => cells[index]))
        .map((cells, rowIndex) => (
          <View key={cells[0]} accessible role="row" style={[styles.row, cells === totals && styles.totalRow]}>
            {indices.map((index) => (
              <AppText
                key={index}
                role={rowIndex === 0 ? 'columnheader' : 'cell'}
                variant={cells === totals ? 'label' : 'secondary'}
                color={rowIndex === 0 ? colors.textMuted : colors.text}
                style={[{ width: widths[index] }, index > 0 && styles.numberCell]}
              >
                {cells[index]}
              </AppText>
            ))}
          </View>
        ))}
    </View>
  );
  return (
    <View style={styles.tables} onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}>
      {splitColumns(widths, availableWidth).map(renderTable)}
    </View>
  );
}

export function OutlookSectionCard({ section, tone }: { section: OutlookSection; tone: Tone }): ReactElement {
  return (
    <Card tone={tone} style={styles.card}>
      <AppText variant="heading">{section.title}</AppText>
      {section.chart && <ColumnChart {...section.chart} />}
      <FigureTables {...section} />
      <AppText variant="secondary">{section.footnote}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 12 },
  chart: { gap: spacing.xs },
  plot: { height: CHART_HEIGHT, flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.outline },
  column: { flex: 1, paddingHorizontal: '1%' },
  stackedBars: { flexDirection: 'column-reverse' },
  groupedBars: { flexDirection: 'row', alignItems: 'flex-end' },
  axis: { flexDirection: 'row' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.md },
  tables: { gap: spacing.md },
  row: { flexDirection: 'row', paddingVertical: spacing.xs, borderBottomWidth: 1, borderBottomColor: colors.separator },
  totalRow: { backgroundColor: colors.tint },
  numberCell: { flexGrow: 1, flexShrink: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
