import { create, isAxiosError, type AxiosAdapter, type AxiosResponse } from 'axios';

import { ApiError } from './apiError';
import type { HttpMethod, Operation, OptionsArgument, PathWithMethod, ResponseBody } from './operationTypes';
import type { Problem } from './schema';

export const REQUEST_TIMEOUT_MS = 15_000;

/** The operations that need no session. */
const PUBLIC_PATH_PREFIX = '/auth/code/';

export interface ApiClientConfig {
  baseUrl: string;
  /** Returns the session token. When it returns undefined or rejects, no request is sent. */
  getToken: () => Promise<string | undefined>;
  /**
   * Called with the token that the API refused with a 401, or with undefined when `getToken` found none.
   * The request rejects after this resolves, so a background task does not end before the sign-out.
   */
  onUnauthenticated: (token: string | undefined) => Promise<void> | void;
  /** Sent as Accept-Language. */
  language?: string;
  /** Defaults to axios's own transport. */
  transport?: AxiosAdapter;
}

interface UntypedOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface DownloadedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export type ApiClient = ReturnType<typeof createApiClient>;

export function createApiClient(config: ApiClientConfig) {
  const http = create({ baseURL: config.baseUrl, adapter: config.transport, validateStatus: () => true });

  async function readToken(): Promise<string> {
    const token = await config.getToken().catch(() => {
      throw new ApiError('noToken');
    });
    if (token !== undefined) return token;
    await config.onUnauthenticated(undefined);
    throw new ApiError('noToken');
  }

  async function sendRequest(method: HttpMethod, path: string, options: UntypedOptions, responseType?: 'arraybuffer') {
    const token = path.startsWith(PUBLIC_PATH_PREFIX) ? undefined : await readToken();
    const response = await http
      .request<unknown>({
        method,
        url: path.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(options.path?.[name] ?? '')),
        params: options.query,
        data: options.body,
        headers: {
          Authorization: token && `Bearer ${token}`,
          'Accept-Language': config.language,
          // On React Native, axios would otherwise label form data as URL-encoded.
          ...(options.body instanceof FormData && { 'Content-Type': 'multipart/form-data' }),
        },
        timeout: options.timeoutMs ?? REQUEST_TIMEOUT_MS,
        signal: options.signal,
        responseType,
      })
      .catch((error: unknown) => {
        const isTimeout = isAxiosError(error) && (error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT');
        throw new ApiError(isTimeout ? 'timeout' : 'network');
      });
    if (response.status < 300) return response;

    const problem = readProblem(response);
    if (token && problem?.code === 'unauthenticated') await config.onUnauthenticated(token);
    throw new ApiError('http', response.status, problem);
  }

  function createMethod<Method extends HttpMethod>(method: Method) {
    return async <Path extends PathWithMethod<Method>>(
      path: Path,
      ...[options]: OptionsArgument<Operation<Method, Path>>
    ): Promise<ResponseBody<Operation<Method, Path>>> => {
      const response = await sendRequest(method, path, (options ?? {}) as UntypedOptions);
      const isEmpty = response.status === 204;
      if (!isEmpty && !hasContentType(response, 'application/json')) throw new ApiError('network');
      return (isEmpty ? undefined : response.data) as ResponseBody<Operation<Method, Path>>;
    };
  }

  /** Returns an attachment byte for byte, since decoding it as text would drop a byte-order mark. */
  async function downloadFile<Path extends PathWithMethod<'get'>>(
    path: Path,
    ...[options]: OptionsArgument<Operation<'get', Path>>
  ): Promise<DownloadedFile> {
    const response = await sendRequest('get', path, (options ?? {}) as UntypedOptions, 'arraybuffer');
    const name = /filename="?([^";]+)/.exec(String(response.headers['content-disposition']))?.[1];
    if (name === undefined) throw new ApiError('network');
    const mimeType = String(response.headers['content-type']).replace(/;.*/, '');
    return { name, mimeType, bytes: new Uint8Array(response.data as ArrayBuffer) };
  }

  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
    downloadFile,
  };
}

function hasContentType(response: AxiosResponse, contentType: string): boolean {
  return String(response.headers['content-type']).startsWith(contentType);
}

function readProblem(response: AxiosResponse<unknown>): Problem | undefined {
  if (!hasContentType(response, 'application/problem+json')) return undefined;
  const isBinary = response.config.responseType === 'arraybuffer';
  return (isBinary ? JSON.parse(new TextDecoder().decode(response.data as ArrayBuffer)) : response.data) as Problem;
}
