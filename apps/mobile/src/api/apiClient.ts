import { HTTP_STATUS_BY_API_ERROR_CODE, type ApiErrorBody } from '@inventory/core';
import type { Bytes, DeviceServices } from '../device/deviceServices';
import { ApiError } from './apiError';

const DEFAULT_TIMEOUT_MS = 15_000;

export type ApiRequest = {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Starts with a slash, and includes the query string. */
  path: string;
  /** A request has at most one of `json` and `file` as its body. */
  json?: unknown;
  file?: { bytes: Bytes; contentType: string };
  /** Covers the request and reading the whole response. */
  timeoutMs?: number;
  /** Aborting rejects the request with the code `network_error`. */
  signal?: AbortSignal;
};

/** `totalBytes` is null when the response does not declare its length. */
type ChunkHandler = (chunk: Bytes, totalBytes: number | null) => void;

/** Each function rejects only with an ApiError. */
export type ApiClient = {
  requestJson: <ResponseBody>(request: ApiRequest) => Promise<ResponseBody>;
  requestBytes: (request: ApiRequest) => Promise<Bytes>;
  /** For a response too large for memory. What `onChunk` throws is the `cause` of the rejection. */
  requestChunks: (request: ApiRequest, onChunk: ChunkHandler) => Promise<void>;
  /** For a response with no body. */
  sendRequest: (request: ApiRequest) => Promise<void>;
};

export type SessionErrorCode = 'invalid_session' | 'account_deleted';

type Authentication = { token: string; onSessionError: (code: SessionErrorCode) => void };

function createRequestInit({ method, json, file }: ApiRequest, token?: string): RequestInit {
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  if (file) {
    return { method, headers: { ...headers, 'Content-Type': file.contentType }, body: file.bytes };
  }
  if (json !== undefined) {
    const body = JSON.stringify(json);
    return { method, headers: { ...headers, 'Content-Type': 'application/json' }, body };
  }
  return { method, headers };
}

/** A response without one of our codes comes from a proxy, so even a 401 must not sign out. */
async function readApiError(response: Response): Promise<ApiError> {
  const body = (await response.json().catch(() => null)) as Partial<ApiErrorBody> | null;
  if (body?.error && body.error.code in HTTP_STATUS_BY_API_ERROR_CODE) {
    return new ApiError(body.error);
  }
  return new ApiError({
    code: 'service_unavailable',
    message: `Response has no known error code: status=${response.status}`,
  });
}

async function readChunks(response: Response, onChunk: ChunkHandler): Promise<void> {
  const totalBytes = Number(response.headers.get('Content-Length')) || null;
  const reader = response.body?.getReader();
  if (!reader) {
    throw new Error(`Response has no body: status=${response.status}`);
  }
  try {
    for (let result = await reader.read(); !result.done; result = await reader.read()) {
      onChunk(result.value, totalBytes);
    }
  } finally {
    await reader.cancel();
  }
}

/** `fetch` can leave a body read pending after an abort, which would block every later sync. */
function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}

export function createApiClient(
  { apiUrl, fetch }: Pick<DeviceServices, 'apiUrl' | 'fetch'>,
  authentication?: Authentication,
): ApiClient {
  async function fetchResponse(request: ApiRequest, signal: AbortSignal): Promise<Response> {
    const requestInit = createRequestInit(request, authentication?.token);
    const response = await fetch(`${apiUrl}${request.path}`, { ...requestInit, signal });
    if (response.ok) {
      return response;
    }
    const error = await readApiError(response);
    if (error.code === 'invalid_session' || error.code === 'account_deleted') {
      authentication?.onSessionError(error.code);
    }
    throw error;
  }

  async function fetchBody<Body>(
    request: ApiRequest,
    readBody: (response: Response) => Promise<Body>,
  ): Promise<Body> {
    const { method, path, signal, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
    const controller = new AbortController();
    const abortRejection = rejectOnAbort(controller.signal);
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) {
      abortRequest();
    }
    try {
      const body = fetchResponse(request, controller.signal).then(readBody);
      return await Promise.race([body, abortRejection]);
    } catch (error) {
      if (error instanceof ApiError) {
        throw error;
      }
      const code = controller.signal.aborted && !signal?.aborted ? 'timeout' : 'network_error';
      const message = `No response: method=${method}, path=${path}, timeoutMs=${timeoutMs}`;
      throw new ApiError({ code, message }, { cause: error });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  return {
    requestJson: <ResponseBody>(request: ApiRequest) =>
      fetchBody(request, async (response) => JSON.parse(await response.text()) as ResponseBody),
    requestBytes: (request) =>
      fetchBody(request, async (response) => new Uint8Array(await response.arrayBuffer())),
    requestChunks: (request, onChunk) =>
      fetchBody(request, (response) => readChunks(response, onChunk)),
    sendRequest: (request) => fetchBody(request, () => Promise.resolve()),
  };
}
