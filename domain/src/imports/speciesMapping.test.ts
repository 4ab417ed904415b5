import { expect, it } from 'vitest';

import { listSpeciesValues } from './speciesMapping.ts';
import { createFeatures } from './test/importFixtures.ts';

it.each([
  ['MÄNTY', 'pine'],
  ['Scots pine', 'pine'],
  ['Picea sp.', 'spruce'],
  ['Bjørk', 'birch'],
  ['hall lepp', 'other'],
  ['Tall/Gran', 'mixed'],
  ['Pine 90% Birch 10%', 'pine'],
  ['Mänty 70 % Kuusi 30 %', 'pine'],
  ['SB 80PJ 20', 'spruce'],
  ['5KU 5KS', 'mixed'],
  ['Kontortamänty', 'pine'],
  ['Douglaskuusi', 'other'],
  ['Siperianlehtikuusi', 'other'],
  ['Fichte', 'spruce'],
  ['Pušis', 'pine'],
  ['G', 'spruce'],
  [4, 'birch'],
  [29, 'other'],
  [0, null],
  ['constructor', null],
])('suggests for %s the species %s', (species, expected) => {
  expect(listSpeciesValues(createFeatures([{ species }]), 'species')[0].suggestedSpecies).toBe(expected);
});

it('does not read Norwegian codes as Finnish ones', () => {
  expect(listSpeciesValues(createFeatures([{ Treslag: 1 }]), 'Treslag')[0].suggestedSpecies).toBe('spruce');
});

it('counts values regardless of case and skips empty cells', () => {
  const features = createFeatures(['gran', 'Tall', ' tall ', '', null].map((species) => ({ species })));
  expect(listSpeciesValues(features, 'species')).toMatchObject([
    { text: 'Tall', rowCount: 2 },
    { text: 'gran', rowCount: 1 },
  ]);
});
