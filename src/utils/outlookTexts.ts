import { sortByNumber } from '@latvus/domain/compartments/sortByNumber.ts';
import { roundAreaHa, sumAreaM2 } from '@latvus/domain/geometry/area.ts';
import type { Outlook, PlanTotals } from '@latvus/domain/outlook/outlook.ts';
import {
  AGE_CLASS_WIDTH_YEARS,
  type AgeClass,
  OLDEST_AGE_CLASS_YEARS,
  type TimberYear,
} from '@latvus/domain/outlook/timberForecast.ts';
import { formatCompartmentNumbers, formatCuttingWarning } from '@latvus/domain/proposals/proposalText.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import {
  formatMoney,
  formatNumber,
  formatQuantity,
  formatQuantityValue,
  roundHalfAwayFromZero,
} from '@latvus/domain/units/format.ts';
import { getUnitLabel, type Quantity, type UnitSystem } from '@latvus/domain/units/units.ts';
import { groupByKey } from '@latvus/domain/utils/groupByKey.ts';

import { t } from '../i18n/i18n.ts';
import { classColors, colors } from '../theme/theme.ts';

// The screen and the PDF both show these texts, so their figures cannot differ.

export interface OutlookFormat {
  unitSystem: UnitSystem;
  currency: string;
}

export interface OutlookChart {
  series: { label: string; color: string }[];
  /** `values` are in the order of `series`. */
  columns: { label: string; values: number[] }[];
  isStacked: boolean;
  /** The value of the full height; never 0. */
  maxValue: number;
}

export interface OutlookSection {
  title: string;
  chart?: OutlookChart;
  headings: string[];
  rows: string[][];
  totals: string[];
  footnote: string;
}

export function formatUnitHeading(label: string, quantity: Quantity, unitSystem: UnitSystem): string {
  return `${label}, ${getUnitLabel(quantity, unitSystem)}`;
}

type MoneyPrecision = 'cents' | 'units';

export function listMoneyHeadings({ unitSystem, currency }: OutlookFormat): string[] {
  return [
    formatUnitHeading(t('outlook:cut'), 'volume', unitSystem),
    ...(['income', 'cost', 'net'] as const).map((key) => `${t(`outlook:${key}`)}, ${currency}`),
  ];
}

/** In the order of listMoneyHeadings. */
export function listMoneyCells(totals: PlanTotals, unitSystem: UnitSystem, precision: MoneyPrecision): string[] {
  const fractionDigits = precision === 'cents' ? 2 : 0;
  return [
    formatQuantityValue(totals.totalVolumeM3, 'volume', unitSystem),
    ...[totals.totalValue, totals.totalCost, totals.netValue].map((value) =>
      formatNumber(value, fractionDigits, fractionDigits),
    ),
  ];
}

/** The totals of the ten years, by caption. */
export function formatOutlookTotals(
  { totals }: Outlook,
  { unitSystem, currency }: OutlookFormat,
): Record<string, string> {
  const formatAmount = (value: number): string => formatMoney(roundHalfAwayFromZero(value, 0), currency);
  return {
    [t('outlook:cut')]: formatQuantity(totals.totalVolumeM3, 'volume', unitSystem),
    [t('outlook:income')]: formatAmount(totals.totalValue),
    [t('outlook:cost')]: formatAmount(totals.totalCost),
    [t('outlook:net')]: formatAmount(totals.netValue),
  };
}

export function createMoneySection(outlook: Outlook, format: OutlookFormat, precision: MoneyPrecision): OutlookSection {
  const { planYears, firstYear, lastYear, laterActionCount } = outlook;
  const overdueCount = planYears[0].work.filter(({ action }) => action.plannedYear < firstYear).length;
  const footnotes = [
    t('outlook:money.footnote'),
    precision === 'units' && t('outlook:money.rounded'),
    overdueCount > 0 && t('outlook:money.overdue', { count: overdueCount, year: firstYear }),
    laterActionCount > 0 && t('outlook:money.later', { count: laterActionCount, year: lastYear }),
  ];
  return {
    title: t('outlook:money.title'),
    headings: [t('outlook:year'), ...listMoneyHeadings(format)],
    rows: planYears.map((planYear) => [
      String(planYear.year),
      ...listMoneyCells(planYear, format.unitSystem, precision),
    ]),
    totals: [t('outlook:total'), ...listMoneyCells(outlook.totals, format.unitSystem, precision)],
    footnote: footnotes.filter(Boolean).join(' '),
  };
}

export function createTimberSection(
  { startVolumeM3, timberYears }: Outlook,
  { unitSystem }: OutlookFormat,
): OutlookSection {
  const formatVolume = (volumeM3: number): string => formatQuantityValue(volumeM3, 'volume', unitSystem);
  const formatSum = (field: keyof TimberYear): string =>
    formatVolume(timberYears.reduce((sumM3, timberYear) => sumM3 + timberYear[field], 0));
  const [growth, removal, standing] = (['growth', 'removal', 'standing'] as const).map((key) =>
    t(`outlook:timber.${key}`),
  );
  return {
    title: t('outlook:timber.title'),
    chart: {
      series: [
        { label: standing, color: colors.green },
        { label: growth, color: classColors.age[2] },
        { label: removal, color: colors.amber },
      ],
      columns: timberYears.map(({ year, volumeM3, growthM3, removalM3 }) => ({
        label: String(year).slice(2),
        values: [Math.max(0, volumeM3 - growthM3), Math.min(growthM3, volumeM3), removalM3],
      })),
      isStacked: true,
      maxValue: Math.max(...timberYears.map(({ volumeM3, removalM3 }) => volumeM3 + removalM3)) || 1,
    },
    headings: [
      t('outlook:year'),
      ...[growth, removal, standing].map((label) => formatUnitHeading(label, 'volume', unitSystem)),
    ],
    rows: [
      [t('outlook:now'), '', '', formatVolume(startVolumeM3)],
      ...timberYears.map(({ year, growthM3, removalM3, volumeM3 }) => [
        String(year),
        ...[growthM3, removalM3, volumeM3].map(formatVolume),
      ]),
    ],
    totals: [t('outlook:total'), formatSum('growthM3'), formatSum('removalM3'), ''],
    footnote: t('outlook:timber.footnote'),
  };
}

function formatAgeClass({ minAgeYears }: AgeClass): string {
  if (minAgeYears === null) return t('map:legend.unknown');
  return minAgeYears === OLDEST_AGE_CLASS_YEARS
    ? `${minAgeYears}+`
    : `${minAgeYears}–${minAgeYears + AGE_CLASS_WIDTH_YEARS - 1}`;
}

export function createAgeSection(
  { ageClasses, timbers, lastYear }: Outlook,
  { unitSystem }: OutlookFormat,
): OutlookSection {
  const formatArea = (areaHa: number): string => formatQuantityValue(areaHa, 'area', unitSystem);
  const totalText = formatArea(roundAreaHa(sumAreaM2(timbers)));
  const series = [
    { label: t('outlook:now'), color: colors.green },
    { label: String(lastYear), color: colors.amber },
  ];
  const columns = ageClasses.map(({ minAgeYears, startAreaHa, endAreaHa }) => ({
    label: minAgeYears === null ? '?' : `${minAgeYears}+`,
    values: [startAreaHa, endAreaHa],
  }));
  return {
    title: t('outlook:ages.title'),
    chart: { series, columns, isStacked: false, maxValue: Math.max(...columns.flatMap(({ values }) => values)) || 1 },
    headings: [t('outlook:ages.heading'), ...series.map(({ label }) => formatUnitHeading(label, 'area', unitSystem))],
    rows: ageClasses.map((ageClass, index) => [formatAgeClass(ageClass), ...columns[index].values.map(formatArea)]),
    totals: [t('outlook:total'), totalText, totalText],
    footnote: t('outlook:ages.footnote', { year: lastYear }),
  };
}

/** What the figures leave out, and where the plan cannot be carried out. */
export function listOutlookWarnings(
  { missingAreasM2, timbers, overCuts, conflictingIds }: Outlook,
  unitSystem: UnitSystem,
  getDisplayNumber: (compartment: Compartment) => string,
): string[] {
  const formatArea = (areaM2: number): string => formatQuantity(roundAreaHa(areaM2), 'area', unitSystem);
  const missingTexts = (['volume', 'growth', 'price', 'cost'] as const)
    .filter((key) => missingAreasM2[key] > 0)
    .map((key) =>
      t(`outlook:missing.${key}`, { area: formatArea(missingAreasM2[key]), totalArea: formatArea(sumAreaM2(timbers)) }),
    );
  function listNumbers(compartmentIds: readonly string[]): string[] {
    const ids = new Set(compartmentIds);
    return sortByNumber(timbers.map(({ compartment }) => compartment).filter(({ id }) => ids.has(id))).map(
      getDisplayNumber,
    );
  }
  const conflictTexts = (['protected', 'restricted', 'plantedEarly'] as const)
    .filter((code) => conflictingIds[code].length > 0)
    .map((code) =>
      t(`planning:warnings.${code}`, { compartments: formatCompartmentNumbers(listNumbers(conflictingIds[code])) }),
    );
  const overCutTexts = [...groupByKey(overCuts, ({ year }) => String(year)).values()].map((group) => {
    const compartmentNumbers = listNumbers(group.flatMap(({ compartmentIds }) => compartmentIds));
    const excessM3 = group.reduce((sumM3, overCut) => sumM3 + Math.round(overCut.excessM3), 0);
    return formatCuttingWarning({ code: 'overCut', compartmentNumbers, year: group[0].year, excessM3 }, unitSystem);
  });
  return [...missingTexts, ...conflictTexts, ...overCutTexts];
}
