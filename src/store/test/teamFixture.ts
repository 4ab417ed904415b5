import sharp from 'sharp';
import { test as baseTest } from 'vitest';

import { addTeamMember, createTeamAdmin } from '../../../dev/test/apiClient.ts';
import { createCompartmentPayload, createPropertyPayload } from '../../../dev/test/recordPayloads.ts';
import { startTestServer } from '../../../dev/test/testServer.ts';
import { createPickedFile } from './memoryFiles.ts';
import { openDevice } from './TestDevice.ts';

/** A fake server with the admin Anna, her colleague Ben, a property with one compartment, and a device for each. */
export const test = baseTest.extend({
  server: async ({ task: _task }, provide) => {
    const clock = { offsetMs: 0, now: () => new Date(Date.now() + clock.offsetMs) };
    const server = await startTestServer({ storage: 'memory', clock });
    await provide(server);
    await server.stop();
  },
  anna: async ({ server }, provide) => provide(await createTeamAdmin(server.url)),
  ben: async ({ anna }, provide) => provide(await addTeamMember(anna)),
  property: async ({ anna }, provide) => provide(await anna.save('property', createPropertyPayload())),
  compartment: async ({ anna, property }, provide) =>
    provide(await anna.save('compartment', createCompartmentPayload(property.id))),
  device: async ({ anna, compartment: _compartment }, provide) => provide(await openDevice(anna)),
  benDevice: async ({ ben, compartment: _compartment }, provide) => provide(await openDevice(ben)),
});

export async function createPhotoFile(name = 'photo.jpg') {
  const image = sharp({ create: { width: 64, height: 48, channels: 3, noise: { type: 'gaussian' } } });
  return createPickedFile(name, await image.jpeg().toBuffer());
}
