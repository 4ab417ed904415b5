const INVALID_LAYER_FILE = 'invalidLayerFile';

/**
 * A fault of the imported file, with a message for the user. It is marked by `cause` rather than by a subclass, because
 * only message and cause survive the transfer from a worker thread.
 */
export function createLayerFileError(message: string): Error {
  return new Error(message, { cause: INVALID_LAYER_FILE });
}

export function isLayerFileError(error: unknown): error is Error {
  return (error as Error | undefined)?.cause === INVALID_LAYER_FILE;
}

export function createDamagedFileError(): Error {
  return createLayerFileError('The file is truncated or damaged. Download or export it again.');
}

/** Runs a parser or decoder, and reports its exceptions as damage to the file. */
export async function parseLayerFile<Result>(parse: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await parse();
  } catch (error) {
    throw isLayerFileError(error) ? error : createDamagedFileError();
  }
}
