import { MAX_ATTRIBUTION_LENGTH } from '@latvus/domain/layers/layerImport.ts';
import { sanitizeText } from '@latvus/domain/records/fieldSchemas.ts';

const TEXT_BY_ENTITY: Record<string, string> = { '&copy;': '©', '&amp;': '&', '&nbsp;': ' ', '&mdash;': '—' };

export function convertAttributionToText(html: string): string {
  const text = html.replace(/<[^<>]*>/g, '').replace(/&\w+;/g, (entity) => TEXT_BY_ENTITY[entity] ?? entity);
  return sanitizeText(text.trim().slice(0, MAX_ATTRIBUTION_LENGTH));
}
