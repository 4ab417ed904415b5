import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { fileURLToPath } from 'node:url';

import { DEVELOPMENT_JWT_SECRET } from './developmentSettings.ts';

const REPOSITORY_ROOT = fileURLToPath(new URL('../..', import.meta.url));
const PINO_WARNING_LEVEL = 40;

export interface SpawnOptions {
  databaseUrl: string;
  dataDirectory: string;
  role?: 'all' | 'api' | 'worker';
  port?: number;
  /** The checkout whose server runs. */
  projectDirectory?: string;
  environment?: Record<string, string | undefined>;
  /** Receives every log line. By default, warnings and errors are printed. */
  handleLogLine?: (line: string) => void;
}

interface LogEntry {
  level: number;
  pid: number;
  msg: string;
  url: string;
}

export interface ServerProcess {
  /** Empty for the worker role. */
  url: string;
  pid: number;
  /** Sends SIGTERM and resolves with the exit code. */
  stop: () => Promise<number | null>;
  /** Sends SIGKILL, also to the process that runs the jobs. */
  kill: () => Promise<number | null>;
}

/** Starts the production entry point on loopback, and resolves when it serves. It exits with the calling process. */
export async function spawnServer(options: SpawnOptions): Promise<ServerProcess> {
  const { databaseUrl, dataDirectory, role = 'all', port = 0, environment, handleLogLine } = options;
  const child = spawn(process.execPath, ['--import', 'tsx', 'backend/src/main.ts', role], {
    cwd: options.projectDirectory ?? REPOSITORY_ROOT,
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: '5',
      DATA_DIRECTORY: dataDirectory,
      JWT_SECRET: DEVELOPMENT_JWT_SECRET,
      HOST: '127.0.0.1',
      PORT: String(port),
      ...environment,
      LOG_LEVEL: 'info',
    },
  });
  const exitCode = once(child, 'exit').then(([code]) => code as number | null);
  let workerPid: number | undefined;

  const url = await new Promise<string>((resolve, reject) => {
    exitCode.then(
      (code) => reject(new Error(`server with role=${role} exited with code ${code} while starting`)),
      reject,
    );
    createInterface(child.stdout as Readable).on('line', (line) => {
      const entry: Partial<LogEntry> = line.startsWith('{"level"') ? JSON.parse(line) : {};
      if (entry.msg === 'started' && (entry.url || role === 'worker')) resolve(entry.url ?? '');
      if (entry.msg === 'started' && !entry.url) workerPid = entry.pid;
      if (entry.msg?.startsWith('worker process exited')) workerPid = undefined;
      if (handleLogLine) handleLogLine(line);
      else if ((entry.level ?? PINO_WARNING_LEVEL) >= PINO_WARNING_LEVEL) console.error(line);
    });
  });

  function sendSignal(signal: NodeJS.Signals): Promise<number | null> {
    const isDelivered = child.kill(signal);
    if (isDelivered && signal === 'SIGKILL' && workerPid) process.kill(workerPid, signal);
    return exitCode;
  }

  return { url, pid: child.pid as number, stop: () => sendSignal('SIGTERM'), kill: () => sendSignal('SIGKILL') };
}
