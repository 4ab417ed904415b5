import { expect, it } from 'vitest';

import { findHarvestCandidates } from '@latvus/domain/harvest/harvestCandidates.ts';

import {
  createActionPayload,
  createChange,
  createCompartmentPayload,
  createDamagePayload,
  createMissionPayload,
  createRectangle,
} from '../../../../dev/test/recordPayloads.ts';
import { type ContractFixture, getTimeMinutesAgo } from './contractFixture.ts';

export function defineDerivedFieldContract(fixture: ContractFixture) {
  it('links damage to the compartment that holds it, also one from the same push', async () => {
    const { anna, property } = fixture;
    const compartment = createCompartmentPayload(property.id);
    const { results } = await anna.push([
      createChange('damageRecord', createDamagePayload(property.id)),
      createChange('damageRecord', createDamagePayload(property.id, { geometry: createRectangle(5) })),
      createChange('compartment', compartment),
    ]);
    expect(results.slice(0, 2)).toMatchObject([
      { record: { compartmentId: compartment.id } },
      { record: { compartmentId: null } },
    ]);
    expect((await anna.save('damageRecord', createDamagePayload(property.id))).compartmentId).toBe(compartment.id);
  });

  it.each([{ deleted: true }, { geometry: createRectangle(1) }])(
    'corrects the link of damage that was recorded offline before a merge or a split (%#)',
    async (changes) => {
      const { anna, ben, property } = fixture;
      const previous = await ben.save('compartment', createCompartmentPayload(property.id));
      await ben.save('compartment', { ...previous, ...changes });
      const current = await ben.save('compartment', createCompartmentPayload(property.id));
      const damage = await anna.save('damageRecord', createDamagePayload(property.id, { compartmentId: previous.id }));
      expect(damage.compartmentId).toBe(current.id);
    },
  );

  it('keeps observedAt through an edit', async () => {
    const { anna, property } = fixture;
    const observedAt = getTimeMinutesAgo(60);
    const damage = await anna.save('damageRecord', createDamagePayload(property.id, { observedAt }));
    expect(await anna.save('damageRecord', { ...damage, observedAt: getTimeMinutesAgo(0) })).toMatchObject({
      observedAt,
    });
  });

  it('clears optional text with null', async () => {
    const { anna, property } = fixture;
    expect((await anna.save('property', { ...property, ownerName: null })).ownerName).toBe('');
    expect((await anna.save('damageRecord', createDamagePayload(property.id, { note: null }))).note).toBe('');
  });

  it('plans the path of a mission that has none, or whose settings changed without it', async () => {
    const { anna, property } = fixture;
    const mission = await anna.save('flightMission', createMissionPayload(property.id, { photoCount: undefined }));
    expect(mission.path?.coordinates.length).toBeGreaterThan(2);
    const lowered = await anna.save('flightMission', { ...mission, altitudeM: 40 });
    expect(lowered.photoCount).toBeGreaterThan(2 * mission.photoCount);
  });

  it('dates an age that is added to a pulled compartment', async () => {
    const { anna, property } = fixture;
    const compartment = await anna.save('compartment', createCompartmentPayload(property.id, { ageYears: null }));
    const aged = await anna.save('compartment', { ...compartment, ageYears: 70 });
    expect(aged.inventoryYear).toBe(new Date().getUTCFullYear());
  });

  it.each([{}, { volumeEnteredAt: '2099-01-01T00:00:00.000Z' }])(
    'does not date a volume that was typed before a felling after it: %j',
    async (fields) => {
      const { anna, ben, property } = fixture;
      const { id } = await anna.save(
        'compartment',
        createCompartmentPayload(property.id, { updatedAt: getTimeMinutesAgo(90) }),
      );
      const fellingFields = { compartmentIds: [id], status: 'done', updatedAt: getTimeMinutesAgo(30) };
      const felling = await ben.save('action', createActionPayload(property.id, fellingFields));
      const edit = { id, volumeM3Ha: 250, updatedAt: getTimeMinutesAgo(60), ...fields };
      expect(findHarvestCandidates([await anna.save('compartment', edit)], [felling], new Date('2030-06-01'))).toEqual(
        [],
      );
    },
  );
}
