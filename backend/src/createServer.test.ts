import { describe } from 'vitest';

import { defineAuthContract } from './test/contract/authContract.ts';
import { defineCleanUpContract } from './test/contract/cleanUpContract.ts';
import { defineConflictContract } from './test/contract/conflictContract.ts';
import { setUpContractFixture } from './test/contract/contractFixture.ts';
import { defineDerivedFieldContract } from './test/contract/derivedFieldContract.ts';
import { defineIsolationContract } from './test/contract/isolationContract.ts';
import { defineLiveContract } from './test/contract/liveContract.ts';
import { defineMalformedRequestContract } from './test/contract/malformedRequestContract.ts';
import { defineMediaContract } from './test/contract/mediaContract.ts';
import { definePullContract } from './test/contract/pullContract.ts';
import { definePushContract } from './test/contract/pushContract.ts';
import { defineRecordRuleContract } from './test/contract/recordRuleContract.ts';
import { defineSizeLimitContract } from './test/contract/sizeLimitContract.ts';
import { defineTeamContract } from './test/contract/teamContract.ts';

describe.each(['postgres', 'memory'] as const)('API on %s storage', (storage) => {
  const fixture = setUpContractFixture(storage);
  describe('accounts', () => defineAuthContract(fixture));
  describe('teams', () => defineTeamContract(fixture));
  describe('push', () => definePushContract(fixture));
  describe('record rules', () => defineRecordRuleContract(fixture));
  describe('derived fields', () => defineDerivedFieldContract(fixture));
  describe('conflicts', () => defineConflictContract(fixture));
  describe('pull', () => definePullContract(fixture));
  describe('size limits', () => defineSizeLimitContract(fixture));
  describe('live feed', () => defineLiveContract(fixture));
  describe('media', () => defineMediaContract(fixture));
  describe('team isolation', () => defineIsolationContract(fixture));
  describe('malformed requests', () => defineMalformedRequestContract(fixture));
  describe('clean-up', () => defineCleanUpContract(fixture));
});
