import { filterOpenSuggestions } from '@latvus/domain/damage/suggestionReview.ts';

import { createWorkerPool } from '../../platform/threads/createWorkerPool.ts';
import type * as CanopyTasks from '../../processing/canopy/canopyWorker.ts';
import { type CanopyLoss, getDay } from '../../processing/canopy/findCanopyLoss.ts';
import { createSuggestion, reconcileSuggestions } from '../../processing/canopy/reconcileSuggestions.ts';
import { enqueueCanopyUpdate, type PropertyKey } from '../layers/canopyJob.ts';
import { findReplacedScan } from '../layers/replacedScans.ts';
import type { ServerContext } from '../serverContext.ts';
import { updateServerFields } from '../serverWrites.ts';
import { runTeamTransaction } from '../teamTransaction.ts';
import { type CanopyInputs, createHeightSource, loadCanopyInputs } from './canopyInputs.ts';
import { type CanopyRun, updateFlightCanopies } from './flightCanopies.ts';

const TIMEOUT_MS = 30 * 60_000;

async function compareSources(run: CanopyRun, inputs: CanopyInputs): Promise<CanopyLoss> {
  const { context, teamId, runTask } = run;
  const { searchAreas, cuttings, openSuggestions } = inputs;
  const canopies = await updateFlightCanopies(run, inputs);
  const sources = [...inputs.scans, ...canopies.filter((layer) => layer !== null)]
    .map((layer) => createHeightSource(context, teamId, layer))
    .flatMap((source) => [source, findReplacedScan(source.directory) ?? []].flat())
    .sort((first, second) => second.acquiredAt.localeCompare(first.acquiredAt));
  const isRegistered = !canopies.includes(null);
  if (sources.at(0)?.acquiredAt === sources.at(-1)?.acquiredAt || searchAreas.length === 0)
    return { patches: [], isRegistered };
  const unreviewedDays = openSuggestions.map(({ laterAt }) => getDay(laterAt));
  const exclusions = [...inputs.exclusions, ...(await runTask('listCutAreas', cuttings))];
  const loss = await runTask('findCanopyLoss', { sources, searchAreas, exclusions, unreviewedDays });
  return { ...loss, isRegistered: isRegistered && loss.isRegistered };
}

async function updateSuggestions(run: CanopyRun, propertyId: string, inputs: CanopyInputs): Promise<void> {
  const { context, teamId, runTask } = run;
  const { patches, isRegistered } = await compareSources(run, inputs);
  await runTeamTransaction(context, teamId, async (transaction) => {
    const { records } = transaction.repositories;
    const suggestions = {
      previous: inputs.openSuggestions,
      current: filterOpenSuggestions(
        await records.listByEntity(teamId, 'damageSuggestion', { propertyId }),
        await records.listByEntity(teamId, 'damageRecord', { propertyId }),
      ),
      found: patches.map((patch) => createSuggestion(patch, propertyId, transaction.now)),
    };
    // Without patches no geometry is compared, and the thread may not have been started.
    const versions =
      patches.length > 0 ? await runTask('reconcileSuggestions', suggestions) : reconcileSuggestions(suggestions);
    await transaction.saveRecords(versions.map((record) => ({ entity: 'damageSuggestion', record })));
    await updateServerFields(transaction, 'property', [propertyId], () => ({
      canopyInputHash: inputs.inputHash,
      hasUnregisteredHeights: !isRegistered,
    }));
  });
}

/** Brings a property's flight canopies and damage suggestions up to date. */
export async function updateCanopy(
  context: ServerContext,
  { teamId, propertyId }: PropertyKey,
  signal: AbortSignal,
): Promise<void> {
  const property = await context.repositories.records.findById(teamId, 'property', propertyId);
  if (!property || property.deleted) return;
  const inputs = await loadCanopyInputs(context, teamId, property);
  if (inputs.inputHash === (property.canopyInputHash ?? null) && (inputs.inputHash || inputs.canopies.length === 0))
    return;

  const pool = createWorkerPool<typeof CanopyTasks>(
    new URL('../../processing/canopy/canopyWorker.ts', import.meta.url),
    1,
  );
  const timeoutSignal = AbortSignal.timeout(TIMEOUT_MS);
  const runTask: CanopyRun['runTask'] = (name, input) =>
    pool.runTask(name, input, AbortSignal.any([signal, timeoutSignal]));
  await updateSuggestions({ context, teamId, runTask }, propertyId, inputs).finally(pool.destroy);
  // A push schedules a comparison only once canopyInputHash is set, so one during the first comparison has not.
  if (!property.canopyInputHash && (await loadCanopyInputs(context, teamId, property)).inputHash !== inputs.inputHash)
    await enqueueCanopyUpdate(context.jobQueue, { teamId, propertyId });
}
