export const colors = {
  green: '#1B5E20',
  greenLight: '#388E3C',
  greenDark: '#0D3B0F',
  amber: '#F9A825',
  page: '#F5F5F5',
  card: '#FFFFFF',
  tint: '#E8F5E9',
  text: '#212121',
  textMuted: '#616161',
  textInverse: '#FFFFFF',
  error: '#C62828',
  warning: '#F57F17',
  information: '#1565C0',
  separator: '#E0E0E0',
  outline: '#8A8A8A',
  scrim: 'rgba(0, 0, 0, 0.4)',
} as const;

/** `edge` colours a card's edge; `text` has a contrast of at least 4.5:1 on white and on `fill`. */
export const tones = {
  green: { edge: colors.green, text: colors.green, fill: colors.tint },
  amber: { edge: colors.amber, text: '#7A4B00', fill: '#FFF3D6' },
  warning: { edge: colors.warning, text: '#8A3F00', fill: '#FFEBD6' },
  error: { edge: colors.error, text: '#B71C1C', fill: '#FDECEC' },
  information: { edge: colors.information, text: colors.information, fill: '#E8F1FC' },
  neutral: { edge: '#9E9E9E', text: colors.textMuted, fill: '#EEEEEE' },
} as const;

export type Tone = keyof typeof tones;

export const mapColors = {
  background: '#ECEFEA',
  grid: '#BDBDBD',
  casing: '#FFFFFF',
  darkCasing: colors.text,
  compartment: colors.greenDark,
  propertyBoundary: '#6A1B9A',
  protection: '#AD1457',
  selection: colors.amber,
  action: colors.information,
  damage: colors.error,
  salvagedDamage: colors.textMuted,
  suggestion: '#D84315',
  position: colors.information,
  plot: colors.greenDark,
  exclusion: colors.greenLight,
} as const;

export const profileColors = {
  route: colors.information,
  trees: colors.greenLight,
  ground: '#5D4037',
  clearance: colors.error,
} as const;

/** The fills of a work order's areas. */
export const workColors = {
  finalFelling: colors.amber,
  thinning: '#56B4E9',
  salvageCutting: '#D55E00',
  cleaning: '#009E73',
  planting: '#F0E442',
  other: '#CC79A7',
} as const;

/** Each has a contrast of at least 4.5:1 with the white symbol on it. */
export const markerColors = {
  landing: '#5D4037',
  haulRoad: '#5D4037',
  crossing: '#37474F',
  stream: '#0277BD',
  powerLine: '#AD1457',
  softGround: '#00695C',
  retentionTrees: '#2E7D32',
  natureSite: '#33691E',
  heritageSite: '#4527A0',
  other: colors.textMuted,
} as const;

/** The vector basemap. It is pale, so that compartments and damage stand out on it. */
export const basemapColors = {
  land: '#F7F6EE',
  forest: '#D9EACB',
  openLand: '#EDF0CF',
  field: '#FAE9B4',
  wetland: '#D3E6E0',
  rock: '#DEDCD8',
  builtUp: '#ECE4DC',
  building: '#9E958C',
  reserve: '#7FB069',
  water: '#A9D5EC',
  stream: '#3D8FC0',
  waterLabel: '#15567F',
  roadCasing: '#6D6558',
  minorRoad: '#FFFDF5',
  majorRoad: '#F3C27A',
  track: '#6D4C2F',
  path: '#424242',
  boundary: '#A08BB0',
} as const;

/** Compartment fills. The species colours stay distinct with colour blindness; the others darken with the value. */
export const classColors = {
  species: ['#E69F00', '#009E73', '#F0E442', '#56B4E9', '#CC79A7'],
  age: ['#FFFFCC', '#C2E699', '#78C679', '#31A354', '#006837'],
  volume: ['#FFFFD4', '#FED98E', '#FE9929', '#D95F0E', '#993404'],
  unknown: '#BDBDBD',
} as const;

/** The font stack of the bundled map glyphs. */
export const LABEL_FONT = 'RobotoBold';

export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const radii = { xs: 4, sm: 8, md: 12, lg: 16, pill: 999 } as const;
export const sizes = {
  touchTarget: 48,
  mapControl: 56,
  cardEdge: 4,
  maxContentWidth: 720,
  minTabletWidth: 600,
  minWideLayoutWidth: 900,
  sidePanelWidth: 380,
  tableRow: 44,
} as const;

/** Above the map's vertex handles, which are at 0. */
export const zIndices = { mapControl: 1, mapCard: 2, sheet: 3 } as const;

export const shadows = {
  low: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' },
  medium: { boxShadow: '0 2px 6px rgba(0, 0, 0, 0.18)' },
  high: { boxShadow: '0 4px 14px rgba(0, 0, 0, 0.24)' },
} as const;

export const typography = {
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', color: colors.text },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600', color: colors.text },
  body: { fontSize: 16, lineHeight: 22, color: colors.text },
  secondary: { fontSize: 14, lineHeight: 20, color: colors.textMuted },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600', color: colors.text },
  caption: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
    color: colors.textMuted,
  },
} as const;

/** Centres a screen's content and limits its width on a tablet. */
export const contentColumn = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
} as const;
