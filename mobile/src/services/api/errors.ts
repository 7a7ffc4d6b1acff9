/** The API answered with its own error body. `message` is written for the user. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** The API did not answer: no connection, a timeout, or the reply of a proxy or captive portal. */
export class NetworkError extends Error {
  constructor(
    message: string,
    readonly isTimeout: boolean = false,
  ) {
    super(message);
  }
}
