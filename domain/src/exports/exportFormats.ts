import type { ExportTable } from './exportTables.ts';
import { serializeCsv } from './serializeCsv.ts';
import { serializeKml } from './serializeKml.ts';

/** The formats that POST /exports writes. */
export const SERVER_EXPORT_FORMATS = ['gpkg', 'shp', 'kml'] as const;
export type ServerExportFormat = (typeof SERVER_EXPORT_FORMATS)[number];
export type ExportFormat = 'geojson' | 'csv' | ServerExportFormat;

export const EXPORT_FORMATS: Record<ExportFormat, { label: string; extension: string; mimeType: string }> = {
  geojson: { label: 'GeoJSON', extension: 'geojson', mimeType: 'application/geo+json' },
  csv: { label: 'CSV', extension: 'csv', mimeType: 'text/csv' },
  gpkg: { label: 'GeoPackage', extension: 'gpkg', mimeType: 'application/geopackage+sqlite3' },
  shp: { label: 'Shapefile', extension: 'zip', mimeType: 'application/zip' },
  kml: { label: 'KML', extension: 'kml', mimeType: 'application/vnd.google-earth.kml+xml' },
};

/** The formats that need no server. */
export const TEXT_SERIALIZERS: Partial<Record<ExportFormat, (table: ExportTable) => string>> = {
  geojson: (table) => JSON.stringify(table),
  csv: serializeCsv,
  kml: serializeKml,
};
