import { existsSync } from 'node:fs';

if (existsSync('.env')) process.loadEnvFile();

/** Tests and benchmarks create their own databases on the same PostgreSQL server. */
export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/latvus_dev';

export const DEVELOPMENT_JWT_SECRET = process.env.JWT_SECRET || 'latvus-development-secret-not-for-production';
