import type { LineString, Position } from 'geojson';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { calculateBounds, mergeBounds } from '@latvus/domain/geometry/bounds.ts';
import { getRings } from '@latvus/domain/geometry/polygons.ts';
import type { AreaGeometry, Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';
import { clampValue } from '@latvus/domain/utils/clampValue.ts';

import { AppText } from '../../../components/AppText.tsx';
import { Card } from '../../../components/Card.tsx';
import { colors, spacing } from '../../../theme/theme.ts';
import { calculateFitCamera, projectToScreen, type Viewport } from '../../../utils/map/mapProjection.ts';
import { splitFlightLegs } from './flightLegs.ts';
import { t } from '../../../i18n/i18n.ts';

const PREVIEW_SIZE = { width: 320, height: 180 };
const PADDING = { top: spacing.sm, right: spacing.sm, bottom: spacing.sm, left: spacing.sm };

function formatSvgPath(viewport: Viewport, lines: Position[][]): string {
  const formatPoint = (position: Position): string => {
    const { x, y } = projectToScreen(viewport, position);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  return lines.map((line) => `M${line.map(formatPoint).join('L')}`).join('');
}

function FlightPath({ viewport, path }: { viewport: Viewport; path: LineString }): ReactElement {
  const { photoLegs, transitLegs } = splitFlightLegs(path);
  const start = projectToScreen(viewport, path.coordinates[0]);
  // Thinner strokes keep the lines of a dense plan apart.
  const strokeWidth = clampValue(70 / photoLegs.coordinates.length, 0.4, 2);
  const lineStyle = { fill: 'none', stroke: colors.information, strokeWidth };
  return (
    <>
      <Path d={formatSvgPath(viewport, transitLegs.coordinates)} strokeDasharray="3 3" {...lineStyle} />
      <Path d={formatSvgPath(viewport, photoLegs.coordinates)} testID="flight-path" {...lineStyle} />
      <Circle cx={start.x} cy={start.y} r={5} fill={colors.amber} stroke={colors.text} strokeWidth={1.5} />
    </>
  );
}

/** Without `path`, only the area is drawn. */
export const FlightPreview = memo(function FlightPreview({
  area,
  path,
}: {
  area: AreaGeometry;
  path?: LineString;
}): ReactElement {
  const bounds = mergeBounds([area, path ?? area].map(calculateBounds)) as Bounds;
  const viewport = { ...PREVIEW_SIZE, ...calculateFitCamera(bounds, PREVIEW_SIZE, PADDING) };
  return (
    <Card tone="information" style={styles.card}>
      <View accessible role="img" aria-label={path ? t('flights:preview.withPath') : t('flights:preview.withoutPath')}>
        <Svg width="100%" height={PREVIEW_SIZE.height} viewBox={`0 0 ${PREVIEW_SIZE.width} ${PREVIEW_SIZE.height}`}>
          <Path
            d={formatSvgPath(viewport, getRings(area))}
            fill={colors.tint}
            fillRule="evenodd"
            stroke={colors.greenLight}
            strokeWidth={1.5}
          />
          {path && <FlightPath viewport={viewport} path={path} />}
        </Svg>
      </View>
      <AppText variant="secondary" style={styles.caption}>
        {path
          ? t('flights:preview.lineCount', { count: path.coordinates.length / 2 })
          : t('flights:preview.invalidSettings')}
      </AppText>
    </Card>
  );
});

const styles = StyleSheet.create({ card: { gap: 0, padding: spacing.sm }, caption: { textAlign: 'center' } });
