import type { ReactElement } from 'react';

import type { FlightPlan } from '@latvus/domain/flights/planFlight.ts';
import { WAYPOINT_FORMATS, type WaypointFormatId } from '@latvus/domain/flights/waypointFiles/createWaypointFiles.ts';
import { planTimedShot } from '@latvus/domain/flights/waypointFiles/djiFlyKmz.ts';

import { AppText } from '../../../components/AppText.tsx';
import { Card } from '../../../components/Card.tsx';
import { InlineMessage } from '../../../components/InlineMessage.tsx';
import { formatFlightTime } from '../../../components/missions/missionLabels.ts';
import { useUnits } from '../../../hooks/useUnits.ts';
import { t } from '../../../i18n/i18n.ts';

function DjiFlySteps({ plan }: { plan: FlightPlan }): ReactElement {
  const { formatQuantity } = useUnits();
  const { periodS, speedMPerS } = planTimedShot(plan);
  const speed = formatQuantity(speedMPerS, 'length');
  return (
    <>
      <InlineMessage tone="warning" message={t('flights:djiFly.notFlown')} />
      <AppText>{t('flights:djiFly.placeholder')}</AppText>
      <AppText>{t('flights:djiFly.locate')}</AppText>
      <AppText>{t('flights:djiFly.replace')}</AppText>
      <AppText>{t('flights:djiFly.timer', { periodS })}</AppText>
      <AppText variant="secondary">
        {t('flights:djiFly.speed', { speed, duration: formatFlightTime(plan.lengthM / speedMPerS) })}
      </AppText>
    </>
  );
}

interface LoadingInstructionsProps {
  formatId: WaypointFormatId;
  plan: FlightPlan;
  fileCount: number;
}

export function LoadingInstructions({ formatId, plan, fileCount }: LoadingInstructionsProps): ReactElement {
  return (
    <Card tone="information">
      <AppText variant="heading">{t('flights:export.instructionsTitle')}</AppText>
      {formatId === 'djiFly' ? (
        <DjiFlySteps plan={plan} />
      ) : (
        <AppText>{t(`flights:export.instructions.${formatId}`)}</AppText>
      )}
      {fileCount > 1 && (
        <AppText>{t('flights:export.splitFlight', { format: WAYPOINT_FORMATS[formatId].label, fileCount })}</AppText>
      )}
    </Card>
  );
}
