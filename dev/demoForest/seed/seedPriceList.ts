import { createRecord } from '@latvus/domain/records/createRecord.ts';
import type { PriceList } from '@latvus/domain/records/priceList.ts';

import type { SeedContext } from './seedContext.ts';

const FINAL_FELLING_PRICES = {
  'pine-sawlog': 76,
  'pine-pulpwood': 29,
  'spruce-sawlog': 81,
  'spruce-pulpwood': 31,
  'birch-sawlog': 62,
  'birch-pulpwood': 30,
  'mixed-sawlog': 72,
  'mixed-pulpwood': 29,
  'other-sawlog': 38,
  'other-pulpwood': 22,
  'mixed-energyWood': 12,
  unsorted: 62,
};

function reducePrices(deduction: number): Record<string, number> {
  return Object.fromEntries(Object.entries(FINAL_FELLING_PRICES).map(([key, price]) => [key, price - deduction]));
}

/** Invented prices and company details. */
export function createDemoPriceList(teamId: string): PriceList {
  return createRecord('priceList', {
    id: teamId,
    finalFellingPrices: FINAL_FELLING_PRICES,
    thinningPrices: reducePrices(7.5),
    salvageCuttingPrices: reducePrices(10),
    costsPerHa: { planting: 1200, cleaning: 480, soilPreparation: 450, sowing: 320, ditching: 250, fertilization: 420 },
    vatPct: 25.5,
    companyDetails: 'Demo Timber Oy\nEsimerkkitie 1, 00000 Mallila\ntimber@example.com',
    defaultTerms: 'Volumes are estimates; payment follows the harvester’s measurement.',
    updatedAt: new Date().toISOString(),
  });
}

export async function seedPriceList({ admin, teamId, saveMissing }: SeedContext): Promise<void> {
  await saveMissing(admin, [{ entity: 'priceList', record: createDemoPriceList(teamId) }]);
}
