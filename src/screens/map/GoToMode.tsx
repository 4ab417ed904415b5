import type { LineString, Position } from 'geojson';
import { type ReactElement, useEffect, useMemo, useState } from 'react';

import { calculateBounds, mergeBounds } from '@latvus/domain/geometry/bounds.ts';
import { calculateCourse } from '@latvus/domain/geometry/course.ts';
import type { DamageGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';
import { findMarkerPosition } from '@latvus/domain/geometry/labelPosition.ts';
import { getRecordGeometry } from '@latvus/domain/records/entityAccess.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { MapResultCard } from '../../components/map/controls/MapResultCard.tsx';
import { GeometryLayer } from '../../components/map/layers/GeometryLayer.tsx';
import { useMap } from '../../hooks/map/useMap.ts';
import { useDisplayNumber } from '../../hooks/useDisplayNumber.ts';
import { useLatestCallback } from '../../hooks/useLatestCallback.ts';
import { usePosition } from '../../hooks/usePosition.ts';
import { useServices } from '../../hooks/useServices.ts';
import { t } from '../../i18n/i18n.ts';
import { mapColors } from '../../theme/theme.ts';
import type { MapModeProps } from '../../types/mapModeProps.ts';
import { getEntityView } from '../entities/entityViews.tsx';
import { CourseIndicator } from './CourseIndicator.tsx';
import { SelectionLayer } from './SelectionLayer.tsx';
import { useSheetRecord } from './useSheetRecord.ts';

/** Nearer than this, GPS error dominates the direction. */
const ARRIVAL_RADIUS_M = 5;
const FIT_PADDING = { top: 120, bottom: 200, left: 32 };

interface GuidanceProps {
  title: string;
  geometry: DamageGeometry;
  onOpenSheet: () => void;
  onClose: () => void;
}

/** Shows the destination, and the user with it at the first fix. */
function useFitCourse(geometry: DamageGeometry, position: Position | undefined): void {
  const map = useMap();
  const [hasHadPosition, setHasHadPosition] = useState(false);
  if (position && !hasHadPosition) setHasHadPosition(true);
  const fitCourse = useLatestCallback(() => {
    const geometries: DamageGeometry[] = position ? [geometry, { type: 'Point', coordinates: position }] : [geometry];
    const bounds = mergeBounds(geometries.map(calculateBounds));
    if (bounds) map.fitBounds(bounds, FIT_PADDING);
  });
  useEffect(fitCourse, [fitCourse, hasHadPosition]);
}

function Guidance({ title, geometry, onOpenSheet, onClose }: GuidanceProps): ReactElement {
  const { location } = useServices();
  const { permission, fix } = usePosition();
  const { course, line } = useMemo(() => {
    if (!fix) return {};
    const nextCourse = calculateCourse(fix.position, geometry);
    const nextLine: LineString = { type: 'LineString', coordinates: [fix.position, nextCourse.destination] };
    return { course: nextCourse, line: nextLine };
  }, [fix, geometry]);
  useFitCourse(geometry, fix?.position);
  const isArea = geometry.type === 'Polygon' || geometry.type === 'MultiPolygon';
  const hasArrived = course !== undefined && course.distanceM <= (isArea ? 0 : ARRIVAL_RADIUS_M);
  const missingFixText = permission === 'denied' ? t('map:goTo.locationDenied') : t('map:gps.waiting');

  return (
    <>
      <SelectionLayer geometry={geometry} />
      {line && <GeometryLayer id="course" slot="sketch" data={line} color={mapColors.position} isDashed />}
      <MapResultCard
        title={title}
        message={hasArrived ? t('map:goTo.arrived') : course ? undefined : missingFixText}
        tone={hasArrived ? 'green' : 'information'}
        onClose={onClose}
      >
        {course && !hasArrived && <CourseIndicator course={course} />}
        {hasArrived ? (
          <AppButton label={t('map:goTo.showDetails')} onPress={onOpenSheet} />
        ) : (
          <AppButton
            label={t('map:goTo.openNavigationApp')}
            variant="secondary"
            icon="directions"
            onPress={() => location.openNavigationApp(findMarkerPosition(geometry), title)}
          />
        )}
      </MapResultCard>
    </>
  );
}

export function GoToMode({ recordId, onExit }: MapModeProps): ReactElement {
  const target = useSheetRecord(recordId);
  const getDisplayNumber = useDisplayNumber();
  const geometry = target && getRecordGeometry(target);
  if (!geometry) return <MapResultCard title={t('map:goTo.deleted')} tone="amber" onClose={() => onExit()} />;
  const title = getEntityView(target.entity).getTitle(target.record, getDisplayNumber);
  return <Guidance title={title} geometry={geometry} onOpenSheet={() => onExit(recordId)} onClose={() => onExit()} />;
}
