import { join } from 'node:path';
import type { Logger } from '@tuckloft/core/ports/logger';
import { redactPaths, serializeError } from '@tuckloft/core/rules/log-redaction';
import { pino } from 'pino';
import { createStream } from 'rotating-file-stream';
import { describeError } from '../disk/system-errors';

const ROTATED_FILE_COUNT = 4;

/** System and decoder errors name the file, which may be in somebody's private space. */
const SERIALIZERS = {
  err: (error: unknown) => serializeError(error, redactPaths),
  reason: redactPaths,
};

export interface AgentLog {
  logger: Logger;
  close(): Promise<void>;
}

/** Writes JSON lines to `logs/agent.log`, and keeps a few earlier files of at most `maxFileSize`. */
export function openAgentLog(
  nodeDirectory: string,
  maxFileSize: `${number}${'K' | 'M'}` = '5M',
): AgentLog {
  const stream = createStream('agent.log', {
    path: join(nodeDirectory, 'logs'),
    size: maxFileSize,
    rotate: ROTATED_FILE_COUNT,
  });
  // A log that cannot be written must not stop the node.
  stream.on('error', (error) => console.error(`tuckloft: ${describeError(error)}`));
  return {
    logger: pino({ base: null, serializers: SERIALIZERS }, stream),
    close: () => new Promise((resolve) => stream.end(() => resolve())),
  };
}
