import { expect, onTestFinished, test } from 'vitest';

import { pullChanges } from '../../../dev/test/pullChanges.ts';
import { startTestServer } from '../../../dev/test/testServer.ts';
import { createStatistics, runSimulation } from '../../store/test/simulation/runSimulation.ts';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 200);
const POSTGRES_RUN_COUNT = 10;

async function runSeeds(runCount, options) {
  const statistics = createStatistics();
  for (let seed = FIRST_SEED; seed < FIRST_SEED + runCount; seed++)
    await runSimulation(seed, { ...options, statistics });
  return statistics;
}

test(
  `three devices converge and lose no value and no land in ${RUN_COUNT} runs`,
  { timeout: 0 },
  async ({ annotate }) => {
    const statistics = await runSeeds(RUN_COUNT);
    await annotate(JSON.stringify(statistics));
    // Each kind of fault and outcome has occurred, or the runs would prove nothing.
    for (const count of Object.values(statistics)) expect(count).toBeGreaterThanOrEqual(Math.floor(RUN_COUNT / 2));
  },
);

test('the same holds on PostgreSQL', async () => {
  const server = await startTestServer({ storage: 'postgres' });
  onTestFinished(() => server.stop());
  const statistics = await runSeeds(POSTGRES_RUN_COUNT, { createContext: (clock) => ({ ...server.context, clock }) });
  expect(statistics.overwritten).toBeGreaterThan(0);
});

test('a seed reproduces its run', async () => {
  expect(await runSeeds(3)).toEqual(await runSeeds(3));
});

test('the simulation fails when the cursor is updatedAt', async () => {
  async function pullByUpdatedAt(context, member, since = '') {
    const page = await pullChanges(context, member, undefined);
    const records = page.records.filter(({ record }) => record.updatedAt > since);
    return { ...page, records, nextSince: [since, ...records.map(({ record }) => record.updatedAt)].sort().at(-1) };
  }
  await expect(runSeeds(20, { pullPage: pullByUpdatedAt })).rejects.toThrow('A device diverged from the server');
});

test('the simulation fails when the server stores no notices', async () => {
  const plantBug = ({ context }) => (context.repositories.notices.upsert = async () => undefined);
  await expect(runSeeds(20, { plantBug })).rejects.toThrow('A value was lost');
});

test('the simulation fails when a pull leaves out the notices', async () => {
  const pullPage = async (...parameters) => ({ ...(await pullChanges(...parameters)), overwriteNotices: [] });
  await expect(runSeeds(20, { pullPage })).rejects.toThrow('A notice was not delivered');
});

test('the simulation fails when the changes of a group are decided one by one', async () => {
  function plantBug(server) {
    const applyPush = server.applyPush.bind(server);
    server.applyPush = (member, body) =>
      applyPush(member, { ...body, changes: body.changes.map((change) => ({ ...change, groupId: null })) });
  }
  await expect(runSeeds(20, { plantBug })).rejects.toThrow('Land was lost or counted twice');
});

test('the simulation fails when a restored server claims to have every commit', async () => {
  const plantBug = ({ context }) => (context.repositories.histories.hasCommit = async () => true);
  await expect(runSeeds(20, { plantBug })).rejects.toThrow(/A value was lost|A device diverged/);
});
