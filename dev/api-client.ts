export type ApiClient = ReturnType<typeof createApiClient>;
export type ApiResponse = Awaited<ReturnType<typeof readResponse>>;

/** Sends a `FormData` body as multipart and any other as JSON. Never rejects on an HTTP status. */
export function createApiClient(apiUrl: string, accessToken?: string) {
  async function sendRequest(
    method: string,
    path: string,
    body?: unknown,
    extraHeaders: Record<string, string> = {},
  ) {
    const headers = new Headers(extraHeaders);
    if (accessToken) headers.set('Authorization', `Bearer ${accessToken}`);
    const encodedBody = body instanceof FormData ? body : JSON.stringify(body);
    if (typeof encodedBody === 'string') headers.set('Content-Type', 'application/json');
    return readResponse(await fetch(`${apiUrl}${path}`, { method, headers, body: encodedBody }));
  }

  return {
    sendRequest,
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body?: unknown) => sendRequest('POST', path, body),
    put: (path: string, body: unknown) => sendRequest('PUT', path, body),
    patch: (path: string, body: unknown) => sendRequest('PATCH', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}

/** `body` is parsed JSON, or a `Buffer` for any other content type. */
export async function readResponse(response: Response) {
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = bytes.length > 0 && response.headers.get('Content-Type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: isJson ? JSON.parse(bytes.toString()) : bytes,
  };
}

export type FormParts = Record<string, string | Buffer | undefined>;

/** A `Buffer` becomes a JPEG file part; an undefined part is omitted. */
export function buildForm(parts: FormParts): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(parts)) {
    if (typeof value === 'string') form.append(name, value);
    else if (value)
      form.append(name, new Blob([new Uint8Array(value)], { type: 'image/jpeg' }), `${name}.jpg`);
  }
  return form;
}

/** Returns the body of a 2xx response and throws on any other. */
export function getSuccessBody({ status, body }: ApiResponse) {
  if (status >= 300)
    throw new Error(`Expected a 2xx status, got ${status}: ${JSON.stringify(body)}`);
  return body;
}
