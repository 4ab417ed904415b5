import { COORDINATE_SYSTEMS } from '@latvus/domain/geometry/coordinateSystems.ts';

import { t } from '../../i18n/i18n.ts';
import type { ListOption } from './OptionList.tsx';

export type SourceSetting = 'crs' | 'encoding';

const ENCODINGS = [
  ['windows-1252', 'Windows-1252'],
  ['windows-1257', 'Windows-1257'],
  ['windows-1250', 'Windows-1250'],
  ['utf-16le', 'UTF-16'],
  ['macintosh', 'Mac Roman'],
  ['utf-8', 'UTF-8'],
] as const;

export function listSourceChoices(setting: SourceSetting): ListOption<string>[] {
  if (setting === 'encoding') {
    return ENCODINGS.map(([value, label]) => ({ value, label, detail: t(`exchange:encodingUsage.${value}`) }));
  }
  return COORDINATE_SYSTEMS.map(([value, label]) => ({
    value,
    label,
    detail: `${t(`exchange:crsUsage.${value}`)} · EPSG:${value}`,
  }));
}
