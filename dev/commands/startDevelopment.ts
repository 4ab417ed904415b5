import { join, resolve } from 'node:path';

import { seedDemoForest } from '../demoForest/seedDemoForest.ts';
import { startBrowserBuild } from './browserBuildServer.ts';
import { startBackend } from './developmentBackend.ts';
import { PROJECT_DIRECTORY } from './expoCli.ts';

const backend = await startBackend({
  isFake: process.argv.includes('--fake'),
  port: Number(process.env.PORT || 3000),
  dataDirectory: resolve(PROJECT_DIRECTORY, process.env.DATA_DIRECTORY || '.data/server'),
});
for (const signal of ['SIGINT', 'SIGTERM'])
  process.once(signal, () => void backend.stop().finally(() => process.exit()));

console.log('Bundling the app and preparing the demo forest. The first start takes a minute or two.');
const [appUrl, { logins, photoDirectory }] = await Promise.all([
  startBrowserBuild(Number(process.env.APP_PORT || 8081), backend.url),
  seedDemoForest({ apiUrl: backend.url, outputDirectory: join(PROJECT_DIRECTORY, '.data', 'demo') }),
]);

console.log(`
Latvus is running. Use a phone-sized browser window; Ctrl+C stops it.

  App           ${appUrl}
  API           ${backend.url}
${logins.map(({ email, password }) => `  Test login    ${email} / ${password}`).join('\n')}
  Drone photos  ${photoDirectory}
`);
