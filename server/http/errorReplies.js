import { isDatabaseUnavailable } from '../db/engine.js';
import { ApiError } from './errors.js';

const FRAMEWORK_REFUSALS = {
  FST_ERR_CTP_INVALID_JSON_BODY: ['brokenJson', 'The body is not valid JSON.'],
  FST_ERR_CTP_BODY_TOO_LARGE: ['bodyTooLarge', 'The body is too large.'],
  FST_ERR_CTP_INVALID_MEDIA_TYPE: ['unsupportedType', 'This content type is not accepted here.'],
};

function asApiError(error, log) {
  if (error instanceof ApiError) return error;
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const [code, message] = FRAMEWORK_REFUSALS[error.code] ?? ['badRequest', error.message];
    return new ApiError(error.statusCode, code, message);
  }
  // Not the whole error: a database error carries the row that it refused.
  log.error({ code: error.code, stack: error.stack }, 'A request failed');
  return isDatabaseUnavailable(error)
    ? new ApiError(503, 'unavailable', 'The database is full, busy or out of reach. Try again.')
    : new ApiError(500, 'serverError', 'The server failed to do this. Try again.');
}

export function replyWithError(error, request, reply) {
  request.server.disk.noteFailure(error);
  const { status, code, message, extra } = asApiError(error, request.log);
  if (extra.retryAfter) reply.header('retry-after', extra.retryAfter);
  reply.code(status).send({ error: code, message, ...extra });
}
