import { applyDisplayNumbers } from '../compartments/numbering.ts';
import { sortByNumber } from '../compartments/sortByNumber.ts';
import { roundAreaHa, sumAreaM2 } from '../geometry/area.ts';
import { createAreaGeometry, getPolygons } from '../geometry/polygons.ts';
import { FINGERPRINT_COLUMN, serializeRowFingerprints } from '../imports/cellFingerprints.ts';
import type { CellValue, SimpleGeometry, TableFeature } from '../imports/importPreview.ts';
import { calculateActionValue } from '../proposals/totals.ts';
import type { Action } from '../records/action.ts';
import type { Compartment } from '../records/compartment.ts';
import { assignDamageNumbers } from '../damage/damageNumbers.ts';
import type { DamageRecord } from '../records/damageRecord.ts';
import type { EntityDefinitions, EntityWith, RecordByEntity } from '../records/entities.ts';
import { listCompartmentFields } from '../compartments/compartmentFields.ts';
import { getActionGround } from '../timber/actionGround.ts';
import { calculateComposition } from '../timber/composition.ts';
import { createTimberLookup, type StandingTimber } from '../timber/standingTimber.ts';
import { createObservationFeature, createPlotFeature, sortByObservationTime } from './fieldFeatures.ts';

type ExportedEntity = EntityWith<{ exportContent: string }>;
export type ExportContent = EntityDefinitions[ExportedEntity]['exportContent'];

/** One property's records, without deleted ones. */
export type ExportRecords = {
  [Name in ExportedEntity as EntityDefinitions[Name]['exportContent']]: readonly RecordByEntity[Name][];
};

/** A GeoJSON FeatureCollection. `name` becomes the layer name. */
export interface ExportTable {
  type: 'FeatureCollection';
  name: string;
  features: TableFeature[];
}

const COMPARTMENT_COLUMNS = listCompartmentFields('export');

function createFeature(geometry: SimpleGeometry | null, properties: Record<string, CellValue>): TableFeature {
  return { type: 'Feature', properties, geometry };
}

function serializeCell(value: CellValue | object[]): CellValue {
  if (!Array.isArray(value)) return value;
  return value.length > 0 ? JSON.stringify(value) : null;
}

/** The fields hold what was measured. Import ignores the `current` columns, which hold what stands now. */
function createCompartmentFeature(timber: StandingTimber): TableFeature {
  const { compartment } = timber;
  const { sawlogM3Ha, pulpwoodM3Ha } = calculateComposition(timber);
  return createFeature(compartment.geometry, {
    ...Object.fromEntries(COMPARTMENT_COLUMNS.map((field) => [field, serializeCell(compartment[field])])),
    currentAgeYears: timber.ageYears,
    currentMeanHeightM: timber.meanHeightM,
    currentVolumeM3Ha: timber.volumeM3Ha,
    currentSawlogM3Ha: sawlogM3Ha,
    currentPulpwoodM3Ha: pulpwoodM3Ha,
    id: compartment.id,
    [FINGERPRINT_COLUMN]: serializeRowFingerprints(compartment),
  });
}

function createDamageFeature(
  damage: DamageRecord,
  compartment: Compartment | undefined,
  recordNumber: string | null,
): TableFeature {
  return createObservationFeature(damage, {
    type: damage.type,
    severity: damage.severity,
    compartment: compartment?.number ?? null,
    areaHa: damage.areaM2 > 0 ? roundAreaHa(damage.areaM2) : null,
    damagedVolumeM3: damage.damagedVolumeM3,
    species: damage.species,
    recordNumber,
  });
}

function createActionFeature(action: Action, compartments: Compartment[]): TableFeature {
  const ground = getActionGround(action, compartments);
  const polygons = ground.flatMap(({ geometry }) => getPolygons(geometry));
  return createFeature(polygons.length > 0 ? createAreaGeometry(polygons) : null, {
    type: action.type,
    status: action.status,
    plannedYear: action.plannedYear,
    compartments: sortByNumber(compartments)
      .map(({ number }) => number)
      .join(', '),
    areaHa: roundAreaHa(sumAreaM2(ground)),
    volumeM3: action.volumeM3,
    pricePerM3: action.pricePerM3,
    value: calculateActionValue(action),
    cost: action.cost,
    completedAt: action.completedAt,
    note: action.note,
    id: action.id,
  });
}

/** Values are metric and use the API's field names, whatever units the app displays. */
export function createExportTable(content: ExportContent, records: ExportRecords, now: Date): ExportTable {
  const compartmentsById = new Map(
    applyDisplayNumbers(records.compartments).map((compartment) => [compartment.id, compartment]),
  );
  const createFeatures = {
    compartments: () =>
      sortByNumber(records.compartments).map(createTimberLookup(records.actions, now)).map(createCompartmentFeature),
    damage() {
      const numbers = assignDamageNumbers(records.damage);
      return sortByObservationTime(records.damage).map((damage) =>
        createDamageFeature(damage, compartmentsById.get(damage.compartmentId ?? ''), numbers.get(damage.id) ?? null),
      );
    },
    plots: () =>
      sortByObservationTime(records.plots).map((plot) =>
        createPlotFeature(plot, compartmentsById.get(plot.compartmentId ?? '')),
      ),
    markers: () =>
      sortByObservationTime(records.markers).map((marker) => createObservationFeature(marker, { type: marker.type })),
    actions: () =>
      [...records.actions]
        .sort((first, second) => first.plannedYear - second.plannedYear)
        .map((action) =>
          createActionFeature(
            action,
            action.compartmentIds.flatMap((id) => compartmentsById.get(id) ?? []),
          ),
        ),
  } satisfies Record<ExportContent, () => TableFeature[]>;
  return { type: 'FeatureCollection', name: content, features: createFeatures[content]() };
}
