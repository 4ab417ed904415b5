import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { findHarvestCandidates } from '../harvest/harvestCandidates.ts';
import { createAction, createCompartment } from '../proposals/test/planRecords.ts';
import { isScanNewer } from './meanHeight.ts';
import { createTimberLookup } from './standingTimber.ts';

const DATE = new Date('2028-06-01');

/** Records that the code of release 1.0.0 wrote, with the age, height, volume and availability that it gives on DATE. */
const CASES = readFileSync(new URL('test/values-1.0.0.jsonl', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

test.for(CASES)('data of 1.0.0 shows the same values after: $steps', (storedCase) => {
  const compartment = createCompartment(storedCase.compartment);
  const actions = storedCase.actions.map((fields) => createAction({ ...fields, compartmentIds: [compartment.id] }));
  const timber = createTimberLookup(actions, DATE)(compartment);
  const heightM = isScanNewer(timber) ? compartment.rasterHeightM : timber.meanHeightM;
  const availability = findHarvestCandidates([compartment], actions, DATE)[0]?.availability ?? null;
  expect([timber.ageYears, heightM, timber.volumeM3Ha, availability]).toEqual(storedCase.expected);
});
