import type { AxiosError } from 'axios';

import type { ErrorResponse } from './types';

type ClientErrorCode = 'offline' | 'timeout' | 'unreachable' | 'unexpected';
export type ApiErrorCode = ErrorResponse['code'] | ClientErrorCode;

const GATEWAY_STATUSES = [502, 503, 504];

/** A failed request. `message` is technical; `describeError` gives the user's words. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    /** From the Retry-After header. */
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Tells whether the server's validation refused the body field at `path`, such as `texts.email`. */
export function isFieldRejected(error: unknown, path: string): boolean {
  return (
    hasErrorCode(error, 'invalid_request') &&
    error.message.includes(`body.${path}`)
  );
}

/**
 * React Native on Android reports OkHttp's call timeout as a network error, with the exception's
 * message as the response text.
 */
function isTimeout({ code, request }: AxiosError): boolean {
  return code === 'ETIMEDOUT' || request?.responseText === 'timeout';
}

export function convertAxiosError(
  error: AxiosError<Partial<ErrorResponse> | null>,
): ApiError {
  const { response } = error;
  if (!response) {
    const code = isTimeout(error) ? 'timeout' : 'unreachable';
    return new ApiError(code, error.message);
  }
  // A proxy in front of the server answers without the API's error body.
  const fallbackCode = GATEWAY_STATUSES.includes(response.status)
    ? 'unreachable'
    : 'unexpected';
  return new ApiError(
    response.data?.code ?? fallbackCode,
    response.data?.detail ?? error.message,
    Number(response.headers['retry-after']) || undefined,
  );
}
