import type { RequestHandler } from 'express';
import { Histogram } from 'prom-client';
import type { HubContext } from '../hub-context';

/** Logs and measures each request by its route pattern. URLs hold file names, so none is recorded. */
export function createRequestTelemetry({ logger, metrics }: HubContext): RequestHandler {
  const requestDuration = new Histogram({
    name: 'tuckloft_http_request_duration_seconds',
    help: 'Time from receiving a request to finishing its response.',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5, 30],
    registers: [metrics],
  });
  return (request, response, next) => {
    const stopTimer = requestDuration.startTimer();
    response.once('finish', () => {
      const route = (request.route as { path: string } | undefined)?.path ?? 'other';
      const labels = { method: request.method, route, status: response.statusCode };
      logger.info(
        { ...labels, durationMs: Math.round(stopTimer(labels) * 1000) },
        'request finished',
      );
    });
    next();
  };
}
