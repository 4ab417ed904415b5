import { type ReactElement, useMemo, useState } from 'react';
import { z } from 'zod';

import {
  createWaypointFiles,
  WAYPOINT_FORMATS,
  type WaypointFile,
  type WaypointTarget,
} from '@latvus/domain/flights/waypointFiles/createWaypointFiles.ts';
import { DJI_AIRCRAFT } from '@latvus/domain/flights/waypointFiles/djiAircraft.ts';
import { getRouteKey } from '@latvus/domain/records/flightMission.ts';

import { AppButton } from '../../../components/AppButton.tsx';
import { type ChipOption, FilterChips } from '../../../components/FilterChips.tsx';
import { FieldFrame } from '../../../components/forms/FieldFrame.tsx';
import { InlineMessage } from '../../../components/InlineMessage.tsx';
import { Screen } from '../../../components/Screen.tsx';
import { useAppNavigation } from '../../../hooks/useAppNavigation.ts';
import { useFeedback } from '../../../hooks/useFeedback.ts';
import { useStoredValue } from '../../../hooks/useStoredValue.ts';
import { useAppDispatch } from '../../../store/core/hooks.ts';
import { shareWaypointFile } from '../../../store/missions/missionThunks.ts';
import { defineStoredValue } from '../../../store/core/storedValues.ts';
import type { MissionProps } from '../../../components/missions/createMissionScreen.tsx';
import { useFlightPlan } from '../planner/useFlightPlan.ts';
import { LoadingInstructions } from './LoadingInstructions.tsx';
import { TerrainSection } from './TerrainSection.tsx';
import { useRouteHazards } from './useRouteHazards.ts';
import { useTerrainFlight } from './useTerrainFlight.ts';
import { t } from '../../../i18n/i18n.ts';

const waypointTargetPreference = defineStoredValue<WaypointTarget>(
  'waypointTarget',
  {
    formatId: 'djiPilot',
    aircraftId: 'mavic3E',
  },
  z.object({ formatId: z.enum(Object.keys(WAYPOINT_FORMATS)), aircraftId: z.enum(Object.keys(DJI_AIRCRAFT)) }),
);

function listOptions<Id extends string>(itemsById: Record<Id, { label: string }>): ChipOption<Id>[] {
  return (Object.keys(itemsById) as Id[]).map((value) => ({ value, label: itemsById[value].label }));
}

export function FlightExportScreen({ mission }: MissionProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { requestConfirmation } = useFeedback();
  const [target, setTarget] = useStoredValue(waypointTargetPreference);
  const [sharedFileKeys, setSharedFileKeys] = useState<string[]>([]);
  const { value: plan, errorMessage } = useFlightPlan(mission.area, mission);
  const terrain = useTerrainFlight(mission, plan, WAYPOINT_FORMATS[target.formatId].limits);
  const terrainFlight = terrain?.value ?? undefined;
  const hazardMessages = Object.values(useRouteHazards(terrainFlight, mission.followsTerrain));
  const isLevel = !mission.followsTerrain || mission.takeOffPoint === null;
  // Without a terrain flight, a level route is shared only if none is expected: it must never replace a following one.
  const canShare = terrainFlight !== undefined || (isLevel && (!terrain || !mission.takeOffPoint || !!terrain.error));
  const files = useMemo(
    () => (plan && canShare ? createWaypointFiles(plan, target, terrainFlight) : []),
    [plan, target, canShare, terrainFlight],
  );
  const exportKey = JSON.stringify(target) + getRouteKey(mission);
  const isShared = ({ partLabel }: WaypointFile): boolean => sharedFileKeys.includes(partLabel + exportKey);

  /** The share button stays in view when the hazards have scrolled out of it. */
  async function confirmHazards(): Promise<boolean> {
    if (hazardMessages.length === 0 || files.some(isShared)) return true;
    return requestConfirmation({
      title: t('flights:terrain.hazardTitle'),
      message: hazardMessages.join('\n\n'),
      confirmLabel: t('flights:terrain.shareAnyway'),
      isDestructive: true,
    });
  }

  async function shareFile(file: WaypointFile): Promise<void> {
    if (!(await confirmHazards())) return;
    await dispatch(shareWaypointFile(mission, file));
    if (files.length === 1) navigation.goBack();
    else setSharedFileKeys((previousKeys) => [...previousKeys, file.partLabel + exportKey]);
  }

  return (
    <Screen
      footer={
        files.length === 1 && (
          <AppButton label={t('flights:export.share')} icon="export-variant" onPress={() => shareFile(files[0])} />
        )
      }
    >
      {errorMessage ? <InlineMessage tone="error" message={errorMessage} /> : null}
      <FieldFrame label={t('flights:export.controllerApp')}>
        <FilterChips
          isWrapped
          label={t('flights:export.controllerApp')}
          options={listOptions(WAYPOINT_FORMATS)}
          value={target.formatId}
          onChange={(formatId) => setTarget({ ...target, formatId })}
        />
      </FieldFrame>
      {terrain && <TerrainSection mission={mission} terrain={terrain} />}
      {isLevel && !terrainFlight && <InlineMessage tone="warning" message={t('flights:export.heightWarning')} />}
      {plan && <LoadingInstructions formatId={target.formatId} plan={plan} fileCount={files.length} />}
      {target.formatId === 'djiPilot' && (
        <FieldFrame label={t('flights:export.aircraft')}>
          <FilterChips
            isWrapped
            label={t('flights:export.aircraft')}
            options={listOptions(DJI_AIRCRAFT)}
            value={target.aircraftId}
            onChange={(aircraftId) => setTarget({ ...target, aircraftId })}
          />
        </FieldFrame>
      )}
      {files.length > 1 &&
        files.map((file) => (
          <AppButton
            key={file.partLabel}
            label={t(isShared(file) ? 'flights:export.sharedPart' : 'flights:export.sharePart', {
              part: file.partLabel,
            })}
            variant={isShared(file) ? 'secondary' : 'primary'}
            icon={isShared(file) ? 'check' : 'export-variant'}
            onPress={() => shareFile(file)}
          />
        ))}
    </Screen>
  );
}
