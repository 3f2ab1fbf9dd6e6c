import type { paths } from './schema';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type PathWithMethod<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

export type Operation<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method];

export type RequestBody<Op> = Op extends { requestBody: { content: infer Content } }
  ? Content extends { 'application/json': infer Body }
    ? Body
    : FormData
  : undefined;

type SuccessResponse<Op> = Op extends { responses: infer Responses }
  ? Responses[Extract<keyof Responses, 200 | 201>]
  : never;

export type ResponseBody<Op> = [SuccessResponse<Op>] extends [never]
  ? undefined
  : SuccessResponse<Op> extends { content: { 'application/json': infer Body } }
    ? Body
    : never;

type ParameterOptions<Op> = Op extends { parameters: infer Parameters } ? Omit<Parameters, 'header' | 'cookie'> : never;
type BodyOption<Op> = RequestBody<Op> extends undefined ? { body?: undefined } : { body: RequestBody<Op> };
type RequestOptions<Op> = ParameterOptions<Op> & BodyOption<Op> & { timeoutMs?: number; signal?: AbortSignal };

/** The options argument, which is optional when the operation has no required parameter or body. */
export type OptionsArgument<Op> =
  object extends RequestOptions<Op> ? [options?: RequestOptions<Op>] : [options: RequestOptions<Op>];
