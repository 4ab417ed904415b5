/** The formats that POST /exports writes. The others are written on the phone. */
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

export function isServerExportFormat(format: ExportFormat): format is ServerExportFormat {
  return (SERVER_EXPORT_FORMATS as readonly string[]).includes(format);
}
