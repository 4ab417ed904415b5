import { exportBrowserBuild } from './expoCli.ts';

await exportBrowserBuild();
