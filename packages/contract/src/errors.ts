export type FieldErrors = Record<string, string>;

export interface ErrorBody {
  error: { code: string; message: string; fields?: FieldErrors };
}

interface ErrorDetails {
  fields?: FieldErrors;
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** A refusal: thrown by the server's features, and thrown again by the client that receives it. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: string;
  readonly fields?: FieldErrors;
  readonly retryAfterSeconds?: number;

  constructor(status: number, code: string, message: string, details: ErrorDetails = {}) {
    super(message, { cause: details.cause });
    this.status = status;
    this.code = code;
    this.fields = details.fields;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }

  toBody(): ErrorBody {
    return { error: { code: this.code, message: this.message, fields: this.fields } };
  }
}

export function invalid(message: string, fields?: FieldErrors): ApiError {
  return new ApiError(400, 'invalid', message, { fields });
}

export function invalidField(field: string, message: string): ApiError {
  return invalid(message, { [field]: message });
}

export function notSignedIn(): ApiError {
  return new ApiError(401, 'not_signed_in', 'Sign in to continue.');
}

export function forbidden(message: string): ApiError {
  return new ApiError(403, 'forbidden', message);
}

/** Also the answer for what exists but may not be seen, so that the two cannot be told apart. */
export function notFound(thing: string): ApiError {
  return new ApiError(404, 'not_found', `That ${thing} could not be found.`);
}

export function conflict(message: string, fields?: FieldErrors): ApiError {
  return new ApiError(409, 'conflict', message, { fields });
}

export function tooSoon(reason: string, waitMs: number): ApiError {
  const retryAfterSeconds = Math.max(1, Math.ceil(waitMs / 1000));
  const message = `${reason} Try again in ${describeWait(retryAfterSeconds)}.`;
  return new ApiError(429, 'too_soon', message, { retryAfterSeconds });
}

export function unavailable(message: string, cause: unknown): ApiError {
  return new ApiError(503, 'unavailable', message, { cause });
}

function describeWait(seconds: number): string {
  if (seconds < 60) return `${seconds} s`;
  const minutes = Math.ceil(seconds / 60);
  return minutes < 120 ? `${minutes} min` : `${Math.ceil(minutes / 60)} h`;
}
