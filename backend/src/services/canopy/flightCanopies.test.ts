import { expect, onTestFinished, test } from 'vitest';

import { createTeamAdmin } from '../../../../dev/test/apiClient.ts';
import { createTestDirectory } from '../../../../dev/test/scratchDirectories.ts';
import { startTestServer } from '../../../../dev/test/testServer.ts';
import { flyAfterStorm, scoreFeatures } from './test/stormTrial.ts';

test(
  'a flight over terrain gives tree heights and canopy loss, until it is deleted',
  { timeout: 400_000 },
  async () => {
    const server = await startTestServer({ hasWorker: true });
    onTestFinished(() => server.stop());
    const admin = await createTeamAdmin(server.url);
    const { propertyId, compartmentId, mission, windthrows } = await flyAfterStorm(admin, createTestDirectory(), {
      center: [-20, 40],
      widthPx: 720,
    });
    async function readResults() {
      await server.waitForJobs();
      const { features } = await admin.requestBody('GET', `/properties/${propertyId}/canopy-loss`);
      const layers = (await admin.pullAll()).records.filter(
        ({ record }) => record.kind === 'flightHeight' && !record.deleted,
      );
      return { features, layers, compartment: await admin.findRecord('compartment', compartmentId) };
    }

    const { features, layers, compartment } = await readResults();
    const { foundPct, falseAreaPct } = scoreFeatures(features, windthrows);
    expect(foundPct).toBe(100);
    expect(falseAreaPct).toBeLessThan(15);
    expect(layers).toHaveLength(1);
    expect(compartment.flightHeight.heightM).toBeLessThan(compartment.rasterHeightM);
    expect(compartment.flightHeight.heightM).toBeGreaterThan(0.75 * compartment.rasterHeightM);

    await admin.save('flightMission', { ...(await mission.getRecord()), deleted: true });
    expect(await readResults()).toMatchObject({ features: [], layers: [], compartment: { flightHeight: null } });
  },
);
