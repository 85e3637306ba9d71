import type { TunnelResponse } from '@tuckloft/core/contract/node/remote-routes';
import { CookieJar } from 'tough-cookie';

/** The cookies of one entry. `target` is the path and query of a request. */
export interface TunnelCookies {
  /** Combines the held cookies with those that the page's scripts have set. */
  getRequestHeader(target: string, pageCookieHeader: string | undefined): string;
  /** Stores a response's cookies, and returns those that the page's scripts may read. */
  storeCookies(target: string, setCookieHeaders: string[]): TunnelResponse['scriptCookies'];
}

export function createTunnelCookies(origin: string): TunnelCookies {
  const jar = new CookieJar(undefined, { rejectPublicSuffixes: false, looseMode: true });
  // Apps behind a TLS proxy mark cookies Secure on their plain port too, and still expect them back.
  const jarOrigin = origin.replace(/^http:/, 'https:');
  /** The page may still hold a stale copy of a cookie that the server has replaced or deleted. */
  const serverCookieNames = new Set<string>();

  return {
    getRequestHeader(target, pageCookieHeader = '') {
      const heldCookies = jar.getCookiesSync(jarOrigin + target, { sort: true });
      const pageCookies = pageCookieHeader
        .split(/;\s*/)
        .filter((cookie) => cookie !== '' && !serverCookieNames.has(cookie.replace(/=.*/, '')));
      return [...heldCookies.map((cookie) => cookie.cookieString()), ...pageCookies].join('; ');
    },

    storeCookies(target, setCookieHeaders) {
      for (const header of setCookieHeaders) {
        // The jar serves a single host, and would reject a Domain that is an IP address.
        const hostOnlyHeader = header.replace(/;\s*domain=[^;]*/gi, '');
        const cookie = jar.setCookieSync(hostOnlyHeader, jarOrigin + target, { ignoreError: true });
        if (cookie) serverCookieNames.add(cookie.key);
      }
      return jar
        .getCookiesSync(jarOrigin + target, { http: false })
        .map(({ key, value }) => ({ name: key, value }));
    },
  };
}
