import { hasErrorCode } from '@/core/api/api-error';
import { i18n } from '@/core/i18n/i18n';
import { errorMessage, wordWait } from '@/presentation/shared/lib/errors';

/** The limit may be another's doing, or the whole service's, so it does not blame the user. */
export function whyNoCode(error: unknown): string {
  if (!hasErrorCode(error, 'too_many_requests')) return errorMessage(error);
  return i18n.t('auth:notSentYet', { wait: wordWait(Number(error.details.retryInSeconds)) });
}

export function needsNewCode(error: unknown): boolean {
  return hasErrorCode(error, 'wrong_code') && error.details.needsNewCode === true;
}

export function whyNotSignedIn(error: unknown): string {
  return needsNewCode(error) ? i18n.t('auth:code.spent') : errorMessage(error);
}
