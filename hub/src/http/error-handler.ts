import { toErrorBody, TuckloftError } from '@tuckloft/core/contract/errors';
import type { Logger } from '@tuckloft/core/ports/logger';
import type { ErrorRequestHandler } from 'express';
import * as z from 'zod';
import { mapDatabaseError } from '../database/database-errors';

/** What Express and its body parser throw for a malformed request. */
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  type: z.string().optional(),
});

function toTuckloftError(thrown: unknown): TuckloftError {
  const error = mapDatabaseError(thrown);
  if (error instanceof TuckloftError) return error;
  const { data: clientError } = clientErrorSchema.safeParse(error);
  if (!clientError) return new TuckloftError('internal', undefined, { cause: error });
  if (clientError.status === 404) return new TuckloftError('not_found');
  if (clientError.status === 413) return new TuckloftError('request_too_large');
  const isMalformedJson = clientError.type === 'entity.parse.failed';
  return new TuckloftError(
    'invalid_request',
    isMalformedJson ? 'The request body is not a JSON object' : undefined,
  );
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (thrown, _request, response, _next) => {
    const error = toTuckloftError(thrown);
    if (error.code === 'internal') logger.error({ err: error }, 'request failed');
    if (error.code === 'unavailable' && error.cause)
      logger.warn({ err: error.cause }, 'dependency unavailable');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const retryAfterSeconds = Number(error.details?.retryAfterSeconds);
    if (retryAfterSeconds > 0) response.set('Retry-After', String(retryAfterSeconds));
    response.status(error.status).json({ error: toErrorBody(error) });
  };
}
