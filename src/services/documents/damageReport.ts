import { sortByNumber } from '@latvus/domain/compartments/sortByNumber.ts';
import { calculateDamageTotals, type DamageTotal } from '@latvus/domain/damage/damageTotals.ts';
import { SQUARE_METRES_PER_HECTARE, sumAreaM2 } from '@latvus/domain/geometry/area.ts';
import { findMarkerPosition } from '@latvus/domain/geometry/labelPosition.ts';
import { DAMAGE_TYPE_LABELS, type DamageRecord } from '@latvus/domain/records/damageRecord.ts';
import { formatCount, formatNumber, formatQuantity } from '@latvus/domain/units/format.ts';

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
    heading: 'Type',
    kind: 'text',
    formatCell: (row) => DAMAGE_TYPE_LABELS[row.type],
  };
  const typeRows = [...new Set(totals.map(({ type }) => type))].map((type) => ({
    type,
    ...sumExtents(totals.filter((total) => total.type === type)),
  }));
  const numbersById = new Map<string | null, string>(compartments.map(({ id, number }) => [id, number]));
  const compartmentRows = totals.map((total) => ({
    ...total,
    number: numbersById.get(total.compartmentId) ?? 'Outside compartments',
  }));
  return [
    renderTable('By type', [{ ...typeColumn, total: 'Total' }, ...createExtentColumns(typeRows, unitSystem)], typeRows),
    renderTable<Row & { number: string }>(
      'By compartment',
      [
        { heading: 'Compartment', kind: 'text', formatCell: (row) => row.number, total: 'Total' },
        typeColumn,
        ...createExtentColumns(compartmentRows, unitSystem),
      ],
      sortByNumber(compartmentRows),
    ),
    html`<p class="muted footnote">
      Volumes are field estimates, divided among compartments by area. Points and tracks have no area. Ground under
      several records of one type counts once.
    </p>`,
  ];
}

function renderRecord(
  record: DamageRecord,
  index: number,
  { compartments, photoUris, unitSystem }: DamageReport,
): Html {
  const compartment = compartments.find(({ id }) => id === record.compartmentId);
  const figures = joinDetails(
    `severity ${record.severity} of 3`,
    compartment && `compartment ${compartment.number}`,
    record.areaM2 > 0 && formatQuantity(record.areaM2 / SQUARE_METRES_PER_HECTARE, 'area', unitSystem),
    record.damagedVolumeM3 === null
      ? 'volume not estimated'
      : formatQuantity(record.damagedVolumeM3, 'volume', unitSystem),
  );
  const accuracy = record.accuracyM !== null && `± ${formatQuantity(record.accuracyM, 'length', unitSystem)}`;
  const uris = record.photoKeys.flatMap((key) => photoUris.get(key) ?? []);
  const missingCount = record.photoKeys.length - uris.length;
  return html`<div class="record">
    <p><b>${index + 1}. ${DAMAGE_TYPE_LABELS[record.type]}</b> · ${figures}</p>
    <p class="muted">
      ${formatPosition(findMarkerPosition(record.geometry))} ${accuracy} · observed ${formatDateTime(record.observedAt)}
    </p>
    <p class="note">${record.note}</p>
    ${uris.map((uri) => html`<img src="${uri}" alt="" />`)}
    ${missingCount > 0 && html`<p class="muted">${formatCount(missingCount, 'photo')} not included in this copy.</p>`}
  </div>`;
}

export function renderDamageReport(report: DamageReport): string {
  const { records, compartments, unitSystem } = report;
  const totals = calculateDamageTotals(records, compartments);
  const { areaM2, volumeM3 } = sumExtents(totals);
  const tiles = {
    Observations: formatNumber(records.length),
    'Damaged area': formatQuantity(areaM2 / SQUARE_METRES_PER_HECTARE, 'area', unitSystem),
    'Damaged volume': formatQuantity(volumeM3, 'volume', unitSystem),
  };
  const features = records.map(({ geometry }, index) => ({ geometry, label: String(index + 1) }));
  const caption = 'Bold numbers are observations, and grey ones are compartments.';
  return renderDocumentPage({
    title: 'Damage report',
    subtitle: 'Field inventory of forest damage',
    teamName: report.teamName,
    issuedAt: report.printedAt,
    body: [
      renderFacts(
        { Property: report.propertyName, Owner: report.ownerName, 'Prepared by': report.authorName },
        'plain',
      ),
      renderFacts(tiles, 'tiles'),
      renderDocumentMap({ features, featureColor: colors.error, compartments, caption, unitSystem }),
      renderTotals(totals, report),
      html`<h2>Observations</h2>`,
      records.map((record, index) => renderRecord(record, index, report)),
    ],
  });
}
