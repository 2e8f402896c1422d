import {
  type AxiosAdapter,
  AxiosError,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { ErrorResponse } from '../../src/services/api/types';
import { DEFAULT_RESPONDERS } from './defaultResponders';
import {
  type FakeRequest,
  Refusal,
  type Responder,
  type Responders,
  type Route,
} from './routes';

const NETWORK_ERROR_CODES = {
  timeout: AxiosError.ETIMEDOUT,
  unreachable: AxiosError.ERR_NETWORK,
};

export interface FakeApi {
  adapter: AxiosAdapter;
  respond<Name extends Route>(route: Name, responder: Responder<Name>): void;
  refuse(
    route: Route,
    status: number,
    code: ErrorResponse['code'],
    headers?: Record<string, string>,
  ): void;
  fail(route: Route, failure: keyof typeof NETWORK_ERROR_CODES): void;
  /** Leaves the route's requests unanswered. */
  suspend(route: Route): void;
  getRequests(route: Route): FakeRequest[];
}

function readRequest(config: InternalAxiosRequestConfig): FakeRequest {
  return {
    path: config.url ?? '',
    params: config.params ?? {},
    headers: config.headers.toJSON(),
    body:
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
}

/** A literal route wins over one with a parameter, as `/tickets/search` does on the server. */
function findRoute(routes: string[], requestLine: string): string | undefined {
  return (
    routes.find(route => route === requestLine) ??
    routes.find(route =>
      new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`).test(requestLine),
    )
  );
}

/** An axios adapter that answers from canned responses and records the requests. */
export function createFakeApi(initialResponders: Responders = {}): FakeApi {
  const responders = new Map<string, unknown>(
    Object.entries({ ...DEFAULT_RESPONDERS, ...initialResponders }),
  );
  const requestLog: { route: string; request: FakeRequest }[] = [];

  async function getBody(config: InternalAxiosRequestConfig): Promise<unknown> {
    const requestLine = `${config.method?.toUpperCase()} ${config.url}`;
    const route = findRoute([...responders.keys()], requestLine);
    if (!route) {
      throw new Error(`the fake API has no responder for ${requestLine}`);
    }
    const request = readRequest(config);
    requestLog.push({ route, request });
    const responder = responders.get(route);
    return typeof responder === 'function' ? responder(request) : responder;
  }

  const adapter: AxiosAdapter = async config => {
    const response = { config, status: 200, statusText: '', headers: {} };
    try {
      return { ...response, data: await getBody(config) };
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      const { status, headers, code, message } = error;
      const data: ErrorResponse = { code, detail: message };
      throw new AxiosError(message, undefined, config, undefined, {
        ...response,
        status,
        headers,
        data,
      });
    }
  };

  function reject(route: Route, error: Error) {
    responders.set(route, () => Promise.reject(error));
  }

  return {
    adapter,
    respond: (route, responder) => responders.set(route, responder),
    refuse: (route, status, code, headers) =>
      reject(route, new Refusal(status, code, headers)),
    fail: (route, failure) =>
      reject(route, new AxiosError(failure, NETWORK_ERROR_CODES[failure])),
    suspend: route => responders.set(route, () => new Promise(() => {})),
    getRequests: route =>
      requestLog
        .filter(entry => entry.route === route)
        .map(entry => entry.request),
  };
}
