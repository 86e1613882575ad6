import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isUnavailable } from '../database';
import { Refusal } from '../errors';

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal('too_large');
  if (error.statusCode === 415) {
    return new Refusal('invalid_input', { message: 'Send the body as application/json' });
  }
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal('invalid_input', { message: error.message });
  }
  return new Refusal(isUnavailable(error) ? 'unavailable' : 'internal');
}

export function sendFailure(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, body } = asRefusal(error);
  if (status >= 500) {
    // Not the URL or the whole error: a query string or a driver's detail can hold a secret.
    const route = `${request.method} ${request.routeOptions.url}`;
    request.log.error({ route, code: error.code, stack: error.stack }, 'A request failed');
  }
  void reply.code(status).header('cache-control', 'no-store').type('application/json').send(body);
}
