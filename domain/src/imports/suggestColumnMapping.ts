import { type ColumnMapping, IMPORT_FIELDS, type ImportField } from './importPreview.ts';
import { normalizeName } from './normalizeName.ts';

/**
 * Normalised English, Finnish, Swedish, Norwegian, Danish and Estonian column names, best match first. `fid` and
 * `objectid` are omitted because GIS software renumbers them on every export.
 */
const COLUMN_NAMES: Record<ImportField, string> = {
  number: `number compartmentnumber standnumber compartmentno standno compartment cpt stand kuvionumero kuvionro kuvio
    avdelningsnummer avdelningsnr avdnr avdelning avd bestandsnummer bestandsnr bestandnr bestnr bestand litra afdeling
    eraldisenr eraldis numero nummer nro nr no blockid block name nimi namn navn id standid`,
  species: `species mainspecies maintreespecies dominantspecies leadingspecies treespecies speciescode speciescd mainsp
    paapuulaji puulaji huvudtradslag tradslag hovedtreslag treslag hovedtraeart traeart peapuuliik pealiik puuliik`,
  ageYears: 'ageyears age meanage standage projage1 ika keskiika alder medelalder totalalder vanus keskmvanus',
  meanHeightM: `meanheightm meanheight height avgheight averageheight standheight keskipituus pituus medelhojd hojd
    middelhoyde hoyde middelhojde hojde korgus keskminekorgus`,
  volumeM3Ha: 'volumem3ha m3ha m3skha volume vol tilavuus keskitilavuus volym virkesforrad volum vedmasse tagavara',
  siteClass: `siteclass fertilityclass kasvupaikka kasvupaikkaluokka kasvupaikkatyyppi bonitetsklass
    bonitet boniteet`,
  isProtected: 'isprotected protected suojeltu suojelu skyddad vernet fredet kaitsealune',
  inventoryYear: `inventoryyear inventorydate surveyyear surveydate inventointivuosi inventointipvm mittausvuosi
    inventeringsar inventeringsdatum takstar takstaar takseerimisaasta taksaeg takskpv inventkp`,
  note: `note notes comment comments remarks description lisatiedot huomautus kommentti anteckning anmarkning kommentar
    merknad bemaerkning markus markused`,
  sourceId: 'sourceid standid kuvioid avdelningsid bestandid eraldisid uuid guid globalid blockid id',
};

/** Only metric units are listed, so that a column such as "Height (ft)" is not suggested. */
const UNIT_SUFFIXES: Partial<Record<ImportField, string[]>> = {
  ageYears: ['years', 'year', 'yrs', 'yr', 'y', 'a', 'v', 'vuotta', 'ar'],
  meanHeightM: ['m'],
  volumeM3Ha: ['m3ha', 'm3skha', 'tmha', 'ha', 'perha', 'm3perha'],
};

const SHAPEFILE_COLUMN_LENGTH = 10;

function findColumn(columns: readonly string[], field: ImportField): string | undefined {
  const normalizedColumns = columns.map(normalizeName);
  for (const name of COLUMN_NAMES[field].split(/\s+/)) {
    const spellings = [name, ...(UNIT_SUFFIXES[field] ?? []).map((suffix) => name + suffix)];
    const columnIndex = normalizedColumns.findIndex(
      (column) => spellings.includes(column) || column === name.slice(0, SHAPEFILE_COLUMN_LENGTH),
    );
    if (columnIndex >= 0) return columns[columnIndex];
  }
  return undefined;
}

export function suggestColumnMapping(columns: readonly string[]): ColumnMapping {
  const entries = IMPORT_FIELDS.map((field) => [field, findColumn(columns, field)]);
  return Object.fromEntries(entries.filter(([, column]) => column !== undefined));
}
