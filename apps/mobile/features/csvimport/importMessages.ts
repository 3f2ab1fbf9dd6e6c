import type { ImportColumn, ImportRow } from '@arrivo/api-client';

import { MAX_RADIUS_M, MIN_RADIUS_M } from '@/features/site/siteSchema';
import { getErrorMessage, isApiError } from '@/lib/api/errorMessage';
import { getText } from '@/lib/i18n';

export const MAX_FILE_BYTES = 5 * 1024 * 1024;

const FILE_ERROR_CODES = [
  'file_too_large',
  'too_many_rows',
  'not_csv',
  'invalid_encoding',
  'invalid_quotes',
  'missing_column',
  'duplicate_column',
  'no_rows',
  'invalid_rows',
] as const;

const RANGES: Partial<Record<ImportColumn, { min: number; max: number }>> = {
  latitude: { min: -90, max: 90 },
  longitude: { min: -180, max: 180 },
  radius: { min: MIN_RADIUS_M, max: MAX_RADIUS_M },
};

export function formatColumns(columns: ImportColumn[]): string {
  return columns.map((column) => getText(`imports.columns.${column}`)).join(', ');
}

/** Explains why the file as a whole was refused. */
export function getFileErrorMessage(error: unknown): string {
  const problem = isApiError(error) ? error.problem : undefined;
  const problemCode = problem?.code === 'body_too_large' ? 'file_too_large' : problem?.code;
  const code = FILE_ERROR_CODES.find((candidate) => candidate === problemCode);
  if (!problem || !code) return getErrorMessage(error);
  return getText(`imports.fileErrors.${code}`, {
    row: String(problem.rowNumber),
    column: String(problem.column),
    columns: formatColumns((problem.columns ?? []) as ImportColumn[]),
  });
}

export function getRowErrorMessage({ errorCode, errorColumn, errorValue = '' }: ImportRow): string | undefined {
  if (!errorCode) return undefined;
  return getText(`imports.rowErrors.${errorCode}`, {
    column: formatColumns(errorColumn ? [errorColumn] : []),
    value: errorValue,
    ...(errorColumn && RANGES[errorColumn]),
  });
}
