import { expect, it } from 'vitest';

import { parseDate } from './cellParsers.ts';

it.each(['17.5.2024', '17/05/2024', '5/17/2024', '17-05-2024', '17 May 2024', 'May 17, 2024', '17. toukokuuta 2024'])(
  'reads the day of %s',
  (text) => expect(parseDate(text)).toBe(new Date('2024-05-17T23:59:59.999').toISOString()),
);

it.each(['1/2/2024', '31/02/2024', 'early 5 2024'])('reads no day from %s', (text) =>
  expect(parseDate(text)).toBeNull(),
);
