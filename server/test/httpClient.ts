export interface HttpReply {
  status: number;
  headers: Headers;
  /** Parsed JSON, or the text of any other content type. */
  body: any;
}

export type HttpClient = Record<
  'get' | 'post' | 'put' | 'patch' | 'delete',
  (path: string, body?: unknown) => Promise<HttpReply>
>;

export function createHttpClient(baseUrl: string, token?: string): HttpClient {
  async function sendRequest(method: string, path: string, body?: unknown): Promise<HttpReply> {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const { status, headers } = response;
    const isJson = headers.get('Content-Type')?.includes('json');
    return { status, headers, body: await (isJson ? response.json() : response.text()) };
  }

  return {
    get: (path) => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path) => sendRequest('DELETE', path),
  };
}

/** Sends `requestCount` requests at once, and returns the number of replies with each status. */
export async function countConcurrentStatuses(
  requestCount: number,
  sendRequest: (index: number) => Promise<{ status: number }>,
): Promise<Record<number, number>> {
  const requests = Array.from({ length: requestCount }, (_, index) => sendRequest(index));
  const countsByStatus: Record<number, number> = {};
  for (const { status } of await Promise.all(requests)) {
    countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
  }
  return countsByStatus;
}

/** Returns the body of a 2xx reply, and throws for any other. */
export function getSuccessBody({ status, body }: HttpReply) {
  if (status >= 300) throw new Error(`Request failed with ${status}: ${JSON.stringify(body)}`);
  return body;
}
