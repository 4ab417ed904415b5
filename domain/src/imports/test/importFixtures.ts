import { randomUUID } from 'node:crypto';

import { translateMessage } from '../../i18n/messages.ts';
import { prepareRecord } from '../../records/prepareRecord.ts';
import { parseCsvTable } from '../parseCsvTable.ts';
import { planImport } from '../plan/planImport.ts';
import { readImportTable } from '../rows/importRows.ts';
import { suggestColumnMapping } from '../suggestColumnMapping.ts';

export const PROPERTY_ID = randomUUID();
export const NOW = new Date('2027-06-01T12:00:00Z');

export const UNIT_RING = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
  [0, 0],
];

/** A rectangle of about 0.6 ha in a grid that is 100 cells wide. */
export function createCell(cellIndex, widthFraction = 1) {
  const west = 25.123456789012344 + (cellIndex % 100) * 0.001;
  const south = 61.98765432109876 + Math.floor(cellIndex / 100) * 0.001;
  const ring = UNIT_RING.map(([x, y]) => [west + 0.001 * widthFraction * x, south + 0.001 * y]);
  return { type: 'Polygon', coordinates: [ring] };
}

export function createFeatures(rows) {
  return rows.map(({ geometry, ...properties }, rowIndex) => ({
    type: 'Feature',
    properties,
    geometry: geometry === undefined ? createCell(rowIndex) : geometry,
  }));
}

function completePreview(table) {
  const columns = [...new Set(table.features.flatMap(({ properties }) => Object.keys(properties)))];
  return { ...table, columns, suggestedMapping: suggestColumnMapping(columns, table.features) };
}

export function createBoundaryPreview(rows) {
  const rowNumbers = rows.map((_, rowIndex) => rowIndex + 1);
  return completePreview({ features: createFeatures(rows), rowNumbers, rowErrorDetails: {}, isAttributeTable: false });
}

export function createCsvPreview(text) {
  return completePreview({ ...parseCsvTable(text, 100), isAttributeTable: true });
}

/** Plans with the suggested mapping. `compartments` in the result is the property after the import. */
export function applyImport(preview, compartments = [], settings = {}, now = NOW) {
  const target = { propertyId: PROPERTY_ID, compartments, now, createId: randomUUID, ...settings };
  const table = readImportTable(preview, { columnMapping: preview.suggestedMapping, ...settings }, compartments, now);
  const plan = planImport(table, settings, target);
  const savedRecords = [...plan.updates, ...plan.additions].map(({ record }) => prepareRecord('compartment', record));
  const recordsById = new Map([...compartments, ...savedRecords].map((record) => [record.id, record]));
  const problems = plan.problems.map((problem) => ({
    ...problem,
    message: translateMessage(problem.message),
  }));
  return { ...plan, problems, units: table.units, compartments: [...recordsById.values()] };
}

export function importRows(rows, compartments?, settings?, now?) {
  return applyImport(createBoundaryPreview(rows), compartments, settings, now);
}

export function createCompartments(rows) {
  return importRows(rows).compartments;
}

export function listValues({ compartments }, field) {
  return compartments.map((compartment) => compartment[field]);
}

/** Compartments with the values that file formats tend to alter. */
export function createEdgeCaseCompartments() {
  const [west, south] = createCell(1).coordinates[0][0];
  const hole = [
    [2, 2],
    [2, 4],
    [4, 4],
    [2, 2],
  ].map(([x, y]) => [west + x / 7000, south + y / 7000]);
  const attributes = {
    species: 'spruce',
    ageYears: 70,
    meanHeightM: 21.931000000000004,
    volumeM3Ha: 250.125,
    siteClass: 3,
    measuredAt: '2019-07-31',
    sawlogM3Ha: 1.125,
    growthM3Ha: 6.5,
    basalAreaM2Ha: 24,
    meanDiameterCm: 26,
    stemsPerHa: 600,
    developmentClass: 'mature',
    fertilityClass: 3,
    soilType: 'peat',
    harvestSeason: 'winter',
    cuttingRestriction: 'noThinning',
    protectionReason: 'Lähde',
    strata: JSON.stringify(['pine', 'spruce', 'birch'].map((species) => ({ species, volumeM3Ha: 83.375 }))),
    recommendations: JSON.stringify([{ type: 'thinning', year: 2030 }]),
    notifiedCuttings: JSON.stringify([{ type: 'finalFelling', date: '2026-01-05' }]),
  };
  return createCompartments([
    { number: '007', ...attributes, inventoryYear: 2019, isProtected: true, sourceId: '38778141', note: '=1+1' },
    {
      number: '12.10',
      note: '<b>Mänty</b> & "kuusi"; ŠŽ 🌲\nrivi 2',
      geometry: { type: 'Polygon', coordinates: [createCell(1).coordinates[0], hole] },
    },
    {
      number: '12.10',
      ageYears: 0,
      volumeM3Ha: 0,
      note: "'=kept",
      geometry: { type: 'MultiPolygon', coordinates: [createCell(102).coordinates, createCell(104).coordinates] },
    },
    { number: '=1+1', note: `${'Pitkä  ä 🌲 '.repeat(800)}end` },
    { number: '<b>&', note: '2027-01-05' },
  ]);
}
