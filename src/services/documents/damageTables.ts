import { sortByNumber } from '@latvus/domain/compartments/sortByNumber.ts';
import { type DamagePart, groupByCompartment } from '@latvus/domain/damage/damageTotals.ts';
import type { DamageValue, ValueRow } from '@latvus/domain/damage/damageValue.ts';
import { SQUARE_METRES_PER_HECTARE, sumAreaM2 } from '@latvus/domain/geometry/area.ts';
import { sumVolumeM3 } from '@latvus/domain/units/sumVolume.ts';
import { formatNumber, formatQuantityValue } from '@latvus/domain/units/format.ts';
import { getUnitLabel, type UnitSystem } from '@latvus/domain/units/units.ts';
import { groupByKey } from '@latvus/domain/utils/groupByKey.ts';

import { t } from '../../i18n/i18n.ts';
import { roundToPrintedTotal } from '../../utils/printedTotals.ts';
import { type DocumentContext, renderTable, type TableColumn } from './documentLayout.ts';
import { createExtentColumns, type Extent } from './extentColumns.ts';
import { html, type Html, type HtmlValue } from './html.ts';

type TypeRow = Extent & { typeName: string };

function sumExtents(parts: readonly DamagePart[]): Extent {
  return { areaM2: sumAreaM2(parts), volumeM3: sumVolumeM3(parts) };
}

/** Rounds `rows` so that they add up to `total`, which must not depend on the compartments. */
function roundToTotal<Row extends Extent>(rows: Row[], total: Extent, unitSystem: UnitSystem): Row[] {
  const getAreaHa = ({ areaM2 }: Extent): number => areaM2 / SQUARE_METRES_PER_HECTARE;
  const getVolumeM3 = ({ volumeM3 }: Extent): number => volumeM3;
  const areasHa = roundToPrintedTotal(getAreaHa(total), rows.map(getAreaHa), 'area', unitSystem);
  const volumesM3 = roundToPrintedTotal(getVolumeM3(total), rows.map(getVolumeM3), 'volume', unitSystem);
  return rows.map((row, index) => ({
    ...row,
    areaM2: areasHa[index] * SQUARE_METRES_PER_HECTARE,
    volumeM3: volumesM3[index],
  }));
}

export function renderExtentTables(
  parts: readonly DamagePart[],
  { compartments, unitSystem }: DocumentContext,
): HtmlValue {
  const total = t('documents:total');
  const typeColumn: TableColumn<TypeRow> = {
    heading: t('documents:type'),
    kind: 'text',
    formatCell: (row) => row.typeName,
  };
  const typeSums = [...groupByKey(parts, ({ record }) => t(`records:damageTypes.${record.type}`))].map(
    ([typeName, typeParts]) => ({ typeName, typeParts, ...sumExtents(typeParts) }),
  );
  const typeRows = roundToTotal(typeSums, sumExtents(parts), unitSystem);
  const numbersById = new Map(compartments.map(({ id, number }) => [id, number]));
  const compartmentRows = typeRows.flatMap(({ typeName, typeParts, ...typeTotal }) => {
    const compartmentSums = [...groupByCompartment(typeParts)].map(([id, compartmentParts]) => ({
      typeName,
      number: numbersById.get(id) ?? t('documents:damage.outside'),
      ...sumExtents(compartmentParts),
    }));
    return roundToTotal(sortByNumber(compartmentSums), typeTotal, unitSystem);
  });
  return [
    typeRows.length > 1 &&
      renderTable(
        t('documents:damage.byType'),
        [{ ...typeColumn, total }, ...createExtentColumns(typeRows, unitSystem)],
        typeRows,
      ),
    renderTable<TypeRow & { number: string }>(
      t('documents:damage.byCompartment'),
      [
        { heading: t('documents:compartment'), kind: 'text', formatCell: (row) => row.number, total },
        typeColumn,
        ...createExtentColumns(compartmentRows, unitSystem),
      ],
      sortByNumber(compartmentRows),
    ),
    html`<p class="muted footnote">${t('documents:damage.footnote')}</p>`,
  ];
}

export function renderValueTable(value: DamageValue, currency: string, unitSystem: UnitSystem): Html[] {
  const priceUnit = `${currency}/${getUnitLabel('volume', unitSystem)}`;
  const createPriceColumn = (field: 'priceBefore' | 'salvagePrice'): TableColumn<ValueRow> => ({
    heading: priceUnit,
    kind: 'number',
    formatCell: (row) => formatQuantityValue(row[field], 'pricePerVolume', unitSystem),
  });
  const createValueColumn = (field: 'valueBefore' | 'salvageValue' | 'loss'): TableColumn<ValueRow> => ({
    heading: t(`damage:claim.${field}`),
    kind: 'number',
    formatCell: (row) => formatNumber(row[field], 2, 2),
    total: formatNumber(value[field], 2, 2),
  });
  const rows = value.rows.map((row) => ({ ...row, areaM2: 0 }));
  return [
    renderTable<ValueRow & Extent>(
      t('documents:damage.values', { currency }),
      [
        {
          heading: t('documents:assortment'),
          kind: 'text',
          formatCell: ({ key }) => t(`pricing:timber.${key}`),
          total: t('documents:total'),
        },
        createExtentColumns(rows, unitSystem)[1],
        createPriceColumn('priceBefore'),
        createValueColumn('valueBefore'),
        createPriceColumn('salvagePrice'),
        createValueColumn('salvageValue'),
        createValueColumn('loss'),
      ],
      rows,
    ),
    html`<p class="muted footnote">${t('documents:damage.valueFootnote')}</p>`,
  ];
}
