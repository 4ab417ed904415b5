import { clampValue } from '@latvus/domain/utils/clampValue.ts';

import type { STANDS } from './scene/stands.ts';

const STAGES = [
  { minimumAgeYears: 70, developmentClass: 'mature', type: 'finalFelling' },
  { minimumAgeYears: 40, developmentClass: 'advanced', type: 'thinning' },
  { minimumAgeYears: 20, developmentClass: 'young', type: 'thinning', method: 'firstThinning' },
  { minimumAgeYears: 3, developmentClass: 'seedlings', type: 'cleaning' },
  { minimumAgeYears: 0, developmentClass: 'open', type: 'planting' },
];

/** The columns that a forest plan made two years ago adds to `stand`. */
export function createPlanColumns({
  ageYears,
  meanHeightM,
  volumeM3Ha,
  siteClass,
  species,
}: (typeof STANDS)[number]): object {
  const currentYear = new Date().getFullYear();
  const [{ developmentClass, type, method }] = STAGES.filter(({ minimumAgeYears }) => ageYears >= minimumAgeYears);
  const sawlogM3Ha = Math.round(volumeM3Ha * clampValue((meanHeightM - 12) / 17, 0, 0.75));
  return {
    measuredAt: `${currentYear - 2}-09-15`,
    inventoryYear: currentYear,
    growthM3Ha: Math.round(clampValue((1.4 * volumeM3Ha) / (ageYears + 1), 0, 10)),
    sawlogM3Ha,
    pulpwoodM3Ha: Math.round(0.95 * volumeM3Ha) - sawlogM3Ha,
    developmentClass,
    harvestSeason: species === 'spruce' && siteClass <= 2 ? 'winter' : 'summer',
    recommendations: JSON.stringify([{ type, method, year: currentYear + (ageYears % 4) }]),
  };
}
