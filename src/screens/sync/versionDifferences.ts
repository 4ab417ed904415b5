import { calculateAreaHa } from '@latvus/domain/geometry/area.ts';
import { calculateLengthM } from '@latvus/domain/geometry/distance.ts';
import { ACTION_STATUS_LABELS, ACTION_TYPE_LABELS } from '@latvus/domain/records/action.ts';
import { SPECIES_LABELS } from '@latvus/domain/records/compartment.ts';
import { DAMAGE_TYPE_LABELS } from '@latvus/domain/records/damageRecord.ts';
import type { RecordEdit } from '@latvus/domain/records/entities.ts';
import { MISSION_STATE_LABELS } from '@latvus/domain/records/flightMission.ts';
import type { DamageGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';
import { PROPOSAL_STATUS_LABELS } from '@latvus/domain/records/proposal.ts';
import { formatCount } from '@latvus/domain/units/format.ts';
import { convertToDisplay, type Quantity } from '@latvus/domain/units/units.ts';

import type { Units } from '../../hooks/useUnits.ts';
import { formatPosition } from '../../utils/formatPosition.ts';

export interface FieldDifference {
  label: string;
  ownText: string;
  currentText: string;
}

interface DisplayField {
  /** Compared as JSON, since rounding can make different values read the same. */
  value: unknown;
  text: string;
}

const EMPTY_TEXT = '—';

function createField<Value>(value: Value | null, formatValue: (value: Value) => string = String): DisplayField {
  return { value, text: value === null || value === '' ? EMPTY_TEXT : formatValue(value) };
}

function getDisplayFields({ entity, record }: RecordEdit, units: Units): Record<string, DisplayField> {
  const createQuantityField = (value: number | null, quantity: Quantity): DisplayField =>
    createField(value, (amount) => units.formatQuantity(amount, quantity));
  const createCountField = (ids: string[]): DisplayField => createField(ids, ({ length }) => String(length));
  const createGeometryField = (geometry: DamageGeometry | null): DisplayField => ({
    ...createField(geometry, (shape) => {
      if (shape.type === 'Point') return formatPosition(shape.coordinates);
      if (shape.type === 'LineString') return units.formatQuantity(calculateLengthM(shape.coordinates), 'length');
      return units.formatQuantity(calculateAreaHa(shape), 'area');
    }),
    value: geometry?.coordinates,
  });

  switch (entity) {
    case 'property':
      return {
        Name: createField(record.name),
        Owner: createField(record.ownerName),
        Boundary: createGeometryField(record.boundary),
      };
    case 'compartment':
      return {
        Number: createField(record.number),
        Boundary: createGeometryField(record.geometry),
        'Main species': createField(record.species, (species) => SPECIES_LABELS[species]),
        Age: createField(record.ageYears, (ageYears) => formatCount(ageYears, 'year')),
        'Inventory year': createField(record.inventoryYear),
        'Mean height': createQuantityField(record.meanHeightM, 'length'),
        Volume: createQuantityField(record.volumeM3Ha, 'volumePerArea'),
        'Site class': createField(record.siteClass),
        Protected: createField(record.isProtected ? 'Yes' : 'No'),
        Note: createField(record.note),
      };
    case 'damageRecord':
      return {
        Type: createField(DAMAGE_TYPE_LABELS[record.type]),
        Severity: createField(record.severity),
        Location: createGeometryField(record.geometry),
        'Damaged volume': createQuantityField(record.damagedVolumeM3, 'volume'),
        Photos: createCountField(record.photoKeys),
        Note: createField(record.note),
      };
    case 'action':
      return {
        Type: createField(ACTION_TYPE_LABELS[record.type]),
        Status: createField(ACTION_STATUS_LABELS[record.status]),
        Compartments: createCountField(record.compartmentIds),
        'Planned year': createField(record.plannedYear),
        Volume: createQuantityField(record.volumeM3, 'volume'),
        [`Price ${units.getUnitLabel('pricePerVolume')}`]: createField(
          convertToDisplay(record.pricePerM3, 'pricePerVolume', units.unitSystem),
          units.formatMoney,
        ),
        Note: createField(record.note),
      };
    case 'proposal':
      return {
        Status: createField(PROPOSAL_STATUS_LABELS[record.status]),
        Actions: createCountField(record.actionIds),
        'Total value': createField(record.totalValue, units.formatMoney),
        Note: createField(record.note),
      };
    case 'flightMission':
      return {
        Name: createField(record.name),
        Area: createGeometryField(record.area),
        Altitude: createQuantityField(record.altitudeM, 'length'),
        Overlap: createField(`${record.frontOverlapPct}% / ${record.sideOverlapPct}%`),
        State: createField(MISSION_STATE_LABELS[record.state]),
      };
  }
}

/** The user-visible fields in which two versions of a record differ. `current` is undefined if the team has none. */
export function findVersionDifferences(
  own: RecordEdit,
  current: RecordEdit | undefined,
  units: Units,
): FieldDifference[] {
  const getFields = (version: RecordEdit): Record<string, DisplayField> => ({
    Record: createField(version.record.deleted ? 'Deleted' : 'Saved'),
    ...getDisplayFields(version, units),
  });
  const currentFields: Partial<Record<string, DisplayField>> = current
    ? getFields(current)
    : { Record: createField('Not received') };
  return Object.entries(getFields(own)).flatMap(([label, ownField]) => {
    const { value, text: currentText } = currentFields[label] ?? createField(null);
    const isSameText = ownField.text === currentText;
    if (isSameText && (currentText === EMPTY_TEXT || JSON.stringify(ownField.value) === JSON.stringify(value)))
      return [];
    return { label, ownText: ownField.text, currentText: isSameText ? `${currentText} (changed)` : currentText };
  });
}
