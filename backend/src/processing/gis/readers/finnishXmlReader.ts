import { createAreaGeometry } from '@latvus/domain/geometry/polygons.ts';
import { createMessage } from '@latvus/domain/i18n/messages.ts';

import { convertFinnishStands } from '../finnish/convertFinnishStands.ts';
import {
  findCurrentTreeStand,
  type FinnishStand,
  type PartValues,
  readPart,
  type StandPart,
} from '../finnish/finnishStand.ts';
import { createFileError, type LayerContent, parseCrsName } from './sourceLayer.ts';
import { findElements, readPolygonRings, readXmlRows, type XmlElement } from './xmlElements.ts';

/** The attributes of `element`, and the texts of its descendants down to `depth`, by lower-case name. */
function listValues({ attributes, children }: XmlElement, depth: number): [string, string | undefined][] {
  const entries = [...Object.entries(attributes), ...children.map(({ name, text }) => [name, text] as const)];
  return [
    ...(depth > 1 ? children.flatMap((child) => listValues(child, depth - 1)) : []),
    ...entries.map(([name, text]): [string, string | undefined] => [name.toLowerCase(), text?.trim()]),
  ];
}

function readElement<Part extends StandPart>(element: XmlElement, part: Part, depth = 1): PartValues<Part> {
  const values = new Map(listValues(element, depth));
  return readPart(part, (name) => values.get(name));
}

function readStand(stand: XmlElement): FinnishStand {
  const readParts = <Part extends StandPart>(
    parent: XmlElement,
    name: string,
    part: Part,
    depth?: number,
  ): PartValues<Part>[] => findElements(parent, name).map((element) => readElement(element, part, depth));
  return {
    ...readElement(stand, 'site', 2),
    id: stand.attributes.id,
    treeStand: findCurrentTreeStand(
      findElements(stand, 'TreeStandDataDate').map((treeStand) => ({
        ...readElement(treeStand, 'treeStand'),
        summary: readParts(treeStand, 'TreeStandSummary', 'trees')[0],
        strata: readParts(treeStand, 'TreeStratum', 'trees'),
      })),
    ),
    restrictions: [
      ...readParts(stand, 'StandBasicData', 'restriction'),
      ...readParts(stand, 'Restriction', 'restriction'),
    ],
    specialFeatures: readParts(stand, 'SpecialFeature', 'specialFeature'),
    operations: readParts(stand, 'Operation', 'operation', 2),
  };
}

export async function readFinnishXml(path: string, encoding: string | undefined): Promise<LayerContent> {
  const crsCodes = new Set<string | null>();
  const stands = await readXmlRows(path, encoding, ['Stand'], (stand) => {
    const [basicData] = findElements(stand, 'StandBasicData');
    const polygons = findElements(basicData, 'Polygon');
    for (const { attributes } of [...findElements(basicData, 'MultiPolygon', 'MultiSurface'), ...polygons]) {
      if (attributes.srsName) crsCodes.add(parseCrsName(attributes.srsName));
    }
    const geometry = polygons.length > 0 ? createAreaGeometry(polygons.map(readPolygonRings)) : null;
    return { ...readStand(stand), geometry };
  });
  if (crsCodes.size > 1) throw createFileError(createMessage('imports:crs.mixed'));
  const { rows, warnings } = convertFinnishStands(stands);
  const features = stands.map(({ geometry }, index) => ({ properties: rows[index], geometry }));
  return { features, crs: [...crsCodes][0] ?? null, warnings };
}
