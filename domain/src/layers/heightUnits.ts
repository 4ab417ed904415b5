import { METRES_PER_FOOT } from '../units/units.ts';

export const HEIGHT_UNITS = ['m', 'dm', 'cm', 'ft'] as const;
export type HeightUnit = (typeof HEIGHT_UNITS)[number];
export const METRES_PER_HEIGHT_UNIT: Record<HeightUnit, number> = { m: 1, dm: 0.1, cm: 0.01, ft: METRES_PER_FOOT };
