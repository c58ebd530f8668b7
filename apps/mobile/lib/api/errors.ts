import type { ErrorCode, ErrorResponse } from '@cranny/api-client';

/** Failures that the app detects itself, without an error body from the server. */
type ClientErrorCode = 'offline' | 'unreachable' | 'timeout' | 'unknown';

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode | ClientErrorCode,
    /** The HTTP status, or null when no response arrived. */
    readonly status: number | null = null,
    readonly details?: ErrorResponse['error']['details'],
  ) {
    super(`API request failed: code=${code}, status=${status}`);
    this.name = 'ApiError';
  }

  static fromResponse(status: number, body: unknown): ApiError {
    const error = (body as Partial<ErrorResponse> | undefined)?.error;
    return new ApiError(error?.code ?? 'unknown', status, error?.details);
  }
}

export function hasErrorCode(error: unknown, code: ApiError['code']): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Whether the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.status === null || error.status === 429 || error.status >= 500;
}

/**
 * Whether the API refused the request for good. `unknown` can come from a captive portal, and
 * `unauthorized` from a guest token that a sign-in replaced during the request.
 */
export function isPermanentError(error: unknown): boolean {
  if (!(error instanceof ApiError) || isTransientError(error)) return false;
  return error.code !== 'unknown' && error.code !== 'unauthorized';
}
