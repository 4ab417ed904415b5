import type { Feature, Geometry, GeometryCollection } from 'geojson';

import { type FieldWithUsage, listCompartmentFields } from '../compartments/compartmentFields.ts';
import { createMessage, type Message } from '../i18n/messages.ts';
import { MAX_IMPORT_MEBIBYTES } from '../limits.ts';

export type ImportField = FieldWithUsage<'import'>;
export const IMPORT_FIELDS = listCompartmentFields('import');

/** The source column of each field that is imported. */
export type ColumnMapping = Partial<Record<ImportField, string>>;

export type CellValue = string | number | boolean | null;
export type SimpleGeometry = Exclude<Geometry, GeometryCollection>;
export type TableFeature = Feature<SimpleGeometry | null, Record<string, CellValue>>;

/** The optional fields of POST /imports/preview. */
export interface PreviewOptions {
  sourceLayerName?: string;
  /** An EPSG code. Replaces the file's own coordinate system. */
  crs?: string;
  /** A WHATWG encoding name. Replaces the file's own encoding. */
  encoding?: string;
}

/** The reply of POST /imports/preview. */
export interface ImportPreview {
  /** In WGS84 and in source order. */
  features: TableFeature[];
  columns: string[];
  suggestedMapping: ColumnMapping;
  /** In English. */
  warnings: string[];
  warningDetails: Message[];
  layerName: string;
  layerNames: string[];
  /** True for a CSV, which only updates existing compartments. */
  isAttributeTable: boolean;
  /** Each feature's row in the source, counted from 1. */
  rowNumbers: number[];
  /** By feature index, the reason why a row could not be read, in English. */
  rowErrors: Record<number, string>;
  rowErrorDetails: Record<number, Message>;
}

export const IMPORT_SIZE_MESSAGE = createMessage('imports:files.tooLarge', { limit: MAX_IMPORT_MEBIBYTES });
