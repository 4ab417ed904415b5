import { formatNumber } from '@latvus/domain/units/format.ts';

export function formatBytes(byteCount: number): string {
  if (byteCount < 1e6) return `${Math.ceil(byteCount / 1e3)} kB`;
  if (byteCount < 1e9) return `${formatNumber(byteCount / 1e6, byteCount < 1e7 ? 1 : 0)} MB`;
  return `${formatNumber(byteCount / 1e9, 1)} GB`;
}
