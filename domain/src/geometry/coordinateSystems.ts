/** EPSG codes and names of the systems that are offered for a file that declares none. */
export const COORDINATE_SYSTEMS = [
  ['3067', 'ETRS-TM35FIN'],
  ['3006', 'SWEREF 99 TM'],
  ['25832', 'ETRS89 UTM 32N'],
  ['25833', 'ETRS89 UTM 33N'],
  ['3301', 'L-EST97'],
  ['2393', 'KKJ / YKJ'],
  ['3021', 'RT90 2.5 gon V'],
  ['4326', 'WGS84'],
] as const;
