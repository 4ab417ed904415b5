import type { ListOption } from './OptionList.tsx';

const CRS_LABELS: [number, string, string][] = [
  [3067, 'ETRS-TM35FIN', 'Finland'],
  [3006, 'SWEREF 99 TM', 'Sweden'],
  [25832, 'ETRS89 UTM 32N', 'Norway, Denmark'],
  [25833, 'ETRS89 UTM 33N', 'Norway'],
  [3301, 'L-EST97', 'Estonia'],
  [2393, 'KKJ uniform grid', 'Older Finnish plans'],
  [3021, 'RT90 2.5 gon V', 'Older Swedish plans'],
  [4326, 'WGS84', 'Degrees, as in GPS'],
];

const CRS_OPTIONS: ListOption<string>[] = CRS_LABELS.map(([code, label, usage]) => ({
  value: String(code),
  label,
  detail: `${usage} · EPSG:${code}`,
}));

const ENCODING_OPTIONS: ListOption<string>[] = [
  { value: 'windows-1252', label: 'Windows-1252', detail: 'Nordic and Western European, as Excel saves CSV' },
  { value: 'windows-1257', label: 'Windows-1257', detail: 'Estonian, Latvian and Lithuanian' },
  { value: 'windows-1250', label: 'Windows-1250', detail: 'Central European' },
  { value: 'utf-16le', label: 'UTF-16', detail: 'Excel’s “Unicode text”' },
  { value: 'macintosh', label: 'Mac Roman', detail: 'Older Excel for Mac' },
  { value: 'utf-8', label: 'UTF-8', detail: 'Most current software' },
];

export const SOURCE_SETTINGS = {
  crs: { label: 'Coordinate system', choices: CRS_OPTIONS },
  encoding: { label: 'Text encoding', choices: ENCODING_OPTIONS },
};

export type SourceSetting = keyof typeof SOURCE_SETTINGS;
