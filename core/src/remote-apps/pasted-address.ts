import type { RemoteAppType } from '../contract/models/remote-app';
import { splitPath } from '../rules/paths';
import type { RemoteAppFormValues } from './remote-app-form';
import { REMOTE_APP_TRAITS } from './remote-app-types';

// `URL` is not used because engines disagree on the host of schemes such as `smb:`.
const ADDRESS_PATTERN = new RegExp(
  '^(?:(https?|davs?|ssh|sftp|smb)://)?' + // scheme
    '(?:([^:/@]*)(?::([^/]*))?@)?' + // username and password
    '(\\[[0-9a-f:.]+\\]|[^:/?#@\\s]+)' + // host
    '(?::(\\d+))?' + // port
    '([/?#].*)?$', // path
  'i',
);
const TYPES_BY_SCHEME: Partial<Record<string, RemoteAppType>> = {
  dav: 'webdav',
  davs: 'webdav',
  ssh: 'ssh',
  sftp: 'sftp',
  smb: 'samba',
};

/**
 * Splits a URL, `host:port`, `user@host` or `\\host\share` into the form's fields. Returns null for
 * a bare host, and for text that is no address.
 */
export function parsePastedAddress(
  text: string,
  currentType: RemoteAppType,
): Partial<RemoteAppFormValues> | null {
  const trimmedText = text.trim();
  const address = trimmedText.startsWith('\\\\')
    ? `smb:${trimmedText.replaceAll('\\', '/')}`
    : trimmedText;
  const [, rawScheme, username, password, host, port, path] = ADDRESS_PATTERN.exec(address) ?? [];
  if (!host || host === address) return null;

  const schemeFields = rawScheme ? getSchemeFields(rawScheme.toLowerCase(), currentType) : null;
  return {
    ...schemeFields,
    host: host.replace(/^\[|\]$/g, ''),
    ...(port && { port }),
    ...(username && { username: decodeEscapes(username) }),
    ...(password && { secret: decodeEscapes(password), usesPrivateKey: false }),
    ...(path && getPathFields(path, schemeFields?.type ?? currentType)),
  };
}

function getSchemeFields(scheme: string, currentType: RemoteAppType) {
  const type =
    TYPES_BY_SCHEME[scheme] ?? (REMOTE_APP_TRAITS[currentType].usesHttp ? currentType : 'web');
  const isHttps = scheme === 'https' || scheme === 'davs';
  // A URL without a port means its scheme's port, which is not the default of every type.
  const port = scheme === 'http' && REMOTE_APP_TRAITS[type].defaultPort !== 80 ? '80' : '';
  return { type, isHttps, port };
}

function getPathFields(path: string, type: RemoteAppType): Partial<RemoteAppFormValues> {
  if (REMOTE_APP_TRAITS[type].view === 'web') return { path };
  const directoryPath = decodeEscapes(path.replace(/[?#].*/, ''));
  if (type !== 'samba' && type !== 's3') return { path: directoryPath };
  const [container = '', ...segments] = splitPath(directoryPath);
  const innerPath = segments.map((segment) => `/${segment}`).join('');
  return { [type === 's3' ? 'bucket' : 'share']: container, path: innerPath };
}

function decodeEscapes(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    // A stray percent sign shows that the text was not escaped.
    return text;
  }
}
