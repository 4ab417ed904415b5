import { expect, it } from 'vitest';

import { parseSettings } from './settings.ts';

const REQUIRED_VARIABLES = { DATABASE_URL: 'postgres://localhost/latvus', JWT_SECRET: 's'.repeat(32) };

it('names every missing, empty or invalid variable', () => {
  expect(() => parseSettings({ JWT_SECRET: '', PORT: 'http' })).toThrow(/^DATABASE_URL: .*\nJWT_SECRET: .*\nPORT: /);
});

it('refuses a short JWT_SECRET', () => {
  expect(() => parseSettings({ ...REQUIRED_VARIABLES, JWT_SECRET: '...' })).toThrow('at least 32');
});

it('reads TRUST_PROXY as a hop count or as addresses', () => {
  expect(parseSettings({ ...REQUIRED_VARIABLES, TRUST_PROXY: '2' }).trustProxy).toBe(2);
  expect(parseSettings({ ...REQUIRED_VARIABLES, TRUST_PROXY: '10.0.0.0/8' }).trustProxy).toBe('10.0.0.0/8');
});
