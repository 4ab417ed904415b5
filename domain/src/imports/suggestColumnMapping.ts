import { getCellText } from './cellValues.ts';
import { type ColumnUnit, parseUnitSuffix } from './columnUnits.ts';
import { type ColumnMapping, IMPORT_FIELDS, type ImportField, type TableFeature } from './importPreview.ts';
import { normalizeName } from './normalizeName.ts';

/**
 * Normalised English, Finnish, Swedish, Norwegian, Danish, Estonian and German column names, best match first. The
 * field's own name precedes them. `fid` and `objectid` are omitted because GIS software renumbers them on every export.
 */
const COLUMN_NAMES: Partial<Record<ImportField, string>> = {
  number: `compartmentnumber standnumber compartmentno standno compartment cpt stand kuvionumero kuvionro kuvio
    avdelningsnummer avdelningsnr avdnr avdelning avd bestandsnummer bestandsnr bestandnr bestnr bestand litra afdeling
    eraldisenr eraldis unterabteilung abteilung abt numero nummer nro nr no blockid block name nimi namn navn id standid`,
  species: `mainspecies maintreespecies dominantspecies leadingspecies treespecies speciescode speciescd mainsp
    paapuulaji puulaji huvudtradslag tradslag hovedtreslag treslag bontre bontreslag hovedtraeart traeart peapuuliik
    peapuuliikkood pealiik puuliik hauptbaumart baumart`,
  ageYears: `age meanage averageage avgage standage projage1 ika keskiika alder medelalder totalalder vanus keskmvanus
    alter establishmentyear plantingyear yearplanted perustamisvuosi planteringsar`,
  meanHeightM: `meanheight height avgheight averageheight standheight keskipituus pituus medelhojd hojd hgv middelhoyde
    hoyde middelhojde hojde korgus keskminekorgus mittelhohe hohe hoehe`,
  volumeM3Ha: `m3ha m3skha volume vol tilavuus keskitilavuus volym virkesforrad volum vedmasse tagavara vorrat m3daa
    totalvolume kokonaistilavuus totalvolym`,
  basalAreaM2Ha: 'basalarea ba pohjapintaala ppa grundyta grunnflate rinnaspindala grundflache',
  meanDiameterCm: 'meandiameter diameter dbh keskilapimitta lapimitta medeldiameter dgv middeldiameter diameeter bhd',
  stemsPerHa: 'stems stemcount trees runkoluku stamantal stammar treantall stamtal puudearv stammzahl',
  sawlogM3Ha: 'sawlogvolume sawlog tukkitilavuus tukki timmer sagtommer',
  pulpwoodM3Ha: 'pulpwoodvolume pulpwood kuitutilavuus kuitupuu kuitu massaved massevirke',
  growthM3Ha: 'volumegrowth growth increment kasvu tillvaxt tilvekst tilvaekst juurdekasv zuwachs',
  siteClass: 'kasvupaikka kasvupaikkaluokka kasvupaikkatyyppi bonitetsklass boniteet',
  fertilityClass: 'kasvupaikka kasvupaikkaluokka kasvupaikkatyyppi',
  developmentClass: 'kehitysluokka',
  soilType: 'soil maalaji jordart',
  harvestSeason: 'korjuukelpoisuus korjuuaika',
  isProtected: `protected fellingban suojeltu suojelu hakkuukielto skyddad avverkningsforbud vernet hogstforbud fredet
    kaitsealune raiekeeld geschutzt`,
  cuttingRestriction: 'fellingrestriction hakkuurajoite hakkuurajoitus avverkningsbegransning',
  protectionReason: 'suojelunsyy suojeluperuste skyddsorsak kaitsepohjus',
  inventoryYear: `inventorydate surveyyear surveydate inventointivuosi inventointipvm mittausvuosi inventeringsar
    inventeringsdatum takstar takstaar takstdato regdato takseerimisaasta taksaeg takskpv inventkp stichtag`,
  note: `notes comment comments remarks description lisatiedot huomautus kommentti anteckning anmarkning kommentar
    merknad bemaerkning markus markused bemerkung`,
  sourceId: 'standid kuvioid avdelningsid bestandid eraldisid uuid guid globalid blockid id',
};

/** Names that state their unit without a suffix. */
const IMPLIED_UNITS: [RegExp, ColumnUnit][] = [
  [/^(total|kokonais)(vol|til)/, 'm3Total'],
  [/m3(sk)?ha/, 'm3PerHectare'],
  [/^m3daa$/, 'm3PerDecare'],
  [/^stemsperha$/, 'stemsPerHectare'],
  [/m2ha$/, 'm2PerHectare'],
  [/^meanheightm$/, 'm'],
  [/^meandiametercm$/, 'cm'],
];

const SHAPEFILE_COLUMN_LENGTH = 10;
const SWEDISH_COLUMN_PATTERN = /^(avd|medel|virkes|volym|(huvud)?tradslag|standortsindex)/;

interface ColumnMatch {
  column: string;
  /** The index of the matching name. */
  rank: number;
  /** The unit that the column's name states. */
  unit: ColumnUnit | undefined;
}

export function matchColumnName(field: ImportField, column: string): ColumnMatch | undefined {
  const text = normalizeName(column.replace(/\(column \d+\)$/, '').replace('%', 'percent'));
  const isTruncated = column.length === SHAPEFILE_COLUMN_LENGTH && /^\w+$/.test(column) && text.length > 6;
  const names = [field.toLowerCase(), ...(COLUMN_NAMES[field]?.split(/\s+/) ?? [])];
  for (const [rank, name] of names.entries()) {
    if (text === name) return { column, rank, unit: IMPLIED_UNITS.find(([pattern]) => pattern.test(name))?.[1] };
    if (isTruncated && name.startsWith(text)) return { column, rank, unit: undefined };
    const unit = text.startsWith(name) ? parseUnitSuffix(field, text.slice(name.length)) : undefined;
    if (unit) return { column, rank, unit };
  }
  return undefined;
}

function findColumn(
  field: ImportField,
  columns: readonly string[],
  features: readonly TableFeature[],
): string | undefined {
  const isFilled = (column: string): boolean => features.some((feature) => getCellText(feature, column) !== '');
  // A new Shapefile gets an `Id` column of zeros, and Google Earth gives every shape the same name.
  const isPlaceholder = (column: string): boolean =>
    /^(id|name)$/i.test(column) &&
    features.length > 1 &&
    features.every((feature) => getCellText(feature, column) === getCellText(features[0], column));
  // Beside a column with a unit, one without is usually the stand's total.
  const rankUnit = (unit: ColumnUnit | undefined): number => (unit === 'm3Total' ? 2 : Number(!unit));
  return columns
    .flatMap((column) => matchColumnName(field, column) ?? [])
    .filter(({ column }) => !isPlaceholder(column))
    .sort(
      (first, second) =>
        Number(second.rank === 0) - Number(first.rank === 0) ||
        Number(isFilled(second.column)) - Number(isFilled(first.column)) ||
        rankUnit(first.unit) - rankUnit(second.unit) ||
        first.rank - second.rank,
    )[0]?.column;
}

export function suggestColumnMapping(
  columns: readonly string[],
  features: readonly TableFeature[] = [],
): ColumnMapping {
  const mapping: ColumnMapping = Object.fromEntries(
    IMPORT_FIELDS.map((field) => [field, findColumn(field, columns, features)]),
  );
  // "Bonitet" is growth in m³/ha a year in Sweden, but a top height in Norway and a class in Denmark.
  if (columns.some((column) => SWEDISH_COLUMN_PATTERN.test(normalizeName(column)))) {
    mapping.growthM3Ha ??= columns.find((column) => /^bonitet(m3|$)/.test(normalizeName(column)));
  }
  return Object.fromEntries(Object.entries(mapping).filter(([, column]) => column !== undefined));
}
