export { ApiError, type ApiErrorKind } from './apiError';
export {
  createApiClient,
  REQUEST_TIMEOUT_MS,
  type ApiClient,
  type ApiClientConfig,
  type DownloadedFile,
} from './client';
export type { HttpMethod, Operation, PathWithMethod, RequestBody, ResponseBody } from './operationTypes';
export type * from './schema';
