const MAX_CAUSE_DEPTH = 4;

/** Leaves out an error's own properties: those of a query error hold its SQL, names and hashes. */
export function serializeError(error: unknown, depth = 0): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    message: redactEmails(error.message),
    code: 'code' in error ? error.code : undefined,
    stack: redactEmails(error.stack ?? ''),
    cause:
      error.cause && depth < MAX_CAUSE_DEPTH ? serializeError(error.cause, depth + 1) : undefined,
  };
}

/** An SMTP server quotes the recipient in its refusal. */
function redactEmails(text: string): string {
  return text.replace(/[\w.'+-]{1,64}@[\w-]{1,63}(\.[\w-]{1,63})+/g, '[email]');
}
