import { isAxiosError } from 'axios';

const CLIENT_MESSAGES = {
  offline: "We couldn't connect. Check your connection and try again.",
  timeout: 'That took too long. Please try again.',
  server_error: 'Something went wrong on our side. Please try again.',
  payload_too_large: 'That file is too large to send.',
  unexpected: 'Something went wrong. Please try again.',
};

/** A failed request. `message` is fit for users; `code` is stable. */
export class ApiError extends Error {
  constructor({
    code,
    message = CLIENT_MESSAGES[code],
    status = null,
    details = {},
    retryAfterSeconds = null,
    cause,
  }) {
    super(message, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details ?? {};
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

function convertErrorResponse({ status, data, headers }) {
  // A proxy's error page has no JSON error body.
  if (typeof data?.code !== 'string') {
    const code = status === 413 ? 'payload_too_large' : 'server_error';
    return new ApiError({ code, status });
  }
  return new ApiError({
    code: data.code,
    message: data.message,
    details: data.details,
    status,
    retryAfterSeconds: Number(headers['retry-after']) || null,
  });
}

export function toApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (isAxiosError(error) && error.response) {
    return convertErrorResponse(error.response);
  }
  switch (error?.code) {
    case 'ECONNABORTED':
    case 'ETIMEDOUT':
      return new ApiError({ code: 'timeout', cause: error });
    case 'ERR_NETWORK':
      return new ApiError({ code: 'offline', cause: error });
    default:
      return new ApiError({ code: 'unexpected', cause: error });
  }
}
