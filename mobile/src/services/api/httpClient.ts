import { errorBodySchema } from '@chipless/core';

import { ApiError, NetworkError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface HttpClientOptions {
  baseUrl: string;
  token?: string | null;
  /** Called when the API itself replies 401, never for a network error. */
  onUnauthorized?: () => void;
}

interface RequestOptions {
  body?: unknown;
  timeoutMs?: number;
  /** Lets the caller enforce the timeout while JS timers are frozen. */
  signal?: AbortSignal;
  responseType?: 'json' | 'bytes';
}

export type SendRequest = <Reply>(
  method: string,
  path: string,
  options?: RequestOptions,
) => Promise<Reply>;

async function readBody(response: Response, { responseType }: RequestOptions): Promise<unknown> {
  if (response.status === 204) return undefined;
  if (response.ok && responseType === 'bytes') return new Uint8Array(await response.arrayBuffer());
  return response.json();
}

export function createHttpClient({
  baseUrl,
  token,
  onUnauthorized,
}: HttpClientOptions): SendRequest {
  const headers = {
    'Content-Type': 'application/json',
    ...(token && { Authorization: `Bearer ${token}` }),
  };

  async function fetchReply(
    method: string,
    path: string,
    options: RequestOptions,
  ): Promise<{ response: Response; body: unknown }> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timeoutId = setTimeout(abortRequest, options.timeoutMs ?? REQUEST_TIMEOUT_MS);
    options.signal?.addEventListener('abort', abortRequest);
    try {
      const response = await fetch(baseUrl + path, {
        method,
        headers,
        body: JSON.stringify(options.body),
        signal: controller.signal,
      });
      // On Android, reading the body of a reply that was complete before the abort never settles.
      if (controller.signal.aborted) throw new Error('The request was aborted');
      return { response, body: await readBody(response, options) };
    } catch (error) {
      throw new NetworkError(
        `${method} ${path} failed: ${String(error)}`,
        controller.signal.aborted,
      );
    } finally {
      clearTimeout(timeoutId);
      options.signal?.removeEventListener('abort', abortRequest);
    }
  }

  return async <Reply>(method: string, path: string, options: RequestOptions = {}) => {
    const { response, body } = await fetchReply(method, path, options);
    if (response.ok) return body as Reply;

    const errorBody = errorBodySchema.safeParse(body).data;
    if (!errorBody)
      throw new NetworkError(`${method} ${path} returned ${response.status} without an error body`);
    if (response.status === 401) onUnauthorized?.();
    throw new ApiError(response.status, errorBody.code, errorBody.message);
  };
}
