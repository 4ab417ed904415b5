import type { Position } from 'geojson';

import { listColumns } from '../imports/cellValues.ts';
import type { SimpleGeometry, TableFeature } from '../imports/importPreview.ts';
import { serializeXml, type XmlElements } from '../utils/serializeXml.ts';
import type { ExportTable } from './exportTables.ts';

// Colours are aabbggrr: an amber outline and a translucent green fill.
const STYLE = { '@id': 'default', LineStyle: { color: 'ff25a8f9', width: 2 }, PolyStyle: { color: '40205e1b' } };

function createCoordinates(positions: Position[]): XmlElements {
  return { coordinates: positions.map(([longitude, latitude]) => `${longitude},${latitude}`).join(' ') };
}

function createPolygon([outerRing = [], ...holes]: Position[][]): XmlElements {
  const createBoundary = (ring: Position[]): XmlElements => ({ LinearRing: createCoordinates(ring) });
  return { outerBoundaryIs: createBoundary(outerRing), innerBoundaryIs: holes.map(createBoundary) };
}

function createGeometry(geometry: SimpleGeometry): XmlElements {
  switch (geometry.type) {
    case 'Point':
      return { Point: createCoordinates([geometry.coordinates]) };
    case 'LineString':
      return { LineString: createCoordinates(geometry.coordinates) };
    case 'Polygon':
      return { Polygon: createPolygon(geometry.coordinates) };
    case 'MultiPoint':
      return { MultiGeometry: { Point: geometry.coordinates.map((position) => createCoordinates([position])) } };
    case 'MultiLineString':
      return { MultiGeometry: { LineString: geometry.coordinates.map(createCoordinates) } };
    case 'MultiPolygon':
      return { MultiGeometry: { Polygon: geometry.coordinates.map(createPolygon) } };
  }
}

function inferFieldType(features: TableFeature[], column: string): string {
  const values = features.flatMap(({ properties }) => properties[column] ?? []);
  if (values.length === 0) return 'string';
  if (values.every((value) => typeof value === 'number')) return 'double';
  return values.every((value) => typeof value === 'boolean') ? 'bool' : 'string';
}

/** `stroke` is the simplestyle property, #rrggbb. */
function createOwnStyle(stroke: unknown): XmlElements {
  const channels = /^#([\da-f]{2})([\da-f]{2})([\da-f]{2})$/i.exec(String(stroke))?.slice(1).reverse().join('');
  return channels
    ? { Style: { LineStyle: { color: `ff${channels}`, width: 3 }, PolyStyle: { color: `40${channels}` } } }
    : {};
}

function createPlacemark({ properties, geometry }: TableFeature): XmlElements {
  const cells = Object.entries(properties)
    .filter(([, value]) => value !== null)
    // GDAL, and therefore QGIS, reads the text "true" in a bool field as 0.
    .map(([column, value]) => ({
      '@name': column,
      '#text': String(typeof value === 'boolean' ? Number(value) : value),
    }));
  return {
    name: String(properties.name ?? properties.number ?? properties.type ?? ''),
    styleUrl: '#default',
    ...createOwnStyle(properties.stroke),
    ExtendedData: { SchemaData: { '@schemaUrl': '#fields', SimpleData: cells } },
    ...(geometry && createGeometry(geometry)),
  };
}

/** GDAL's KML driver is not used: phones write KML offline, and it rounds coordinates to 15 significant digits. */
export function serializeKml({ name, features }: Pick<ExportTable, 'name' | 'features'>): string {
  const fields = listColumns(features).map((column) => ({
    '@name': column,
    '@type': inferFieldType(features, column),
  }));
  return serializeXml({
    kml: {
      '@xmlns': 'http://www.opengis.net/kml/2.2',
      Document: {
        name,
        Style: STYLE,
        Schema: { '@name': name, '@id': 'fields', SimpleField: fields },
        Placemark: features.map(createPlacemark),
      },
    },
  });
}
