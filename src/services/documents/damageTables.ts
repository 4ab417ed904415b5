import { sortByNumber } from '@latvus/domain/compartments/sortByNumber.ts';
import { type DamagePart, groupByCompartment } from '@latvus/domain/damage/damageTotals.ts';
import type { DamageValue, ValueRow } from '@latvus/domain/damage/damageValue.ts';
import { SQUARE_METRES_PER_HECTARE, sumAreaM2 } from '@latvus/domain/geometry/area.ts';
import { sumVolumeM3 } from '@latvus/domain/units/sumVolume.ts';
import { formatNumber, formatQuantityValue } from '@latvus/domain/units/format.ts';
import { getUnitLabel, type UnitSystem } from '@latvus/domain/units/units.ts';
import { groupByKey } from '@latvus/domain/utils/groupByKey.ts';

import { t } from '../../i18n/i18n.ts';
import { dividePrintedTotal } from '../../utils/printedTotals.ts';
import { type DocumentContext, renderTable, type TableColumn } from './documentLayout.ts';
import { createExtentColumns, type Extent } from './extentColumns.ts';
import { html, type Html, type HtmlValue } from './html.ts';

type TypeRow = Extent & { typeName: string };

function sumByType(parts: readonly DamagePart[]): TypeRow[] {
  return [...groupByKey(parts, ({ record }) => t(`records:damageTypes.${record.type}`))].map(
    ([typeName, typeParts]) => ({
      typeName,
      areaM2: sumAreaM2(typeParts),
      volumeM3: sumVolumeM3(typeParts),
    }),
  );
}

/** Rounds `rows` so that they add up to the totals of `parts`, which must not depend on the compartments. */
function roundToTotals<Row extends Extent>(rows: Row[], parts: readonly DamagePart[], unitSystem: UnitSystem): Row[] {
  const listWeights = (field: keyof Extent): number[] => rows.map((row) => row[field]);
  const totalAreaHa = sumAreaM2(parts) / SQUARE_METRES_PER_HECTARE;
  const areasHa = dividePrintedTotal(totalAreaHa, listWeights('areaM2'), 'area', unitSystem);
  const volumesM3 = dividePrintedTotal(sumVolumeM3(parts), listWeights('volumeM3'), 'volume', unitSystem);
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
  const typeRows = roundToTotals(sumByType(parts), parts, unitSystem);
  const numbersById = new Map(compartments.map(({ id, number }) => [id, number]));
  const compartmentSums = [...groupByCompartment(parts)].flatMap(([id, compartmentParts]) =>
    sumByType(compartmentParts).map((row) => ({
      ...row,
      number: numbersById.get(id) ?? t('documents:damage.outside'),
    })),
  );
  const compartmentRows = roundToTotals(sortByNumber(compartmentSums), parts, unitSystem);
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
      compartmentRows,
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
