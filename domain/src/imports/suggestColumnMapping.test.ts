import { expect, it } from 'vitest';

import { suggestColumnMapping } from './suggestColumnMapping.ts';

it.each([
  ['Stand No.', 'MAIN_SPECIES', 'Age (years)', 'Height, m', 'Volume (m³/ha)'],
  ['Kuvio', 'Pääpuulaji', 'Ikä, v', 'Keskipituus', 'Tilavuus m3/ha'],
  ['AVDNR', 'Trädslag', 'Ålder', 'Medelhöjd', 'Virkesförråd m3sk/ha'],
  ['BESTANDSNR', 'Treslag', 'Alder', 'Middelhøyde', 'Volum'],
  ['Litra', 'Træart', 'Alder', 'Højde', 'Vedmasse'],
  ['Eraldise nr.', 'Pealiik', 'Vanus', 'Kõrgus', 'Tagavara tm/ha'],
  ['KUVIONUMER', 'PAAPUULAJI', 'IKA', 'KESKIPITUU', 'TILAVUUS'],
])('maps %s, %s, %s, %s and %s', (number, species, ageYears, meanHeightM, volumeM3Ha) => {
  const expected = { number, species, ageYears, meanHeightM, volumeM3Ha };
  expect(suggestColumnMapping(['Shape_Area', ...Object.values(expected)])).toEqual(expected);
});

it('suggests neither row counters nor columns in unknown units', () => {
  expect(suggestColumnMapping(['fid', 'OBJECTID', 'Height class', 'Volume (MBF)', 'Tukki %'])).toEqual({});
});
