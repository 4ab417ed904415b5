import { createLayerFileError, isLayerFileError, parseLayerFile } from '../../raster/layerFileError.ts';
import { detectLayerFormat } from '../../raster/pipeline/detectLayerFormat.ts';
import { type LasHeader, type LasRecords, readLasHeader } from '../las/lasHeader.ts';
import { listPointChunks, type PointChunk } from '../las/pointChunks.ts';

export interface ScanFile {
  path: string;
  /** Identifies one of several files in error messages. */
  name?: string;
}

export interface OpenScanFile extends ScanFile {
  header: LasHeader;
  records: LasRecords;
  chunks: PointChunk[];
}

/** Adds the file's name, if it has one, to the message of a LayerFileError. */
export function addFileName({ name }: ScanFile, error: unknown): unknown {
  if (!name || !isLayerFileError(error)) return error;
  return createLayerFileError('inFile', { fileName: name, reason: error.cause.layerFileDetail }, error.cause.question);
}

export async function openScanFile(file: ScanFile): Promise<OpenScanFile> {
  const format = await detectLayerFormat(file.path);
  return parseLayerFile(() => {
    if (format !== 'las') throw createLayerFileError('notLaserScan');
    const { header, records } = readLasHeader(file.path);
    return { ...file, header, records, chunks: listPointChunks(file.path, header, records) };
  }).catch((error) => Promise.reject(addFileName(file, error)));
}
