export class HttpError extends Error {
  constructor(requestLine, { status, body }) {
    super(body?.message);
    this.requestLine = requestLine;
    this.status = status;
    this.code = body?.code;
    this.fields = body?.fields;
  }
}

/**
 * An HTTP client for demo data, tests and benchmarks. `get`, `post` and the rest return the body or
 * throw an HttpError; `request` returns `{ status, headers, body }` for any status.
 */
export function createHttpClient(baseUrl, token, fetchResponse = fetch) {
  async function request(method, path, body, headers) {
    const isJson = body !== undefined && !Buffer.isBuffer(body);
    const response = await fetchResponse(baseUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const hasJsonBody = response.headers.get('content-type')?.includes('json');
    const responseBody = hasJsonBody
      ? await response.json()
      : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: responseBody };
  }

  async function requestBody(method, path, body, headers) {
    const response = await request(method, path, body, headers);
    if (response.status >= 400) throw new HttpError(`${method} ${path}`, response);
    return response.body;
  }

  return {
    request,
    get: (path) => requestBody('GET', path),
    post: (path, body = {}, headers) => requestBody('POST', path, body, headers),
    put: (path, body = {}) => requestBody('PUT', path, body),
    patch: (path, body) => requestBody('PATCH', path, body),
    delete: (path, body) => requestBody('DELETE', path, body),
  };
}

/**
 * The `server` argument of the other client functions: a signed-out API client and the dev desk.
 * `fetchResponse` replaces fetch for these and for every user client of this server.
 */
export function connectToServer(url, { fetchResponse } = {}) {
  return {
    url,
    fetchResponse,
    anonymous: createHttpClient(`${url}/api`, null, fetchResponse),
    desk: createHttpClient(`${url}/dev`, null, fetchResponse),
  };
}
