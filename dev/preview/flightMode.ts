import type { Setting } from './setting';

/** Makes requests and sockets to `serverUrl` fail while `flightMode` is on, as on a phone. */
export function enforceFlightMode(flightMode: Setting<boolean>, serverUrl: string): void {
  const serverSockets = new Set<WebSocket>();

  /** The `/dev/` routes belong to the simulation, not to the phone. */
  function isAppTraffic(target: string | URL): boolean {
    const url = new URL(target, location.href);
    return url.host === new URL(serverUrl).host && !url.pathname.startsWith('/dev/');
  }

  const browserFetch = window.fetch.bind(window);
  window.fetch = (input: RequestInfo | URL, init?: RequestInit) =>
    flightMode.get() && isAppTraffic(input instanceof Request ? input.url : input)
      ? Promise.reject(new TypeError('Network request failed'))
      : browserFetch(input, init);

  window.XMLHttpRequest = class extends XMLHttpRequest {
    private isForServer = false;

    open(method: string, url: string | URL, isAsync = true): void {
      this.isForServer = isAppTraffic(url);
      super.open(method, url, isAsync);
    }

    send(body?: XMLHttpRequestBodyInit | null): void {
      if (this.isForServer && flightMode.get()) {
        setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
      } else {
        super.send(body);
      }
    }
  };

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      if (isAppTraffic(url)) {
        serverSockets.add(this);
        closeSocketsInFlightMode();
      }
    }
  };

  function closeSocketsInFlightMode(): void {
    if (flightMode.get()) {
      serverSockets.forEach(socket => socket.close());
      serverSockets.clear();
    }
  }

  flightMode.subscribe(closeSocketsInFlightMode);
}
