import type { OperatingSystem } from '.';
import { sendToServer } from '../serverHost/client';

/** The address that the app is configured with. Requests for it go to the test file's own server. */
export const API_URL = 'https://api.chipless.test';

export interface NetworkFault {
  /** With `lostReply` the server commits the request. The other faults keep it from the server. */
  type: 'lostReply' | 'hang' | 'serverError' | 'htmlPage' | 'refusal';
  method?: string;
  /** A string matches any path that contains it. */
  path?: string | RegExp;
  /** How many requests fail; by default all. */
  count?: number;
  status?: number;
  code?: string;
  message?: string;
}

export interface RecordedRequest {
  method: string;
  path: string;
  body: any;
  token: string | null;
  sentAt: number;
  /** Null when no reply reached the phone. */
  status: number | null;
}

function createConnectionError(): Error {
  return new TypeError('Network request failed');
}

function createErrorResponse(status: number, code: string, message: string): Response {
  return Response.json({ code, message }, { status });
}

function isFaultFor({ method, path = '', count }: NetworkFault, request: RecordedRequest): boolean {
  const isPathMatch =
    typeof path === 'string' ? request.path.includes(path) : path.test(request.path);
  return count !== 0 && isPathMatch && (method ?? request.method) === request.method;
}

function rejectOnAbort(signal: RequestInit['signal']): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal?.addEventListener('abort', () => reject(signal.reason));
  });
}

export class Network {
  readonly requests: RecordedRequest[] = [];
  isAirplaneMode = false;
  private faults: NetworkFault[] = [];
  private lastExchange: Promise<unknown> = Promise.resolve();

  constructor(private readonly os: OperatingSystem) {}

  addFault(fault: NetworkFault): void {
    this.faults.push({ ...fault });
  }

  /** A request that already hangs stays so until the app aborts it. */
  clearFaults(): void {
    this.faults = [];
  }

  sendRequest(path: string, init: RequestInit): Promise<Response> {
    return this.os.process.callNative(async () => {
      const request: RecordedRequest = {
        method: init.method ?? 'GET',
        path,
        body: init.body && JSON.parse(String(init.body)),
        token: new Headers(init.headers).get('Authorization')?.replace('Bearer ', '') ?? null,
        sentAt: Date.now(),
        status: null,
      };
      this.requests.push(request);
      const response = await Promise.race([
        this.getResponse(request, init),
        rejectOnAbort(init.signal),
      ]);
      request.status = response.status;
      return response;
    });
  }

  private async getResponse(request: RecordedRequest, init: RequestInit): Promise<Response> {
    if (this.isAirplaneMode) throw createConnectionError();
    const fault = this.faults.find((candidate) => isFaultFor(candidate, request));
    if (!fault) return this.exchangeWithServer(request.path, init);
    if (fault.count !== undefined) fault.count -= 1;

    const { type, status, code = 'refused', message = 'The request was refused' } = fault;
    switch (type) {
      case 'lostReply':
        await this.exchangeWithServer(request.path, init);
        throw createConnectionError();
      case 'hang':
        return new Promise(() => {});
      case 'serverError':
        return createErrorResponse(status ?? 500, 'internal_error', 'Something went wrong');
      case 'htmlPage':
        return new Response('<html><body>Bad Gateway</body></html>', {
          status: status ?? 502,
          headers: { 'Content-Type': 'text/html' },
        });
      case 'refusal':
        return createErrorResponse(status ?? 422, code, message);
    }
  }

  /** Requests go one at a time, so that their replies arrive in the same order on every run. */
  private exchangeWithServer(path: string, init: RequestInit): Promise<Response> {
    const exchange = this.lastExchange.then(async () => {
      const response = await sendToServer(path, { ...init, signal: null });
      // The body is read here, since the phone is not idle before it has arrived.
      const body = await response.arrayBuffer();
      return new Response(body.byteLength > 0 ? body : null, response);
    });
    this.lastExchange = exchange.catch((error) => console.error('The test server failed:', error));
    return this.os.process.trackOperation(exchange);
  }
}
