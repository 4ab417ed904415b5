import { format } from 'date-fns/format';

export function formatDate(timestamp: string | number): string {
  return format(timestamp, 'd MMM yyyy');
}

export function formatDateTime(timestamp: string | number): string {
  return format(timestamp, 'd MMM yyyy, HH:mm');
}
