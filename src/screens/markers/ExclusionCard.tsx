import { type ReactElement, useMemo, useState } from 'react';

import { createExclusion, findExclusion } from '@latvus/domain/actions/exclusions.ts';
import type { SiteMarker } from '@latvus/domain/records/siteMarker.ts';
import { MARKER_ROLES } from '@latvus/domain/workOrders/markerRoles.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { FilterChips } from '../../components/FilterChips.tsx';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import {
  deleteExclusion,
  getDefaultBufferM,
  listAffectedActions,
  saveExclusion,
} from '../../store/markers/exclusionThunks.ts';
import { selectPlanRecords } from '../../store/planning/timberSelectors.ts';
import { describeGround } from './groundText.ts';

/** A smaller circle than 10 m would be under the least area of 0.01 ha. */
const BUFFER_WIDTHS_M: Record<SiteMarker['geometry']['type'], number[]> = {
  Point: [10, 15, 30, 50],
  LineString: [5, 10, 15, 20, 30],
  Polygon: [0, 5, 10, 15, 30],
  MultiPolygon: [0, 5, 10, 15, 30],
};

/** Leaves the marker and a strip around it out of the open actions that it reaches. */
export function ExclusionCard({ marker }: { marker: SiteMarker }): ReactElement | null {
  const { id, type, geometry } = marker;
  const dispatch = useAppDispatch();
  const units = useUnits();
  const records = useAppSelector((state) => selectPlanRecords(state, marker.propertyId));
  const widthsM = BUFFER_WIDTHS_M[geometry.type];
  const reachable = useMemo(
    () => listAffectedActions(records, createExclusion(marker, Math.max(...widthsM))),
    [records, marker, widthsM],
  );
  const savedWidthM = reachable.flatMap((action) => findExclusion(action, id)?.bufferM ?? []).at(0);
  const [widthM, setWidthM] = useState(savedWidthM ?? getDefaultBufferM(marker));
  const exclusion = useMemo(() => createExclusion(marker, widthM), [marker, widthM]);
  if (reachable.length === 0 || (MARKER_ROLES[type] === 'access' && savedWidthM === undefined)) return null;

  const affected = listAffectedActions({ ...records, actions: reachable }, exclusion);
  const labelKey =
    widthM === 0 ? 'area' : geometry.type !== 'LineString' ? 'around' : type === 'stream' ? 'stream' : 'line';
  return (
    <Card tone={savedWidthM === undefined ? 'amber' : 'green'} testID="exclusion">
      <AppText variant="label">{t('field:exclusion.width')}</AppText>
      <FilterChips
        isWrapped
        label={t('field:exclusion.width')}
        options={widthsM.map((value) => ({ value, label: units.formatQuantity(value, 'length') }))}
        value={widthM}
        onChange={setWidthM}
      />
      {affected.length === 0 ? (
        <AppText variant="secondary">{t('field:exclusion.reachesNone')}</AppText>
      ) : affected.every((action) => findExclusion(action, id)?.bufferM === widthM) ? (
        <AppButton
          label={t('field:exclusion.include')}
          variant="secondary"
          icon="undo"
          onPress={() => dispatch(deleteExclusion(affected, id))}
        />
      ) : (
        <AppButton
          label={t(`field:exclusion.leaveOut.${labelKey}`, { width: units.formatQuantity(widthM, 'length') })}
          onPress={() => dispatch(saveExclusion(affected, exclusion))}
        />
      )}
      {affected.map((action) => {
        const { title, amounts } = describeGround(action, records.compartments, units);
        return (
          <AppText key={action.id} variant="secondary">
            {`${title}\n`}
            <AppText variant="label">{amounts}</AppText>
          </AppText>
        );
      })}
    </Card>
  );
}
