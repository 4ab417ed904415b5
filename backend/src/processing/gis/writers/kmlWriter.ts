import type { Position } from 'geojson';

import type { ExportTable } from '@latvus/domain/exports/exportTables.ts';
import type { CellValue, SimpleGeometry, TableFeature } from '@latvus/domain/imports/importPreview.ts';

import { listColumns } from '../featureParsing.ts';

// Colours are aabbggrr: an amber outline and a translucent green fill.
const STYLE =
  '<Style id="default"><LineStyle><color>ff25a8f9</color><width>2</width></LineStyle>' +
  '<PolyStyle><color>40205e1b</color></PolyStyle></Style>';

/** Also removes the control characters that XML 1.0 cannot represent. */
function escapeXml(text: string): string {
  return text
    .replace(/[^\t\n\r -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu, '')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('"', '&quot;')
    .replaceAll('\r', '&#13;');
}

function wrapElement(name: string, content: string): string {
  return `<${name}>${content}</${name}>`;
}

function serializePositions(elementName: string, positions: Position[]): string {
  const tuples = positions.map(([longitude, latitude]) => `${longitude},${latitude}`);
  return wrapElement(elementName, wrapElement('coordinates', tuples.join(' ')));
}

function serializeGeometry(geometry: SimpleGeometry): string {
  switch (geometry.type) {
    case 'Point':
      return serializePositions('Point', [geometry.coordinates]);
    case 'LineString':
      return serializePositions('LineString', geometry.coordinates);
    case 'Polygon': {
      const boundaries = geometry.coordinates.map((ring, ringIndex) =>
        wrapElement(ringIndex === 0 ? 'outerBoundaryIs' : 'innerBoundaryIs', serializePositions('LinearRing', ring)),
      );
      return wrapElement('Polygon', boundaries.join(''));
    }
    default: {
      const type = geometry.type.replace('Multi', '');
      const parts = geometry.coordinates.map((coordinates) =>
        serializeGeometry({ type, coordinates } as SimpleGeometry),
      );
      return wrapElement('MultiGeometry', parts.join(''));
    }
  }
}

/** GDAL, and therefore QGIS, reads the text "true" in a bool field as 0. */
function serializeValue(value: CellValue): string {
  return escapeXml(String(typeof value === 'boolean' ? Number(value) : value));
}

function inferFieldType(features: TableFeature[], column: string): string {
  const values = features.flatMap(({ properties }) => properties[column] ?? []);
  if (values.length === 0) return 'string';
  if (values.every((value) => typeof value === 'number')) return 'double';
  return values.every((value) => typeof value === 'boolean') ? 'bool' : 'string';
}

function serializeSchema(name: string, features: TableFeature[]): string {
  const fields = listColumns(features).map(
    (column) => `<SimpleField name="${escapeXml(column)}" type="${inferFieldType(features, column)}"/>`,
  );
  return `<Schema name="${escapeXml(name)}" id="fields">${fields.join('')}</Schema>`;
}

function serializePlacemark({ properties, geometry }: TableFeature): string {
  const name = escapeXml(String(properties.name ?? properties.number ?? properties.type ?? ''));
  const dataElements = Object.entries(properties)
    .filter(([, value]) => value !== null)
    .map(([column, value]) => `<SimpleData name="${escapeXml(column)}">${serializeValue(value)}</SimpleData>`);
  const children = [
    wrapElement('name', name),
    wrapElement('styleUrl', '#default'),
    wrapElement('ExtendedData', `<SchemaData schemaUrl="#fields">${dataElements.join('')}</SchemaData>`),
    geometry ? serializeGeometry(geometry) : '',
  ];
  return wrapElement('Placemark', children.join(''));
}

/** GDAL's KML driver is not used because it rounds coordinates to 15 significant digits. */
export function serializeKml({ name, features }: ExportTable): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<kml xmlns="http://www.opengis.net/kml/2.2"><Document>',
    wrapElement('name', escapeXml(name)),
    STYLE,
    serializeSchema(name, features),
    ...features.map(serializePlacemark),
    '</Document></kml>\n',
  ].join('\n');
}
