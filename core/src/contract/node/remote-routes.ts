import * as z from 'zod';
import { idInput, noContent, type EndpointTable } from '../endpoint';
import { byteCountSchema, fileNameSchema, pathSchema, timestampSchema } from '../models/fields';
import { checkRequiredFields, remoteAddressSchema } from '../models/remote-app';

export const remoteSecretSchema = z.object({
  /** A password, an S3 secret key or a private key, according to the entry's `authMethod`. */
  secret: z.string().max(16_384, 'That is too long to be a password or a key'),
  /** Decrypts a private key. */
  passphrase: z.string().max(1024, 'That is too long to be a passphrase').optional(),
});
export type RemoteSecret = z.infer<typeof remoteSecretSchema>;

/** An address with its secret and pin. It is sent only over the link and is never stored. */
export const remoteTargetSchema = remoteAddressSchema
  .extend(remoteSecretSchema.shape)
  .extend({
    /** The SSH host key or self-signed certificate that the user confirmed. */
    fingerprint: z.string().max(200).optional(),
  })
  .superRefine(checkRequiredFields);
export type RemoteTarget = z.output<typeof remoteTargetSchema>;

/** Unlike a path in a space, it is not normalized: a server may distinguish NFC from NFD. */
const remotePathSchema = z
  .string()
  .max(4096)
  .regex(/^\/$|^(\/(?!\.\.?(\/|$))[^/\0\ud800-\udfff]+)+$/u, 'expected a path without "." or ".."');
const pathInput = idInput.extend({ path: remotePathSchema });
const newFileInput = idInput.extend({ parentPath: remotePathSchema, name: fileNameSchema });

export const remoteFileSchema = z.object({
  /** Relative to the entry's root directory, with a leading slash. */
  path: z.string(),
  isFolder: z.boolean(),
  sizeBytes: byteCountSchema,
  modifiedAt: timestampSchema.nullable(),
});
export type RemoteFile = z.infer<typeof remoteFileSchema>;
const fileResultSchema = z.object({ file: remoteFileSchema });

const storageCapabilitiesSchema = z.object({
  canRenameFolders: z.boolean(),
  /** True when the server shows a file only once all of it has arrived. */
  hasAtomicWrites: z.boolean(),
});
export type StorageCapabilities = z.infer<typeof storageCapabilitiesSchema>;

/** One JSON line of the response body of `POST /remote/:id/import`. */
export const importProgressSchema = z.object({
  doneBytes: byteCountSchema,
  totalBytes: byteCountSchema,
});
export type ImportProgress = z.infer<typeof importProgressSchema>;

const cellCountSchema = z.int().min(1).max(2000);
export const terminalSizeSchema = z.object({
  columnCount: cellCountSchema,
  rowCount: cellCountSchema,
});
export type TerminalSize = z.infer<typeof terminalSizeSchema>;

/** One JSON line of the request body of `POST /remote/:id/shell`. */
export const shellEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('input'), text: z.string() }),
  z.object({ type: z.literal('resize'), size: terminalSizeSchema }),
]);
export type ShellEvent = z.infer<typeof shellEventSchema>;

/** Lowercase names. Repeated headers are joined with commas. */
const headersSchema = z.record(
  z.string().regex(/^[a-z0-9!#$%&'*+.^_`|~-]+$/),
  z.string().regex(/^[\t\x20-\x7e\x80-\xff]*$/),
);

export const tunnelRequestSchema = z.object({
  method: z.string().regex(/^(?!CONNECT$)[A-Z-]{1,20}$/),
  /** The percent-encoded path and query. */
  target: z.string().regex(/^\/[\x21-\x7e]*$/),
  headers: headersSchema,
  /** The origin under which the web view shows the app. */
  gatewayOrigin: z.url({ protocol: /^https?$/ }),
});
export type TunnelRequest = z.infer<typeof tunnelRequestSchema>;

const tunnelResponseSchema = z.object({
  status: z.int(),
  headers: headersSchema,
  /** Cookies without HttpOnly, for the page's scripts. All others stay on the node. */
  scriptCookies: z.array(z.object({ name: z.string(), value: z.string() })),
});
export type TunnelResponse = z.infer<typeof tunnelResponseSchema>;

/**
 * Only the owner's devices may call these. `id` is an entry's id; without a session for it, a route
 * fails with `secret_required`.
 */
export const remoteRoutes = {
  /** Connects, signs in and disconnects. */
  'POST /remote/test': { input: z.object({ target: remoteTargetSchema }), output: noContent },
  /** Connects and signs in. The node keeps `target` in memory, for the calling device only. */
  'PUT /remote/:id/session': {
    input: idInput.extend({ target: remoteTargetSchema }),
    output: z.object({ capabilities: storageCapabilitiesSchema.nullable() }),
  },
  /** Closes the entry's session of every device. */
  'DELETE /remote/:id/session': { input: idInput, output: noContent },

  /** The response body is one `RemoteFile` per JSON line. */
  'GET /remote/:id/list': { input: pathInput, output: noContent },
  /** The response body is the requested range. */
  'GET /remote/:id/content': {
    input: pathInput.extend({
      offset: byteCountSchema.default(0),
      length: byteCountSchema.optional(),
    }),
    output: fileResultSchema,
  },
  /** The request body is the content. A taken name keeps both files. */
  'POST /remote/:id/files': {
    input: newFileInput.extend({ sizeBytes: byteCountSchema }),
    output: fileResultSchema,
  },
  'POST /remote/:id/folders': { input: newFileInput, output: noContent },
  'PATCH /remote/:id/files': {
    input: pathInput.extend({ name: fileNameSchema }),
    output: noContent,
  },
  /** Deletes a file, or a directory with its content. Remote servers have no trash. */
  'DELETE /remote/:id/files': { input: pathInput, output: noContent },
  /** Copies a file or directory into a space. The response body streams `ImportProgress`. */
  'POST /remote/:id/import': {
    input: pathInput.extend({ spaceId: z.uuid(), parentPath: pathSchema }),
    output: noContent,
  },

  /** The request body streams `ShellEvent`s, and the response body is the terminal's output. */
  'POST /remote/:id/shell': {
    input: idInput.extend({ size: terminalSizeSchema }),
    output: noContent,
  },
  /** One HTTP exchange. After status 101, the two bodies carry the upgraded connection. */
  'POST /remote/:id/http': {
    input: idInput.extend({ request: tunnelRequestSchema }),
    output: tunnelResponseSchema,
  },
} satisfies EndpointTable;

export type RemoteRouteName = keyof typeof remoteRoutes;
