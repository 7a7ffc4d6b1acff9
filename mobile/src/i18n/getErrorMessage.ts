import type { TFunction } from 'i18next';

import { ApiError, NetworkError } from '../services/api/errors';
import { RefusedUploadError } from '../services/upload/errors';

/** Returns the text that the user sees for a failed action. */
export function getErrorMessage(error: unknown, t: TFunction): string {
  if (error instanceof ApiError) return error.message;
  if (error instanceof RefusedUploadError) return t('common.errors.refusedUpload');
  if (!(error instanceof NetworkError)) return t('common.errors.unexpected');
  return error.isTimeout ? t('common.errors.timeout') : t('common.errors.offline');
}
