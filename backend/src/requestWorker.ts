import { convertError } from './middleware/errorHandling.ts';
import { createLogger } from './platform/createLogger.ts';
import type { HttpError } from './platform/HttpError.ts';
import type { Settings } from './platform/settings.ts';
import { connectPostgresContext } from './postgresContext.ts';
import { createRequestTaskRunner, type RequestTaskRunner } from './services/requests/requestTasks.ts';
import type { ServerContext } from './services/serverContext.ts';

/** An error loses its class and its fields between threads. */
export type TaskOutcome = { body: Uint8Array } | { errorParameters: ConstructorParameters<typeof HttpError> };

let context: ServerContext;

export function configureThread(settings: Settings): void {
  const logger = createLogger(settings.logLevel).child({ role: 'request' });
  context = connectPostgresContext({ ...settings, databasePoolSize: 1 }, logger);
}

export async function runRequestTask(task: Parameters<RequestTaskRunner>): Promise<TaskOutcome> {
  try {
    return { body: await createRequestTaskRunner(context)(...task) };
  } catch (error) {
    const { status, code, detail, message } = convertError(error);
    if (status >= 500) context.logger.error({ err: error, taskName: task[0] }, 'request task failed');
    return { errorParameters: [status, code, detail ?? message] };
  }
}
