import type { Position } from 'geojson';

import type { DomainCatalogues } from '@latvus/domain/i18n/i18n.ts';
import { type MessageParameters, createMessage, translateMessage, type Message } from '@latvus/domain/i18n/messages.ts';
import type { LayerQuestion } from '@latvus/domain/layers/layerQuestions.ts';

/**
 * A fault of the imported file, with a message for the user. It is marked by `cause` rather than by a subclass, because
 * only message and cause survive the transfer from a worker thread.
 */
interface LayerFileError extends Error {
  cause: { layerFileDetail: Message; question?: FileQuestion };
}

interface FileQuestion extends LayerQuestion {
  /** For `crs`: the raster's corner in the unknown system. */
  position?: Position;
}

export function createLayerFileError(
  code: keyof DomainCatalogues['layerRules']['file'],
  parameters?: MessageParameters,
  question?: FileQuestion,
): Error {
  const layerFileDetail = createMessage(`layerRules:file.${code}`, parameters);
  return new Error(translateMessage(layerFileDetail), { cause: { layerFileDetail, question } });
}

export function isLayerFileError(error: unknown): error is LayerFileError {
  return (error as Partial<LayerFileError> | undefined)?.cause?.layerFileDetail !== undefined;
}

/** Runs a parser or decoder, and reports its exceptions as damage to the file. */
export async function parseLayerFile<Result>(parse: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await parse();
  } catch (error) {
    throw isLayerFileError(error) ? error : createLayerFileError('damaged');
  }
}
