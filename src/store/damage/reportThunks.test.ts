import { expect, vi } from 'vitest';

import { createDamagePayload } from '../../../dev/test/recordPayloads.ts';
import { storePhoto } from '../media/photoThunks.ts';
import { shareDocument } from '../planning/documentThunks.ts';
import { createPhotoFile, test } from '../test/teamFixture.ts';
import { shareDamageReport } from './reportThunks.ts';

const EMPTY_CLAIM = { type: null, severity: null, firstDay: null, lastDay: null, eventDay: null, claimNumber: '' };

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

  expect(await device.dispatch(shareDamageReport(property.id, EMPTY_CLAIM))).toEqual({ omittedPhotoCount: 3 });
  expect(device.services.documents.sharePdf.mock.lastCall[0].length).toBeLessThan(9e6);
});

test('any document that is too long to print is refused with the cause', async ({ device, property }) => {
  const sharing = device.dispatch(shareDocument(property.id, () => ({ title: 'Plan', page: 'A'.repeat(15e6) })));
  await expect(sharing).rejects.toMatchObject({ code: 'documentTooLarge' });
});

test('a claim holds the filtered records under their map numbers, with their loss', async ({
  device,
  property,
  compartment,
}) => {
  const updatedAt = new Date().toISOString();
  const prices = { finalFellingPrices: { unsorted: 60 }, salvageCuttingPrices: { unsorted: 35 } };
  await device.saveRecord('priceList', { id: property.teamId, updatedAt, ...prices });
  for (const [type, localTime, damagedVolumeM3] of [
    ['storm', '2026-10-31T23:59', 1000],
    ['storm', '2026-11-01T00:00', 12],
    ['insect', '2026-11-01T12:00', 1000],
    ['storm', '2026-11-02T23:59', null],
    ['storm', '2026-11-03T00:00', 1000],
  ]) {
    const fields = {
      type,
      damagedVolumeM3,
      compartmentId: compartment.id,
      observedAt: new Date(localTime).toISOString(),
    };
    await device.saveRecord('damageRecord', createDamagePayload(property.id, fields));
  }
  device.services.documents = { sharePdf: vi.fn() };
  const claim = {
    type: 'storm',
    firstDay: '2026-11-01',
    lastDay: '2026-11-02',
    eventDay: '2026-10-30',
    claimNumber: 'V-4471',
  };
  await device.dispatch(shareDamageReport(property.id, { ...EMPTY_CLAIM, ...claim }));

  const text = device.services.documents.sharePdf.mock.lastCall[0].replace(/(<[^>]*>|\s)+/g, ' ');
  expect(text).toContain('Claim number V-4471 Date of the event 30.10.2026');
  expect(text).toContain(
    '12 m³ Value before €720.00 Salvage value €420.00 Loss €300.00 1 record has no volume: no. 4.',
  );
  expect(text.match(/\d+\. (Storm|Insect)/g)).toEqual(['2. Storm', '4. Storm']);
});
