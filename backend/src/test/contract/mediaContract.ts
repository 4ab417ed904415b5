import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import sharp from 'sharp';
import { expect, it } from 'vitest';

import { MAX_PHOTO_BYTES } from '@latvus/domain/limits.ts';

import { getTemporaryRoot } from '../../platform/dataDirectories.ts';
import { createPhoto } from '../createPhoto.ts';
import type { ContractFixture } from './contractFixture.ts';

export function defineMediaContract(fixture: ContractFixture) {
  const recordId = randomUUID();
  const uploadPhoto = (bytes: Uint8Array | string, key?: string) =>
    fixture.anna.upload('/media', { recordId, key }, { bytes, fileName: 'myrsky ä.jpg' });
  const listStoredFiles = () => fixture.server.context.mediaStore.listFileIds(fixture.anna.user.teamId, '9999');
  const listTemporaryFiles = () =>
    readdir(getTemporaryRoot(fixture.server.context.settings.dataDirectory), { recursive: true });

  it("stores a photo under the client's key before its record exists, and serves it to a colleague", async () => {
    const photo = await createPhoto();
    expect((await uploadPhoto(photo, 'photo-1.jpg')).body).toEqual({ key: 'photo-1.jpg' });
    const { bytes, headers } = await fixture.ben.request('GET', '/media/photo-1.jpg');
    expect(bytes.equals(photo)).toBe(true);
    expect(headers.get('Content-Type')).toBe('image/jpeg');
    expect(headers.get('Cache-Control')).toContain('private');
  });

  it.each(['client-key', undefined])('stores one file for repeated and parallel uploads with key %s', async (key) => {
    const photo = await createPhoto();
    const replies = await Promise.all([1, 2, 3].map(() => uploadPhoto(photo, key)));
    const { body } = await uploadPhoto(photo, key);
    for (const reply of replies) expect(reply).toMatchObject({ status: 200, body });
    expect(await listStoredFiles()).toHaveLength(1);
  });

  it('keeps the first photo when other bytes arrive under its key', async () => {
    const photo = await createPhoto();
    await uploadPhoto(photo, 'first');
    expect((await uploadPhoto(await createPhoto(), 'first')).status).toBe(409);
    expect((await fixture.anna.request('GET', '/media/first')).bytes.equals(photo)).toBe(true);
    expect((await uploadPhoto(photo, 'second')).body.key).toBe('second');
  });

  it('takes the type from the content, not the name', async () => {
    await uploadPhoto(
      await sharp(await createPhoto())
        .png()
        .toBuffer(),
      'named.html',
    );
    expect((await fixture.anna.request('GET', '/media/named.html')).headers.get('Content-Type')).toBe('image/png');
  });

  it('serves an upright thumbnail', async () => {
    await uploadPhoto(await createPhoto({ width: 400, height: 200, orientation: 6 }), 'rotated');
    const { bytes } = await fixture.ben.request('GET', '/media/rotated?width=50');
    expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 50, height: 100 });
    expect((await fixture.ben.request('GET', '/media/rotated?width=-1')).status).toBe(400);
  });

  it('refuses a file that is not a whole photo within the size limit, and leaves nothing on disk', async () => {
    const photo = await createPhoto({ width: 400, height: 300 });
    const refusals = [
      [await uploadPhoto('plain text'), 415],
      [await uploadPhoto(''), 415],
      [await uploadPhoto('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 415],
      [await uploadPhoto(photo.subarray(0, photo.length / 2)), 422],
      [await uploadPhoto(Buffer.concat([photo], MAX_PHOTO_BYTES + 1)), 413],
      [await uploadPhoto(photo, '../outside'), 400],
      [await fixture.anna.upload('/media', {}, { bytes: photo }), 400],
    ] as const;
    for (const [{ status, body }, expectedStatus] of refusals) {
      expect({ status, body }).toMatchObject({ status: expectedStatus, body: { message: expect.any(String) } });
    }
    expect([await listStoredFiles(), await listTemporaryFiles()]).toEqual([[], []]);
  });

  it('removes the partial file of an interrupted upload', async () => {
    const request = createRequest(`${fixture.server.url}/media`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${fixture.anna.token}`, 'Content-Type': 'multipart/form-data; boundary=part' },
    }).on('error', () => {});
    request.write(`--part\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n${'x'.repeat(1000)}`);
    await expect.poll(listTemporaryFiles, { timeout: 30_000 }).toHaveLength(2);
    request.destroy();
    await expect.poll(listTemporaryFiles, { timeout: 30_000 }).toEqual([]);
  });
}
