import { parse } from 'node:path';

import type { Message } from '@latvus/domain/i18n/messages.ts';
import type { ImportPreview } from '@latvus/domain/imports/importPreview.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';

import { WGS84 } from '../reprojection.ts';

export interface SourceFile {
  /** Inside a directory that is private to the request, in which readers may create files. */
  path: string;
  fileName: string;
}

/** `geometry` is unvalidated GeoJSON in the layer's coordinate system. */
export interface SourceFeature {
  properties: Record<string, unknown>;
  geometry: unknown;
  /** Why the row has no geometry. */
  error?: Message;
}

export interface LayerContent {
  features: SourceFeature[];
  /** An EPSG code or WKT; null when the file names none. */
  crs: string | null;
  /** What the reader left out. */
  warnings?: Message[];
  /** Set for an attribute table, which has no geometries. */
  table?: Pick<ImportPreview, 'rowNumbers' | 'rowErrorDetails'>;
}

export interface SourceLayer {
  name: string;
  /** False when the layer is known to hold no polygons. */
  hasAreas: boolean;
  readContent(encoding: string | undefined): Promise<LayerContent>;
}

export function getLayerName({ fileName }: SourceFile): string {
  return parse(fileName).name;
}

export function createFileError(message: Message): RuleError {
  return new RuleError('invalidFile', message);
}

/** Reads "EPSG:3067", an OGC URN or an OGC URL. Returns null for any other name. */
export function parseCrsName(name: string): string | null {
  if (/CRS:?84$/i.test(name)) return WGS84;
  const code = /EPSG.*?(\d+)$/i.exec(name.trim())?.[1];
  return code ? `EPSG:${code}` : null;
}
