interface ApiErrorDetails {
  /** One of the server's error codes, `network` or `timeout`. */
  code: string;
  message: string;
  /** Absent unless the Keiroku server itself answered. */
  status?: number;
  field?: string;
}

export class ApiError extends Error {
  readonly code: string;
  readonly status?: number;
  readonly field?: string;

  constructor({ code, message, status, field }: ApiErrorDetails) {
    super(message);
    this.code = code;
    this.status = status;
    this.field = field;
  }
}

/** The code that selects an error's translated text. */
export function getErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : 'unknown';
}

/** True when other requests would fail in the same way right now. */
export function isServerUnavailable({ status }: ApiError): boolean {
  return status === undefined || status === 429 || (status >= 502 && status <= 504);
}

/** True when sending the same content again would be refused again. */
export function isContentRejected({ status }: ApiError): boolean {
  return status === 400 || status === 413 || status === 415 || status === 422;
}
