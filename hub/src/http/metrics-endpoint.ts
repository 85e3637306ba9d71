import { createHash, timingSafeEqual } from 'node:crypto';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { RequestHandler } from 'express';
import type { Registry } from 'prom-client';

const hashText = (text: string) => createHash('sha256').update(text).digest();

export function createMetricsEndpoint(metrics: Registry, metricsToken: string): RequestHandler {
  const expectedHash = hashText(`Bearer ${metricsToken}`);
  return async (request, response) => {
    if (!timingSafeEqual(hashText(request.headers.authorization ?? ''), expectedHash)) {
      throw new TuckloftError('unauthorized', 'Send METRICS_TOKEN as a bearer token');
    }
    response.type(metrics.contentType).send(await metrics.metrics());
  };
}
