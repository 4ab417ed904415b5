import { findLinkedCompartmentId } from '@latvus/domain/compartments/compartmentLink.ts';
import { containsPosition } from '@latvus/domain/geometry/containment.ts';
import { applySurvey, type PlotSurvey } from '@latvus/domain/plots/plotSurvey.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import { createRecord } from '@latvus/domain/records/createRecord.ts';
import { type SamplePlot, samplePlotSchema } from '@latvus/domain/records/samplePlot.ts';
import { type CompartmentLookup, getLayoutVersion, traceSuccession } from '@latvus/domain/timber/layoutHistory.ts';

import { findChangedFields } from '../../utils/forms/formChanges.ts';
import { reportFailure } from '../core/reportFailure.ts';
import { defineStoredValue, selectStoredValue, setStoredValue } from '../core/storedValues.ts';
import type { AppThunk, RootState } from '../core/storeTypes.ts';
import { selectPropertyRecords, selectRecord, selectRecordVersion } from '../records/recordSelectors.ts';
import { saveRecords } from '../records/recordThunks.ts';

const designSchema = samplePlotSchema.pick({ method: true, relascopeFactor: true, radiusM: true });
const lastDesign = defineStoredValue('lastPlotDesign', designSchema.parse({}), designSchema);

/** An unsaved plot, with the method, factor and radius of the previous one. */
export function createSamplePlot(
  state: RootState,
  fields: Pick<SamplePlot, 'id' | 'propertyId' | 'compartmentId' | 'observedAt'>,
): SamplePlot {
  return createRecord('samplePlot', {
    ...selectStoredValue(state, lastDesign),
    ...fields,
    strata: [],
    updatedAt: fields.observedAt,
  });
}

/** Differs from the plot's own compartmentId after a split or merge that was made without knowing of the plot. */
function selectPlotCompartmentId(state: RootState, { propertyId, compartmentId, geometry }: SamplePlot): string | null {
  const linked = selectRecord(state, 'compartment', compartmentId ?? '');
  if (linked && (!geometry || containsPosition(linked.geometry, geometry.coordinates))) return linked.id;
  const containingId =
    geometry && findLinkedCompartmentId(geometry, selectPropertyRecords(state, 'compartment', propertyId));
  if (containingId || linked || !compartmentId) return containingId ?? compartmentId;
  const getCompartment: CompartmentLookup = (id) => selectRecordVersion(state, 'compartment', id);
  const version = getLayoutVersion(getCompartment(compartmentId) ?? { layoutChanges: [] });
  return traceSuccession(compartmentId, version, getCompartment)?.successors[0].id ?? compartmentId;
}

/** Returns a new array on every call. */
export function selectCompartmentPlots(state: RootState, { id, propertyId }: Compartment): SamplePlot[] {
  return selectPropertyRecords(state, 'samplePlot', propertyId).filter(
    (plot) => selectPlotCompartmentId(state, plot) === id,
  );
}

export function saveSamplePlot(plot: SamplePlot, isNew: boolean): AppThunk {
  return async (dispatch, getState) => {
    const compartmentId = selectPlotCompartmentId(getState(), plot);
    await dispatch(saveRecords([{ entity: 'samplePlot', record: { ...plot, compartmentId } }]));
    if (isNew) await dispatch(reportFailure(setStoredValue(lastDesign, designSchema.parse(plot))));
  };
}

/** Resolves to the thunk that undoes it. That one leaves a measurement alone that has been replaced since. */
export function saveSurvey(compartment: Compartment, survey: PlotSurvey): AppThunk<Promise<AppThunk>> {
  return async (dispatch, getState, { clock }) => {
    const actions = selectPropertyRecords(getState(), 'action', compartment.propertyId);
    const measured = applySurvey(compartment, survey, actions, clock.now());
    await dispatch(saveRecords([{ entity: 'compartment', record: measured }]));
    return async () => {
      const current = selectRecord(getState(), 'compartment', compartment.id);
      if (current?.volumeEnteredAt !== measured.volumeEnteredAt) return;
      const changedFields = findChangedFields(measured, compartment) as (keyof Compartment)[];
      const previousValues = Object.fromEntries(changedFields.map((field) => [field, compartment[field]]));
      await dispatch(saveRecords([{ entity: 'compartment', record: { ...current, ...previousValues } }]));
    };
  };
}
