import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';

import { createExclusion } from '@latvus/domain/actions/exclusions.ts';
import { createRectangle, parsePath } from '@latvus/domain/geometry/test/shapes.ts';

import { createActionPayload, createCompartmentPayload } from '../../../dev/test/recordPayloads.ts';
import { restoreLostValues } from '../records/noticeThunks.ts';
import { selectNoticeGroups } from '../records/syncSelectors.ts';
import { editConcurrently, saveFields, SYNC_ORDERS, syncInOrder } from '../test/offlineEdits.ts';
import { test as teamTest } from '../test/teamFixture.ts';
import { deleteExclusion, saveActionArea, saveExclusion } from './exclusionThunks.ts';

/** Its 15 m buffer covers 30% of the compartment, and of each half of it. */
const STREAM = {
  id: randomUUID(),
  type: 'stream',
  geometry: { type: 'LineString', coordinates: parsePath('-50,50 150,50') },
};

const test = teamTest.extend({
  action: async ({ anna, property }, provide) => {
    const geometry = createRectangle(0, 0, 100, 100);
    const { id } = await anna.save('compartment', createCompartmentPayload(property.id, { number: '9', geometry }));
    const assortments = ['sawlog', 'pulpwood'].map((grade) => ({
      species: 'pine',
      grade,
      volumeM3: 100,
      pricePerM3: 50,
    }));
    const payload = createActionPayload(property.id, { compartmentIds: [id], assortments, cost: 100 });
    await provide(await anna.save('action', payload));
  },
});

const getAction = (device, { id }) => device.getRecord('action', id);
const excludeStream = (device, action) =>
  device.dispatch(saveExclusion([getAction(device, action)], createExclusion(STREAM, 15)));
const drawWestHalf = (device, action) =>
  device.dispatch(saveActionArea(getAction(device, action), createRectangle(0, 0, 50, 100)));

describe.for(SYNC_ORDERS)('when the %s edit syncs first', (order) => {
  test('a later price keeps the exclusion and its volume', async ({ server, action, device, benDevice }) => {
    await editConcurrently(
      { server, device, benDevice },
      order,
      () => excludeStream(device, action),
      () => saveFields(benDevice, 'action', action, { pricePerM3: 60 }),
    );
    for (const phone of [device, benDevice]) {
      expect(getAction(phone, action)).toMatchObject({
        exclusions: [{ bufferM: 15 }],
        volumeM3: 140,
        pricePerM3: 60,
        cost: 70,
        assortments: [{ volumeM3: 70 }, { volumeM3: 70 }],
      });
    }
    await device.dispatch(deleteExclusion([getAction(device, action)], STREAM.id));
    expect(getAction(device, action)).toMatchObject({ volumeM3: 200, cost: 100 });
  });

  test('restoring an earlier price keeps the reduced volume', async ({ server, action, device, benDevice }) => {
    await editConcurrently(
      { server, device, benDevice },
      order,
      () => saveFields(device, 'action', action, { pricePerM3: 60 }),
      () => drawWestHalf(benDevice, action),
    );
    expect(getAction(device, action)).toMatchObject({ volumeM3: 100, pricePerM3: 50 });
    await device.dispatch(restoreLostValues(selectNoticeGroups(device.state)[0]));
    await syncInOrder([device, benDevice]);
    expect(getAction(benDevice, action)).toMatchObject({ volumeM3: 100, pricePerM3: 60, cost: 50 });
  });

  test('an exclusion and a drawn area both reduce the amounts', async ({ server, action, device, benDevice }) => {
    await editConcurrently(
      { server, device, benDevice },
      order,
      () => excludeStream(device, action),
      () => drawWestHalf(benDevice, action),
    );
    expect(getAction(device, action)).toMatchObject({ volumeM3: 70, cost: 35 });
  });

  test('an actual volume is not scaled', async ({ server, action, device, benDevice }) => {
    await editConcurrently(
      { server, device, benDevice },
      order,
      () => excludeStream(device, action),
      () => saveFields(benDevice, 'action', action, { status: 'done', volumeM3: 180 }),
    );
    expect(getAction(device, action)).toMatchObject({ volumeM3: 180, exclusions: [{ bufferM: 15 }] });
  });
});
