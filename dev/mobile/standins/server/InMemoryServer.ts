import type { HttpMethod, Operation, PathWithMethod, Problem, RequestBody, ResponseBody } from '@arrivo/api-client';
import { AxiosError, type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { ClockAdapter, NetworkAdapter, SharedFile } from '@/lib/adapters';

import { createTestMember, DEPOT, TEST_ORGANIZATION, YARD } from './records';

type RouteRequest<Op> = (Op extends { parameters: infer Parameters } ? Parameters : never) & { body: RequestBody<Op> };
type RouteResult<Op> = [ResponseBody<Op>] extends [never] ? SharedFile : ResponseBody<Op> | SharedFile;
type RouteHandler<Op> = (request: RouteRequest<Op>) => RouteResult<Op> | Promise<RouteResult<Op>>;

export interface RecordedRequest {
  method: string;
  url: string;
  query: unknown;
  body: unknown;
}

interface Route {
  method: HttpMethod;
  pattern: RegExp;
  handler: (request: never) => unknown;
}

/**
 * - `hang`: never answers, so the request times out.
 * - `lostReply`: handles the request, and then the connection fails.
 * - `captivePortal`: answers 200 with an HTML page.
 */
export type ServerFailure = 'hang' | 'lostReply' | 'captivePortal' | ProblemResponse;

/** A route handler throws this to answer with a problem. */
export class ProblemResponse extends Error {
  readonly problem: Problem;

  constructor(status: number, code: string, extensions: Partial<Problem> = {}) {
    super(code);
    this.problem = { status, code, title: code, detail: code, ...extensions };
  }
}

/** Stands in for the API in Jest. It stores records and can fail or hang, and it repeats no server rule. */
export class InMemoryServer {
  member = createTestMember();
  organization = TEST_ORGANIZATION;
  sites = [DEPOT, YARD];
  /** While set, it applies to every request. */
  failure?: ServerFailure;
  readonly requests: RecordedRequest[] = [];
  private readonly routes: Route[] = [];

  constructor(
    readonly clock: ClockAdapter,
    private readonly network: NetworkAdapter,
  ) {}

  /** Adds a route, which replaces an earlier one for the same requests. */
  route<Method extends HttpMethod, Path extends PathWithMethod<Method>>(
    method: Method,
    path: Path,
    handler: RouteHandler<Operation<Method, Path>>,
  ): void {
    const pattern = new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    this.routes.unshift({ method, pattern, handler });
  }

  listRequests(method: HttpMethod, url: string): RecordedRequest[] {
    return this.requests.filter((request) => request.method === method && request.url === url);
  }

  readonly transport: AxiosAdapter = async (config) => {
    if (!this.network.isOnline()) throw new AxiosError('offline', AxiosError.ERR_NETWORK);
    const { method = '', url = '', params: query = {} } = config;
    const request = {
      method,
      url,
      query,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    this.requests.push(request);

    const { failure } = this;
    if (failure === 'hang') {
      await new Promise<void>((resolve) => this.clock.setTimer(resolve, config.timeout ?? 0));
      throw new AxiosError('timeout', AxiosError.ECONNABORTED);
    }
    if (failure === 'captivePortal') return createResponse(config, 200, 'text/html', '<html></html>');
    if (failure instanceof ProblemResponse) return createProblemResponse(config, failure);
    const response = await this.handleRequest(config, request);
    if (failure === 'lostReply') throw new AxiosError('connection reset', AxiosError.ERR_NETWORK);
    return response;
  };

  private async handleRequest(config: InternalAxiosRequestConfig, request: RecordedRequest): Promise<AxiosResponse> {
    const route = this.routes.find(({ method, pattern }) => method === request.method && pattern.test(request.url));
    try {
      if (!route) throw new ProblemResponse(404, 'route_not_found');
      const result = await route.handler({ ...request, path: route.pattern.exec(request.url)?.groups } as never);
      if (result === undefined) return createResponse(config, 204, '', '');
      if (config.responseType === 'arraybuffer') return createFileResponse(config, result as SharedFile);
      return createResponse(config, 200, 'application/json', JSON.stringify(result));
    } catch (error) {
      if (error instanceof ProblemResponse) return createProblemResponse(config, error);
      throw error;
    }
  }
}

function createResponse(config: InternalAxiosRequestConfig, status: number, contentType: string, data: unknown) {
  return { config, status, statusText: '', headers: { 'content-type': contentType }, data };
}

function createFileResponse(config: InternalAxiosRequestConfig, file: SharedFile): AxiosResponse {
  const response = createResponse(config, 200, file.mimeType, file.bytes);
  return {
    ...response,
    headers: { ...response.headers, 'content-disposition': `attachment; filename="${file.name}"` },
  };
}

function createProblemResponse(config: InternalAxiosRequestConfig, { problem }: ProblemResponse): AxiosResponse {
  const text = JSON.stringify(problem);
  const data = config.responseType === 'arraybuffer' ? new TextEncoder().encode(text) : text;
  return createResponse(config, problem.status, 'application/problem+json', data);
}
