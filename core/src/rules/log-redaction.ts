const MAX_CAUSE_DEPTH = 4;
const STACK_FRAME_PATTERN = /^ +at .*$/gm;

export const REDACTED = '[redacted]';

/** Nothing marks the end of a file name, so `text` is cut at its first double quote or separator. */
export function redactPaths(text: string): string {
  return text.replace(/["“/\\][\s\S]*/, REDACTED);
}

export function redactEmails(text: string): string {
  return text.replace(/[\w.'+-]{1,64}@[\w-]{1,63}(\.[\w-]{1,63})+/g, '[email]');
}

/** Leaves out an error's own properties, which can hold SQL, paths or a command line. */
export function serializeError(
  error: unknown,
  redactMessage: (message: string) => string,
  depth = 0,
): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const hasCause = error.cause !== undefined && depth < MAX_CAUSE_DEPTH;
  return {
    type: error.name,
    message: redactMessage(error.message),
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.match(STACK_FRAME_PATTERN)?.join('\n'),
    cause: hasCause ? serializeError(error.cause, redactMessage, depth + 1) : undefined,
  };
}
