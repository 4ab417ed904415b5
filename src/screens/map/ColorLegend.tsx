import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.tsx';
import { MapFontScale } from '../../components/map/MapFontScale.tsx';
import { useStoredValue } from '../../hooks/useStoredValue.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { compartmentColoringPreference } from '../../store/core/preferences.ts';
import { colors, radii, shadows, spacing } from '../../theme/theme.ts';
import { createLegend } from '../../utils/map/compartmentColors.ts';
import { MAP_PADDING } from './mapPadding.ts';

export function ColorLegend(): ReactElement | null {
  const [coloring] = useStoredValue(compartmentColoringPreference);
  const { unitSystem } = useUnits();
  if (coloring === 'none') return null;
  const { title, entries } = createLegend(coloring, unitSystem);
  return (
    <MapFontScale>
      <View style={styles.legend} testID="legend">
        <AppText variant="label">{title}</AppText>
        {entries.map(({ label, color }) => (
          <View key={label} style={styles.entry}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <AppText variant="secondary" color={colors.text}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </MapFontScale>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'flex-start',
    columnGap: 12,
    margin: spacing.sm,
    marginRight: MAP_PADDING.right,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.card,
    pointerEvents: 'none',
    ...shadows.low,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 14, height: 14, borderWidth: 1, borderColor: colors.outline, borderRadius: radii.xs },
});
