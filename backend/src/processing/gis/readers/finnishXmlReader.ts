import { createAreaGeometry } from '@latvus/domain/geometry/polygons.ts';
import { createMessage } from '@latvus/domain/i18n/messages.ts';

import { convertFinnishStand, CURRENT_TREE_STAND_CODE } from './finnishStand.ts';
import { createFileError, type LayerContent, parseCrsName } from './sourceLayer.ts';
import { findElements, getChildText, readPolygonRings, readXmlRows, type XmlElement } from './xmlElements.ts';

const INVENTORY_TREE_STAND_CODE = '1';

function readProperties(stand: XmlElement, basicData: XmlElement | undefined): Record<string, unknown> {
  const treeStands = findElements(stand, 'TreeStandDataDate');
  const findTreeStand = (code: string): XmlElement | undefined =>
    treeStands.findLast(({ attributes }) => attributes.type === code);
  const treeStand = findTreeStand(CURRENT_TREE_STAND_CODE) ?? findTreeStand(INVENTORY_TREE_STAND_CODE);
  const [summary] = findElements(treeStand, 'TreeStandSummary');
  const properties = convertFinnishStand({
    standId: stand.attributes.id,
    standNumber: getChildText(basicData, 'StandNumber'),
    standNumberExtension: getChildText(basicData, 'StandNumberExtension'),
    fertilityClass: getChildText(basicData, 'FertilityClass'),
    cuttingRestriction: getChildText(basicData, 'CuttingRestriction'),
    mainTreeSpecies: getChildText(summary, 'MainTreeSpecies') ?? getChildText(basicData, 'MainTreeSpecies'),
    treeDataDate: treeStand?.attributes.date,
    age: getChildText(summary, 'MeanAge'),
    meanHeight: getChildText(summary, 'MeanHeight'),
    volume: getChildText(summary, 'Volume'),
  });
  return { ...properties, note: getChildText(basicData, 'StandInfo') };
}

export async function readFinnishXml(path: string, encoding: string | undefined): Promise<LayerContent> {
  const crsCodes = new Set<string | null>();
  const features = await readXmlRows(path, encoding, ['Stand'], (stand) => {
    const [basicData] = findElements(stand, 'StandBasicData');
    const polygons = findElements(basicData, 'Polygon');
    for (const { attributes } of [...findElements(basicData, 'MultiPolygon', 'MultiSurface'), ...polygons]) {
      if (attributes.srsName) crsCodes.add(parseCrsName(attributes.srsName));
    }
    const geometry = polygons.length > 0 ? createAreaGeometry(polygons.map(readPolygonRings)) : null;
    return { properties: readProperties(stand, basicData), geometry };
  });
  if (crsCodes.size > 1) throw createFileError(createMessage('imports:crs.mixed'));
  return { features, crs: [...crsCodes][0] ?? null };
}
