import { expect, it } from 'vitest';

import { parseCsvTable } from './parseCsvTable.ts';
import { applyImport, createCompartments, createCsvPreview } from './test/importFixtures.ts';

const CLEAN_TEXT = 'number,species,height,volume\n1,pine,22.5,210.25\n2,spruce,8.125,40\n';
const SEMICOLON_TEXT = CLEAN_TEXT.replaceAll(',', ';').replaceAll('.', ',');

it.each([
  ['no changes', CLEAN_TEXT],
  ['semicolons and decimal commas', SEMICOLON_TEXT],
  ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
  ['quoted decimal commas', CLEAN_TEXT.replace(/(\d+)\.(\d+)/g, '"$1,$2"')],
  ['a byte order mark and CRLF', `\uFEFF${CLEAN_TEXT.replaceAll('\n', '\r\n')}`],
  ['mixed line endings', CLEAN_TEXT.replace('\n', '\r\n').replace('25\n', '25\r')],
  ['exponents', CLEAN_TEXT.replace('22.5', '2.25E+01')],
  ['upper case', CLEAN_TEXT.toUpperCase()],
  ['empty rows', `\n${CLEAN_TEXT.replaceAll('\n', '\n\n,,,\n')}`],
  ['spaces and trailing delimiters', CLEAN_TEXT.replaceAll(',', ' , ').replaceAll('\n', ',,\n')],
  ['a title row with commas', `Stands, Koivula, Evo, Finland, spring, 2027\n\n${SEMICOLON_TEXT}`],
  ["Excel's sep line", `sep=;\n${SEMICOLON_TEXT}`],
])('reads a file with %s', (_, text) => {
  const plan = applyImport(createCsvPreview(text), createCompartments([{ number: '1' }, { number: '2' }]));
  expect(plan.problems).toEqual([]);
  expect(plan.compartments).toMatchObject([
    { species: 'pine', meanHeightM: 22.5, volumeM3Ha: 210.25 },
    { species: 'spruce', meanHeightM: 8.125, volumeM3Ha: 40 },
  ]);
});

it('numbers rows as a spreadsheet does and flags one with extra cells', () => {
  const { rowNumbers, rowErrorDetails } = parseCsvTable('Title\nnumber,height\n1,22\n\n2,22,5', 10);
  expect(rowNumbers).toEqual([3, 5]);
  expect(rowErrorDetails).toEqual({ 1: { key: 'imports:rows.tooManyCells' } });
});

it('keeps unnamed and repeated columns apart', () => {
  const [{ properties }] = parseCsvTable('number,,age,age\n1,x,2,3', 10).features;
  expect(properties).toEqual({ number: '1', '(column 2)': 'x', age: '2', 'age (column 4)': '3' });
});

it('stops at maxRowCount', () => {
  expect(parseCsvTable(`number,age\n${'1,2\n'.repeat(50)}`, 3).features).toHaveLength(3);
});

it.each([
  ['number,note\n1,"open\n2,x', 'Row 2 has a quotation mark'],
  ['just one column\n1', 'needs a header row'],
])('refuses %j', (text, expectedMessage) => {
  expect(() => parseCsvTable(text, 10)).toThrow(expectedMessage);
});
