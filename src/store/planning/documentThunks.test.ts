import { expect, vi } from 'vitest';

import { createDamagePayload } from '../../../dev/test/recordPayloads.ts';
import { storePhoto } from '../media/photoThunks.ts';
import { createPhotoFile, test } from '../test/teamFixture.ts';
import { shareDamageReport } from './documentThunks.ts';

test('a damage report leaves out the photos that would make its page too long to print', async ({
  device,
  property,
}) => {
  device.setConnected(false);
  const photoKeys = await Promise.all(
    [1, 2, 3, 4, 5].map(async () => device.dispatch(storePhoto(await createPhotoFile()))),
  );
  await device.saveRecord('damageRecord', createDamagePayload(property.id, { photoKeys }));
  device.services.files.readImageDataUri = async () => `data:image/jpeg;base64,${'A'.repeat(4e6)}`;
  device.services.documents = { sharePdf: vi.fn() };

  expect(await device.dispatch(shareDamageReport(property.id))).toEqual({ omittedPhotoCount: 3 });
  expect(device.services.documents.sharePdf.mock.lastCall[0].length).toBeLessThan(9e6);
});
