import type { Position } from 'geojson';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { calculateBounds } from '@latvus/domain/geometry/bounds.ts';

import { MapResultCard } from '../../../components/map/controls/MapResultCard.tsx';
import { MapToolbar } from '../../../components/map/controls/MapToolbar.tsx';
import { ToolButton } from '../../../components/map/controls/ToolButton.tsx';
import { PositionLayer } from '../../../components/map/layers/PositionLayer.tsx';
import { RasterLayers } from '../../../components/map/layers/RasterLayers.tsx';
import { MapCanvas } from '../../../components/map/MapCanvas.tsx';
import { Crosshair } from '../../../components/map/sketch/Crosshair.tsx';
import { MessageSlot } from '../../../components/MessageSlot.tsx';
import type { MissionProps } from '../../../components/missions/createMissionScreen.tsx';
import { useMap, useMapPress } from '../../../hooks/map/useMap.ts';
import { useAppNavigation } from '../../../hooks/useAppNavigation.ts';
import { usePosition } from '../../../hooks/usePosition.ts';
import { t } from '../../../i18n/i18n.ts';
import { useAppDispatch } from '../../../store/core/hooks.ts';
import { saveFlightPlan } from '../../../store/missions/missionThunks.ts';
import { colors } from '../../../theme/theme.ts';
import { FlightAreaLayer } from '../area/FlightAreaLayer.tsx';
import { FlightPathLayer } from '../area/FlightPathLayer.tsx';
import { useFlightPlan } from '../planner/useFlightPlan.ts';

// Leaves room for a take-off point outside the area.
const PADDING = { top: 64, right: 64, bottom: 160, left: 64 };

function TakeOffTools({ mission }: MissionProps): ReactElement {
  const map = useMap();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { fix } = usePosition();
  useMapPress((center) => map.moveCamera({ center, zoom: map.viewport.getValue().zoom }));

  async function savePoint(coordinates: Position): Promise<void> {
    await dispatch(saveFlightPlan({ ...mission, takeOffPoint: { type: 'Point', coordinates } }));
    navigation.goBack();
  }

  return (
    <>
      <Crosshair />
      <MapResultCard title={t('flights:takeOff.question')} message={t('flights:takeOff.hint')} tone="information" />
      <MapToolbar>
        <ToolButton
          icon="crosshairs-gps"
          label={t('damage:tools.atPosition')}
          isDisabled={!fix}
          onPress={() => fix && savePoint(fix.position)}
        />
        <ToolButton
          isPrimary
          icon="plus"
          label={t('damage:tools.atCrosshair')}
          onPress={() => savePoint(map.viewport.getValue().center)}
        />
      </MapToolbar>
    </>
  );
}

export function TakeOffScreen({ mission }: MissionProps): ReactElement {
  const { propertyId, area, takeOffPoint } = mission;
  const path = useFlightPlan(area, mission).value?.path;
  return (
    <SafeAreaView edges={['bottom']} style={styles.screen}>
      <MapCanvas initialView={calculateBounds(area)} padding={PADDING}>
        <RasterLayers propertyId={propertyId} />
        <FlightAreaLayer area={area} />
        {path && <FlightPathLayer path={path} takeOffPoint={takeOffPoint} />}
        <PositionLayer />
        <TakeOffTools mission={mission} />
      </MapCanvas>
      <MessageSlot />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.card } });
