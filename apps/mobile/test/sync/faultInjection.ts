import { createHeadlessDevice } from '../fakes/headlessDevice';
import { callTestServer } from '../server/callTestServer';

export const PUSH_PATH = '/sync/push';
export const PULL_PATH = '/sync/pull';
/** The interceptor key for the path of any file. */
export const FILES_PATH = '/files';

export async function loseRequest() {
  throw new TypeError('fetch failed: the request was lost');
}

export async function loseResponse(sendRequest) {
  await sendRequest();
  throw new TypeError('fetch failed: the response was lost');
}

/** Runs `operation` after the server has responded and before the client receives the response. */
export function runBeforeResponse(operation) {
  return async (sendRequest) => {
    const response = await sendRequest();
    await operation();
    return response;
  };
}

/**
 * Returns a device whose pull pages have 3 rows and whose requests can be intercepted.
 * @param exchanges - Receives each sync request that reached the server, with its response.
 */
export async function createInterceptedDevice(exchanges = []) {
  const apiUrl = await callTestServer('getSmallPageApiUrl');
  const device = createHeadlessDevice({ apiUrl, currentTime: '2026-06-01T12:00:00Z' });
  const { fetch } = device.services;
  const interceptorsByPath = new Map();

  device.services.fetch = (url, options) => {
    const path = url.startsWith(apiUrl + FILES_PATH) ? FILES_PATH : url.slice(apiUrl.length);
    async function sendRequest() {
      const response = await fetch(url, options);
      if (path === FILES_PATH) {
        return response;
      }
      const responseBody = await response.clone().json();
      exchanges.push({ path, request: JSON.parse(options.body), response: responseBody });
      return response;
    }
    const intercept = interceptorsByPath.get(path)?.shift();
    return intercept ? intercept(sendRequest) : sendRequest();
  };

  return {
    ...device,
    exchanges,
    /** Applies `intercept` to one request to `path`, after `skipCount` others have passed. */
    interceptRequest(path, intercept, skipCount = 0) {
      interceptorsByPath.set(path, [...Array(skipCount).fill(null), intercept]);
    },
    clearInterceptors: () => interceptorsByPath.clear(),
  };
}
