import type { components, paths } from './generated/schema';

export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths that declare `Method`. */
export type PathOf<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

type RouteOf<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method];

type JsonOf<Message> = Message extends { content: { 'application/json': infer Json } }
  ? Json
  : never;

type ContentOf<Message> = Message extends { content: infer Content }
  ? Content[keyof Content]
  : undefined;

export type ResponseOf<Method extends HttpMethod, Path extends keyof paths> =
  RouteOf<Method, Path> extends { responses: infer Responses }
    ? ContentOf<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;

export type BodyOf<Method extends HttpMethod, Path extends keyof paths> =
  RouteOf<Method, Path> extends { requestBody?: infer Body } ? JsonOf<Body> : never;

export type QueryOf<Method extends HttpMethod, Path extends keyof paths> =
  RouteOf<Method, Path> extends { parameters: { query?: infer Query } }
    ? NonNullable<Query>
    : never;

type ParamsInput<Route> = Route extends { parameters: { path: infer Params } }
  ? { params: Params }
  : { params?: never };

type QueryInput<Route> = Route extends { parameters: infer Parameters }
  ? Pick<Parameters, keyof Parameters & 'query'>
  : never;

type BodyInput<Route> = Route extends { requestBody?: never }
  ? { body?: FormData }
  : Route extends { requestBody?: { content: { 'application/json': infer Json } } }
    ? { body: Json }
    : { body: FormData };

export interface RequestSettings {
  signal?: AbortSignal;
  /** Replaces the 15 s default. 0 disables the timeout, for uploads. */
  timeoutMs?: number;
  /** Sends no access token, so a 401 is the route's own answer and starts no refresh. */
  isAnonymous?: boolean;
  /** Receives the uploaded fraction, from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
}

export type RequestOptions<Method extends HttpMethod, Path extends keyof paths> = RequestSettings &
  ParamsInput<RouteOf<Method, Path>> &
  QueryInput<RouteOf<Method, Path>> &
  BodyInput<RouteOf<Method, Path>>;

/** The options argument is optional when the route requires no input. */
export type RequestArguments<Method extends HttpMethod, Path extends keyof paths> =
  Record<never, never> extends RequestOptions<Method, Path>
    ? [options?: RequestOptions<Method, Path>]
    : [options: RequestOptions<Method, Path>];

export type RequestFunction<Method extends HttpMethod> = <Path extends PathOf<Method>>(
  path: Path,
  ...options: RequestArguments<Method, Path>
) => Promise<ResponseOf<Method, Path>>;
