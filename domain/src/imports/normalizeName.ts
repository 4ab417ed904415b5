/** Lower-cases `name` and removes diacritics, spaces and punctuation: "Höjd (m)" becomes "hojdm". */
export function normalizeName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('ø', 'o')
    .replaceAll('æ', 'ae')
    .replace(/[^a-z0-9]/g, '');
}
