import type { FieldError, Problem } from './schema';

/**
 * - `network`: no answer from the API. That includes a proxy's or a Wi-Fi login page's successful answer.
 * - `timeout`: no answer in time. The server may have applied the request.
 * - `noToken`: the session token is missing or could not be read, so nothing was sent.
 * - `http`: an error status.
 */
export type ApiErrorKind = 'network' | 'timeout' | 'noToken' | 'http';

/** The only error that the client throws. Its message holds no request data, so it is safe in a crash report. */
export class ApiError extends Error {
  constructor(
    readonly kind: ApiErrorKind,
    readonly status?: number,
    readonly problem?: Problem,
  ) {
    super(`API request failed: kind=${kind} status=${status} code=${problem?.code}`);
    this.name = 'ApiError';
  }

  get code(): string | undefined {
    return this.problem?.code;
  }

  get fieldErrors(): FieldError[] {
    return this.problem?.errors ?? [];
  }

  /** False only when the API itself refused the request, so that sending it again cannot succeed. */
  get isRetryable(): boolean {
    const status = this.problem?.status;
    return status === undefined || status === 408 || status === 429 || status >= 500;
  }
}
