/** An error response that the API itself produced. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
  ) {
    super(detail);
  }
}

/** No response from the API: a network failure, a timeout, or a proxy's or captive portal's page. */
export class ConnectionError extends Error {
  constructor(
    message: string,
    /** True if an error response arrived that is not in the API's format. */
    readonly hasResponse = false,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Whether the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof ConnectionError ||
    (error instanceof ApiError && error.status >= 500)
  );
}
