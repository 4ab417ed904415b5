import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { expect, it } from 'vitest';

import { type ApiClient, createTeamAdmin } from '../../../../dev/test/apiClient.ts';
import {
  createChange,
  createDamagePayload,
  createMissionPayload,
  createPropertyPayload,
} from '../../../../dev/test/recordPayloads.ts';
import { createTemporaryDirectory, getTeamDirectory } from '../../platform/dataDirectories.ts';
import { listFiles } from '../../platform/diskUsage.ts';
import { createMission } from '../../processing/orthophoto/test/missionClient.ts';
import { createFlatPhoto, getGridPosition } from '../../processing/orthophoto/test/testPhotos.ts';
import { cleanUpJob } from '../../services/maintenanceJobTypes.ts';
import { createPhoto } from '../createPhoto.ts';
import { type ContractFixture, getTimeMinutesAgo } from './contractFixture.ts';

const uploadPhoto = async (client: ApiClient, key: string, recordId: string = randomUUID()) =>
  client.upload('/media', { recordId, key }, { bytes: await createPhoto() });

export function defineCleanUpContract(fixture: ContractFixture) {
  async function runCleanUp(clockOffsetDays: number) {
    fixture.clockOffsetDays = clockOffsetDays;
    await fixture.server.context.jobQueue.enqueue(cleanUpJob, {});
    await fixture.server.waitForJobs();
  }

  it('deletes a photo 30 days after its last reference by a record, a deleted record or a notice', async () => {
    const { anna, ben, property } = fixture;
    const { repositories, mediaStore, settings } = fixture.server.context;
    const { teamId } = anna.user;
    const listKeys = async () => (await repositories.media.listByTeam(teamId)).map(({ key }) => key).sort();
    for (const key of ['current', 'deleted', 'notice', 'unused']) await uploadPhoto(anna, key);
    const mission = createMissionPayload(property.id);
    await uploadPhoto(anna, 'mission', mission.id);
    await anna.save('flightMission', mission);
    await anna.save('damageRecord', createDamagePayload(property.id, { photoKeys: ['deleted'], deleted: true }));
    const damage = createDamagePayload(property.id, { photoKeys: ['current'] });
    await anna.save('damageRecord', damage);
    await ben.push([
      createChange('damageRecord', { ...damage, photoKeys: ['notice'], updatedAt: getTimeMinutesAgo(5) }),
      createChange('property', { ...property, changeId: 'stale', updatedAt: getTimeMinutesAgo(500) }),
    ]);
    const orphanPath = mediaStore.getFilePath({ teamId, fileId: randomUUID() });
    await writeFile(orphanPath, 'left by a killed process');
    const abandonedDirectory = await createTemporaryDirectory(settings.dataDirectory);

    await runCleanUp(29);
    expect(await listKeys()).toEqual(['current', 'deleted', 'mission', 'notice', 'unused']);
    expect([existsSync(orphanPath), existsSync(abandonedDirectory)]).toEqual([true, false]);
    await runCleanUp(31);
    expect(await listKeys()).toEqual(['current', 'deleted', 'mission', 'notice']);
    expect(await repositories.notices.listPhotoKeys(teamId)).toEqual([]);
    await runCleanUp(60);
    expect(await listKeys()).toEqual(['current', 'deleted', 'mission']);
    expect(await mediaStore.listFileIds(teamId, '9999')).toHaveLength(3);
    expect((await ben.request('GET', '/media/deleted')).status).toBe(200);
  });

  it("keeps a deleted flight's files for 30 days from its last deletion, and then restores only its plan", async () => {
    const { anna, server } = fixture;
    const mission = await createMission(anna);
    const photos = Array.from({ length: 20 }, (_, index) => createFlatPhoto(getGridPosition(index)));
    await mission.uploadPhotos(photos);
    const { orthophotoKey } = await mission.processPhotos();
    await server.waitForJobs();
    const listTeamFiles = () => listFiles(getTeamDirectory(server.context.settings.dataDirectory, anna.user.teamId));
    const setDeleted = async (deleted: boolean) =>
      anna.save('flightMission', { ...(await anna.findRecord('flightMission', mission.id))!, deleted });
    const paths = await listTeamFiles();

    await setDeleted(true);
    await runCleanUp(29);
    expect(await setDeleted(false)).toMatchObject({ state: 'ready', uploadedPhotoCount: 20 });
    await runCleanUp(60);
    await setDeleted(true);
    await runCleanUp(89);
    expect(await listTeamFiles()).toEqual(paths);

    await runCleanUp(91);
    expect(await listTeamFiles()).toEqual([]);
    expect(await setDeleted(false)).toMatchObject({ state: 'planned', uploadedPhotoCount: 0, orthophotoKey: null });
    expect(await anna.findRecord('mapLayer', orthophotoKey!)).toMatchObject({ deleted: true });
    await mission.uploadPhotos(photos.slice(0, 1));
    expect(await mission.getRecord()).toMatchObject({ state: 'uploading', uploadedPhotoCount: 1 });
  });

  it("deletes a team's records and files with the account of its only member", async () => {
    const { repositories, settings } = fixture.server.context;
    const owner = await createTeamAdmin(fixture.server.url);
    const property = await owner.save('property', createPropertyPayload());
    await uploadPhoto(owner, 'photo');
    const teamDirectory = getTeamDirectory(settings.dataDirectory, owner.user.teamId);
    expect(existsSync(teamDirectory)).toBe(true);
    await owner.requestBody('DELETE', '/auth/account', { password: owner.password });
    await fixture.server.waitForJobs();
    expect(existsSync(teamDirectory)).toBe(false);
    expect(await repositories.records.findAcrossTeams([property.id])).toEqual([]);
  });

  it('deletes expired sessions, invitations and change outcomes', async () => {
    const { anna, property } = fixture;
    const { invitations, outcomes } = fixture.server.context.repositories;
    await anna.requestBody('POST', '/team/members', { email: 'late@example.com' });
    await runCleanUp(181);
    fixture.clockOffsetDays = 0;
    expect((await anna.request('GET', '/team')).status).toBe(401);
    expect(await invitations.listOpen({ teamId: anna.user.teamId }, getTimeMinutesAgo(0))).toEqual([]);
    expect(await outcomes.listByChangeIds(anna.user.teamId, [property.changeId!])).toEqual([]);
  });
}
