import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { DEMO_PROPERTIES } from './demoProperties.ts';
import { DEMO_LAYERS } from './layers/demoLayers.ts';
import { waitUntilReady } from './seed/seedClient.ts';
import { authenticateLogin, createSeedContext, type SeedContext } from './seed/seedContext.ts';
import { seedDamage } from './seed/seedDamage.ts';
import { seedLayer } from './seed/seedLayer.ts';
import { generateFlightPhotos, SAMPLE_FLIGHT, seedMissions } from './seed/seedMissions.ts';
import { seedPlan } from './seed/seedPlan.ts';
import { seedPriceList } from './seed/seedPriceList.ts';
import { seedProperty } from './seed/seedProperty.ts';
import { TEST_LOGINS, type TestLogin } from './testLogins.ts';

interface SeedOptions {
  /** A backend whose worker is running. */
  apiUrl: string;
  /** Keeps the generated files and the seeding state between runs. */
  outputDirectory: string;
}

const PROPOSAL_STATUSES = ['draft', 'sent', 'accepted'] as const;

/** Returns the state paths of the jobs that it started. */
async function seedContent(context: SeedContext, outputDirectory: string): Promise<string[]> {
  await seedPriceList(context);
  for (const [index, demoProperty] of DEMO_PROPERTIES.entries()) {
    const compartments = await seedProperty(context, demoProperty);
    await seedPlan(context, compartments, PROPOSAL_STATUSES[index]);
    if (index % 2 === 0) await seedDamage(context, compartments);
  }
  const statePaths = [await seedMissions(context, context.createId(DEMO_PROPERTIES[0].name), outputDirectory)];
  for (const layer of DEMO_LAYERS) statePaths.push(await seedLayer(context, layer, outputDirectory));
  return statePaths;
}

/**
 * Creates the demo team and its forest through the public API. An interrupted run is continued, and after a complete
 * one nothing is written again, so users' edits and deletions stay. `photoDirectory` holds 25 photos to import.
 */
export async function seedDemoForest({
  apiUrl,
  outputDirectory,
}: SeedOptions): Promise<{ logins: TestLogin[]; photoDirectory: string }> {
  await mkdir(outputDirectory, { recursive: true });
  const session = await authenticateLogin(apiUrl, TEST_LOGINS[0]);
  const completionMarkerPath = join(outputDirectory, `${session?.user.id}.seeded`);
  if (session && !existsSync(completionMarkerPath)) {
    const context = await createSeedContext(apiUrl, session);
    const statePaths = await seedContent(context, outputDirectory);
    // Rendering the sample photos now overlaps with the server's jobs.
    await generateFlightPhotos(SAMPLE_FLIGHT, outputDirectory);
    for (const path of statePaths) await waitUntilReady(context.admin, path);
    await writeFile(completionMarkerPath, '');
  }
  return { logins: TEST_LOGINS, photoDirectory: await generateFlightPhotos(SAMPLE_FLIGHT, outputDirectory) };
}
