import type { ExportTable } from '../exports/exportTables.ts';
import { calculateAreaHa, roundAreaHa } from '../geometry/area.ts';
import type { DamageGeometry } from '../geometry/geometrySchemas.ts';
import { createMessage, translateMessage } from '../i18n/messages.ts';
import type { CellValue, TableFeature } from '../imports/importPreview.ts';
import { getActionMethod } from '../records/action.ts';
import type { Assortment } from '../records/assortment.ts';
import type { MarkerType } from '../records/siteMarker.ts';
import { uniteGeometries } from '../timber/partitionGeometry.ts';
import type { WorkOrder, WorkSite } from './workOrder.ts';

/** Shapefile column names have at most 10 characters, which `spruce_saw` fills. */
const GRADE_SUFFIXES: Record<Assortment['grade'], string> = { sawlog: 'saw', pulpwood: 'plp', energyWood: 'enr' };

/** The `stroke` column is the simplestyle convention, which GeoJSON viewers and serializeKml follow. */
const CATEGORY_COLORS = { workArea: '#F9A825', exclusion: '#C62828', protected: '#6A1B9A', marker: '#1565C0' };

function createFeature(
  category: keyof typeof CATEGORY_COLORS,
  geometry: DamageGeometry | null,
  cells: Record<string, CellValue>,
): TableFeature {
  return { type: 'Feature', geometry, properties: { category, ...cells, stroke: CATEGORY_COLORS[category] } };
}

function getMarkerName(type: MarkerType): string {
  return translateMessage(createMessage(`fieldRules:markerTypes.${type}`));
}

function createSiteFeature({ action, ground, areaM2, harvestSeason }: WorkSite): TableFeature {
  const numbers = ground.map(({ compartment }) => compartment.number).join(', ');
  const method = getActionMethod(action);
  const workName = createMessage(method ? `compartmentRules:methods.${method}` : `records:actionTypes.${action.type}`);
  return createFeature('workArea', ground.length > 0 ? uniteGeometries(ground.map(({ geometry }) => geometry)) : null, {
    name: `${translateMessage(workName)} ${numbers}`,
    type: action.type,
    numbers,
    areaHa: roundAreaHa(areaM2),
    volumeM3: action.volumeM3,
    ...Object.fromEntries(
      action.assortments.map(({ species, grade, volumeM3 }) => [`${species}_${GRADE_SUFFIXES[grade]}`, volumeM3]),
    ),
    year: action.plannedYear,
    season: harvestSeason,
    note: action.note,
  });
}

/** The order as features for a harvester's or a phone's map. It has no prices. */
export function createWorkOrderTable({ sites, markers, protectedCompartments }: WorkOrder): ExportTable {
  const features = [
    ...sites.map(createSiteFeature),
    ...sites
      .flatMap(({ excludedParts }) => excludedParts)
      .map(({ geometry, markerType: type, bufferM }) => {
        const name = translateMessage(createMessage('fieldRules:excludedName', { marker: getMarkerName(type) }));
        return createFeature('exclusion', geometry, { name, type, areaHa: calculateAreaHa(geometry), bufferM });
      }),
    ...protectedCompartments.map(({ geometry, number, protectionReason }) => {
      const name = translateMessage(createMessage('fieldRules:protectedName', { number }));
      return createFeature('protected', geometry, { name, numbers: number, note: protectionReason });
    }),
    ...markers.map(({ geometry, type, reference, bufferM, note }) =>
      createFeature('marker', geometry, { name: `${reference} ${getMarkerName(type)}`, type, bufferM, note }),
    ),
  ];
  return { type: 'FeatureCollection', name: 'work_order', features };
}
