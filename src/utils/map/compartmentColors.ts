import { SPECIES } from '@latvus/domain/records/compartment.ts';
import { formatNumber } from '@latvus/domain/units/format.ts';
import { convertToDisplay, getUnitLabel, type UnitSystem } from '@latvus/domain/units/units.ts';
import type { StandingTimber } from '@latvus/domain/timber/standingTimber.ts';

import { t } from '../../i18n/i18n.ts';
import { classColors } from '../../theme/theme.ts';

export const COMPARTMENT_COLORINGS = ['none', 'species', 'age', 'volume'] as const;
export type CompartmentColoring = (typeof COMPARTMENT_COLORINGS)[number];

type ColoredAttribute = Exclude<CompartmentColoring, 'none'>;

export interface Legend {
  title: string;
  entries: { label: string; color: string }[];
}

const AGE_CLASS_MINIMUMS = [0, 20, 40, 60, 90];
const VOLUME_CLASS_MINIMUMS = [0, 50, 150, 250, 350];

function findClassIndex(classMinimums: number[], value: number | null): number {
  return value === null ? -1 : classMinimums.filter((minimum) => value >= minimum).length - 1;
}

export function getCompartmentColor(
  { compartment, ageYears, volumeM3Ha }: StandingTimber,
  attribute: ColoredAttribute,
): string {
  const classIndex =
    attribute === 'species'
      ? SPECIES.findIndex((species) => species === compartment.species)
      : attribute === 'age'
        ? findClassIndex(AGE_CLASS_MINIMUMS, ageYears)
        : findClassIndex(VOLUME_CLASS_MINIMUMS, volumeM3Ha);
  return classIndex < 0 ? classColors.unknown : classColors[attribute][classIndex];
}

export function createLegend(attribute: ColoredAttribute, unitSystem: UnitSystem): Legend {
  const { title, labels } = {
    species: { title: t('map:legend.species'), labels: SPECIES.map((species) => t(`records:species.${species}`)) },
    age: { title: t('map:legend.age'), labels: AGE_CLASS_MINIMUMS.map((minimum) => `${minimum}+`) },
    volume: {
      title: t('map:legend.volume', { unit: getUnitLabel('volumePerArea', unitSystem) }),
      labels: VOLUME_CLASS_MINIMUMS.map(
        (minimum) => `${formatNumber(convertToDisplay(minimum, 'volumePerArea', unitSystem))}+`,
      ),
    },
  }[attribute];
  const entries = labels.map((label, index) => ({ label, color: classColors[attribute][index] }));
  return { title, entries: [...entries, { label: t('map:legend.unknown'), color: classColors.unknown }] };
}
