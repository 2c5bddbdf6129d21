export type ApiClient = ReturnType<typeof createApiClient>;

type RequestHeaders = Record<string, string>;

/** A Buffer is sent as is and any other body as JSON. A response that is not JSON is a Buffer. */
export function createApiClient(baseUrl: string, token?: string) {
  async function sendRequest(
    method: string,
    path: string,
    body?: unknown,
    headers: RequestHeaders = {},
  ) {
    const isBinary = Buffer.isBuffer(body);
    const response = await fetch(baseUrl + path, {
      method,
      redirect: 'manual',
      headers: {
        'content-type': isBinary ? 'application/octet-stream' : 'application/json',
        ...(token === undefined ? {} : { authorization: `Bearer ${token}` }),
        ...Object.fromEntries(new Headers(headers)),
      },
      body: isBinary ? new Uint8Array(body) : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  /** Returns the response body, and throws unless the status is 200. */
  async function postJson<ResponseBody>(path: string, requestBody: unknown): Promise<ResponseBody> {
    const { status, body } = await sendRequest('POST', path, requestBody);
    if (status !== 200) {
      throw new Error(`POST ${path} failed: status=${status}, body=${JSON.stringify(body)}`);
    }
    return body;
  }

  return { sendRequest, postJson };
}
