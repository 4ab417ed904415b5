import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.tsx';
import { MapFontScale } from '../../components/map/MapFontScale.tsx';
import { useViewport } from '../../hooks/map/useMap.ts';
import { usePosition } from '../../hooks/usePosition.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { colors, radii, shadows, spacing } from '../../theme/theme.ts';
import { formatPosition } from '../../utils/formatPosition.ts';
import { calculateMetresPerDp } from '../../utils/map/mapProjection.ts';
import { calculateScaleBar } from '../../utils/map/scaleBar.ts';

const MAX_SCALE_BAR_WIDTH_DP = 72;

function GpsStatus(): ReactElement {
  const { formatAccuracy } = useUnits();
  const { permission, fix } = usePosition();
  const accuracyLabel = fix?.accuracyM
    ? t('map:gps.accuracy', { accuracy: formatAccuracy(fix.accuracyM) })
    : t('map:gps.on');
  return (
    <MapFontScale>
      <AppText variant="secondary">
        {fix ? accuracyLabel : permission === 'granted' ? t('map:gps.noFix') : t('map:gps.off')}
      </AppText>
    </MapFontScale>
  );
}

/** The map centre's coordinates, the scale bar and the GPS accuracy. */
export function CoordinatesCard(): ReactElement {
  const viewport = useViewport();
  const { unitSystem } = useUnits();
  const { label, fraction } = calculateScaleBar(calculateMetresPerDp(viewport) * MAX_SCALE_BAR_WIDTH_DP, unitSystem);
  return (
    <MapFontScale>
      <View style={styles.card}>
        <AppText variant="label" style={styles.coordinates}>
          {formatPosition(viewport.center)}
        </AppText>
        <View style={styles.row}>
          <View style={[styles.scaleBar, { width: fraction * MAX_SCALE_BAR_WIDTH_DP }]} />
          <AppText variant="secondary" color={colors.text} style={styles.scaleLabel} testID="scale">
            {label}
          </AppText>
          <GpsStatus />
        </View>
      </View>
    </MapFontScale>
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.card,
    pointerEvents: 'none',
    ...shadows.low,
  },
  coordinates: { fontVariant: ['tabular-nums'] },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  scaleBar: { height: 7, borderWidth: 2, borderTopWidth: 0, borderColor: colors.text },
  scaleLabel: { flexGrow: 1, marginRight: spacing.xs },
});
