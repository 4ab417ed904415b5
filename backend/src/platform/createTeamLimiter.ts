import pLimit, { type LimitFunction } from 'p-limit';

interface TeamLimiter {
  runTask: <Result>(teamId: string, task: () => Promise<Result>) => Promise<Result>;
  /** The team's running and waiting tasks. */
  countTasks: (teamId: string) => number;
}

/**
 * Shares `totalConcurrency` between teams. Only `teamConcurrency` tasks of a team run or wait in the common queue, so
 * teams take turns however many tasks each has.
 */
export function createTeamLimiter(teamConcurrency: number, totalConcurrency: number): TeamLimiter {
  const limitTotal = pLimit(totalConcurrency);
  const queuesByTeamId = new Map<string, { limitTeam: LimitFunction; taskCount: number }>();
  return {
    async runTask(teamId, task) {
      const queue = queuesByTeamId.get(teamId) ?? { limitTeam: pLimit(teamConcurrency), taskCount: 0 };
      queuesByTeamId.set(teamId, queue);
      queue.taskCount++;
      try {
        return await queue.limitTeam(() => limitTotal(task));
      } finally {
        if (--queue.taskCount === 0) queuesByTeamId.delete(teamId);
      }
    },
    countTasks: (teamId) => queuesByTeamId.get(teamId)?.taskCount ?? 0,
  };
}
