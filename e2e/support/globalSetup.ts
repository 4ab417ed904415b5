import { serveBrowserBuild } from './browserBuild.ts';

/** Serves the output of `npm run build:browser`, unless E2E_APP_URL names one that is already served. */
export default async function setUpBrowserBuild() {
  if (process.env.E2E_APP_URL) return undefined;
  const { url, stop } = await serveBrowserBuild();
  process.env.E2E_APP_URL = url;
  return stop;
}
