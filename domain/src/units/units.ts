import { createMessage, translateMessage } from '../i18n/messages.ts';

export type UnitSystem = 'metric' | 'imperial';

/** Stored values are metric: ha, m, m³, m³/ha, currency per m³ or ha, cm, m²/ha and stems per ha. */
export type Quantity =
  | 'area'
  | 'length'
  | 'volume'
  | 'volumePerArea'
  | 'pricePerVolume'
  | 'pricePerArea'
  | 'diameter'
  | 'basalArea'
  | 'stemDensity';

export const METRES_PER_FOOT = 0.3048;
const CUBIC_METRES_PER_CUBIC_FOOT = METRES_PER_FOOT ** 3;
const HECTARES_PER_ACRE = 0.40468564224;

const METRIC_PER_IMPERIAL_UNIT: Record<Quantity, number> = {
  area: HECTARES_PER_ACRE,
  length: METRES_PER_FOOT,
  volume: CUBIC_METRES_PER_CUBIC_FOOT,
  volumePerArea: CUBIC_METRES_PER_CUBIC_FOOT / HECTARES_PER_ACRE,
  pricePerVolume: 1 / CUBIC_METRES_PER_CUBIC_FOOT,
  diameter: 2.54,
  basalArea: METRES_PER_FOOT ** 2 / HECTARES_PER_ACRE,
  stemDensity: 1 / HECTARES_PER_ACRE,
  pricePerArea: 1 / HECTARES_PER_ACRE,
};

const UNIT_LABELS: Record<UnitSystem, Record<Quantity, string>> = {
  metric: {
    area: 'ha',
    length: 'm',
    volume: 'm³',
    volumePerArea: 'm³/ha',
    pricePerVolume: 'm³',
    pricePerArea: 'ha',
    diameter: 'cm',
    basalArea: 'm²/ha',
    stemDensity: '/ha',
  },
  imperial: {
    area: 'ac',
    length: 'ft',
    volume: 'ft³',
    volumePerArea: 'ft³/ac',
    pricePerVolume: 'ft³',
    pricePerArea: 'ac',
    diameter: 'in',
    basalArea: 'ft²/ac',
    stemDensity: '/ac',
  },
};

export function convertToDisplay(value: number, quantity: Quantity, unitSystem: UnitSystem): number {
  return unitSystem === 'metric' ? value : value / METRIC_PER_IMPERIAL_UNIT[quantity];
}

export function convertFromDisplay(value: number, quantity: Quantity, unitSystem: UnitSystem): number {
  return unitSystem === 'metric' ? value : value * METRIC_PER_IMPERIAL_UNIT[quantity];
}

export function getUnitLabel(quantity: Quantity, unitSystem: UnitSystem): string {
  const unit = UNIT_LABELS[unitSystem][quantity];
  return quantity.startsWith('pricePer') ? translateMessage(createMessage('records:perUnit', { unit })) : unit;
}
