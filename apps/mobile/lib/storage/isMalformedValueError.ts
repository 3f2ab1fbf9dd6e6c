import { ZodError } from 'zod';

/** Returns whether `StoredValue.read` rejected because of the value itself, so that reading it again cannot succeed. */
export function isMalformedValueError(error: unknown): boolean {
  return error instanceof SyntaxError || error instanceof ZodError;
}
