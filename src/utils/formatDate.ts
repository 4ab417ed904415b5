import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { fi } from 'date-fns/locale/fi';
import { sv } from 'date-fns/locale/sv';

import { getLanguage } from '@latvus/domain/i18n/i18n.ts';

const DATE_FORMATS = {
  en: { locale: enUS, time: 'HH:mm', date: 'd MMM yyyy', dateTime: 'd MMM yyyy, HH:mm' },
  fi: { locale: fi, time: 'H.mm', date: 'd.M.yyyy', dateTime: "d.M.yyyy 'klo' H.mm" },
  sv: { locale: sv, time: 'HH:mm', date: 'd MMM yyyy', dateTime: 'd MMM yyyy HH:mm' },
};

export function formatDate(timestamp: string | number): string {
  const { date, locale } = DATE_FORMATS[getLanguage()];
  return format(timestamp, date, { locale });
}

export function formatTime(timestamp: string | number): string {
  return format(timestamp, DATE_FORMATS[getLanguage()].time);
}

export function formatDateTime(timestamp: string | number): string {
  const { dateTime, locale } = DATE_FORMATS[getLanguage()];
  return format(timestamp, dateTime, { locale });
}
