import { AxiosError, isAxiosError } from 'axios';

/** The `status` of an error that has no HTTP response. */
export const NO_RESPONSE_STATUS = 0;

export class ApiError extends Error {
  readonly status: number;
  /** Stable snake_case code that clients translate. */
  readonly code: string;
  /** Dotted path of the input that the server refused. */
  readonly field: string | undefined;

  constructor(status: number, code: string, message: string, field?: string) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.field = field;
  }
}

export function isApiError(error: unknown, code?: string): error is ApiError {
  return error instanceof ApiError && (code === undefined || error.code === code);
}

/** True when the same request may succeed later without a change. */
export function isTransientError(error: unknown): boolean {
  return (
    isApiError(error) &&
    ([NO_RESPONSE_STATUS, 408, 429].includes(error.status) || error.status >= 500)
  );
}

interface ErrorBody {
  code?: string;
  message?: string;
  field?: string;
}

/** Drops the axios error, whose request configuration holds the token and the clinical payload. */
export function convertAxiosError(error: unknown): unknown {
  if (!isAxiosError<ErrorBody | null>(error)) {
    return error;
  }
  if (error.response) {
    // A proxy answers with its own body, which has none of these keys.
    const { status, data } = error.response;
    const code = data?.code ?? 'unexpected_response';
    return new ApiError(status, code, data?.message ?? error.message, data?.field);
  }
  switch (error.code) {
    case AxiosError.ETIMEDOUT:
      return new ApiError(NO_RESPONSE_STATUS, 'timeout', error.message);
    case AxiosError.ERR_CANCELED:
      return new ApiError(NO_RESPONSE_STATUS, 'cancelled', error.message);
    default:
      return new ApiError(NO_RESPONSE_STATUS, 'network_error', error.message);
  }
}
