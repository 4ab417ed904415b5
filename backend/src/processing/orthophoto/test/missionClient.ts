import { setTimeout } from 'node:timers/promises';

import type { FlightMission } from '@latvus/domain/records/flightMission.ts';
import type { MapLayer } from '@latvus/domain/records/mapLayer.ts';

import type { ApiClient } from '../../../../../dev/test/apiClient.ts';
import { createMissionPayload, createPropertyPayload } from '../../../../../dev/test/recordPayloads.ts';

const POLL_INTERVAL_MS = 100;

/** Pushes a planned mission on a new property, and returns its API calls. */
export async function createMission(client: ApiClient, fields?: object) {
  const property = await client.save('property', createPropertyPayload());
  const { id } = await client.save('flightMission', createMissionPayload(property.id, fields));
  const path = `/missions/${id}`;
  let uploadCount = 0;

  const getRecord = (): Promise<FlightMission> => client.requestBody('GET', path);
  const getLayer = async () =>
    (await client.findRecord('mapLayer', `${(await getRecord()).orthophotoKey}`)) as MapLayer;
  const requestProcessing = () => client.request('POST', `${path}/process`);

  /** `photo` is a path or the file's bytes. */
  function uploadPhoto(photo: string | Uint8Array, fileName = `DJI_${++uploadCount}.JPG`) {
    return client.upload(
      '/media',
      { recordId: id },
      typeof photo === 'string' ? { path: photo } : { bytes: photo, fileName },
    );
  }

  async function uploadPhotos(photos: (string | Promise<Uint8Array>)[]) {
    for (const photo of photos) {
      const { status, body } = await uploadPhoto(await photo);
      if (status !== 200) throw new Error(`POST /media returned ${status}: ${body.message}`);
    }
  }

  async function waitForResult() {
    for (;;) {
      const record = await getRecord();
      if (record.state !== 'processing') return record;
      await setTimeout(POLL_INTERVAL_MS);
    }
  }

  async function processPhotos() {
    await client.requestBody('POST', `${path}/process`);
    return waitForResult();
  }

  async function createTileReader() {
    const { url } = await getLayer();
    return async (zoom: number, x: number, y: number) =>
      (await client.request('GET', url.replace('{z}/{x}/{y}', `${zoom}/${x}/${y}`))).bytes;
  }

  return {
    id,
    path,
    getRecord,
    getLayer,
    uploadPhoto,
    uploadPhotos,
    requestProcessing,
    waitForResult,
    processPhotos,
    createTileReader,
  };
}
