import { SPECIES, type Species } from '../records/compartment.ts';
import { getCellValue } from './cellValues.ts';
import type { TableFeature } from './importPreview.ts';
import { normalizeName } from './normalizeName.ts';

/** By lower-case cell text. A value that maps to null is kept in the note. */
export type SpeciesMapping = ReadonlyMap<string, Species | null>;

interface SpeciesValue {
  key: string;
  text: string;
  rowCount: number;
  suggestedSpecies: Species | null;
}

/** Normalised names and inventory codes: English, Latin, Nordic, Estonian and Canadian. */
const SPECIES_NAMES: Record<Species, string> = {
  pine: 'pine pinus manty tall furu fyr skovfyr mand contorta ma pl pli pj sp lp',
  spruce: 'spruce picea kuusi gran rodgran sitkagran kuusk ku sx sw sb se ss ns',
  birch: 'birch betula koivu rauduskoivu hieskoivu bjork vartbjork glasbjork birk kask ko ks ep bi',
  mixed: 'mixed mix seka sekametsa sekapuusto bland blandskog barrblandskog blandingsskog blandskov segamets',
  other: `other aspen alder larch oak ash beech fir poplar willow maple broadleaf broadleaves populus alnus larix quercus
    abies haapa leppa harmaaleppa tervaleppa lehtikuusi tammi lehtipuu muu asp al lark ek bok ask lov ovrigt osp or
    lerk eik lauv annet eg bog laerk haab lepp sanglepp saar tamm parn paju lehis muud at ac bl fd`,
};

const SPECIES_BY_NAME = new Map(
  SPECIES.flatMap((species) => SPECIES_NAMES[species].split(/\s+/).map((name) => [name, species] as const)),
);

/** Codes 1 to 30 of the Finnish forest data standard. */
export function decodeFinnishSpecies(code: number): Species | null {
  if (!(code >= 1 && code <= 30)) return null;
  return (['pine', 'spruce', 'birch', 'birch'] as const)[code - 1] ?? 'other';
}

function suggestSpecies(text: string, column: string): Species | null {
  // Norwegian inventories number spruce 1 and pine 2, the reverse of the Finnish codes.
  if (/^\d+$/.test(text)) return /treslag/i.test(column) ? null : decodeFinnishSpecies(Number(text));
  const words = text.split(/[\s,/+&()-]+/).map(normalizeName);
  // A two-letter code counts only when it is the whole value, so that "Picea sp." is spruce.
  const names = words.length === 1 ? words : words.filter((word) => word.length > 2);
  const matches = [...new Set(names.flatMap((name) => SPECIES_BY_NAME.get(name) ?? []))];
  return matches.length > 1 ? 'mixed' : (matches[0] ?? null);
}

/** The distinct values of the species column, most frequent first. */
export function listSpeciesValues(features: readonly TableFeature[], column: string | undefined): SpeciesValue[] {
  const valuesByKey = new Map<string, SpeciesValue>();
  for (const feature of features) {
    const cellValue = getCellValue(feature, column);
    if (column === undefined || cellValue === null) continue;
    const text = String(cellValue);
    const key = text.toLowerCase();
    const value = valuesByKey.get(key) ?? { key, text, rowCount: 0, suggestedSpecies: suggestSpecies(text, column) };
    value.rowCount++;
    valuesByKey.set(key, value);
  }
  return [...valuesByKey.values()].sort((first, second) => second.rowCount - first.rowCount);
}

export function createSpeciesMapping(values: readonly SpeciesValue[], overrides?: SpeciesMapping): SpeciesMapping {
  return new Map([
    ...values.map(({ key, suggestedSpecies }) => [key, suggestedSpecies] as const),
    ...(overrides ?? []),
  ]);
}
