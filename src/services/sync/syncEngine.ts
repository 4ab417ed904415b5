import { ApiError, hasStatus } from '../api/ApiError.ts';
import { isEpochError } from '../api/refusals.ts';
import { createRetryingTask, type RetryingTask, type TaskAttempt } from '../api/retryingTask.ts';
import { connectionChanged, syncStopped, type TaskName, taskStatusChanged } from './state/syncSlice.ts';
import { getCursor } from './cursor.ts';
import type { EngineContext, SyncEngine } from './engineTypes.ts';
import { createLiveFeed } from './liveFeed.ts';
import { pullAhead, pullChanges } from './pullChanges.ts';
import { pushChanges } from './pushChanges.ts';
import { findUploadStep } from './uploadPhotos.ts';

// Advances the cursor past what the socket delivered, renews the token in time, and serves networks that block sockets.
const POLL_INTERVAL_MS = 60_000;

/** Runs push, pull and photo upload as independent tasks, so that a failure of one does not delay the others. */
export function startSyncEngine(context: EngineContext): SyncEngine {
  const { account, services, runtime, dispatch } = context;
  let isStopped = false;
  let isConnected = false;
  let isPullNeeded = true;
  let isTeamStale = true;
  let cancelPoll: (() => void) | undefined;

  function createTask(
    name: TaskName,
    hasWork: () => boolean,
    runStep: (attempt: TaskAttempt) => Promise<void>,
  ): RetryingTask {
    return createRetryingTask({
      runtime,
      canRun: () => isConnected && hasWork(),
      onStatusChange: (status) => isStopped || dispatch(taskStatusChanged({ name, status })),
      async runStep(attempt) {
        try {
          await runStep(attempt);
        } catch (error) {
          if (hasStatus(error, 403)) await context.refreshTeam(attempt.signal);
          if (!(error instanceof ApiError) && !attempt.signal.aborted) services.crashReporter.recordError(error);
          throw error;
        }
      },
    });
  }

  const hasPendingGroups = (): boolean => account.getData().queueIndex.totalCounts.pending > 0;

  const pushTask = createTask('push', hasPendingGroups, async (attempt) => {
    const databaseEpoch = getCursor(account)?.databaseEpoch;
    try {
      await account.enqueuePush(() => pushChanges(context, attempt));
    } catch (error) {
      if (!isEpochError(error)) throw error;
      await requestPull();
      if (getCursor(account)?.databaseEpoch === databaseEpoch) throw error;
    }
    void uploadTask.requestRun();
    if (!liveFeed.isSubscribed() && !hasPendingGroups()) void requestPull();
  });

  const uploadTask = createTask(
    'upload',
    () => !hasPendingGroups() && findUploadStep(context) !== undefined,
    async (attempt) => findUploadStep(context)?.(attempt),
  );

  const pullTask = createTask(
    'pull',
    () => isPullNeeded,
    async ({ signal }) => {
      const endCatchUp = liveFeed.beginCatchUp();
      const needsTeam = isTeamStale || !liveFeed.isSubscribed();
      // Cleared before the requests, so that a trigger that fires during them causes another run.
      isPullNeeded = isTeamStale = false;
      let isComplete = false;
      try {
        if ((await pullChanges(context, signal)).hasMore) return;
        endCatchUp();
        requestSend();
        if (needsTeam) await context.refreshTeam(signal);
        isComplete = true;
      } finally {
        isPullNeeded ||= !isComplete;
        isTeamStale ||= needsTeam && !isComplete;
      }
    },
  );

  function requestPull(): Promise<void> {
    isPullNeeded = true;
    return pullTask.resumeRun();
  }

  function requestSend(): void {
    void pushTask.requestRun();
    void uploadTask.requestRun();
  }

  function recheckMembership(): void {
    isTeamStale = true;
    void requestPull();
  }

  async function resumeTasks(): Promise<void> {
    await Promise.all([pushTask.resumeRun(), uploadTask.resumeRun(), requestPull()]);
    // Waits for the runs that the tasks have requested of each other.
    for (const task of [pushTask, uploadTask, pullTask]) await task.requestRun();
  }

  const liveFeed = createLiveFeed(context, {
    onConnect() {
      isTeamStale = true;
      void resumeTasks();
    },
    onDisconnect: recheckMembership,
    onTeamChange: recheckMembership,
    // Queued photos wait while their mission is deleted or being processed.
    onRecordChange: () => void uploadTask.requestRun(),
  });

  function suspendTasks(): void {
    isConnected = false;
    for (const task of [pushTask, uploadTask, pullTask]) task.interruptRun();
    liveFeed.closeConnection();
  }

  async function setConnection(hasNetwork: boolean): Promise<void> {
    if (isStopped) return;
    dispatch(connectionChanged(hasNetwork));
    if (!hasNetwork) return suspendTasks();
    isConnected = true;
    liveFeed.openConnection();
    await resumeTasks();
  }

  // The state is queried, because a suspended app misses network events.
  async function syncImmediately(): Promise<void> {
    await setConnection(await services.network.isConnected().catch(() => true));
  }

  function schedulePoll(): void {
    cancelPoll = runtime.startTimer(POLL_INTERVAL_MS, () => {
      schedulePoll();
      void (isConnected ? requestPull() : syncImmediately());
    });
  }

  const removeNetworkListener = services.network.addListener((hasNetwork) => {
    // Android repeats the event whenever the signal strength changes.
    if (!hasNetwork || !isConnected) void setConnection(hasNetwork);
  });
  const removeForegroundListener = services.appLifecycle.addForegroundListener(() => void syncImmediately());
  schedulePoll();
  void syncImmediately();

  return {
    requestSend,
    syncImmediately,
    pullProperty: (propertyId) => pullAhead(context, propertyId),
    announceEditing: liveFeed.announceEditing,
    stop() {
      isStopped = true;
      removeNetworkListener();
      removeForegroundListener();
      cancelPoll?.();
      suspendTasks();
      dispatch(syncStopped());
    },
  };
}
