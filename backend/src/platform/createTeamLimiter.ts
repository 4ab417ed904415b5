import pLimit, { type LimitFunction } from 'p-limit';

interface TeamLimiter {
  runTask: <Result>(teamId: string, task: () => Promise<Result>, size?: number) => Promise<Result>;
  /** The team's running and waiting tasks. */
  countTasks: (teamId: string) => number;
  sumTaskSizes: (teamId: string) => number;
}

/**
 * Shares `totalConcurrency` between teams. Only `teamConcurrency` tasks of a team run or wait in the common queue, so
 * teams take turns however many tasks each has.
 */
export function createTeamLimiter(teamConcurrency: number, totalConcurrency: number): TeamLimiter {
  const limitTotal = pLimit(totalConcurrency);
  const queuesByTeamId = new Map<string, { limitTeam: LimitFunction; taskCount: number; totalSize: number }>();
  return {
    async runTask(teamId, task, size = 0) {
      const queue = queuesByTeamId.get(teamId) ?? { limitTeam: pLimit(teamConcurrency), taskCount: 0, totalSize: 0 };
      queuesByTeamId.set(teamId, queue);
      queue.taskCount++;
      queue.totalSize += size;
      try {
        return await queue.limitTeam(() => limitTotal(task));
      } finally {
        queue.totalSize -= size;
        if (--queue.taskCount === 0) queuesByTeamId.delete(teamId);
      }
    },
    countTasks: (teamId) => queuesByTeamId.get(teamId)?.taskCount ?? 0,
    sumTaskSizes: (teamId) => queuesByTeamId.get(teamId)?.totalSize ?? 0,
  };
}
