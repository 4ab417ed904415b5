import type { ReactElement } from 'react';

import type { TerrainFlight } from '@latvus/domain/flights/terrain/planTerrainFlight.ts';

import { AppButton } from '../../../components/AppButton.tsx';
import { AppText } from '../../../components/AppText.tsx';
import { Card } from '../../../components/Card.tsx';
import { FigureGrid, FigureTile } from '../../../components/FigureTile.tsx';
import { InlineMessage } from '../../../components/InlineMessage.tsx';
import type { MissionProps } from '../../../components/missions/createMissionScreen.tsx';
import { SwitchRow } from '../../../components/SwitchRow.tsx';
import { useAppNavigation } from '../../../hooks/useAppNavigation.ts';
import type { AsyncValue } from '../../../hooks/useAsyncValue.ts';
import { useUnits } from '../../../hooks/useUnits.ts';
import { t } from '../../../i18n/i18n.ts';
import { useAppDispatch } from '../../../store/core/hooks.ts';
import { reportFailure } from '../../../store/core/reportFailure.ts';
import { saveFlightPlan } from '../../../store/missions/missionThunks.ts';
import { ProfileChart } from './ProfileChart.tsx';
import { useRouteHazards } from './useRouteHazards.ts';

function TerrainFigures({ mission, flight }: MissionProps & { flight: TerrainFlight }): ReactElement {
  const { minClearanceM, maxHeightAboveGroundM } = flight.profile;
  const { formatQuantity } = useUnits();
  const { tooLow, ...warnings } = useRouteHazards(flight, mission.followsTerrain);
  return (
    <>
      {tooLow ? <InlineMessage tone="error" message={tooLow} /> : null}
      <FigureGrid>
        <FigureTile
          caption={t('flights:terrain.clearance')}
          value={formatQuantity(Math.floor(minClearanceM), 'length')}
          detail={t('flights:terrain.overTreetops')}
          tone={tooLow ? 'error' : 'green'}
        />
        <FigureTile
          caption={t('flights:terrain.maxHeight')}
          value={formatQuantity(Math.ceil(maxHeightAboveGroundM), 'length')}
          detail={t('flights:terrain.overGround')}
          tone={warnings.tooHigh ? 'warning' : 'green'}
        />
      </FigureGrid>
      {Object.values(warnings).map((message) => (
        <InlineMessage key={message} tone="warning" message={message} />
      ))}
      <InlineMessage
        tone="warning"
        message={t('flights:terrain.takeOffWarning', { height: formatQuantity(flight.returnHeightM, 'length') })}
      />
    </>
  );
}

export function TerrainSection({
  mission,
  terrain: { value: flight, error, reloadValue },
}: MissionProps & { terrain: AsyncValue<TerrainFlight | null> }): ReactElement {
  const { id: missionId, propertyId, takeOffPoint } = mission;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return (
    <>
      <Card tone="green">
        <AppText variant="heading">{t('flights:terrain.title')}</AppText>
        {takeOffPoint && (
          <SwitchRow
            label={t('flights:terrain.follow')}
            hint={t('flights:terrain.followHint')}
            value={mission.followsTerrain}
            onChange={(followsTerrain) => void dispatch(reportFailure(saveFlightPlan({ ...mission, followsTerrain })))}
          />
        )}
        {flight ? (
          <ProfileChart profile={flight.profile} />
        ) : error ? (
          <>
            <InlineMessage tone="error" message={error.message} />
            <AppButton label={t('common:tryAgain')} variant="text" onPress={reloadValue} />
          </>
        ) : (
          <AppText variant="secondary">{t(takeOffPoint ? 'flights:terrain.loading' : 'flights:terrain.hint')}</AppText>
        )}
        <AppButton
          label={t(takeOffPoint ? 'flights:takeOff.move' : 'flights:takeOff.set')}
          icon="map-marker-up"
          variant="secondary"
          onPress={() => navigation.navigate('TakeOffPoint', { propertyId, missionId })}
        />
      </Card>
      {flight && <TerrainFigures mission={mission} flight={flight} />}
    </>
  );
}
