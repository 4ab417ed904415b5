import { createCompartmentPayload, createRectangle } from '../../../dev/test/recordPayloads.ts';
import { shareProposal } from '../planning/documentThunks.ts';

export const PRICES = {
  finalFellingPrices: { 'spruce-sawlog': 80, 'spruce-pulpwood': 30, unsorted: 50 },
  thinningPrices: { 'spruce-sawlog': 70, 'spruce-pulpwood': 20, unsorted: 35 },
  costsPerHa: { planting: 1200 },
};

/** About 1 ha with 200 m³ of sawlog and 100 m³ of pulpwood. */
export function createSortedCompartmentPayload(propertyId: string, index: number) {
  const timber = { volumeM3Ha: 300, sawlogM3Ha: 200, pulpwoodM3Ha: 100 };
  return createCompartmentPayload(propertyId, {
    ...timber,
    number: String(index + 1),
    geometry: createRectangle(index),
  });
}

export async function renderDocument(device, proposalId: string, shareThunk = shareProposal): Promise<string> {
  let page = '';
  device.services.documents = { sharePdf: async (html) => void (page = html) };
  await device.dispatch(shareThunk(proposalId));
  return page;
}

export function extractText(page: string): string {
  return page.replace(/<style>.*?<\/style>|<[^>]*>/gs, ' ').replace(/\s+/g, ' ');
}
