import { getStandingDevelopmentClass } from '@latvus/domain/timber/composition.ts';
import { getVolumeDate } from '@latvus/domain/timber/cuttingHistory.ts';
import type { StandingTimber } from '@latvus/domain/timber/standingTimber.ts';
import { formatQuantityValue } from '@latvus/domain/units/format.ts';

import type { Units } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { formatDate } from '../../utils/formatDate.ts';
import { joinDetails } from '../../utils/joinDetails.ts';

const REMOVAL_TYPES = ['thinning', 'salvageCutting', 'finalFelling'] as const;

export function formatCompartmentSummary(timber: StandingTimber, { formatQuantity }: Units): string {
  const { compartment, ageYears, volumeM3Ha } = timber;
  const developmentClass = getStandingDevelopmentClass(timber);
  return joinDetails(
    compartment.species && t(`records:species.${compartment.species}`),
    formatQuantity(compartment.areaHa, 'area'),
    ageYears !== null && t('compartments:yearCount', { count: ageYears }),
    volumeM3Ha !== null && formatQuantity(volumeM3Ha, 'volumePerArea'),
    developmentClass && t(`compartmentRules:developmentClasses.${developmentClass}`),
  );
}

/** "Measured 31 Jul 2026: 300 m³/ha; grown 7; thinned 91". Null for an undated volume that nothing has changed. */
export function formatVolumeOrigin(
  { compartment, grownM3Ha, appliedCuttings }: StandingTimber,
  { unitSystem, formatQuantity }: Pick<Units, 'unitSystem' | 'formatQuantity'>,
): string | null {
  const { volumeM3Ha, volumeEnteredAt, measurementSource } = compartment;
  if (volumeM3Ha === null) return null;
  const formatChange = (kind: 'growth' | (typeof REMOVAL_TYPES)[number], changeM3Ha: number): string[] =>
    changeM3Ha > 0
      ? [
          t(`compartments:origin.changes.${kind}`, {
            volume: formatQuantityValue(changeM3Ha, 'volumePerArea', unitSystem),
          }),
        ]
      : [];
  const changes = [
    ...formatChange('growth', grownM3Ha),
    ...REMOVAL_TYPES.flatMap((type) =>
      formatChange(
        type,
        appliedCuttings.reduce((sum, { action, removedM3Ha }) => sum + (action.type === type ? removedM3Ha : 0), 0),
      ),
    ),
  ];
  const measuredAt = volumeEnteredAt || measurementSource === 'merge' ? getVolumeDate(compartment) : null;
  if (!measuredAt && changes.length === 0) return null;
  const volume = formatQuantity(volumeM3Ha, 'volumePerArea');
  const measurement = measuredAt
    ? t(`compartments:origin.${measurementSource ?? 'typed'}`, { date: formatDate(measuredAt), volume })
    : t('compartments:origin.undated', { volume });
  return [measurement, ...changes].join('; ');
}
