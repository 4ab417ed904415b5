import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { getLanguage } from '@latvus/domain/i18n/i18n.ts';

import { t } from '../../i18n/i18n.ts';

const DAY_FIRST_PATTERN = /^(\d{1,2})[.,/ -]+(\d{1,2})[.,/ -]+(\d{4})$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[.,/ -]+(\d{1,2})[.,/ -]+(\d{1,2})$/;

function convertToIsoDate(text: string): string {
  const [, year, month, day] = YEAR_FIRST_PATTERN.exec(text.replace(DAY_FIRST_PATTERN, '$3-$2-$1')) ?? [];
  return year ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` : text;
}

/** Parses "31.3.2027" or "2027-03-31" into an ISO date. Empty text is null. */
export const dateInputSchema: z.ZodType<string | null, string> = z
  .string()
  .transform((text) => convertToIsoDate(text.trim()) || null)
  .pipe(z.iso.date({ error: () => t('common:invalidDate') }).nullable());

/** The initial text of a date field. */
export function formatDateInput(isoDate: string | null): string {
  return isoDate ? format(parseISO(isoDate), getLanguage() === 'sv' ? 'yyyy-MM-dd' : 'd.M.yyyy') : '';
}
