import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { HubSettings } from '../settings/hub-settings';

export function createSecurityHeaders({ publicUrl, appsUrl }: HubSettings): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // SQLite and the cipher are WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web writes its style sheet at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ["'self'", 'blob:'],
        // A direct link is a WebSocket to an address that only the node knows.
        connectSrc: ["'self'", 'ws:', 'wss:', 'blob:'],
        workerSrc: ["'self'", 'blob:'],
        frameSrc: appsUrl ? ["'self'", appsUrl] : ["'self'"],
        frameAncestors: ["'self'"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
      },
    },
    // A remote web app that the browser refuses to frame opens in a tab, and talks to its opener.
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
    strictTransportSecurity: publicUrl.startsWith('https:') && { includeSubDomains: false },
  });
}
