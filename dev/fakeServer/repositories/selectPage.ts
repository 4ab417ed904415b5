import type { PageLimits } from '@latvus/backend/repositories/recordRepository.ts';

/** An upsert appends its rows, so a team's `rows` are in serverUpdatedAt order. */
export function selectPage<Row extends { serverUpdatedAt: string; json: string }>(
  rows: Row[],
  limits: PageLimits,
): { rows: Row[]; pageEnd?: string } {
  let byteCount = 0;
  const pageEnd = rows.find(({ json }, index) => {
    byteCount += Buffer.byteLength(json);
    return index + 1 >= limits.recordCount || byteCount >= limits.byteCount;
  })?.serverUpdatedAt;
  return { rows: pageEnd ? rows.filter(({ serverUpdatedAt }) => serverUpdatedAt <= pageEnd) : rows, pageEnd };
}
