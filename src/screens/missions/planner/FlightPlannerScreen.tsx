import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { createRecord } from '@latvus/domain/records/createRecord.ts';
import { DEFAULT_FLIGHT_SETTINGS } from '@latvus/domain/records/flightMission.ts';

import { AppButton } from '../../../components/AppButton.tsx';
import { ButtonRow } from '../../../components/ButtonRow.tsx';
import { EditingHint } from '../../../components/EditingHint.tsx';
import { DeletionNotice } from '../../../components/forms/DeletionNotice.tsx';
import { DraftNotice } from '../../../components/forms/DraftNotice.tsx';
import { FieldRow } from '../../../components/forms/FieldRow.tsx';
import { NumberField, TextField } from '../../../components/forms/TextField.tsx';
import { InlineMessage } from '../../../components/InlineMessage.tsx';
import { MissingRecord } from '../../../components/MissingRecord.tsx';
import { Screen } from '../../../components/Screen.tsx';
import { useOpenMap } from '../../../hooks/useAppNavigation.ts';
import { useDraftForm } from '../../../hooks/forms/useDraftForm.ts';
import { useClock } from '../../../hooks/useClock.ts';
import { useEditingHint } from '../../../hooks/useEditingHint.ts';
import { useServices } from '../../../hooks/useServices.ts';
import { useUnits } from '../../../hooks/useUnits.ts';
import { type ScreenProps, type StackParams } from '../../../navigation/types.ts';
import { deleteDraft, selectEditedRecord } from '../../../store/records/drafts.ts';
import { selectRecord } from '../../../store/records/recordSelectors.ts';
import { useAppDispatch, useAppSelector } from '../../../store/core/hooks.ts';
import { saveFlightPlan } from '../../../store/missions/missionThunks.ts';
import { formatDate } from '../../../utils/formatDate.ts';
import { FlightStatistics } from './FlightStatistics.tsx';
import { createFlightFormSchema, type FlightFields, formatFlightForm } from './flightForm.ts';
import { FlightPreview } from './FlightPreview.tsx';
import { useFlightPlan } from './useFlightPlan.ts';
import { t } from '../../../i18n/i18n.ts';
import { useDraftKey } from '../../../hooks/forms/useDraftKey.ts';

function getDraftInputs({ missionId, propertyId, area }: StackParams['FlightPlanner']): unknown {
  return missionId ?? [propertyId, area.coordinates];
}

export function FlightPlannerScreen({ route, navigation }: ScreenProps<'FlightPlanner'>): ReactElement {
  const { propertyId, area, missionId, sourceMissionId, sketchDraftKey } = route.params;
  const dispatch = useAppDispatch();
  const openMap = useOpenMap();
  const clock = useClock();
  const { createId } = useServices();
  const { unitSystem, getUnitLabel } = useUnits();
  const draftKey = useDraftKey('flight', route.params, getDraftInputs);
  const mission = useAppSelector((state) => selectEditedRecord(state, 'flightMission', missionId ?? '', draftKey));
  const sourceMission = useAppSelector((state) => selectRecord(state, 'flightMission', sourceMissionId ?? ''));
  const [defaultFields] = useState(() => ({
    ...(sourceMission ?? DEFAULT_FLIGHT_SETTINGS),
    name: t('flights:planner.defaultName', { date: formatDate(clock.now().getTime()) }),
  }));
  const schema = useMemo(() => createFlightFormSchema(unitSystem), [unitSystem]);
  const { form, draft, applyChanges } = useDraftForm({
    schema,
    recordValues: formatFlightForm(mission ?? defaultFields, unitSystem),
    changeId: mission?.changeId,
    quantityByField: { altitudeM: 'length' },
    draftKey,
    draftTitle: t('flights:plan.title'),
  });
  useEditingHint('flightMission', missionId ?? null);
  const formValues = useDeferredValue(useWatch({ control: form.control }));
  const { value: plan, errorMessage } = useFlightPlan(area, schema.safeParse(formValues).data);
  const settingProps = { control: form.control, onChangeText: () => void form.trigger() };

  async function saveFlight(fields: FlightFields, isExportNext: boolean): Promise<void> {
    const record = mission
      ? applyChanges(mission, fields)
      : createRecord('flightMission', {
          ...fields,
          id: createId(),
          propertyId,
          area,
          takeOffPoint: sourceMission?.takeOffPoint,
          followsTerrain: sourceMission?.followsTerrain,
          updatedAt: clock.now().toISOString(),
        });
    await dispatch(saveFlightPlan(record));
    await draft.clearDraft();
    if (sketchDraftKey) await dispatch(deleteDraft(sketchDraftKey));
    if (!mission) openMap({ propertyId, mode: 'planFlight', recordId: record.id });
    navigation.navigate('Mission', { propertyId, missionId: record.id }, { pop: mission !== undefined });
    if (isExportNext) navigation.navigate('FlightExport', { propertyId, missionId: record.id });
  }

  if (missionId && !mission) return <MissingRecord entity="flightMission" />;
  return (
    <Screen
      footer={
        <ButtonRow>
          <AppButton
            label={t('common:save')}
            variant="secondary"
            onPress={form.handleSubmit((fields) => saveFlight(fields, false))}
          />
          <AppButton
            label={t('flights:planner.saveAndExport')}
            icon="export-variant"
            onPress={form.handleSubmit((fields) => saveFlight(fields, true))}
          />
        </ButtonRow>
      }
    >
      {mission?.deleted && <DeletionNotice />}
      <DraftNotice draft={draft} />
      {mission && <EditingHint recordId={mission.id} />}
      <FlightPreview area={area} path={plan?.path} />
      <NumberField
        {...settingProps}
        name="altitudeM"
        label={t('records:fields.altitude')}
        unit={getUnitLabel('length')}
        hint={t(
          (mission ?? sourceMission)?.followsTerrain ? 'flights:terrain.overGround' : 'flights:planner.altitudeHint',
        )}
      />
      <FieldRow>
        <NumberField
          {...settingProps}
          name="frontOverlapPct"
          label={t('records:fields.frontOverlap')}
          unit="%"
          inputMode="numeric"
        />
        <NumberField
          {...settingProps}
          name="sideOverlapPct"
          label={t('records:fields.sideOverlap')}
          unit="%"
          inputMode="numeric"
        />
      </FieldRow>
      {errorMessage ? <InlineMessage tone="error" message={errorMessage} /> : null}
      {plan && <FlightStatistics propertyId={propertyId} area={area} plan={plan} />}
      <TextField control={form.control} name="name" label={t('common:name')} />
    </Screen>
  );
}
