import { parse } from 'node-html-parser';

const HTML_TAG_PATTERN = /<(html|table|p|br|div|span|font|b|i|a|ul|img)\b[^<>]*>/i;

/**
 * ArcGIS writes a feature's attributes as a two-column HTML table in its description. Returns the table's rows as
 * columns, and the remaining plain text as `description`.
 */
export function parseDescription(text: string): [string, string | null][] {
  if (!HTML_TAG_PATTERN.test(text)) return [['description', text]];
  const root = parse(text);
  const entries: [string, string | null][] = [];
  for (const row of root.querySelectorAll('tr')) {
    if (row.children.length !== 2 || row.querySelector('table')) continue;
    const [column, value] = row.children.map((cell) => cell.text.trim());
    entries.push([column.replace(/:$/, ''), value === '' || value === '<Null>' ? null : value]);
    row.remove();
  }
  for (const element of root.querySelectorAll('head, script, style')) element.remove();
  const description = root.structuredText.trim();
  return description === '' ? entries : [...entries, ['description', description]];
}
