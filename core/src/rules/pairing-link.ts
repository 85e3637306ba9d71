import * as z from 'zod';
import { publicKeySchema, shortCodeSchema } from '../contract/models/fields';

const PAIRING_LINK_PREFIX = 'tuckloft://pair?';

const pairingLinkSchema = z.object({
  hubUrl: z.url({ protocol: /^https?$/ }),
  code: shortCodeSchema,
  publicKey: publicKeySchema,
});
export type PairingLink = z.infer<typeof pairingLinkSchema>;

/** Returns the text of a node's pairing QR code. */
export function formatPairingLink({ hubUrl, code, publicKey }: PairingLink): string {
  const query = new URLSearchParams({ hub: hubUrl, code, key: publicKey });
  return `${PAIRING_LINK_PREFIX}${query.toString()}`;
}

/** Returns null when `text` is not a complete pairing link. */
export function parsePairingLink(text: string): PairingLink | null {
  if (!text.startsWith(PAIRING_LINK_PREFIX)) return null;
  const query = new URLSearchParams(text.slice(PAIRING_LINK_PREFIX.length));
  const result = pairingLinkSchema.safeParse({
    hubUrl: query.get('hub'),
    code: query.get('code'),
    publicKey: query.get('key'),
  });
  return result.success ? result.data : null;
}
