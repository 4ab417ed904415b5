import { sortByNumber } from '@latvus/domain/compartments/sortByNumber.ts';
import { calculateDamageTotals, type DamageTotal } from '@latvus/domain/damage/damageTotals.ts';
import { SQUARE_METRES_PER_HECTARE, sumAreaM2 } from '@latvus/domain/geometry/area.ts';
import { findMarkerPosition } from '@latvus/domain/geometry/labelPosition.ts';
import type { DamageRecord } from '@latvus/domain/records/damageRecord.ts';
import { formatNumber, formatQuantity } from '@latvus/domain/units/format.ts';

import { t } from '../../i18n/i18n.ts';
import { colors } from '../../theme/theme.ts';
import { formatPosition } from '../../utils/formatPosition.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import { formatDateTime } from '../../utils/formatDate.ts';
import {
  type DocumentContext,
  renderDocumentPage,
  renderFacts,
  renderTable,
  type TableColumn,
} from './documentLayout.ts';
import { renderDocumentMap } from './documentMap.ts';
import { html, type Html } from './html.ts';
import { createExtentColumns, type Extent } from './extentColumns.ts';

interface DamageReport extends DocumentContext {
  /** Numbered from 1 in this order. */
  records: readonly DamageRecord[];
  /** Data URIs by photo key. The report counts the photos that are missing here. */
  photoUris: ReadonlyMap<string, string>;
  ownerName: string;
  authorName: string;
}

function sumExtents(extents: readonly Extent[]): Extent {
  return {
    areaM2: sumAreaM2(extents),
    volumeM3: extents.reduce((sum, { volumeM3 }) => sum + volumeM3, 0),
  };
}

function renderTotals(totals: readonly DamageTotal[], { compartments, unitSystem }: DamageReport): Html[] {
  type Row = Omit<DamageTotal, 'compartmentId'>;
  const typeColumn: TableColumn<Row> = {
    heading: t('documents:type'),
    kind: 'text',
    formatCell: (row) => t(`records:damageTypes.${row.type}`),
  };
  const typeRows = [...new Set(totals.map(({ type }) => type))].map((type) => ({
    type,
    ...sumExtents(totals.filter((total) => total.type === type)),
  }));
  const numbersById = new Map<string | null, string>(compartments.map(({ id, number }) => [id, number]));
  const compartmentRows = totals.map((total) => ({
    ...total,
    number: numbersById.get(total.compartmentId) ?? t('documents:damage.outside'),
  }));
  return [
    renderTable(
      t('documents:damage.byType'),
      [{ ...typeColumn, total: t('documents:total') }, ...createExtentColumns(typeRows, unitSystem)],
      typeRows,
    ),
    renderTable<Row & { number: string }>(
      t('documents:damage.byCompartment'),
      [
        {
          heading: t('documents:compartment'),
          kind: 'text',
          formatCell: (row) => row.number,
          total: t('documents:total'),
        },
        typeColumn,
        ...createExtentColumns(compartmentRows, unitSystem),
      ],
      sortByNumber(compartmentRows),
    ),
    html`<p class="muted footnote">${t('documents:damage.footnote')}</p>`,
  ];
}

function renderRecord(
  record: DamageRecord,
  index: number,
  { compartments, photoUris, unitSystem }: DamageReport,
): Html {
  const compartment = compartments.find(({ id }) => id === record.compartmentId);
  const figures = joinDetails(
    t('documents:damage.severity', { severity: record.severity }),
    compartment && t('documents:damage.compartment', { number: compartment.number }),
    record.areaM2 > 0 && formatQuantity(record.areaM2 / SQUARE_METRES_PER_HECTARE, 'area', unitSystem),
    record.damagedVolumeM3 === null
      ? t('documents:damage.noVolume')
      : formatQuantity(record.damagedVolumeM3, 'volume', unitSystem),
  );
  const accuracy = record.accuracyM !== null && `± ${formatQuantity(record.accuracyM, 'length', unitSystem)}`;
  const uris = record.photoKeys.flatMap((key) => photoUris.get(key) ?? []);
  const missingCount = record.photoKeys.length - uris.length;
  return html`<div class="record">
    <p><b>${index + 1}. ${t(`records:damageTypes.${record.type}`)}</b> · ${figures}</p>
    <p class="muted">
      ${formatPosition(findMarkerPosition(record.geometry))} ${accuracy} ·
      ${t('documents:damage.observed', { time: formatDateTime(record.observedAt) })}
    </p>
    <p class="note">${record.note}</p>
    ${uris.map((uri) => html`<img src="${uri}" alt="" />`)}
    ${missingCount > 0 && html`<p class="muted">${t('documents:damage.omittedPhotos', { count: missingCount })}</p>`}
  </div>`;
}

export function renderDamageReport(report: DamageReport): string {
  const { records, compartments, unitSystem } = report;
  const totals = calculateDamageTotals(records, compartments);
  const { areaM2, volumeM3 } = sumExtents(totals);
  const tiles = {
    [t('documents:damage.observations')]: formatNumber(records.length),
    [t('documents:damage.area')]: formatQuantity(areaM2 / SQUARE_METRES_PER_HECTARE, 'area', unitSystem),
    [t('documents:damage.volume')]: formatQuantity(volumeM3, 'volume', unitSystem),
  };
  const features = records.map(({ geometry }, index) => ({ geometry, label: String(index + 1) }));
  const caption = t('documents:damage.mapCaption');
  return renderDocumentPage({
    title: t('documents:damage.title'),
    subtitle: t('documents:damage.subtitle'),
    teamName: report.teamName,
    issuedAt: report.printedAt,
    body: [
      renderFacts(
        {
          [t('documents:property')]: report.propertyName,
          [t('documents:owner')]: report.ownerName,
          [t('documents:damage.preparedBy')]: report.authorName,
        },
        'plain',
      ),
      renderFacts(tiles, 'tiles'),
      renderDocumentMap({ features, featureColor: colors.error, compartments, caption, unitSystem }),
      renderTotals(totals, report),
      html`<h2>${t('documents:damage.observations')}</h2>`,
      records.map((record, index) => renderRecord(record, index, report)),
    ],
  });
}
