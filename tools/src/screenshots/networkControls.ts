import {
  HTTP_STATUS_BY_API_ERROR_CODE,
  type Account,
  type ApiErrorBody,
  type ApiErrorCode,
  type PullResponse,
} from '@inventory/core';
import type { Page, Route } from 'playwright-core';

/** Each `path` is an API path that may contain glob wildcards, such as `/files/*`. */
export type NetworkControls = {
  goOffline: () => Promise<void>;
  /** Requests for `path` never get a response. */
  stallRequests: (path: string) => Promise<void>;
  /** Requests for `path` get the error `code`. Without one, the server is unreachable. */
  failRequests: (path: string, code?: ApiErrorCode) => Promise<void>;
  stubRequests: (path: string, responseBody: unknown) => Promise<void>;
  overrideAccount: (overrides: Partial<Account>) => Promise<void>;
  /** Returns true when these controls made the request for `url` fail. */
  isInjectedFailure: (url: string) => boolean;
};

function respondWithError(route: Route, code: ApiErrorCode): Promise<void> {
  const json: ApiErrorBody = { error: { code, message: 'Injected by a screenshot scenario' } };
  return route.fulfill({ status: HTTP_STATUS_BY_API_ERROR_CODE[code], json });
}

async function respondWithAccountOverrides(
  route: Route,
  overrides: Partial<Account>,
): Promise<void> {
  const response = await route.fetch();
  const body = (await response.json()) as PullResponse;
  const account = body.account && { ...body.account, ...overrides };
  await route.fulfill({ status: response.status(), json: { ...body, account } });
}

export function createNetworkControls(page: Page, apiUrl: string): NetworkControls {
  const failedUrls = new Set<string>();
  let isOffline = false;

  async function interceptRequests(
    path: string,
    handler: (route: Route) => unknown,
  ): Promise<void> {
    await page.route(apiUrl + path, (route) => (isOffline ? route.abort() : handler(route)));
  }

  return {
    async goOffline() {
      isOffline = true;
      await page.context().setOffline(true);
    },
    stallRequests: (path) => interceptRequests(path, () => undefined),
    failRequests: (path, code) =>
      interceptRequests(path, (route) => {
        failedUrls.add(route.request().url());
        return code ? respondWithError(route, code) : route.abort();
      }),
    stubRequests: (path, json) => interceptRequests(path, (route) => route.fulfill({ json })),
    overrideAccount: (overrides) =>
      interceptRequests('/sync/pull', (route) => respondWithAccountOverrides(route, overrides)),
    isInjectedFailure: (url) => failedUrls.has(url) || (isOffline && url.startsWith(apiUrl)),
  };
}
