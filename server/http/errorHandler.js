import {
  ApiError,
  PayloadTooLargeError,
  ServiceUnavailableError,
  ValidationError,
} from '../core/errors.js';
import { isDatabaseUnavailable } from '../core/pool.js';

const MAX_REPORTED_ISSUES = 100;

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    const fields = {};
    for (const issue of error.validation.slice(0, MAX_REPORTED_ISSUES)) {
      const fieldName = issue.instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
      fields[fieldName] ??= issue.message;
    }
    return new ValidationError(fields);
  }
  if (error.statusCode === 413) return new PayloadTooLargeError();
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'bad_request', "We couldn't read that request.");
  }
  if (isDatabaseUnavailable(error)) return new ServiceUnavailableError();
  return new ApiError(500, 'internal_error', 'Something went wrong on our side. Try again.');
}

export function handleError(error, request, reply) {
  const { statusCode, code, message, fields } = toApiError(error);
  if (statusCode >= 500) {
    request.log.error({ err: error }, `${request.method} ${request.routeOptions.url} failed`);
  }
  return reply.code(statusCode).send({ code, message, fields });
}
