import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';

export const PROJECT_DIRECTORY = join(import.meta.dirname, '..', '..');
export const BROWSER_BUILD_DIRECTORY = join(PROJECT_DIRECTORY, 'dev', 'dist');

export const resolveModulePath = createRequire(import.meta.url).resolve;

/** Starts the Expo CLI with no calls to Expo's services. Only its errors are shown. */
export function spawnExpo(cliArguments: string[], environment: Record<string, string> = {}): ChildProcess {
  return spawn(process.execPath, [resolveModulePath('expo/bin/cli'), ...cliArguments], {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      ...environment,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export async function runExpo(cliArguments: string[], environment?: Record<string, string>): Promise<void> {
  const [exitCode] = await once(spawnExpo(cliArguments, environment), 'exit');
  if (exitCode !== 0) throw new Error(`expo ${cliArguments.join(' ')} exited with code ${exitCode}`);
}

/** maplibre-gl loads its worker by URL, so the file must be served beside the bundle. */
export async function copyMapWorker(): Promise<void> {
  const fileName = 'maplibre-gl-worker.mjs';
  await copyFile(resolveModulePath(`maplibre-gl/dist/${fileName}`), join(PROJECT_DIRECTORY, 'dev', 'public', fileName));
}

export async function exportBrowserBuild(): Promise<void> {
  await copyMapWorker();
  await runExpo(['export', '--platform', 'web', '--output-dir', BROWSER_BUILD_DIRECTORY, 'dev']);
}
