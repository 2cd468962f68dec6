const STATUS_BY_CODE = {
  invalid_request: 400,
  invalid_reset_code: 400,
  account_deleted: 401,
  invalid_credentials: 401,
  unauthorized: 401,
  wrong_password: 403,
  not_found: 404,
  method_not_allowed: 405,
  cursor_invalid: 409,
  email_taken: 409,
  payload_too_large: 413,
  quota_exceeded: 413,
  unsupported_media_type: 415,
  validation_failed: 422,
  rate_limited: 429,
  internal: 500,
  service_unavailable: 503,
};

export type ErrorCode = keyof typeof STATUS_BY_CODE;

export class HttpError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }

  toResponse(): { status: number; body: object } {
    const { code, message, field } = this;
    return { status: STATUS_BY_CODE[code], body: { code, message, field } };
  }
}
