import { RuleError } from '@latvus/domain/RuleError.ts';

import { t } from '../../i18n/i18n.ts';
import { StorageError } from '../storage/StorageError.ts';
import { ApiError } from './ApiError.ts';

/** The text to show to the user for `error`. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof RuleError || error instanceof ApiError || error instanceof StorageError) return error.message;
  return t('device:errors.unknown');
}
