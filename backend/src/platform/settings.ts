import { resolve } from 'node:path';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const SECRET_MESSAGE = `must be at least ${MIN_SECRET_LENGTH} random characters, such as the output of "openssl rand -hex 32"`;

function createCountSchema(defaultValue: number): z.ZodType<number> {
  return z.coerce
    .number('must be a number')
    .int('must be an integer')
    .positive('must be positive')
    .default(defaultValue);
}

const environmentSchema = z.object({
  DATABASE_URL: z.string('must be set to the address of a PostgreSQL database'),
  JWT_SECRET: z.string(SECRET_MESSAGE).min(MIN_SECRET_LENGTH, SECRET_MESSAGE),
  DATA_DIRECTORY: z.string().default('.data/server'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z.string().default('loopback'),
  SIGNUP: z.enum(['open', 'invited'], 'must be open or invited').default('open'),
  TEAM_QUOTA_GB: z.coerce.number('must be a number').positive('must be positive').default(50),
  TOKEN_LIFETIME_SECONDS: createCountSchema(3600),
  DATABASE_POOL_SIZE: createCountSchema(10),
  DATABASE_TIMEOUT_SECONDS: createCountSchema(30),
  WORKER_CONCURRENCY: createCountSchema(3),
  WORKER_TIMEOUT_SECONDS: createCountSchema(30),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export interface ServerSettings {
  jwtSecret: string;
  /** Absolute path, shared by all API and worker processes. */
  dataDirectory: string;
  /** When false, only an address with an open invitation can sign up. */
  isSignupOpen: boolean;
  teamQuotaGibibytes: number;
  tokenLifetimeSeconds: number;
  /** Express's `trust proxy` value: a hop count, or comma-separated addresses and subnets. */
  trustProxy: number | string;
}

export interface Settings extends ServerSettings {
  databaseUrl: string;
  databasePoolSize: number;
  databaseTimeoutSeconds: number;
  host: string;
  port: number;
  workerConcurrency: number;
  /** The jobs of a worker whose last heartbeat is older than this are released to other workers. */
  workerTimeoutSeconds: number;
  logLevel: string;
}

/** Throws an Error that names every missing or invalid variable. An empty variable counts as unset. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, text]) => text)),
  );
  if (!result.success) {
    throw new Error(result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n'));
  }
  const variables = result.data;
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    databaseTimeoutSeconds: variables.DATABASE_TIMEOUT_SECONDS,
    jwtSecret: variables.JWT_SECRET,
    dataDirectory: resolve(variables.DATA_DIRECTORY),
    host: variables.HOST,
    port: variables.PORT,
    trustProxy: /^\d+$/.test(variables.TRUST_PROXY) ? Number(variables.TRUST_PROXY) : variables.TRUST_PROXY,
    isSignupOpen: variables.SIGNUP === 'open',
    teamQuotaGibibytes: variables.TEAM_QUOTA_GB,
    tokenLifetimeSeconds: variables.TOKEN_LIFETIME_SECONDS,
    workerConcurrency: variables.WORKER_CONCURRENCY,
    workerTimeoutSeconds: variables.WORKER_TIMEOUT_SECONDS,
    logLevel: variables.LOG_LEVEL,
  };
}
