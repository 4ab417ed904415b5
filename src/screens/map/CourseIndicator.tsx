import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Course } from '@latvus/domain/geometry/course.ts';

import { AppText } from '../../components/AppText.tsx';
import { Icon } from '../../components/Icon.tsx';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { radii, spacing, tones } from '../../theme/theme.ts';
import { formatDistance } from '../../utils/map/scaleBar.ts';

/** The arrow points as on the map, where north is up. */
export function CourseIndicator({ course }: { course: Course }): ReactElement {
  const { unitSystem } = useUnits();
  return (
    <View style={styles.row}>
      <View style={[styles.arrow, { transform: [{ rotate: `${course.azimuthDeg}deg` }] }]}>
        <Icon name="navigation" size={32} color={tones.information.text} />
      </View>
      <View style={styles.textColumn}>
        <AppText variant="title">
          {t(`map:goTo.directions.${course.compassPoint}`, { distance: formatDistance(course.distanceM, unitSystem) })}
        </AppText>
        <AppText variant="secondary">{t('map:goTo.bearing', { degrees: Math.round(course.azimuthDeg) % 360 })}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  arrow: { padding: spacing.sm, borderRadius: radii.pill, backgroundColor: tones.information.fill },
  textColumn: { flex: 1 },
});
