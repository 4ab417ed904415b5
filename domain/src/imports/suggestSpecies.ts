import { SPECIES, type Species } from '../records/compartment.ts';
import { normalizeName } from './normalizeName.ts';

/** Normalised names and inventory codes: English, Latin, Nordic, Baltic, German, British and North American. */
const SPECIES_NAMES: Record<Species, string> = {
  pine: 'pine pinus manty tall furu fyr mand contorta kiefer fohre priede pusis t f ma ki pl pli pj pw pr py sp lp cp',
  spruce: 'spruce picea kuusi gran kuusk fichte egle g ku fi sx sw sb se ss ns',
  birch: 'birch betula koivu bjork birk kask birke berzs berzas b ko ks ep bi bw by',
  mixed: 'mixed mix seka sekametsa sekapuusto bland blandskog barrblandskog blandingsskog blandskov segamets mischwald',
  other: `other aspen alder larch oak ash beech fir poplar willow maple hemlock cedar broadleaf broadleaves populus alnus
    larix quercus abies pseudotsuga douglas douglasie douglaskuusi douglasgran adelgran edelgran aedelgran haapa leppa
    harmaaleppa tervaleppa lehtikuusi tammi lehtipuu muu asp al lark ek bok ask lov ovrigt osp or lerk eik lauv annet eg
    bog laerk haab lepp sanglepp saar tamm parn paju lehis muud buche eiche tanne larche erle esche at ac bl fd df wh po
    bf mb`,
};

const SPECIES_BY_NAME = new Map(
  SPECIES.flatMap((species) => SPECIES_NAMES[species].split(/\s+/).map((name) => [name, species] as const)),
);
/** Longest first, so that "siperianlehtikuusi" is a larch and not a spruce. */
const COMPOUND_SUFFIXES = [...SPECIES_BY_NAME.keys()]
  .filter((name) => name.length >= 4)
  .sort((first, second) => second.length - first.length);

/** Codes 1 to 30 of the Finnish forest data standard. */
export function decodeFinnishSpecies(code: number): Species | null {
  if (!(code >= 1 && code <= 30)) return null;
  return (['pine', 'spruce', 'birch', 'birch'] as const)[code - 1] ?? 'other';
}

function findSpeciesByName(name: string): Species | undefined {
  return (
    SPECIES_BY_NAME.get(name) ?? SPECIES_BY_NAME.get(COMPOUND_SUFFIXES.find((suffix) => name.endsWith(suffix)) ?? '')
  );
}

function parseNames(text: string): Species | null {
  const words = text
    .split(/[\s\d,/+&()-]+/)
    .map(normalizeName)
    .filter(Boolean);
  // A short code counts only among other codes, so that "Picea sp." is spruce.
  const names = words.some((word) => word.length > 2) ? words.filter((word) => word.length > 2) : words;
  const matches = [...new Set(names.flatMap((name) => findSpeciesByName(name) ?? []))];
  return matches.length > 1 ? 'mixed' : (matches[0] ?? null);
}

/** "Pine 90% Birch 10%" or "8KU 2KS": the species with over half of the shares. Null when `text` has no shares. */
function parseShares(text: string): Species | null {
  const shares = text.match(/\d+/g)?.map(Number) ?? [];
  const speciesList = text.split(/\d+/).filter(normalizeName).map(parseNames);
  if (shares.length < 2 || shares.length !== speciesList.length || speciesList.every((species) => !species))
    return null;
  const sumShares = (species?: Species | null): number =>
    shares.reduce(
      (sum, share, index) => sum + (species === undefined || speciesList[index] === species ? share : 0),
      0,
    );
  return speciesList.find((species) => 2 * sumShares(species) > sumShares()) ?? 'mixed';
}

export function suggestSpecies(text: string, column: string): Species | null {
  if (!/^\d+$/.test(text)) return parseShares(text) ?? parseNames(text);
  // Norwegian inventories number spruce 1 and pine 2, the reverse of the Finnish codes.
  if (/treslag|bontre/i.test(column)) return (['spruce', 'pine', 'other'] as const)[Number(text) - 1] ?? null;
  return decodeFinnishSpecies(Number(text));
}
