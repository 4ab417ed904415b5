import { normalizeNumber } from '@latvus/domain/compartments/numbering.ts';
import { type Compartment, SPECIES } from '@latvus/domain/records/compartment.ts';
import { DEVELOPMENT_CLASSES } from '@latvus/domain/records/treeStand.ts';
import { getStandingDevelopmentClass } from '@latvus/domain/timber/composition.ts';
import type { StandingTimber } from '@latvus/domain/timber/standingTimber.ts';
import { convertToDisplay, getUnitLabel, type Quantity, type UnitSystem } from '@latvus/domain/units/units.ts';

import { t } from '../../i18n/i18n.ts';
import type { Column } from '../../utils/table/tableQuery.ts';

export interface CompartmentRow {
  id: string;
  compartment: Compartment;
  displayNumber: string;
  /** Today's. */
  timber: StandingTimber;
}

export function createCompartmentColumns(unitSystem: UnitSystem): Column<CompartmentRow>[] {
  const createQuantityColumn = (
    key: 'area' | 'height' | 'volume' | 'totalVolume',
    quantity: Quantity,
    fractionDigits: number,
    getMetricValue: (row: CompartmentRow) => number | null,
  ): Column<CompartmentRow> => ({
    key,
    kind: 'amount',
    fractionDigits,
    label: t(`bulk:columns.${key}`),
    unit: getUnitLabel(quantity, unitSystem),
    minWidthDp: key === 'volume' ? 72 : 62,
    getValue(row) {
      const value = getMetricValue(row);
      return value === null ? null : convertToDisplay(value, quantity, unitSystem);
    },
  });
  return [
    {
      key: 'number',
      kind: 'compartmentNumbers',
      label: t('compartmentRules:fields.number'),
      minWidthDp: 70,
      getValue: (row) => row.displayNumber,
    },
    {
      key: 'species',
      kind: 'choice',
      label: t('bulk:columns.species'),
      minWidthDp: 90,
      options: SPECIES.map((value) => ({ value, label: t(`records:species.${value}`) })),
      getValue: ({ compartment }) => compartment.species,
    },
    createQuantityColumn('area', 'area', 2, ({ compartment }) => compartment.areaHa),
    {
      key: 'age',
      kind: 'amount',
      fractionDigits: 0,
      label: t('compartmentRules:fields.ageYears'),
      unit: t('compartments:yearsUnit'),
      minWidthDp: 60,
      getValue: ({ timber }) => timber.ageYears,
    },
    createQuantityColumn('height', 'length', 1, ({ timber }) => timber.meanHeightM),
    createQuantityColumn('volume', 'volumePerArea', 1, ({ timber }) => timber.volumeM3Ha),
    createQuantityColumn('totalVolume', 'volume', 0, ({ timber }) =>
      timber.volumeM3Ha === null ? null : timber.volumeM3,
    ),
    {
      key: 'developmentClass',
      kind: 'choice',
      label: t('bulk:columns.developmentClass'),
      minWidthDp: 130,
      options: DEVELOPMENT_CLASSES.map((value) => ({
        value,
        label: t(`compartmentRules:developmentClasses.${value}`),
      })),
      getValue: ({ timber }) => getStandingDevelopmentClass(timber),
    },
    {
      key: 'isProtected',
      kind: 'choice',
      label: t('compartmentRules:fields.isProtected'),
      minWidthDp: 82,
      options: (['yes', 'no'] as const).map((value) => ({ value, label: t(`compartments:${value}`) })),
      getValue: ({ compartment }) => (compartment.isProtected ? 'yes' : 'no'),
    },
  ];
}

function filterTexts(texts: readonly unknown[], searchText: string): string[] {
  const normalizedText = normalizeNumber(searchText);
  return [...new Set(texts)].filter(
    (text): text is string => typeof text === 'string' && normalizeNumber(text).includes(normalizedText),
  );
}

/** The source file's numbers and id that contain `searchText`, unless the compartment's own number explains the match. */
export function listSourceMatches({ compartment, displayNumber }: CompartmentRow, searchText: string): string[] {
  if (filterTexts([displayNumber], searchText).length > 0) return [];
  const { sourceNumber, sourceId, importSnapshot } = compartment;
  return filterTexts([sourceNumber, importSnapshot?.values.number, sourceId], searchText);
}

export function isSearchMatch(row: CompartmentRow, searchText: string): boolean {
  const { species, note } = row.compartment;
  const texts = [row.displayNumber, species && t(`records:species.${species}`), note];
  return filterTexts(texts, searchText).length > 0 || listSourceMatches(row, searchText).length > 0;
}

export function hasExactNumber({ compartment, displayNumber }: CompartmentRow, searchText: string): boolean {
  return [compartment.number, displayNumber].map(normalizeNumber).includes(normalizeNumber(searchText));
}
