import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import type { CleanupStack } from '../cleanup-stack';

export interface ProgramResult {
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

export interface RunningProgram {
  pid: number;
  writeInput(text: string): void;
  /** Searches both output streams. Rejects when the program exits without a match. */
  waitForOutput(pattern: RegExp): Promise<RegExpExecArray>;
  waitForExit(): Promise<ProgramResult>;
  /** Like `waitForExit`, but rejects unless the exit code is 0. */
  waitForSuccess(): Promise<ProgramResult>;
  stop(signal?: NodeJS.Signals): Promise<ProgramResult>;
}

export function startProgram(
  cleanup: CleanupStack,
  [program, ...programArguments]: [string, ...string[]],
  environment: Record<string, string> = {},
): RunningProgram {
  const child = spawn(program, programArguments, { env: { ...process.env, ...environment } });
  const output = { stdout: '', stderr: '' };
  const updates = new EventEmitter();
  let hasExited = false;
  for (const name of ['stdout', 'stderr'] as const) {
    child[name].setEncoding('utf8').on('data', (text: string) => {
      output[name] += text;
      updates.emit('update');
    });
  }
  child.on('error', (error) => (output.stderr += error.message));
  const exit = new Promise<ProgramResult>((resolve) => {
    child.on('close', (exitCode) => {
      hasExited = true;
      updates.emit('update');
      resolve({ exitCode, ...output });
    });
  });

  function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<ProgramResult> {
    child.kill(signal);
    return exit;
  }

  cleanup.add(stop);
  if (child.pid === undefined) throw new Error(`${program} could not be started; is it on PATH?`);
  return {
    pid: child.pid,
    writeInput: (text) => child.stdin.write(text),
    async waitForOutput(pattern) {
      for (;;) {
        const match = pattern.exec(output.stdout) ?? pattern.exec(output.stderr);
        if (match) return match;
        if (hasExited)
          throw new Error(`${program} exited without printing ${pattern}: ${output.stderr}`);
        await once(updates, 'update');
      }
    },
    waitForExit: () => exit,
    async waitForSuccess() {
      const result = await exit;
      if (result.exitCode !== 0)
        throw new Error(`${program} exited with ${result.exitCode}: ${result.stderr}`);
      return result;
    },
    stop,
  };
}
