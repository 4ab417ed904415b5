export interface DjiAircraft {
  label: string;
  droneEnumValue: number;
  droneSubEnumValue: number;
  payloadEnumValue: number;
  /** WPML's name for the visible-light lens, in DJI's spelling. */
  lens: 'visable' | 'wide';
}

function defineAircraft(
  label: string,
  [droneEnumValue, droneSubEnumValue, payloadEnumValue]: number[],
  lens: DjiAircraft['lens'] = 'visable',
): DjiAircraft {
  return { label, droneEnumValue, droneSubEnumValue, payloadEnumValue, lens };
}

/** Pilot 2 refuses a route that names another aircraft. */
export const DJI_AIRCRAFT = {
  mavic3E: defineAircraft('Mavic 3E', [77, 0, 66]),
  mavic3T: defineAircraft('Mavic 3T', [77, 1, 67]),
  mavic3M: defineAircraft('Mavic 3M', [77, 2, 68]),
  matrice4E: defineAircraft('Matrice 4E', [99, 0, 88]),
  matrice4T: defineAircraft('Matrice 4T', [99, 1, 89]),
  matrice3D: defineAircraft('Matrice 3D', [91, 0, 80]),
  matrice3TD: defineAircraft('Matrice 3TD', [91, 1, 81]),
  matrice30: defineAircraft('Matrice 30', [67, 0, 52], 'wide'),
  matrice30T: defineAircraft('Matrice 30T', [67, 1, 53], 'wide'),
  matrice300H20: defineAircraft('M300 + H20', [60, 0, 42], 'wide'),
  matrice300H20T: defineAircraft('M300 + H20T', [60, 0, 43], 'wide'),
  matrice350H20: defineAircraft('M350 + H20', [89, 0, 42], 'wide'),
  matrice350H20T: defineAircraft('M350 + H20T', [89, 0, 43], 'wide'),
  matrice350H30: defineAircraft('M350 + H30', [89, 0, 82], 'wide'),
  matrice350H30T: defineAircraft('M350 + H30T', [89, 0, 83], 'wide'),
};

export type DjiAircraftId = keyof typeof DJI_AIRCRAFT;
