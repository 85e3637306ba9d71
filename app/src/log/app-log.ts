import { createDelayedCall } from '@tuckloft/core/async/delayed-call';
import { getTimestamp, type Clock } from '@tuckloft/core/ports/clock';
import type { Logger } from '@tuckloft/core/ports/logger';
import { formatLogLine } from './log-line';

const STORAGE_KEY = 'app-log';
const SAVE_DELAY_MS = 2_000;
export const MAX_LINE_COUNT = 500;

/** Keeps the latest entries on this device, for the user to export. Debug entries are dropped. */
export interface AppLog extends Logger {
  readText(): string;
  clearEntries(): void;
}

interface LogStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export async function openAppLog(storage: LogStorage, clock: Clock): Promise<AppLog> {
  const savedText = await storage.getItem(STORAGE_KEY);
  let lines = savedText ? savedText.split('\n') : [];

  const readText = () => lines.join('\n');
  const delayedSave = createDelayedCall(clock, SAVE_DELAY_MS, () => {
    // A failure to save the log cannot be logged. The lines stay in memory for the next save.
    storage.setItem(STORAGE_KEY, readText()).catch(() => undefined);
  });

  function setLines(nextLines: string[]): void {
    lines = nextLines.slice(-MAX_LINE_COUNT);
    delayedSave.schedule();
  }

  function createLogMethod(level: string): Logger['info'] {
    return (fields, message) =>
      setLines([
        ...lines,
        formatLogLine({ timestamp: getTimestamp(clock), level, message, fields }),
      ]);
  }

  return {
    debug: () => undefined,
    info: createLogMethod('INFO'),
    warn: createLogMethod('WARN'),
    error: createLogMethod('ERROR'),
    readText,
    clearEntries: () => setLines([]),
  };
}
