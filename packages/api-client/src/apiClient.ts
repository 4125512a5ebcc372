import axios, { type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import {
  createAccessTokenHolder,
  type AccessTokenHolder,
  type AccessTokenOptions,
} from './accessTokenHolder';
import { ApiError, convertAxiosError, NO_RESPONSE_STATUS } from './apiError';
import type {
  HttpMethod,
  PathOf,
  RequestArguments,
  RequestFunction,
  RequestSettings,
} from './apiTypes';
import type { paths } from './generated/schema';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiClientOptions extends AccessTokenOptions {
  /** Empty in the web app, whose same-origin requests carry the refresh cookie. */
  baseUrl: string;
  adapter?: AxiosAdapter;
  /** Receives the `Date` header of each prompt, successful response; a download may be cached. */
  onServerDate?: (dateHeader: string) => void;
}

interface UrlInput {
  params?: object;
  query?: object;
}

export interface ApiClient extends AccessTokenHolder {
  get: RequestFunction<'get'>;
  post: RequestFunction<'post'>;
  put: RequestFunction<'put'>;
  patch: RequestFunction<'patch'>;
  delete: RequestFunction<'delete'>;
  download: <Path extends PathOf<'get'>>(
    path: Path,
    ...options: RequestArguments<'get', Path>
  ) => Promise<Blob>;
  /** The address of a route, for a transfer that a native module makes. */
  createUrl: (path: keyof paths, input?: UrlInput) => string;
}

type RequestInput = RequestSettings & UrlInput & { body?: unknown };
type UntypedRequestFunction = <Result>(path: string, input?: RequestSettings) => Promise<Result>;

function interpolatePath(path: string, params: object = {}): string {
  return Object.entries(params).reduce(
    (url, [name, value]) => url.replace(`{${name}}`, encodeURIComponent(String(value))),
    path,
  );
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const tokenHolder = createAccessTokenHolder(options);
  const http = axios.create({
    baseURL: options.baseUrl,
    adapter: options.adapter,
    // Repeats the key of an array (`kind=a&kind=b`), as OpenAPI's default style does.
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true },
  });

  function sendRequest<Result>(
    config: AxiosRequestConfig,
    path: string,
    input: RequestInput = {},
  ): Promise<Result> {
    const { onUploadProgress } = input;

    async function sendWithToken(accessToken: string | null): Promise<Result> {
      try {
        const sentAtMs = Date.now();
        const response = await http.request<Result>({
          ...config,
          url: interpolatePath(path, input.params),
          params: input.query,
          data: input.body,
          headers: accessToken === null ? {} : { Authorization: `Bearer ${accessToken}` },
          signal: input.signal,
          timeout: input.timeoutMs ?? REQUEST_TIMEOUT_MS,
          onUploadProgress: onUploadProgress && (event => onUploadProgress(event.progress ?? 0)),
        });
        // No route answers with text. A Wi-Fi sign-in page does, with status 200.
        if (typeof response.data === 'string' && response.data !== '') {
          throw new ApiError(NO_RESPONSE_STATUS, 'network_error', `Expected JSON from ${path}`);
        }
        // An app that was suspended reads its response long after the server dated it.
        const isFresh =
          config.responseType !== 'blob' && Date.now() - sentAtMs <= REQUEST_TIMEOUT_MS;
        if (isFresh && typeof response.headers.date === 'string') {
          options.onServerDate?.(response.headers.date);
        }
        return response.data;
      } catch (error) {
        throw convertAxiosError(error);
      }
    }

    return input.isAnonymous ? sendWithToken(null) : tokenHolder.withAccessToken(sendWithToken);
  }

  function createRequestFunction(method: HttpMethod): UntypedRequestFunction {
    return (path, input) => sendRequest({ method }, path, input);
  }

  return {
    ...tokenHolder,
    get: createRequestFunction('get'),
    post: createRequestFunction('post'),
    put: createRequestFunction('put'),
    patch: createRequestFunction('patch'),
    delete: createRequestFunction('delete'),
    download: (path: string, input?: RequestSettings) =>
      sendRequest({ responseType: 'blob' }, path, { timeoutMs: 0, ...input }),
    createUrl: (path, input = {}) =>
      http.getUri({ url: interpolatePath(path, input.params), params: input.query }),
  };
}
