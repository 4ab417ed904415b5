import { type ReactElement, useMemo, useState } from 'react';
import { z } from 'zod';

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
          <AppButton label={t('flights:export.share')} icon="export-variant" onPress={() => shareFile(files[0])} />
        )
      }
    >
      {errorMessage ? <InlineMessage tone="error" message={errorMessage} /> : null}
      <InlineMessage tone="warning" message={t('flights:export.heightWarning')} />
      <FieldFrame label={t('flights:export.controllerApp')}>
        <FilterChips
          isWrapped
          label={t('flights:export.controllerApp')}
          options={listOptions(WAYPOINT_FORMATS)}
          value={target.formatId}
          onChange={(formatId) => setTarget({ ...target, formatId })}
        />
      </FieldFrame>
      <Card tone="information">
        <AppText variant="heading">{t('flights:export.instructionsTitle')}</AppText>
        <AppText>{t(`flights:export.instructions.${target.formatId}`)}</AppText>
        {files.length > 1 && (
          <AppText>{t('flights:export.splitFlight', { format: format.label, fileCount: files.length })}</AppText>
        )}
      </Card>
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
            label={t('flights:export.sharePart', { part: file.partLabel })}
            variant={sharedFiles.includes(file) ? 'secondary' : 'primary'}
            icon={sharedFiles.includes(file) ? 'check' : 'export-variant'}
            onPress={() => shareFile(file)}
          />
        ))}
    </Screen>
  );
}
