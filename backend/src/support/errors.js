import { getRequestLanguage } from '../i18n/index.js';
import { Refusal } from './refusal.js';

/** The store lost its database. The same request may well succeed a moment later. */
export class StoreUnavailableError extends Error {}

/** Drivers attach rows and parameters to their errors, so logs get these fields alone. */
export const describeError = ({ name, code, message, stack }) => ({ name, code, message, stack });

export function sendErrorResponse(error, request, reply) {
  const refusal = convertToRefusal(error, request);
  const { status, code, values } = refusal;
  const message = refusal.formatMessage(getRequestLanguage(request));
  if (status >= 500) request.log.error({ err: error }, 'Request failed');
  if (values.retryAfterS) reply.header('retry-after', values.retryAfterS);
  return reply.code(status).send({ code, message });
}

function formatBytes(bytes) {
  const kilobytes = bytes / 1024;
  return kilobytes < 1024 ? `${kilobytes} KB` : `${kilobytes / 1024} MB`;
}

function convertToRefusal(error, request) {
  if (error instanceof Refusal) return error;
  if (error instanceof StoreUnavailableError) return new Refusal(503, 'unavailable');
  if (error.statusCode === 413)
    return new Refusal(413, 'too_large', { limit: formatBytes(request.routeOptions.bodyLimit) });
  if (error.statusCode < 500) return new Refusal(400, 'malformed');
  return new Refusal(500, 'server_fault');
}
