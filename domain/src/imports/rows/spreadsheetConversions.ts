/** The first letters of each month in English, Finnish and Swedish. */
const MONTH_PATTERNS =
  'jan|tam feb|hel mar(?!r)|maa apr|huh ma[yj]|tou jun|kes jul|hei aug|elo sep|syy o[ck]t|lok nov|marr dec|jou'
    .split(' ')
    .map((prefixes) => new RegExp(`^(${prefixes})`, 'i'));
const DATE_PATTERN = /^(\d{1,4}|[a-zä]{3,})([./ -]+)(\d{1,4}|[a-zä]{3,})(?:[./ -]+(\d{1,4})?)?$/i;
const MAX_DROPPED_ZERO_COUNT = 6;

function parseDatePart(text: string): number {
  return /^\d/.test(text) ? Number(text) : MONTH_PATTERNS.findIndex((pattern) => pattern.test(text)) + 1 || NaN;
}

/** The numbers of "10.01.2027", "10.1." or "10.tammi" in their written order; null for any other text. */
function parseDateParts(text: string): number[] | null {
  const match = /^\d+[./ -]\d+$/.test(text) ? null : DATE_PATTERN.exec(text);
  const parts = match && [match[1], match[3], match[4]].filter(Boolean).map(parseDatePart);
  return parts?.every(Number.isFinite) ? parts : null;
}

/** The year, month and day of "17.5.2024", "17 May 2024" or "5/17/2024". Null for 1/2/2024, which can be read in two ways. */
export function parseYearLastDate(text: string): number[] | null {
  const match = /^(\d\d?|[a-zä]{3,})([./ -]+)(\d\d?|[a-zä]{3,})[.,/ -]+(\d{4})\b/i.exec(text);
  if (!match) return null;
  const [first, second, year] = [match[1], match[3], match[4]].map(parseDatePart);
  if (/^\D/.test(match[1]) || second > 12) return [year, first, second];
  const isDayFirst = match[2].includes('.') || /^\D/.test(match[3]) || first > 12 || first === second;
  return isDayFirst ? [year, second, first] : null;
}

/** Whether `text` is what a spreadsheet makes of a number that it takes for a date: "10.tammi" or "10.1.2027". */
export function isSpreadsheetDate(text: string): boolean {
  return parseDateParts(text) !== null && /[a-z]|\b20\d\d\b/i.test(text);
}

/** Days since 30 December 1899. Five-digit numbers from 30000 (1982) on; a lower one is more likely a mistyped year. */
export function parseDateSerial(text: string): Date | null {
  return /^[3-6]\d{4}$/.test(text) ? new Date(Date.UTC(1899, 11, 30 + Number(text))) : null;
}

function listDateOriginals(parts: number[]): string[] {
  const spellings = parts.map((part) => [
    ...new Set([part, part % 100].flatMap((value) => [`${value}`, `${value}`.padStart(2, '0')])),
  ]);
  const orders = ['01', '10', '21', '12', '012', '102', '210', '201'].filter(
    (order) => parts.length > 2 || !order.includes('2'),
  );
  return ['.', '-', '/'].flatMap((separator) =>
    orders.flatMap((order) =>
      [...order]
        .map((partIndex) => spellings[Number(partIndex)])
        .reduce((prefixes, texts) => prefixes.flatMap((prefix) => texts.map((text) => prefix + separator + text))),
    ),
  );
}

function listNumberOriginals(text: string): string[] {
  const number = String(Number(text.replace(',', '.')));
  const decimalText = number.includes('.') ? number : `${number}.`;
  return [number, `${decimalText}0`, `${decimalText}00`].flatMap((spelling) =>
    Array.from({ length: MAX_DROPPED_ZERO_COUNT + 1 }, (_, zeroCount) => '0'.repeat(zeroCount) + spelling),
  );
}

/** `text`, then the texts that a spreadsheet may have saved as `text`: "007" as 7, "12.10" as 12,1, "10.1" as a date. */
export function listPossibleOriginals(text: string): string[] {
  const dateParts = parseDateParts(parseDateSerial(text)?.toISOString().slice(0, 10) ?? text);
  return [
    text,
    ...(/^\d+([.,]\d+)?$/.test(text) ? listNumberOriginals(text) : []),
    ...(dateParts ? listDateOriginals(dateParts) : []),
  ];
}
