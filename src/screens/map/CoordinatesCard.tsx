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
import { calculateMetresPerDp, isPositionInView } from '../../utils/map/mapProjection.ts';
import { calculateScaleBar } from '../../utils/map/scaleBar.ts';

const MAX_SCALE_BAR_WIDTH_DP = 72;

/** The user's own coordinates, the scale bar and, while the user is not on the map, the map centre's coordinates. */
export function CoordinatesCard(): ReactElement {
  const viewport = useViewport();
  const { unitSystem, formatAccuracy } = useUnits();
  const { permission, fix } = usePosition();
  const { label, fraction } = calculateScaleBar(calculateMetresPerDp(viewport) * MAX_SCALE_BAR_WIDTH_DP, unitSystem);
  const missingFixText = permission === 'granted' ? t('map:gps.waiting') : t('map:gps.off');
  const accuracyText = fix?.accuracyM ? t('map:gps.accuracy', { accuracy: formatAccuracy(fix.accuracyM) }) : '';
  return (
    <MapFontScale>
      <View style={styles.card}>
        {fix && (
          <AppText variant="label" style={styles.coordinates} testID="gps-position">
            {t('map:gps.position', { position: formatPosition(fix.position) })}
          </AppText>
        )}
        <View style={styles.row}>
          <View style={[styles.scaleBar, { width: fraction * MAX_SCALE_BAR_WIDTH_DP }]} />
          <AppText variant="secondary" color={colors.text} style={styles.scaleLabel} testID="scale">
            {label}
          </AppText>
          <AppText variant="secondary">{fix ? accuracyText : missingFixText}</AppText>
        </View>
        {!(fix && isPositionInView(viewport, fix.position)) && (
          <AppText variant="secondary" style={styles.coordinates} testID="map-center">
            {t('map:center', { position: formatPosition(viewport.center) })}
          </AppText>
        )}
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
