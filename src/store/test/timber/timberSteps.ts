import { findUnaffectedCompartments } from '@latvus/domain/actions/followUps.ts';
import { splitCompartment } from '@latvus/domain/compartments/splitCompartment.ts';
import { calculateBounds, doBoundsIntersect } from '@latvus/domain/geometry/bounds.ts';
import { createBoundsPolygon } from '@latvus/domain/geometry/test/createBoundsPolygon.ts';
import { findCuttingWarnings } from '@latvus/domain/proposals/cuttingWarnings.ts';
import { isActionOpen } from '@latvus/domain/records/actionStatus.ts';
import { createRecord } from '@latvus/domain/records/createRecord.ts';
import { getStandingCompartment } from '@latvus/domain/timber/composition.ts';
import { recordMeasurement } from '@latvus/domain/timber/recordMeasurement.ts';
import { pickActionScope } from '@latvus/domain/timber/actionGround.ts';

import { createDamagePayload, createRectangle } from '../../../../dev/test/recordPayloads.ts';
import {
  saveMergedCompartment,
  saveNewCompartment,
  selectRelinkableRecords,
} from '../../compartments/boundaryThunks.ts';
import { deleteCompartment, saveCompartmentAttributes } from '../../compartments/compartmentThunks.ts';
import { selectDamageRecords } from '../../damage/damageSelectors.ts';
import { saveDamageRecord } from '../../damage/damageThunks.ts';
import { resolveSalvageAction } from '../../damage/salvageActions.ts';
import { createPrefilledAction, saveActions } from '../../planning/actionThunks.ts';
import { splitOffFelledParts } from '../../planning/completionThunks.ts';
import { selectProposals, selectUnreservedActions } from '../../planning/planSelectors.ts';
import { advanceProposal, createProposal } from '../../planning/proposalThunks.ts';
import { selectTimberLookup } from '../../planning/timberSelectors.ts';
import { selectRecord } from '../../records/recordSelectors.ts';
import { saveRecords } from '../../records/recordThunks.ts';
import { assertValues, readTotals, readValues } from './timberTotals.ts';

/** What a user does on `device`. Each step checks the invariants that concern it, and returns false if it cannot run. */
export function createSteps({ scheduler, propertyId }, device) {
  const { dispatch, getState } = device.store;
  const now = new Date(scheduler.timeMs);
  const records = selectRelinkableRecords(getState(), propertyId);
  const { compartments, actions } = records;
  const compartment = scheduler.drawItem(compartments);
  const [west, south, east, north] = calculateBounds(compartment.geometry);
  const neighbour = scheduler.drawItem(
    compartments.filter(
      (other) =>
        other !== compartment && doBoundsIntersect(calculateBounds(other.geometry), [west, south, east, north]),
    ),
  );
  const drawBetween = (low: number, high: number) => low + ((high - low) * (2 + scheduler.drawInteger(7))) / 10;
  const initialValues = readValues(device, propertyId);
  const initialTotals = readTotals(device, propertyId);
  const assertTotalsKept = () => assertValues(1, readTotals(device, propertyId), initialTotals);
  const getAction = ({ id }) => selectRecord(getState(), 'action', id);
  const setStatus = (action, status: string) => dispatch(saveActions([{ ...getAction(action), status }]));
  const prefillAction = (fields: object) =>
    createPrefilledAction(getState(), {
      id: scheduler.createId(),
      propertyId,
      compartmentIds: [compartment.id],
      ...fields,
    });
  const drawCutting = (type = scheduler.drawItem(['thinning', 'thinning', 'finalFelling'])) =>
    prefillAction({
      type,
      ...scheduler.drawItem([
        {},
        { compartmentIds: [compartment.id, ...(neighbour ? [neighbour.id] : [])] },
        { area: createBoundsPolygon([west, south, drawBetween(west, east), drawBetween(south, north)]) },
        {
          exclusions: [
            {
              markerId: scheduler.createId(),
              markerType: 'stream',
              bufferM: 15,
              geometry: createBoundsPolygon([west, south, east, drawBetween(south, north)]),
            },
          ],
        },
      ]),
    });

  return {
    draw: () => dispatch(saveNewCompartment(propertyId, createRectangle(200 + scheduler.drawInteger(2 ** 13)))),
    async split() {
      const [longitude, latitude] = [drawBetween(west, east), drawBetween(south, north)];
      const line = scheduler.drawItem([
        [south - 1e-4, north + 1e-4].map((end) => [longitude, end]),
        [west - 1e-4, east + 1e-4].map((end) => [end, latitude]),
      ]);
      await dispatch(saveRecords(splitCompartment(compartment, line, records, scheduler.createId, now)));
      assertTotalsKept();
    },
    async merge() {
      if (!neighbour) return false;
      await dispatch(saveMergedCompartment([compartment, neighbour]));
      assertTotalsKept();
    },
    async splitOff() {
      const felling = scheduler.drawItem(actions.filter(({ type, area }) => type === 'finalFelling' && area));
      if (!felling) return false;
      await dispatch(splitOffFelledParts(felling));
      assertTotalsKept();
    },
    async delete() {
      if (compartments.length < 4) return false;
      await dispatch(await dispatch(deleteCompartment(compartment)));
      assertValues(2, readValues(device, propertyId), initialValues);
      await dispatch(deleteCompartment(selectRecord(getState(), 'compartment', compartment.id)));
    },
    async measure() {
      const standing = getStandingCompartment(selectTimberLookup(getState(), propertyId)(compartment));
      const [field, value] = [
        scheduler.drawItem(['volumeM3Ha', 'ageYears', 'meanHeightM']),
        20 + scheduler.drawInteger(100),
      ];
      await dispatch(saveCompartmentAttributes(compartment, { ...standing, [field]: value }));
      const values = readValues(device, propertyId);
      assertValues(2, values, { ...initialValues, timber: values.timber, [`${field} of ${compartment.id}`]: value });
    },
    import() {
      const values = { volumeM3Ha: 100 + scheduler.drawInteger(300), growthM3Ha: scheduler.drawInteger(9) };
      const measuredAt = scheduler.drawItem([null, '2024-07-31', `${now.getFullYear() + 1}-01-01`]);
      const record = recordMeasurement(compartment, values, { source: 'file', now, measuredAt, actions });
      return dispatch(saveRecords([{ entity: 'compartment', record }]));
    },
    async damage() {
      const geometry = scheduler.drawItem([
        compartment.geometry,
        createBoundsPolygon([drawBetween(west, east), drawBetween(south, north), east + 5e-4, north + 3e-4]),
      ]);
      const saveDamage = () => {
        const fields = { id: scheduler.createId(), geometry, damagedVolumeM3: 30, observedAt: now.toISOString() };
        return dispatch(saveDamageRecord(createRecord('damageRecord', createDamagePayload(propertyId, fields)), true));
      };
      await saveDamage();
      const { damage } = readTotals(device, propertyId);
      await saveDamage();
      assertValues(3, readTotals(device, propertyId), { ...initialTotals, damage });
    },
    async salvage() {
      const damageIds = selectDamageRecords(getState(), propertyId).map(({ id }) => id);
      const resolveAction = () => resolveSalvageAction(getState(), { id: scheduler.createId(), propertyId, damageIds });
      if (damageIds.length === 0) return false;
      await dispatch(saveActions([resolveAction()]));
      assertValues(2, { isSaved: Number(getAction(resolveAction()) !== undefined) }, { isSaved: 1 });
      assertTotalsKept();
    },
    async plan() {
      const cutting = drawCutting();
      const { compartmentIds } = cutting;
      const getRemainderM3 = () => prefillAction({ type: 'finalFelling', compartmentIds }).volumeM3;
      const expected = { remainder: getRemainderM3() - cutting.volumeM3 };
      await dispatch(saveActions([cutting]));
      // Other open cuttings are divided among their compartments again.
      if (
        actions.some((other) => isActionOpen(other) && other.compartmentIds.some((id) => compartmentIds.includes(id)))
      )
        return;
      assertValues(3, { remainder: getRemainderM3() }, expected, 1.5 * compartmentIds.length);
    },
    async overCut() {
      const { volumeM3, volumeM3Ha } = selectTimberLookup(getState(), propertyId)(compartment);
      if (volumeM3Ha === null) return false;
      const cuttings = ['thinning', 'finalFelling'].map((type) =>
        prefillAction({ type, volumeM3: Math.ceil(volumeM3 / 2) + 2 }),
      );
      await dispatch(saveActions(cuttings));
      for (const { id } of cuttings) {
        const warnings = findCuttingWarnings([id], selectRelinkableRecords(getState(), propertyId), now);
        assertValues(4, { warned: Number(warnings.some(({ code }) => code === 'overCut')) }, { warned: 1 });
      }
      for (const cutting of cuttings) await setStatus(cutting, 'cancelled');
    },
    async send() {
      const action = scheduler.drawItem(selectUnreservedActions(getState(), propertyId));
      if (!action) return false;
      const proposal = await dispatch(createProposal([action]));
      await dispatch(advanceProposal(proposal.id, 'sent'));
    },
    async accept() {
      const proposal = selectProposals(getState(), propertyId).find(({ status }) => status === 'sent');
      if (!proposal) return false;
      await dispatch(advanceProposal(proposal.id, 'accepted'));
    },
    async recordThinning() {
      const thinning = drawCutting('thinning');
      await dispatch(saveActions([{ ...thinning, status: 'done' }]));
      assertValues(3, readTotals(device, propertyId), { timber: initialTotals.timber - thinning.volumeM3 });
    },
    recordFelling: () => dispatch(saveActions([{ ...drawCutting('finalFelling'), status: 'done' }])),
    async complete() {
      const action = scheduler.drawItem(actions.filter(isActionOpen));
      if (!action) return false;
      await setStatus(action, 'done');
      const doneValues = readValues(device, propertyId);
      for (const status of ['done', 'planned', 'done']) {
        await setStatus(action, status === 'done' ? status : action.status);
        assertValues(2, readValues(device, propertyId), status === 'done' ? doneValues : initialValues);
      }
      if (action.type !== 'finalFelling' || findUnaffectedCompartments(getAction(action), compartments).length > 0)
        return;
      assertValues(
        3,
        { remainder: prefillAction({ type: action.type, ...pickActionScope(action) }).volumeM3 },
        { remainder: 0 },
      );
    },
    async undo() {
      const action = scheduler.drawItem(actions.filter(({ status }) => status === 'done'));
      if (!action) return false;
      await setStatus(action, 'planned');
    },
  };
}
