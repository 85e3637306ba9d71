export const URL_SCHEME_PREFIX = 'tuckloft://';

/** Every screen's URL starts with this segment, which keeps it clear of the hub's API paths. */
export const BASE_PATH = 'app';

/** Opens Sign-in when signed out, and Join a device when signed in. */
export const INVITE_PATH = 'join';

export function formatInviteUrl(hubUrl: string, inviteCode: string): string {
  return `${hubUrl}/${BASE_PATH}/${INVITE_PATH}?inviteCode=${inviteCode}`;
}
