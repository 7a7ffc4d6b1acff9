/** An expected failure. `message` is shown to the user; `code` is stable, for programs. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function createUnauthorizedError(): HttpError {
  return new HttpError(401, 'unauthorized', 'Sign in to continue');
}

/** Also the reply for another user's resource, so that ids cannot be probed. */
export function createNotFoundError(resourceName: string): HttpError {
  return new HttpError(404, 'not_found', `${resourceName} not found`);
}
