/** A failed access to the device's storage. `message` is shown to the user. */
export class StorageError extends Error {
  constructor(message: string, cause?: unknown) {
    super(message, { cause });
    this.name = 'StorageError';
  }
}

export function throwWriteError(cause: unknown): never {
  throw new StorageError('Could not save on this phone. Free some storage space and try again.', cause);
}
