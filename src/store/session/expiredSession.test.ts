import { expect } from 'vitest';

import { createDamagePayload } from '../../../dev/test/recordPayloads.ts';
import { selectSessionStatus } from '../core/sessionSelectors.ts';
import { test } from '../test/teamFixture.ts';
import { refreshTeam } from './sessionLifecycle.ts';

test('after a refused refresh, work goes on offline and is sent at the next sign-in', async ({
  server,
  anna,
  property,
  device,
}) => {
  for (const pathPrefix of ['/team', '/auth/refresh'])
    server.faults.add({ type: 'refuse', status: 401 }, { pathPrefix, count: 1 });
  await expect(device.dispatch(refreshTeam())).rejects.toThrow('Your session has ended');
  expect(selectSessionStatus(device.state)).toBe('signedOut');

  device.setConnected(false);
  await device.restartApp();
  const damage = await device.saveRecord('damageRecord', createDamagePayload(property.id));
  expect([selectSessionStatus(device.state), device.status]).toMatchObject([
    'ready',
    { isOnline: false, pendingCount: 1 },
  ]);

  device.setConnected(true);
  await device.restartApp();
  expect(selectSessionStatus(device.state)).toBe('signedOut');
  await device.signIn(anna);
  await device.completeSync();
  expect(await anna.findRecord('damageRecord', damage.id)).toBeDefined();
});
