import { t } from '../../i18n/i18n.ts';

/** A failed access to the device's storage. `message` is shown to the user. */
export class StorageError extends Error {
  constructor(message: string, cause?: unknown) {
    super(message, { cause });
    this.name = 'StorageError';
  }
}

export function throwWriteError(cause: unknown): never {
  throw new StorageError(t('device:errors.writeFailed'), cause);
}
