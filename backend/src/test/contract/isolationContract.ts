import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { join } from 'node:path';
import { expect, it, vi } from 'vitest';

import { SOCKET_CLOSE_CODES } from '@latvus/domain/api/sync.ts';

import { ApiClient } from '../../../../dev/test/apiClient.ts';
import { connectLiveSocket, openLiveSocket } from '../../../../dev/test/liveSocket.ts';
import * as payloads from '../../../../dev/test/recordPayloads.ts';
import { seedTeamClients } from '../../../../dev/test/seedTeamClients.ts';
import { GEOTIFF_FILE_NAME, SURFACE_FILE_NAME } from '../../processing/orthophoto/outputFiles.ts';
import { getPixelFilePath, saveHeightRaster } from '../../processing/raster/heights/heightRaster.ts';
import { createLayerVersion } from '../../services/layers/layerFiles.ts';
import { publishLayer } from '../../services/layers/publishLayer.ts';
import { writeTile } from '../../processing/raster/tiles/tileFiles.ts';
import { updateServerFields } from '../../services/serverWrites.ts';
import { runTeamTransaction } from '../../services/teamTransaction.ts';
import { createPhoto } from '../createPhoto.ts';
import { listRoutes } from '../listRoutes.ts';
import type { ContractFixture } from './contractFixture.ts';

const SECRET_TEXT = 'confidential';
const PUBLIC_ROUTES = [
  'GET /health',
  'POST /auth/signup',
  'POST /auth/login',
  'POST /auth/refresh',
  'POST /auth/logout',
];

/** The statuses that an admin of another team and a removed member must get, and the request. */
type Probe = [number, number, (client: ApiClient) => ReturnType<ApiClient['request']>];

/** Gives the fixture's team one of everything that a route can address. */
async function createTeamData({ anna, property, server: { context } }: ContractFixture) {
  const fields = { name: SECRET_TEXT, note: SECRET_TEXT, number: SECRET_TEXT };
  const compartment = await anna.save('compartment', payloads.createCompartmentPayload(property.id, fields));
  const action = await anna.save('action', payloads.createActionPayload(property.id, fields));
  const damage = await anna.save('damageRecord', payloads.createDamagePayload(property.id, { note: SECRET_TEXT }));
  const mission = await anna.save('flightMission', payloads.createMissionPayload(property.id, fields));
  const photo = { bytes: await createPhoto() };
  const { key } = (await anna.upload('/media', { recordId: damage.id }, photo)).body;
  const { invitation } = await anna.requestBody('POST', '/team/members', { email: `${SECRET_TEXT}@example.com` });

  const layer = createLayerVersion(context.settings.dataDirectory, anna.user.teamId, mission.id);
  await writeTile(layer.directory, { zoom: 0, x: 0, y: 0 }, new Uint8Array(256 * 256 * 4).fill(255));
  for (const name of [GEOTIFF_FILE_NAME, SURFACE_FILE_NAME]) await writeFile(join(layer.directory, name), SECRET_TEXT);
  const grid = { left: 0, top: 0, cellWidth: 1, cellHeight: 1, cellCount: 1, nodes: [0, 0, 1, 0, 0, 1, 1, 1] };
  await saveHeightRaster(layer.directory, { widthPx: 1, heightPx: 1, grid });
  await writeFile(getPixelFilePath(layer.directory), new Float32Array(256));
  await runTeamTransaction(context, anna.user.teamId, async (transaction) => {
    const tileSet = { minZoom: 0, maxZoom: 0, meanTileBytes: 1, attribution: '', acquiredAt: null };
    await publishLayer(transaction, layer, {
      ...tileSet,
      bounds: [24, 60, 25, 61],
      kind: 'orthophoto',
      name: SECRET_TEXT,
      propertyId: property.id,
    });
    await updateServerFields(transaction, 'flightMission', [mission.id], () => ({
      state: 'ready' as const,
      orthophotoKey: layer.layerId,
      processingReport: { hasSurface: true },
    }));
  });
  return { compartment, action, damage, mission, photo, key, invitation, layer };
}

async function createProbes(fixture: ContractFixture): Promise<Record<string, Probe>> {
  const { damage, mission, photo, key, invitation, layer } = await createTeamData(fixture);
  const { layerId, dataVersion } = layer;
  const memberPath = `/team/members/${fixture.anna.user.id}`;
  const sendJson = (method: string, path: string, body?: object) => (client: ApiClient) =>
    client.request(method, path, body);
  const sendForm = (path: string, fields: Record<string, string>) => (client: ApiClient) =>
    client.upload(path, fields, photo);
  const changes = [{ entity: 'damageRecord', recordId: damage.id, op: 'delete' }];
  return {
    'POST /auth/password': [400, 400, sendJson('POST', '/auth/password', { email: fixture.anna.user.email })],
    'DELETE /auth/account': [400, 400, sendJson('DELETE', '/auth/account', { id: fixture.anna.user.id })],
    'GET /team': [200, 200, sendJson('GET', '/team')],
    'POST /team': [400, 400, sendJson('POST', '/team', { id: fixture.anna.user.teamId })],
    'PATCH /team': [200, 403, sendJson('PATCH', '/team', { id: fixture.anna.user.teamId, name: 'Renamed' })],
    'POST /team/members': [200, 403, sendJson('POST', '/team/members', { email: 'friend@example.com' })],
    'POST /team/join': [404, 404, sendJson('POST', '/team/join', invitation)],
    'DELETE /team/invitations/:id': [404, 403, sendJson('DELETE', `/team/invitations/${invitation.id}`)],
    'PATCH /team/members/:id': [404, 403, sendJson('PATCH', memberPath, { role: 'member' })],
    'DELETE /team/members/:id': [404, 403, sendJson('DELETE', memberPath)],
    'POST /sync/push': [200, 403, sendJson('POST', '/sync/push', { changes })],
    'GET /sync/pull': [200, 403, sendJson('GET', '/sync/pull')],
    'POST /sync/notices': [204, 403, sendJson('POST', '/sync/notices', { readIds: [mission.id], restoredIds: [] })],
    'POST /sync/recovery-check': [
      200,
      403,
      sendJson('POST', '/sync/recovery-check', { latestServerUpdatedAt: mission.serverUpdatedAt, photoKeys: [] }),
    ],
    'POST /media': [404, 403, sendForm('/media', { recordId: mission.id, key })],
    'GET /media/:key': [404, 403, sendJson('GET', `/media/${key}`)],
    'GET /missions/:id': [404, 403, sendJson('GET', `/missions/${mission.id}`)],
    'GET /properties/:id/canopy-loss': [404, 403, sendJson('GET', `/properties/${mission.propertyId}/canopy-loss`)],
    'GET /missions/:id/surface': [404, 403, sendJson('GET', `/missions/${mission.id}/surface`)],
    'GET /missions/:id/orthophoto': [404, 403, sendJson('GET', `/missions/${mission.id}/orthophoto`)],
    'POST /missions/:id/process': [404, 403, sendJson('POST', `/missions/${mission.id}/process`)],
    'POST /missions/:id/replace-result': [404, 403, sendJson('POST', `/missions/${mission.id}/replace-result`)],
    'GET /missions/:id/photos': [404, 403, sendJson('GET', `/missions/${mission.id}/photos`)],
    'POST /missions/:id/photos/remove': [
      404,
      403,
      sendJson('POST', `/missions/${mission.id}/photos/remove`, { keys: [key] }),
    ],
    'POST /layers/parts': [201, 403, sendForm('/layers/parts', {})],
    'GET /tiles/:layerId/:dataVersion{/:sublayer}/heights/:x/:y': [
      404,
      403,
      sendJson('GET', `/tiles/${layerId}/${dataVersion}/heights/0/0`),
    ],
    'POST /layers': [404, 403, sendForm('/layers', { kind: 'basemap', name: 'Replacement', layerId })],
    'GET /layers': [200, 403, sendJson('GET', '/layers')],
    'GET /layers/:id': [404, 403, sendJson('GET', `/layers/${layerId}`)],
    'PATCH /layers/:id': [404, 403, sendJson('PATCH', `/layers/${layerId}`, { name: 'Renamed' })],
    'POST /layers/:id/answers': [404, 403, sendJson('POST', `/layers/${layerId}/answers`, { heightUnit: 'dm' })],
    'DELETE /layers/:id': [404, 403, sendJson('DELETE', `/layers/${layerId}`)],
    'GET /tiles/:layerId/:dataVersion{/:sublayer}/:zoom/:x/:y': [
      404,
      403,
      sendJson('GET', `/tiles/${layerId}/${dataVersion}/0/0/0`),
    ],
    'POST /imports/preview': [400, 403, sendForm('/imports/preview', { crs: 'unknown' })],
    'POST /exports': [400, 403, sendJson('POST', '/exports')],
  };
}

export function defineIsolationContract(fixture: ContractFixture) {
  it('shows and changes nothing on any route for another team, a removed member or an anonymous client', async () => {
    const { anna, ben, server } = fixture;
    const probes = await createProbes(fixture);
    expect([...PUBLIC_ROUTES, ...Object.keys(probes)].sort()).toEqual(listRoutes(server.context).sort());
    const [nonMember] = await seedTeamClients(server, ['Olli']);
    await anna.requestBody('DELETE', `/team/members/${ben.user.id}`);
    const readTeamState = async () => [await anna.requestBody('GET', '/team'), (await anna.pullAll()).records];
    const initialState = await readTeamState();
    const secretPattern = new RegExp([SECRET_TEXT, anna.user.id, anna.user.teamId, fixture.property.id].join('|'));

    for (const [route, [nonMemberStatus, removedStatus, sendRequest]] of Object.entries(probes)) {
      const replies = await Promise.all([nonMember, ben, new ApiClient(server.url)].map(sendRequest));
      expect(
        replies.map(({ status }) => status),
        route,
      ).toEqual([nonMemberStatus, removedStatus, 401]);
      for (const { bytes } of replies) expect(bytes.toString(), route).not.toMatch(secretPattern);
      // The owner's request shows that the probe addresses something that exists.
      if (route.startsWith('GET')) expect((await sendRequest(anna)).status, route).toBe(200);
    }
    expect(await readTeamState()).toEqual(initialState);
  });

  it("lets no push read another team's records through a reference or a repeated change id", async () => {
    const { compartment, action } = await createTeamData(fixture);
    const [nonMember] = await seedTeamClients(fixture.server, ['Olli']);
    const { id: propertyId } = await nonMember.save('property', payloads.createPropertyPayload());
    const ownAction = payloads.createActionPayload(propertyId, { compartmentIds: [compartment.id], volumeM3: 1 });
    const proposal = payloads.createProposalPayload(propertyId, {
      actionIds: [action.id, ownAction.id],
      status: 'accepted',
    });
    const reply = await nonMember.push([
      {
        id: compartment.changeId,
        entity: 'compartment',
        recordId: compartment.id,
        op: 'upsert',
        payload: { propertyId },
      },
      payloads.createChange('property', fixture.property),
      payloads.createChange('damageRecord', payloads.createDamagePayload(fixture.property.id)),
      payloads.createChange('action', ownAction),
      payloads.createChange('proposal', proposal),
    ]);
    expect(reply.results.slice(0, 3)).toMatchObject(Array(3).fill({ status: 'rejected', record: null }));
    expect(reply.results[4].record).toMatchObject({ totalVolumeM3: 1 });
    expect(JSON.stringify(reply)).not.toContain(SECRET_TEXT);
    expect(await fixture.anna.findRecord('action', action.id)).toEqual(action);
  });

  it('refuses a push that a member holds open until after the removal', async () => {
    const { anna, ben, property, server } = fixture;
    const sessionLookup = vi.spyOn(server.context.repositories.sessions, 'listUsers');
    const headers = { Authorization: `Bearer ${ben.token}`, 'Content-Type': 'application/json' };
    const request = createRequest(`${server.url}/sync/push`, { method: 'POST', headers });
    request.write(' ');
    await vi.waitFor(() => expect(sessionLookup).toHaveResolved(), { timeout: 30_000 });
    sessionLookup.mockRestore();
    await anna.requestBody('DELETE', `/team/members/${ben.user.id}`);
    fixture.clockOffsetDays = 1;
    request.end(JSON.stringify({ changes: [{ entity: 'property', recordId: property.id, op: 'delete' }] }));
    const [response] = await once(request, 'response');
    expect(response.resume().statusCode).toBe(401);
    expect(await anna.findRecord('property', property.id)).toEqual(property);
  });

  it('sends nothing to the socket of another team or of a removed member', async () => {
    const { anna, ben, property, server } = fixture;
    const [nonMember] = await seedTeamClients(server, ['Olli']);
    const [annaSocket, benSocket, nonMemberSocket] = await Promise.all([anna, ben, nonMember].map(openLiveSocket));
    await anna.requestBody('DELETE', `/team/members/${ben.user.id}`);
    const hint = {
      type: 'editing',
      entity: 'property',
      recordId: property.id,
      isEditing: true,
      teamId: anna.user.teamId,
    };
    for (const socket of [annaSocket, nonMemberSocket]) socket.send(hint);
    await createTeamData(fixture);
    await annaSocket.waitForMessage((message) => message.type === 'change' && message.entity === 'mapLayer');
    await nonMember.requestBody('PATCH', '/team', { name: 'Renamed' });
    await nonMemberSocket.waitForMessage(({ type }) => type === 'teamChanged');

    expect(nonMemberSocket.messages).toEqual([{ type: 'authenticated' }, { type: 'teamChanged' }]);
    expect(annaSocket.messages.map(({ type }) => type)).not.toContain('editing');
    expect([await benSocket.closeCode, benSocket.messages]).toEqual([
      SOCKET_CLOSE_CODES.notTeamMember,
      [{ type: 'authenticated' }],
    ]);
    for (const { token } of [ben, nonMember]) {
      const socket = await connectLiveSocket(server.url);
      socket.send({ type: 'auth', token, teamId: anna.user.teamId });
      expect([await socket.closeCode, socket.messages]).toEqual([SOCKET_CLOSE_CODES.notTeamMember, []]);
    }
  });
}
