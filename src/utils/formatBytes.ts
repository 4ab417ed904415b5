import { formatNumber } from '@latvus/domain/units/format.ts';

import { t } from '../i18n/i18n.ts';

export function formatBytes(byteCount: number): string {
  if (byteCount < 1e6) return t('device:bytes.kilo', { value: Math.ceil(byteCount / 1e3) });
  if (byteCount < 1e9) return t('device:bytes.mega', { value: formatNumber(byteCount / 1e6, byteCount < 1e7 ? 1 : 0) });
  return t('device:bytes.giga', { value: formatNumber(byteCount / 1e9, 1) });
}
