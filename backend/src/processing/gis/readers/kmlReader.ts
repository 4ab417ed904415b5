import { createAreaGeometry } from '@latvus/domain/geometry/polygons.ts';
import type { CellValue, SimpleGeometry } from '@latvus/domain/imports/importPreview.ts';

import { WGS84 } from '../reprojection.ts';
import { parseDescription } from './kmlDescription.ts';
import type { LayerContent, SourceFeature } from './sourceLayer.ts';
import {
  findElements,
  getChildText,
  readPolygonRings,
  readPositions,
  readXmlRows,
  type XmlElement,
} from './xmlElements.ts';

type FieldTypes = Map<string | undefined, string | undefined>;

function readGeometry(placemark: XmlElement): SimpleGeometry | null {
  const polygons = findElements(placemark, 'Polygon');
  if (polygons.length > 0) return createAreaGeometry(polygons.map(readPolygonRings));
  const [element] = findElements(placemark, 'LinearRing', 'LineString', 'Point');
  if (!element) return null;
  const positions = readPositions(element);
  if (element.name === 'Point') return { type: 'Point', coordinates: positions[0] };
  return element.name === 'LinearRing'
    ? createAreaGeometry([[positions]])
    : { type: 'LineString', coordinates: positions };
}

function parseFieldText(text: string, fieldType = 'string'): CellValue {
  if (fieldType === 'bool' && /^(true|false|1|0)$/.test(text)) return text === 'true' || text === '1';
  const isNumber = /int|short|float|double/.test(fieldType) && text !== '' && Number.isFinite(Number(text));
  return isNumber ? Number(text) : text;
}

function readPlacemark(placemark: XmlElement, fieldTypes: FieldTypes): SourceFeature {
  const description = getChildText(placemark, 'description');
  const entries: unknown[][] = [
    ['name', getChildText(placemark, 'name')],
    ...(description === undefined ? [] : parseDescription(description)),
    ...findElements(placemark, 'Data', 'SimpleData').map((data) => [
      data.attributes.name,
      getChildText(data, 'value') ?? parseFieldText(data.text.trim(), fieldTypes.get(data.attributes.name)),
    ]),
  ];
  const properties = Object.fromEntries(entries.filter((entry) => !entry.includes(undefined)));
  return { properties, geometry: readGeometry(placemark) };
}

/** The KML driver in gdal3.js is not used because it ignores ExtendedData, which holds the attributes. */
export async function readKml(path: string, encoding: string | undefined): Promise<LayerContent> {
  const fieldTypes: FieldTypes = new Map();
  const features = await readXmlRows(path, encoding, ['SimpleField', 'Placemark'], (element) => {
    if (element.name === 'Placemark') return readPlacemark(element, fieldTypes);
    fieldTypes.set(element.attributes.name, element.attributes.type);
    return null;
  });
  // An empty field has no SimpleData element, but it is still a column.
  for (const fieldName of fieldTypes.keys()) {
    if (fieldName) for (const { properties } of features) properties[fieldName] ??= null;
  }
  return { features, crs: WGS84 };
}
