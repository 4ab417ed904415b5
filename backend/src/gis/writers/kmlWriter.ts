import type { Position } from 'geojson';

import type { ExportTable } from '@latvus/domain/exports/exportTables.ts';
import type { SimpleGeometry, TableFeature } from '@latvus/domain/imports/importPreview.ts';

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

function serializePlacemark({ properties, geometry }: TableFeature): string {
  const name = escapeXml(String(properties.name ?? properties.number ?? properties.type ?? ''));
  const dataElements = Object.entries(properties).map(
    ([column, value]) => `<Data name="${escapeXml(column)}"><value>${escapeXml(String(value ?? ''))}</value></Data>`,
  );
  const children = [
    wrapElement('name', name),
    wrapElement('styleUrl', '#default'),
    wrapElement('ExtendedData', dataElements.join('')),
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
    ...features.map(serializePlacemark),
    '</Document></kml>\n',
  ].join('\n');
}
