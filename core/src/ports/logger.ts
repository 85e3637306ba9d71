type LogMethod = (fields: Record<string, unknown>, message: string) => void;

/** The subset of pino's interface that portable code uses. Pass errors as `err`; never log secrets. */
export interface Logger {
  debug: LogMethod;
  info: LogMethod;
  warn: LogMethod;
  error: LogMethod;
}
