import { type ServerProcess, spawnServer } from '../../../../dev/server/spawnServer.ts';
import { startTestServer } from '../../../../dev/test/testServer.ts';
import { createLogger } from '../../platform/createLogger.ts';

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/** Starts production processes on one temporary database. `server` runs in this process, for seeding and checking. */
export async function startCluster({ apiCount = 2, workerCount = 0, workerTimeoutSeconds = 30 } = {}) {
  const server = await startTestServer({ logger: createLogger('silent') });
  const processes: ServerProcess[] = [];
  /** Process ids of the job runners, in the order in which they started. */
  const jobRunnerPids: number[] = [];

  async function spawnProcess(role: 'api' | 'worker', port?: number) {
    const serverProcess = await spawnServer({
      role,
      port,
      databaseUrl: server.databaseUrl,
      dataDirectory: server.context.settings.dataDirectory,
      environment: { WORKER_TIMEOUT_SECONDS: String(workerTimeoutSeconds) },
      handleLogLine(line) {
        if (role === 'worker' && line.includes('"msg":"started"')) jobRunnerPids.push(JSON.parse(line).pid);
      },
    });
    processes.push(serverProcess);
    return serverProcess;
  }

  const [apiProcesses] = await Promise.all([
    Promise.all(Array.from({ length: apiCount }, () => spawnProcess('api'))),
    Promise.all(Array.from({ length: workerCount }, () => spawnProcess('worker'))),
  ]);
  return {
    server,
    urls: apiProcesses.map(({ url }) => url),
    jobRunnerPids,
    /** Kills the first API process, and starts another on its port. */
    async restartApiProcess() {
      await apiProcesses[0].kill();
      apiProcesses[0] = await spawnProcess('api', Number(new URL(apiProcesses[0].url).port));
    },
    async stop() {
      await Promise.all(processes.map(({ stop }) => stop()));
      await server.stop();
    },
  };
}
