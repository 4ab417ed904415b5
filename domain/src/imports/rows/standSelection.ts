import { calculateAreaM2 } from '../../geometry/area.ts';
import { calculateBounds, mergeBounds } from '../../geometry/bounds.ts';
import { clipGeometries } from '../../geometry/clipping.ts';
import { containsPosition } from '../../geometry/containment.ts';
import { type AreaFeature, searchFeatures } from '../../geometry/features.ts';
import type { AreaGeometry, Bounds } from '../../geometry/geometrySchemas.ts';
import { findLabelPosition } from '../../geometry/labelPosition.ts';
import { createAreaGeometry } from '../../geometry/polygons.ts';
import { requireValidGeometry } from '../../geometry/validation.ts';
import { groupByKey } from '../../utils/groupByKey.ts';
import { getCellText } from '../cellValues.ts';
import type { ImportPreview, TableFeature } from '../importPreview.ts';
import { normalizeName } from '../normalizeName.ts';
import { readBoundary } from './readBoundary.ts';

const ESTATE_COLUMN_PATTERN =
  /estate|parcel|property|owner|kiinteisto|^tila(?!v)|palsta|fastighet|eiendom|teig|ejendom|katastri|betrieb/;

/** The rows to import; undefined for all of them. */
export type StandSelection = ReadonlySet<TableFeature> | undefined;

/** A row of the file that has a usable boundary. */
export interface SourceArea extends AreaFeature {
  feature: TableFeature;
  areaM2: number;
}

export function listSourceAreas(features: readonly TableFeature[]): SourceArea[] {
  return features.flatMap((feature, featureIndex) => {
    const boundary = readBoundary(feature);
    if ('error' in boundary) return [];
    return {
      id: String(featureIndex),
      feature,
      geometry: boundary.geometry,
      areaM2: calculateAreaM2(boundary.geometry),
    };
  });
}

/** The areas whose centre lies in one of `outlines`, so that a rough outline or a shifted boundary selects no neighbour. */
export function findAreasInside(areas: readonly SourceArea[], outlines: readonly AreaGeometry[]): SourceArea[] {
  return outlines.flatMap((outline) =>
    searchFeatures(areas, calculateBounds(outline)).filter(({ geometry }) =>
      containsPosition(outline, findLabelPosition(geometry)),
    ),
  );
}

export function groupByCellText<Item extends { feature: TableFeature }>(
  items: readonly Item[],
  column: string,
): Map<string, Item[]> {
  return groupByKey(items, ({ feature }) => getCellText(feature, column));
}

export function suggestEstateColumn({ columns, features }: ImportPreview): string | undefined {
  return columns.find(
    (column) =>
      ESTATE_COLUMN_PATTERN.test(normalizeName(column)) &&
      features.some((feature) => getCellText(feature, column) !== ''),
  );
}

export function filterSelected<Item extends { feature: TableFeature }>(
  items: readonly Item[],
  selection: StandSelection,
): readonly Item[] {
  return selection ? items.filter(({ feature }) => selection.has(feature)) : items;
}

export function calculateAreaBounds(areas: readonly SourceArea[]): Bounds | null {
  return mergeBounds(areas.map(({ geometry }) => calculateBounds(geometry)));
}

/** The union of one or more `areas`. Throws GeometryError. */
export function createOutline(areas: readonly SourceArea[]): AreaGeometry {
  const geometries = areas.map(({ geometry }) => geometry);
  return geometries.length === 1
    ? geometries[0]
    : requireValidGeometry(createAreaGeometry(clipGeometries('union', geometries)));
}
