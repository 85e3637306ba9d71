import * as z from 'zod';
import { MAX_PATH_BYTES } from '../../rules/limits';
import { displayNameSchema } from './fields';

export const remoteAppTypeSchema = z.enum([
  'web',
  'ssh',
  'router',
  'downloader',
  'media',
  'webdav',
  'sftp',
  'samba',
  's3',
]);
export type RemoteAppType = z.infer<typeof remoteAppTypeSchema>;

const authMethodSchema = z.enum(['none', 'password', 'privateKey']);
export type AuthMethod = z.infer<typeof authMethodSchema>;

const HOST_NAME_PATTERN = /^[a-z0-9_]([a-z0-9_.-]{0,251}[a-z0-9])?$/;
const NUMERIC_LAST_LABEL_PATTERN = /(^|\.)(\d+|0x[0-9a-f]*)$/;
const PORT_MESSAGE = 'Enter a port from 1 to 65535';

function isValidHost(host: string): boolean {
  if (z.union([z.ipv4(), z.ipv6()]).safeParse(host).success) return true;
  // URL parsers read a numeric last label as a malformed IPv4 address.
  return HOST_NAME_PATTERN.test(host) && !NUMERIC_LAST_LABEL_PATTERN.test(host);
}

function createLineSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .regex(/^\P{Cc}*$/u, 'Use a single line of text');
}

const segmentSchema = createLineSchema(255).regex(/^[^/\\]*$/, 'Enter the name without slashes');

/** Where and as whom a node connects. It holds no secret. */
export const remoteAddressSchema = z.object({
  type: remoteAppTypeSchema,
  /** A host name or an IP address. IPv6 addresses have no brackets. */
  host: z.string().trim().toLowerCase().refine(isValidHost, 'Enter a host name or an IP address'),
  port: z.int(PORT_MESSAGE).min(1, PORT_MESSAGE).max(65_535, PORT_MESSAGE),
  /** The start page of a web app, or the root directory of a storage source. Empty for the default. */
  path: createLineSchema(MAX_PATH_BYTES).default(''),
  isHttps: z.boolean().default(false),
  username: createLineSchema(255).nullable().default(null),
  authMethod: authMethodSchema.default('password'),
  region: createLineSchema(64)
    .regex(/^[\w-]*$/, 'Use letters, digits and dashes')
    .nullable()
    .default(null),
  bucket: segmentSchema.nullable().default(null),
  share: segmentSchema.nullable().default(null),
  domain: segmentSchema.nullable().default(null),
});
export type RemoteAddress = z.output<typeof remoteAddressSchema>;

/** Reports the optional fields that the address's type requires. */
export function checkRequiredFields(address: RemoteAddress, context: z.RefinementCtx): void {
  function requireField(field: keyof RemoteAddress, message: string) {
    if (!address[field]) context.addIssue({ code: 'custom', path: [field], message });
  }
  if (address.type === 'ssh' || address.type === 'sftp') {
    requireField('username', 'Enter a username');
  }
  if (address.type === 'samba') requireField('share', 'Enter the name of the share');
  if (address.type === 's3') {
    requireField('bucket', 'Enter the name of the bucket');
    requireField('username', 'Enter the access key');
  }
}

export const remoteAppSettingsSchema = remoteAddressSchema.extend({ name: displayNameSchema });
export type RemoteAppSettings = z.output<typeof remoteAppSettingsSchema>;
export type RemoteAppSettingsInput = z.input<typeof remoteAppSettingsSchema>;

export const remoteAppSchema = remoteAppSettingsSchema.extend({
  id: z.uuid(),
  nodeId: z.uuid(),
  /** Names the entry's secret in each device's secure store. */
  secretRef: z.uuid(),
});
export type RemoteApp = z.output<typeof remoteAppSchema>;
