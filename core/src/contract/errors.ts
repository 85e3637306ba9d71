import * as z from 'zod';

/** HTTP status and user-facing message of every error code shared by the hub, nodes and apps. */
const ERROR_DEFINITIONS = {
  invalid_request: [400, 'The request is not valid'],
  invalid_name: [400, 'That name cannot be used'],
  invalid_path: [400, 'That location cannot be used'],
  wrong_code: [400, 'That code is not right'],
  invalid_receipt: [400, 'The purchase could not be confirmed'],
  unauthorized: [401, 'Sign in again'],
  forbidden: [403, 'You are not allowed to do that'],
  read_only: [403, 'You can only view these files'],
  access_removed: [403, 'Access removed'],
  not_found: [404, 'Not found'],
  unknown_code: [404, 'That code was not recognised. Check it and try again'],
  conflict: [409, 'That was changed somewhere else. Refresh and try again'],
  code_used: [409, 'That code has already been used'],
  node_already_owned: [409, 'Node already owned'],
  source_changed: [409, 'The file changed while it was being sent'],
  code_expired: [410, 'Code expired'],
  request_too_large: [413, 'The request is too large'],
  file_too_large: [413, 'The file is too large for this disk'],
  quota_reached: [413, 'Quota reached'],
  hash_mismatch: [422, 'The copy did not match the original'],
  file_damaged: [422, 'The file is damaged on the storage device'],
  file_unreadable: [422, 'The file could not be read'],
  file_busy: [423, 'Another program is using the file'],
  rate_limited: [429, 'Too many tries. Wait a few minutes and try again'],
  internal: [500, 'Something went wrong'],
  unsupported: [501, 'This device cannot do that'],
  key_mismatch: [502, 'The storage device did not prove its identity'],
  connection_lost: [502, 'The connection was lost'],
  hub_unreachable: [503, 'The server cannot be reached'],
  node_offline: [503, 'The storage device is offline'],
  unavailable: [503, 'The server is busy. Try again in a moment'],
  disk_missing: [503, 'Disk missing'],
  timeout: [504, 'It took too long to answer'],
  disk_full: [507, 'Disk full'],
  disk_error: [507, 'The storage device could not use its disk'],
  secret_required: [428, 'Enter the password again'],
  remote_refused: [502, 'The connection was refused. Check the port, and that the app is running'],
  remote_unknown_host: [502, 'That host name was not found'],
  remote_auth_failed: [502, 'The username or password was not accepted'],
  remote_untrusted: [502, 'Confirm the identity of this server first'],
  remote_identity_changed: [502, 'The identity of this server has changed'],
  remote_failed: [502, 'The app answered with an error'],
  remote_timeout: [504, 'The app took too long to answer'],
} as const satisfies Record<string, readonly [number, string]>;

export type ErrorCode = keyof typeof ERROR_DEFINITIONS;

function isErrorCode(value: unknown): value is ErrorCode {
  return typeof value === 'string' && Object.hasOwn(ERROR_DEFINITIONS, value);
}

export const errorBodySchema = z.object({
  // A code from a newer peer is read as `internal`; its message is kept.
  code: z.custom<ErrorCode>(isErrorCode).catch('internal'),
  message: z.string(),
  details: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** The answer for a file that failed, in a request whose other files go on. */
export const fileFailureSchema = z.object({ state: z.literal('failed'), error: errorBodySchema });
export type FileFailure = z.infer<typeof fileFailureSchema>;

/** An expected failure. `message` is shown to users and may be sent to a peer. */
export class TuckloftError extends Error {
  override readonly name = 'TuckloftError';
  readonly code: ErrorCode;
  readonly status: number;
  readonly details: ErrorBody['details'];

  constructor(
    code: ErrorCode,
    message?: string,
    options: { cause?: unknown; details?: ErrorBody['details'] } = {},
  ) {
    const [status, defaultMessage] = ERROR_DEFINITIONS[code];
    super(message ?? defaultMessage, { cause: options.cause });
    this.code = code;
    this.status = status;
    this.details = options.details;
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof TuckloftError && codes.includes(error.code);
}

/** Serializes an error for a peer. Unexpected errors become `internal`, so no stack or path leaks. */
export function toErrorBody(error: unknown): ErrorBody {
  const { code, message, details } =
    error instanceof TuckloftError ? error : new TuckloftError('internal');
  return details ? { code, message, details } : { code, message };
}

export function fromErrorBody({ code, message, details }: ErrorBody): TuckloftError {
  return new TuckloftError(code, message, { details });
}

/** Parses untrusted input. Throws `invalid_request` naming the first invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const fieldName = issue?.path.join('.');
  // Custom issues come from our own rules, whose messages are complete sentences.
  const message =
    fieldName && issue?.code !== 'custom' ? `${fieldName}: ${issue?.message}` : issue?.message;
  throw new TuckloftError('invalid_request', message);
}
