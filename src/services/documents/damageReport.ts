import type { DamageFilter } from '@latvus/domain/damage/damageFilter.ts';
import { listPartCompartments } from '@latvus/domain/damage/damageTotals.ts';
import { calculateDamageValue, type DamageValue } from '@latvus/domain/damage/damageValue.ts';
import { getSalvageState } from '@latvus/domain/damage/salvage.ts';
import { SQUARE_METRES_PER_HECTARE, sumAreaM2 } from '@latvus/domain/geometry/area.ts';
import { findMarkerPosition } from '@latvus/domain/geometry/labelPosition.ts';
import { sumVolumeM3 } from '@latvus/domain/units/sumVolume.ts';
import type { Action } from '@latvus/domain/records/action.ts';
import type { DamageRecord } from '@latvus/domain/records/damageRecord.ts';
import type { PriceList } from '@latvus/domain/records/priceList.ts';
import { formatMoney, formatNumber, formatQuantity } from '@latvus/domain/units/format.ts';

import { t } from '../../i18n/i18n.ts';
import {
  describeAerialSources,
  describeEstimate,
  describeMissingVolumes,
  describePeriod,
  describeUnpricedTimber,
} from '../../utils/damageTexts.ts';
import { formatDateTime } from '../../utils/formatDate.ts';
import { formatPosition } from '../../utils/formatPosition.ts';
import { formatDateInput } from '../../utils/forms/dateInput.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import { type DamageMap, renderDamageMap } from './damageMap.ts';
import { renderExtentTables, renderValueTable } from './damageTables.ts';
import { renderDocumentPage, renderFacts } from './documentLayout.ts';
import { html, type Html } from './html.ts';

/** Which records a report holds, and what identifies it to the insurer. */
export interface Claim extends DamageFilter {
  /** YYYY-MM-DD. */
  eventDay: string | null;
  claimNumber: string;
}

interface DamageReport extends DamageMap {
  claim: Claim;
  salvageIndex: ReadonlyMap<string, Action[]>;
  priceList: PriceList | undefined;
  currency: string;
  /** Data URIs by photo key. The report counts the photos that are missing here. */
  photoUris: ReadonlyMap<string, string>;
  ownerName: string;
  registerNumber: string;
  authorName: string;
}

function describeRecord(record: DamageRecord, { parts, compartments, salvageIndex, unitSystem }: DamageReport): string {
  const { damagedVolumeM3, areaM2 } = record;
  const ownParts = parts.filter((part) => part.record.id === record.id);
  const numbers = listPartCompartments(ownParts).map(({ id }) => compartments.find((other) => other.id === id)?.number);
  const [volume, countedVolume] = [damagedVolumeM3 ?? 0, sumVolumeM3(ownParts)].map((volumeM3) =>
    formatQuantity(volumeM3, 'volume', unitSystem),
  );
  const salvageState = getSalvageState(salvageIndex.get(record.id));
  return joinDetails(
    t('documents:damage.severity', { severity: record.severity }),
    numbers.length > 0 && t('documents:damage.compartments', { count: numbers.length, numbers: numbers.join(', ') }),
    areaM2 > 0 && formatQuantity(areaM2 / SQUARE_METRES_PER_HECTARE, 'area', unitSystem),
    damagedVolumeM3 === null ? t('documents:damage.noVolume') : volume,
    countedVolume !== volume && t('documents:damage.countedVolume', { volume: countedVolume }),
    describeEstimate(record, unitSystem),
    salvageState !== 'none' && t(`damage:salvage.${salvageState}`),
  );
}

function renderRecord(record: DamageRecord, report: DamageReport): Html {
  const { numbers, photoUris, unitSystem } = report;
  const accuracy = record.accuracyM !== null && `± ${formatQuantity(record.accuracyM, 'length', unitSystem)}`;
  const uris = record.photoKeys.flatMap((key) => photoUris.get(key) ?? []);
  const missingCount = record.photoKeys.length - uris.length;
  return html`<div class="record">
    <p>
      <b>${numbers.get(record.id)}. ${t(`records:damageTypes.${record.type}`)}</b> · ${describeRecord(record, report)}
    </p>
    <p class="muted">
      ${formatPosition(findMarkerPosition(record.geometry))} ${accuracy} ·
      ${describeAerialSources(record) ?? t('documents:damage.observed', { time: formatDateTime(record.observedAt) })}
    </p>
    <p class="note">${record.note}</p>
    ${uris.map((uri) => html`<img src="${uri}" alt="" />`)}
    ${missingCount > 0 && html`<p class="muted">${t('documents:damage.omittedPhotos', { count: missingCount })}</p>`}
  </div>`;
}

function renderSummary(report: DamageReport, value: DamageValue): Html[] {
  const { claim, records, parts, currency, unitSystem } = report;
  const parties = {
    [t('documents:property')]: joinDetails(report.propertyName, report.registerNumber),
    [t('documents:owner')]: report.ownerName,
    [t('documents:damage.preparedBy')]: report.authorName,
  };
  const claimFacts = {
    [t('damage:claim.number')]: claim.claimNumber,
    [t('damage:claim.eventDay')]: formatDateInput(claim.eventDay),
    [t('documents:damage.scope')]: joinDetails(
      claim.type ? t(`damage:titles.${claim.type}`) : t('documents:damage.allTypes'),
      claim.severity !== null && t('documents:damage.severity', { severity: claim.severity }),
      describePeriod(claim),
    ),
  };
  const extent = {
    [t('documents:damage.observations')]: formatNumber(records.length),
    [t('documents:damage.area')]: formatQuantity(sumAreaM2(parts) / SQUARE_METRES_PER_HECTARE, 'area', unitSystem),
    [t('documents:damage.volume')]: formatQuantity(sumVolumeM3(parts), 'volume', unitSystem),
  };
  const amounts = (['valueBefore', 'salvageValue', 'loss'] as const).map((field): [string, string] => [
    t(`damage:claim.${field}`),
    formatMoney(value[field], currency, 2),
  ]);
  return [
    renderFacts(parties, 'plain'),
    renderFacts(claimFacts, 'plain'),
    renderFacts(extent, 'tiles'),
    ...(value.rows.length > 0 ? [renderFacts(Object.fromEntries(amounts), 'tiles')] : []),
  ];
}

export function renderDamageReport(report: DamageReport): string {
  const { records, parts, unitSystem } = report;
  const value = calculateDamageValue(parts, report.priceList);
  const hasValues = value.rows.length > 0;
  const notices = [
    describeMissingVolumes(records, report.numbers),
    hasValues && describeUnpricedTimber(value, unitSystem),
  ];
  return renderDocumentPage({
    title: t('documents:damage.title'),
    subtitle: t('documents:damage.subtitle'),
    teamName: report.teamName,
    issuedAt: report.printedAt,
    body: [
      renderSummary(report, value),
      notices.map((notice) => notice && html`<p class="notice">${notice}</p>`),
      renderDamageMap(report),
      hasValues && renderValueTable(value, report.currency, unitSystem),
      renderExtentTables(parts, report),
      html`<h2>${t('documents:damage.observations')}</h2>`,
      records.map((record) => renderRecord(record, report)),
    ],
  });
}
