import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

// The headless shell comes first because it starts no browser interface for each context.
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath(): string {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const path =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => join(directory, name))).find(existsSync);
  if (!path) throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
  return path;
}

export const LAUNCH_OPTIONS: LaunchOptions = { executablePath: findChromiumPath() };

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  reducedMotion: 'reduce',
} satisfies BrowserContextOptions;
