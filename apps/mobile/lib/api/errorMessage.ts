import { ApiError } from '@arrivo/api-client';

import { getText, type TextKey } from '../i18n';

/** Maps a problem's `code` to the text that explains it to the member. */
export type ErrorTexts = Partial<Record<string, TextKey>>;

export function isApiError(error: unknown): error is ApiError {
  return error instanceof ApiError;
}

export function isConnectionError(error: unknown): boolean {
  return isApiError(error) && (error.kind === 'network' || error.kind === 'timeout');
}

/** Returns a sentence for the member. The server's `detail` is for programmers and is never shown. */
export function getErrorMessage(error: unknown, errorTexts: ErrorTexts = {}): string {
  if (!isApiError(error)) return getText('ui.errors.unexpected');
  return getText(errorTexts[error.code ?? ''] ?? findGenericTextKey(error));
}

function findGenericTextKey(error: ApiError): TextKey {
  if (error.kind === 'network') return 'ui.errors.offline';
  if (error.kind === 'timeout') return 'ui.errors.timeout';
  if (error.kind === 'noToken') return 'ui.errors.unexpected';
  switch (error.status) {
    case 400:
      return 'ui.errors.invalid';
    case 403:
      return 'ui.errors.forbidden';
    case 404:
      return 'ui.errors.notFound';
    case 409:
      return 'ui.errors.conflict';
    case 429:
      return 'ui.errors.rateLimited';
    default:
      return 'ui.errors.server';
  }
}
