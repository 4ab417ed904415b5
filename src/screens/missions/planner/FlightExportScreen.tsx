import { type ReactElement, useMemo, useState } from 'react';

import {
  createWaypointFiles,
  WAYPOINT_FORMATS,
  type WaypointFile,
  type WaypointTarget,
} from '@latvus/domain/flights/waypointFiles/createWaypointFiles.ts';
import { DJI_AIRCRAFT } from '@latvus/domain/flights/waypointFiles/djiAircraft.ts';

import { AppButton } from '../../../components/AppButton.tsx';
import { AppText } from '../../../components/AppText.tsx';
import { Card } from '../../../components/Card.tsx';
import { type ChipOption, FilterChips } from '../../../components/FilterChips.tsx';
import { FieldFrame } from '../../../components/forms/FieldFrame.tsx';
import { InlineMessage } from '../../../components/InlineMessage.tsx';
import { Screen } from '../../../components/Screen.tsx';
import { useAppNavigation } from '../../../hooks/useAppNavigation.ts';
import { useStoredValue } from '../../../hooks/useStoredValue.ts';
import { useAppDispatch } from '../../../store/core/hooks.ts';
import { shareWaypointFile } from '../../../store/missions/missionThunks.ts';
import { defineStoredValue } from '../../../store/core/storedValues.ts';
import type { MissionProps } from '../../../components/missions/createMissionScreen.tsx';
import { useFlightPlan } from './useFlightPlan.ts';

const waypointTargetPreference = defineStoredValue<WaypointTarget>('waypointTarget', {
  formatId: 'djiPilot',
  aircraftId: 'mavic3E',
});

function listOptions<Id extends string>(itemsById: Record<Id, { label: string }>): ChipOption<Id>[] {
  return (Object.keys(itemsById) as Id[]).map((value) => ({ value, label: itemsById[value].label }));
}

export function FlightExportScreen({ mission }: MissionProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [target, setTarget] = useStoredValue(waypointTargetPreference);
  const [sharedFiles, setSharedFiles] = useState<WaypointFile[]>([]);
  const { value: plan, errorMessage } = useFlightPlan(mission.area, mission);
  const files = useMemo(() => (plan ? createWaypointFiles(plan, target) : []), [plan, target]);
  const format = WAYPOINT_FORMATS[target.formatId];

  async function shareFile(file: WaypointFile): Promise<void> {
    await dispatch(shareWaypointFile(mission, file));
    if (files.length === 1) navigation.goBack();
    else setSharedFiles((previousFiles) => [...previousFiles, file]);
  }

  return (
    <Screen
      footer={
        files.length === 1 && (
          <AppButton label="Share waypoint file" icon="export-variant" onPress={() => shareFile(files[0])} />
        )
      }
    >
      {errorMessage ? <InlineMessage tone="error" message={errorMessage} /> : null}
      <InlineMessage
        tone="warning"
        message="The drone keeps its height above the take-off point. Take off from high ground, and check the route and the return height before you fly."
      />
      <FieldFrame label="Controller app">
        <FilterChips
          isWrapped
          label="Controller app"
          options={listOptions(WAYPOINT_FORMATS)}
          value={target.formatId}
          onChange={(formatId) => setTarget({ ...target, formatId })}
        />
      </FieldFrame>
      <Card tone="information">
        <AppText variant="heading">How to load it</AppText>
        <AppText>{format.loadingInstructions}</AppText>
        {files.length > 1 && (
          <AppText>{`This flight is too long for one ${format.label} mission. Fly its ${files.length} files in order.`}</AppText>
        )}
      </Card>
      {target.formatId === 'djiPilot' && (
        <FieldFrame label="Aircraft">
          <FilterChips
            isWrapped
            label="Aircraft"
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
            label={`Share file ${file.partLabel}`}
            variant={sharedFiles.includes(file) ? 'secondary' : 'primary'}
            icon={sharedFiles.includes(file) ? 'check' : 'export-variant'}
            onPress={() => shareFile(file)}
          />
        ))}
    </Screen>
  );
}
