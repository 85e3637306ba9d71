import type { HubEnvironment } from '@tuckloft/hub/settings/hub-settings';

/** A private window frames a remote app only when it is on the app's own site. */
const SITE_HOSTNAME = 'tuckloft.localhost';

/** The names under which the dev app can be opened. */
export const DEV_HOSTNAMES = ['localhost', '127.0.0.1', SITE_HOSTNAME];

/** The hub settings that admit the dev app and give each remote app an origin. */
export function getOriginSettings(appPort: number, hubPort: number): HubEnvironment {
  return {
    APPS_URL: `http://*.${SITE_HOSTNAME}:${hubPort}`,
    CORS_ORIGINS: DEV_HOSTNAMES.map((hostname) => `http://${hostname}:${appPort}`).join(' '),
  };
}
