import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { FlightProfile, ProfilePoint } from '@latvus/domain/flights/terrain/flightProfile.ts';

import { AppText } from '../../../components/AppText.tsx';
import { Icon } from '../../../components/Icon.tsx';
import { useUnits } from '../../../hooks/useUnits.ts';
import { t } from '../../../i18n/i18n.ts';
import { profileColors, spacing } from '../../../theme/theme.ts';
import { formatDistance } from '../../../utils/map/scaleBar.ts';

const WIDTH = 600;
const HEIGHT = 240;
const MARGIN = 12;
const LEGEND_ICONS = { route: 'minus-thick', trees: 'square', ground: 'square', clearance: 'arrow-up-down' } as const;

export const ProfileChart = memo(function ProfileChart({ profile }: { profile: FlightProfile }): ReactElement {
  const { points, closestPoint } = profile;
  const { unitSystem } = useUnits();
  const lengthM = Math.max(1, points[points.length - 1].distanceM);
  const bottomM = points.reduce((lowestM, { groundM }) => Math.min(lowestM, groundM), 0);
  const topM = points.reduce((highestM, { routeM, treetopM }) => Math.max(highestM, routeM, treetopM), 0);
  const getX = ({ distanceM }: ProfilePoint): number => 2 + Math.round(((WIDTH - 4) * distanceM) / lengthM);
  const getY = (heightM: number): string =>
    (MARGIN + ((HEIGHT - 2 * MARGIN) * (topM - heightM)) / (topM - bottomM)).toFixed(1);

  /** Takes the highest value of each column, so that no treetop is lost. */
  function formatLine(field: keyof ProfilePoint): string {
    const heightByX = new Map<number, number>();
    for (const point of points)
      heightByX.set(getX(point), Math.max(heightByX.get(getX(point)) ?? -Infinity, point[field]));
    return `M${[...heightByX].map(([x, heightM]) => `${x} ${getY(heightM)}`).join('L')}`;
  }

  const caption = t('flights:terrain.profile', { distance: formatDistance(lengthM, unitSystem) });
  return (
    <View style={styles.chart}>
      <AppText variant="secondary">{caption}</AppText>
      <View accessible role="img" aria-label={caption} testID="flight-profile" style={styles.image}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Path d={`${formatLine('treetopM')}V${HEIGHT}H2Z`} fill={profileColors.trees} />
          <Path d={`${formatLine('groundM')}V${HEIGHT}H2Z`} fill={profileColors.ground} />
          <Path d={formatLine('routeM')} fill="none" stroke={profileColors.route} strokeWidth={4} />
          <Path
            d={`M${getX(closestPoint)} ${getY(closestPoint.routeM)}V${getY(closestPoint.treetopM)}`}
            stroke={profileColors.clearance}
            strokeWidth={4}
          />
        </Svg>
      </View>
      <View style={styles.legend}>
        {(['route', 'trees', 'ground', 'clearance'] as const).map((name) => (
          <View key={name} style={styles.legendItem}>
            <Icon name={LEGEND_ICONS[name]} size={16} color={profileColors[name]} />
            <AppText variant="secondary">{t(`flights:terrain.${name}`)}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  image: { aspectRatio: WIDTH / HEIGHT },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
