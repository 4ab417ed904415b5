import { createMessage } from '@latvus/domain/i18n/messages.ts';

import { isObject } from '../featureParsing.ts';
import { checkRowCount, checkRowVertexCount, checkVertexCount } from '../importLimits.ts';
import { WGS84 } from '../reprojection.ts';
import { createFileError, type LayerContent, parseCrsName, type SourceFeature } from './sourceLayer.ts';
import { readText } from './textDecoding.ts';

/** Counts in the text, so that a file past a limit is refused before it is loaded and parsed. */
function createLimitCheck(): (chunk: string) => void {
  let rowCount = 0;
  let vertexCount = 0;
  let rowVertexCount = 0;
  return (chunk) => {
    const chunkRowCount = chunk.match(/"type"\s*:\s*"Feature"/g)?.length ?? 0;
    const chunkVertexCount = chunk.match(/\[\s*[-\d]/g)?.length ?? 0;
    rowVertexCount = chunkRowCount > 0 ? 0 : rowVertexCount + chunkVertexCount;
    checkRowCount((rowCount += chunkRowCount));
    checkVertexCount((vertexCount += chunkVertexCount));
    checkRowVertexCount(rowVertexCount);
  };
}

function parseDocument(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw createFileError(
      createMessage('imports:files.invalidJson', { reason: (error as Error).message.replace(/\s+/g, ' ') }),
    );
  }
}

function listFeatures(document: Record<string, unknown>): unknown[] | undefined {
  if (Array.isArray(document.features)) return document.features;
  if (document.type === 'Feature') return [document];
  return 'coordinates' in document || 'geometries' in document ? [{ geometry: document }] : undefined;
}

function readFeature(value: unknown): SourceFeature {
  const { id, properties, geometry } = isObject(value) ? value : ({} as Record<string, unknown>);
  const ownProperties = isObject(properties) ? properties : {};
  const hasIdColumn = id === undefined || Object.keys(ownProperties).some((column) => column.toLowerCase() === 'id');
  return { properties: hasIdColumn ? ownProperties : { ...ownProperties, id }, geometry };
}

/** Without a `crs` member, RFC 7946 defines the coordinates as WGS84. */
function readCrs({ crs }: Record<string, unknown>): string | null {
  if (!isObject(crs)) return WGS84;
  const { name, code } = isObject(crs.properties) ? crs.properties : crs;
  return parseCrsName(String(name ?? `${crs.type}:${code}`));
}

export async function readGeoJson(path: string, encoding: string | undefined): Promise<LayerContent> {
  const document = parseDocument(await readText(path, encoding, createLimitCheck()));
  const features = isObject(document) && listFeatures(document);
  if (!features) throw createFileError(createMessage('imports:files.notGeoJson'));
  checkRowCount(features.length);
  return { features: features.map(readFeature), crs: readCrs(document) };
}
