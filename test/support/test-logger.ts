import { pino } from 'pino';

/** A logger that keeps its JSON lines for assertions. `TEST_LOG=1` also prints them. */
export function createTestLogger(name: string) {
  const lines: string[] = [];
  const destination = {
    write(line: string) {
      lines.push(line);
      if (process.env.TEST_LOG) process.stderr.write(line);
    },
  };
  return { logger: pino({ name, level: 'debug' }, destination), lines };
}
