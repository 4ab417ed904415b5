import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Jest runs the *.test.tsx files and the native adapters' tests, which need the React Native runtime.
    include: ['{domain,backend,src,dev}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'src/services/native/**'],
    // Each worker opens database pools, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(4, availableParallelism()),
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
