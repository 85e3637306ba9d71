import { createHash } from 'node:crypto';
import {
  APP_SANDBOX,
  BOOTSTRAP_PATH,
  WORKER_PATH,
} from '@tuckloft/core/contract/hub/app-origin-paths';
import type { RequestHandler } from 'express';
import * as z from 'zod';
import type { HubSettings } from '../settings/hub-settings';
import { script as bootstrapScript } from './bootstrap-script.generated';
import { script as workerScript } from './worker-script.generated';

const BOOTSTRAP_STYLE =
  'iframe{position:fixed;inset:0;width:100%;height:100%;border:0;background:#fff}';

/**
 * Answers every request to an entry's origin under `APPS_URL`. A remote app's scripts run there, so
 * it serves the bootstrap page and its service worker, and never the API or the browser build.
 */
export function createAppOriginMiddleware(settings: HubSettings): RequestHandler {
  const appsDomain = settings.appsUrl && new URL(settings.appsUrl.replace('*.', '')).hostname;
  const allowedOrigins = [settings.publicUrl, ...settings.corsOrigins].join(' ');
  const bootstrapHtml = renderBootstrapPage(allowedOrigins);
  const bootstrapPolicy = [
    "default-src 'self'",
    `script-src ${formatHashSource(bootstrapScript)}`,
    `style-src ${formatHashSource(BOOTSTRAP_STYLE)}`,
    "worker-src 'self'",
    `frame-ancestors ${allowedOrigins}`,
    `sandbox ${APP_SANDBOX}`,
  ].join('; ');

  function isAppHostname(hostname = ''): boolean {
    const [firstLabel, ...domainLabels] = hostname.toLowerCase().split('.');
    return domainLabels.join('.') === appsDomain && z.uuid().safeParse(firstLabel).success;
  }

  return (request, response, next) => {
    if (!isAppHostname(request.hostname)) return next();
    response.set({
      'cache-control': 'no-cache',
      'x-content-type-options': 'nosniff',
      'origin-agent-cluster': '?1',
    });
    if (request.path === BOOTSTRAP_PATH) {
      response.set('content-security-policy', bootstrapPolicy).type('html').send(bootstrapHtml);
    } else if (request.path === WORKER_PATH) {
      response.type('js').send(workerScript);
    } else {
      response.status(404).type('text').send('Open this app in Tuckloft first.');
    }
  };
}

function renderBootstrapPage(allowedOrigins: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>Remote app</title>
    <meta name="viewport" content="width=device-width"><style>${BOOTSTRAP_STYLE}</style>
    <body data-allowed-origins="${allowedOrigins}"><script>${bootstrapScript}</script></body></html>`;
}

function formatHashSource(text: string): string {
  return `'sha256-${createHash('sha256').update(text).digest('base64')}'`;
}
