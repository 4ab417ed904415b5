import { createAreaGeometry } from '@latvus/domain/geometry/polygons.ts';
import type { SimpleGeometry } from '@latvus/domain/imports/importPreview.ts';

import { WGS84 } from '../reprojection.ts';
import type { LayerContent, SourceFeature } from './sourceLayer.ts';
import {
  findElements,
  getChildText,
  readPolygonRings,
  readPositions,
  readXmlRows,
  type XmlElement,
} from './xmlElements.ts';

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

function readPlacemark(placemark: XmlElement): SourceFeature {
  const entries = [
    ...['name', 'description'].map((name) => [name, getChildText(placemark, name)]),
    ...findElements(placemark, 'Data', 'SimpleData').map((data) => [
      data.attributes.name,
      getChildText(data, 'value') ?? data.text.trim(),
    ]),
  ];
  const properties = Object.fromEntries(entries.filter((entry) => !entry.includes(undefined)));
  return { properties, geometry: readGeometry(placemark) };
}

/** The KML driver in gdal3.js is not used because it ignores ExtendedData, which holds the attributes. */
export async function readKml(path: string, encoding: string | undefined): Promise<LayerContent> {
  return { features: await readXmlRows(path, encoding, 'Placemark', readPlacemark), crs: WGS84 };
}
