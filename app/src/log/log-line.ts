import { REDACTED, redactPaths } from '@tuckloft/core/rules/log-redaction';

const MAX_LINE_LENGTH = 1_000;

/** Fields that hold credentials, or the names of people and files. */
const PRIVATE_KEY_PATTERN =
  /token|secret|pass(word|phrase)|authorization|cookie|credential|receipt|identity|key$|code$|email|name$|path$|uri$/i;

const PRIVATE_TEXT_PATTERNS = [
  /\b(Bearer|Basic) [\w.~+/=-]+/g,
  // The user information of a URL, and an email address.
  /[^\s/@]+@[\w.-]+/g,
  // A query string.
  /\?\S+=\S*/g,
  // A token or key: longer than a UUID, which stays readable.
  /[\w+-]{40,}/g,
];

/** Formats a log entry as one line of text, without secrets. */
export function formatLogLine(entry: {
  timestamp: string;
  level: string;
  message: string;
  fields: Record<string, unknown>;
}): string {
  const { timestamp, level, message, fields } = entry;
  const line = `${timestamp} ${level} ${redactText(message)} ${serializeFields(fields)}`;
  return line.slice(0, MAX_LINE_LENGTH);
}

function serializeFields(fields: Record<string, unknown>): string {
  const visitedObjects = new Set<object>();
  return JSON.stringify(fields, (key, value: unknown) => {
    if (PRIVATE_KEY_PATTERN.test(key)) return REDACTED;
    if (typeof value === 'string') return redactText(value);
    if (typeof value === 'bigint') return String(value);
    if (typeof value !== 'object' || value === null) return value;
    if (ArrayBuffer.isView(value)) return `[${value.byteLength} bytes]`;
    if (visitedObjects.has(value)) return '[repeated]';
    visitedObjects.add(value);
    return value instanceof Error ? describeError(value) : value;
  });
}

function describeError(error: Error) {
  const type = 'code' in error ? `${error.name} ${String(error.code)}` : error.name;
  return { type, message: redactPaths(error.message), cause: error.cause };
}

function redactText(text: string): string {
  // Cut beyond the line's limit, so that no visible secret is truncated before it is matched.
  return PRIVATE_TEXT_PATTERNS.reduce(
    (redacted, pattern) => redacted.replace(pattern, REDACTED),
    text.slice(0, 4 * MAX_LINE_LENGTH),
  );
}
