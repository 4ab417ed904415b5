import { bboxPolygon } from '@turf/turf';

import type { DamagePart } from '@latvus/domain/damage/damageTotals.ts';
import { searchFeatures } from '@latvus/domain/geometry/features.ts';
import type { AreaGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';
import type { DamageRecord } from '@latvus/domain/records/damageRecord.ts';
import { partitionGeometry } from '@latvus/domain/timber/partitionGeometry.ts';

import { t } from '../../i18n/i18n.ts';
import { colors } from '../../theme/theme.ts';
import type { DocumentContext } from './documentLayout.ts';
import { createLabel, fitDocumentMap, listBackgroundLabels, renderMapFigure, renderShapes } from './documentMap.ts';
import { html, type Html } from './html.ts';
import type { MapProjection } from './mapProjection.ts';

export interface DamageMap extends DocumentContext {
  records: readonly DamageRecord[];
  /** By record id. */
  numbers: ReadonlyMap<string, string>;
  parts: readonly DamagePart[];
}

/** The middle of a large compartment may lie outside a map of its damage. */
function clipToView(geometry: AreaGeometry, { visibleBounds }: MapProjection): AreaGeometry {
  return partitionGeometry(geometry, bboxPolygon(visibleBounds).geometry).inside ?? geometry;
}

/** Compartment numbers are placed first, so that no observation's number takes the place of one. */
export function renderDamageMap({ records, numbers, parts, compartments, unitSystem }: DamageMap): Html | null {
  const projection = fitDocumentMap(records);
  if (!projection) return null;
  const visible = searchFeatures(compartments, projection.visibleBounds);
  const damagedIds = new Set(parts.map(({ timber }) => timber?.compartment.id));
  const labels = [
    ...visible
      .filter(({ id }) => damagedIds.has(id))
      .map(({ number, geometry }) => createLabel(number, clipToView(geometry, projection), 'compartment', projection)),
    ...listBackgroundLabels(
      visible.filter(({ id }) => !damagedIds.has(id)),
      projection,
    ),
    ...records.map(({ id, geometry }) => createLabel(numbers.get(id) ?? '', geometry, 'badge', projection)),
  ];
  const shapes = html`<g fill="${colors.tint}" stroke="${colors.outline}" stroke-width="0.6">
      ${renderShapes(visible, projection)}
    </g>
    <g color="${colors.error}" fill="currentColor" fill-opacity="0.4" stroke="currentColor">
      ${renderShapes(records, projection)}
    </g>`;
  return renderMapFigure({ projection, shapes, labels, caption: t('documents:damage.mapCaption'), unitSystem });
}
