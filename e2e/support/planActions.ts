import type { Page } from '@playwright/test';

import {
  createActionPayload,
  createChange,
  createCompartmentPayload,
  createPropertyPayload,
  createProposalPayload,
  createRectangle,
} from '../../dev/test/recordPayloads.ts';
import { type Account, chooseChip, getByTestId, openTab } from './appActions.ts';
import { tapMap } from './mapActions.ts';

/** Saves a property with a row of 1 ha stands, numbered from 1, that are harvest-ready unless their fields say otherwise. */
export async function seedCompartments(account: Account, standFields: object[], propertyFields?: object) {
  const property = await account.save('property', createPropertyPayload(propertyFields));
  const stands = standFields.map((fields, index) =>
    createCompartmentPayload(property.id, { number: String(index + 1), geometry: createRectangle(index), ...fields }),
  );
  await account.push(stands.map((stand) => createChange('compartment', stand)));
  return { propertyId: property.id, compartmentIds: stands.map(({ id }) => id) };
}

/** Saves a draft with a final felling of 100 m³ at 50 for each stand. */
export async function seedDraft(account: Account, standFields: object[]) {
  const { propertyId, compartmentIds } = await seedCompartments(account, standFields);
  const actions = compartmentIds.map((id) => createActionPayload(propertyId, { compartmentIds: [id] }));
  await account.push(actions.map((action) => createChange('action', action)));
  return account.save('proposal', createProposalPayload(propertyId, { actionIds: actions.map(({ id }) => id) }));
}

/** `heightFraction` is measured from the stand's southern edge. */
export async function tapCompartment(page: Page, number: number, heightFraction = 0.5) {
  const [[[west, south], , [east, north]]] = createRectangle(number - 1).coordinates;
  await tapMap(page, [(west + east) / 2, south + (north - south) * heightFraction]);
}

export async function openCard(page: Page, testId: string) {
  await getByTestId(page, testId).getByRole('button').first().click();
}

export async function openFirstProposal(page: Page) {
  await openTab(page, 'Work');
  await chooseChip(page, 'Proposals');
  await openCard(page, 'proposal');
}

export async function drawSignature(page: Page) {
  await getByTestId(page, 'signature-input').scrollIntoViewIfNeeded();
  const { x, y } = (await getByTestId(page, 'signature-input').boundingBox())!;
  await page.mouse.move(x + 40, y + 120);
  await page.mouse.down();
  for (let index = 1; index <= 5; index++)
    await page.mouse.move(x + 40 + index * 50, y + 120 - (index % 2) * 70, { steps: 3 });
  await page.mouse.up();
}
