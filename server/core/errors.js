/** An expected failure. `code` is stable for clients; `message` is shown to the user. */
export class ApiError extends Error {
  constructor(statusCode, code, message, fields) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.fields = fields;
  }
}

/** `fields` maps each invalid field's name to its message. */
export class ValidationError extends ApiError {
  constructor(fields) {
    super(400, 'invalid_input', Object.values(fields)[0], fields);
  }
}

export class UnauthorizedError extends ApiError {
  constructor() {
    super(401, 'signed_out', 'Sign in to continue.');
  }
}

export class ForbiddenError extends ApiError {
  constructor(code = 'forbidden', message = "You don't have access to this.") {
    super(403, code, message);
  }
}

export class NotFoundError extends ApiError {
  constructor(message = "We couldn't find that.") {
    super(404, 'not_found', message);
  }
}

export class ConflictError extends ApiError {
  constructor(code, message) {
    super(409, code, message);
  }
}

export class PayloadTooLargeError extends ApiError {
  constructor() {
    super(413, 'too_large', 'That is too large to send.');
  }
}

export class RateLimitError extends ApiError {
  constructor(message = 'Too many tries. Wait a few minutes and try again.') {
    super(429, 'rate_limited', message);
  }
}

export class ServiceUnavailableError extends ApiError {
  constructor(message = "We can't do that right now. Try again in a moment.") {
    super(503, 'unavailable', message);
  }
}
