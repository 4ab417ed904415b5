import { expect } from 'vitest';

import { createDamagePayload } from '../../../dev/test/recordPayloads.ts';
import { getOverwrittenRecord } from '../../services/sync/queue/recordKeys.ts';
import { storePhoto } from '../media/photoThunks.ts';
import { selectNoticeGroups } from './syncSelectors.ts';
import { restoreVersions } from './syncThunks.ts';
import { createPhotoFile, test } from '../test/teamFixture.ts';

test("restoring a damage record keeps both authors' photos", async ({ anna, property, device, benDevice }) => {
  const damage = await anna.save('damageRecord', createDamagePayload(property.id));
  const photoKeys = [];
  benDevice.clockErrorMs = 60_000;
  for (const [index, offlineDevice] of [device, benDevice].entries()) {
    offlineDevice.setConnected(false);
    photoKeys.push(await offlineDevice.dispatch(storePhoto(await createPhotoFile())));
    await offlineDevice.saveRecord('damageRecord', { ...damage, note: `Note ${index}`, photoKeys: [photoKeys[index]] });
  }
  await benDevice.completeSync();
  await device.completeSync();

  await device.dispatch(restoreVersions(selectNoticeGroups(device.state)[0].map(getOverwrittenRecord)));
  await device.completeSync();
  expect(await anna.findRecord('damageRecord', damage.id)).toMatchObject({ note: 'Note 0', photoKeys });
  for (const key of photoKeys) expect((await anna.request('GET', `/media/${key}`)).status).toBe(200);
});
