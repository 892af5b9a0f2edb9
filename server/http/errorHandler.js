import { ApiError, ServiceUnavailableError, ValidationError } from '../core/errors.js';

// SQLSTATE classes 08, 53 and 57, a database that refuses connections (55000), a lock timeout
// (55P03), and socket errors.
const UNAVAILABLE_CODE =
  /^(08|53|57|55000|55P03|ECONN|EPIPE|ETIMEDOUT|ENOENT|EHOSTUNREACH|ENOTFOUND)/;
// pg reports these connection failures without a code.
const UNAVAILABLE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying|Client .* not queryable)/;

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    const fields = {};
    for (const issue of error.validation) {
      const fieldName = issue.instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
      fields[fieldName] ??= issue.message;
    }
    return new ValidationError(fields);
  }
  if (error.statusCode === 413) return new ApiError(413, 'too_large', 'That is too large to send.');
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'bad_request', "We couldn't read that request.");
  }
  if (UNAVAILABLE_CODE.test(error.code) || UNAVAILABLE_MESSAGE.test(error.message)) {
    return new ServiceUnavailableError();
  }
  return new ApiError(500, 'internal_error', 'Something went wrong on our side. Try again.');
}

export function handleError(error, request, reply) {
  const { statusCode, code, message, fields } = toApiError(error);
  if (statusCode >= 500) {
    request.log.error({ err: error }, `${request.method} ${request.routeOptions.url} failed`);
  }
  return reply.code(statusCode).send({ code, message, fields });
}
