import {
  ApiError,
  type BodyOf,
  type HttpMethod,
  type PathOf,
  type QueryOf,
  type ResponseOf,
} from '@senda/api-client';
import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

export interface RouteRequest<Query = unknown, Body = unknown> {
  /** Method and path template, such as `POST /sync`. */
  route: string;
  params: Record<string, string>;
  query: Query;
  body: Body;
  accessToken: string | null;
}

type RouteHandler<Method extends HttpMethod, Path extends PathOf<Method>> = (
  request: RouteRequest<QueryOf<Method, Path>, BodyOf<Method, Path>>,
) => ResponseOf<Method, Path> | Promise<ResponseOf<Method, Path>>;

interface Route {
  name: string;
  pattern: RegExp;
  handle: (request: RouteRequest) => unknown;
}

interface FaultScope {
  /** Such as `POST /sync`. Default: every route. */
  route?: string;
  /** How many requests it affects. Default: all, until `clearFaults`. */
  count?: number;
}

interface Fault extends FaultScope {
  intercept: (respond: () => Promise<unknown>) => Promise<unknown>;
}

function createNetworkError(): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

function copyThroughJson(value: unknown): unknown {
  return value === undefined ? '' : JSON.parse(JSON.stringify(value));
}

async function limitDuration(request: Promise<unknown>, timeoutMs = 0): Promise<unknown> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise((_resolve, reject) => {
    if (timeoutMs > 0) {
      timer = setTimeout(() => reject(new AxiosError('timeout', AxiosError.ETIMEDOUT)), timeoutMs);
    }
  });
  return Promise.race([request, timeout]).finally(() => clearTimeout(timer));
}

/** Routes and faults behind an axios adapter, so that tests run the app's real API client. */
export abstract class InMemoryHttp {
  /** Every request that left the phone, whatever became of it. */
  readonly requests: RouteRequest[] = [];
  private readonly routes: Route[] = [];
  private faults: Fault[] = [];

  readonly httpAdapter: AxiosAdapter = async config => {
    const response = { status: 200, statusText: '', headers: {}, config };
    try {
      const data = await limitDuration(this.dispatchRequest(config), config.timeout);
      const headers = { date: this.getResponseDate().toUTCString() };
      return { ...response, headers, data: copyThroughJson(data) };
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      const { status, code, message, field } = error;
      const errorResponse = { ...response, status, data: { code, message, field } };
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, errorResponse);
    }
  };

  protected abstract isReachable(): boolean;
  protected abstract getResponseDate(): Date;
  protected abstract authorizeRequest(request: RouteRequest): void;

  /** Replaces any earlier handler of the route. A handler refuses by throwing an ApiError. */
  addRoute<Method extends HttpMethod, Path extends PathOf<Method>>(
    method: Method,
    path: Path,
    handle: RouteHandler<Method, Path>,
  ): void {
    const name = `${method.toUpperCase()} ${path}`;
    const pattern = new RegExp(`^${name.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    this.routes.unshift({ name, pattern, handle: handle as Route['handle'] });
  }

  countRequests(route: string): number {
    return this.requests.filter(request => request.route === route).length;
  }

  /** Holds requests until the returned function is called or they time out. */
  delayRequests(scope: FaultScope = {}): () => void {
    let releaseRequests = (): void => undefined;
    const release = new Promise<void>(resolve => {
      releaseRequests = resolve;
    });
    this.faults.push({ ...scope, intercept: respond => release.then(respond) });
    return releaseRequests;
  }

  /** The request never reaches the server. */
  dropRequests(scope: FaultScope = {}): void {
    this.faults.push({ ...scope, intercept: () => Promise.reject(createNetworkError()) });
  }

  /** The server handles the request, but its response never reaches the phone. */
  dropResponses(scope: FaultScope = {}): void {
    this.faults.push({
      ...scope,
      intercept: respond => respond().then(() => Promise.reject(createNetworkError())),
    });
  }

  refuseRequests(status: number, code: string, scope: FaultScope & { field?: string } = {}): void {
    const error = new ApiError(status, code, `Refused with ${code}`, scope.field);
    this.faults.push({ ...scope, intercept: () => Promise.reject(error) });
  }

  clearFaults(): void {
    this.faults = [];
  }

  private async dispatchRequest(config: InternalAxiosRequestConfig): Promise<unknown> {
    if (!this.isReachable()) {
      throw createNetworkError();
    }
    const requestLine = `${config.method?.toUpperCase()} ${config.url}`;
    const route = this.routes.find(({ pattern }) => pattern.test(requestLine));
    const authorization = config.headers.get('Authorization');
    const request: RouteRequest = {
      route: route?.name ?? requestLine,
      params: { ...route?.pattern.exec(requestLine)?.groups },
      query: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      accessToken: typeof authorization === 'string' ? authorization.replace('Bearer ', '') : null,
    };
    this.requests.push(request);

    const respond = (): Promise<unknown> =>
      Promise.resolve().then(() => {
        if (!route) {
          throw new ApiError(404, 'not_found', `The in-memory server has no route ${requestLine}`);
        }
        this.authorizeRequest(request);
        return route.handle(request);
      });
    return this.takeFault(request.route)?.intercept(respond) ?? respond();
  }

  private takeFault(routeName: string): Fault | undefined {
    const fault = this.faults.find(
      ({ route = routeName, count }) => route === routeName && count !== 0,
    );
    if (fault?.count !== undefined) {
      fault.count -= 1;
    }
    return fault;
  }
}
