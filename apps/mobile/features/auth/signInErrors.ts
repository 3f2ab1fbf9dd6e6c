import type { SignInOrganization } from '@arrivo/api-client';

import { getErrorMessage, isApiError, type ErrorTexts } from '@/lib/api/errorMessage';
import { getText } from '@/lib/i18n';
import { formatDuration } from '@/lib/time/formatter';

const ERROR_TEXTS: ErrorTexts = {
  invalid_email: 'auth.email.invalid',
  no_active_invitation: 'auth.errors.noInvitation',
  mail_unavailable: 'auth.errors.mailUnavailable',
};

export function getSignInErrorMessage(error: unknown): string {
  if (!isApiError(error) || !error.problem) return getErrorMessage(error);
  const { remainingAttempts, retryAfterSeconds } = error.problem;
  if (isCodeUnusable(error)) return getText('auth.errors.codeExpired');
  if (typeof remainingAttempts === 'number') return getText('auth.errors.wrongCode', { count: remainingAttempts });
  if (typeof retryAfterSeconds === 'number') {
    return getText('auth.errors.rateLimited', { duration: formatDuration(Math.ceil(retryAfterSeconds / 60)) });
  }
  return getErrorMessage(error, ERROR_TEXTS);
}

/** Whether the server refused the value of `field`, so that the message belongs under that field. */
export function isFieldRefused(error: unknown, field: 'email' | 'code'): boolean {
  return isApiError(error) && error.fieldErrors.some((fieldError) => fieldError.field === field);
}

/** Whether only a new code can succeed. */
export function isCodeUnusable(error: unknown): boolean {
  return isApiError(error) && (error.code === 'code_expired' || error.problem?.remainingAttempts === 0);
}

/** Whether a code may be in the member's inbox although its request failed. */
export function mayHaveCode(error: unknown): boolean {
  return isApiError(error) && (error.kind === 'timeout' || error.code === 'rate_limited');
}

/** Returns the organizations to choose from when the code was right and the email belongs to several. */
export function findOrganizationChoices(error: unknown): SignInOrganization[] | undefined {
  if (!isApiError(error) || error.code !== 'organization_required') return undefined;
  return error.problem?.organizations as SignInOrganization[];
}
