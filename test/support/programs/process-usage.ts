import { readdirSync, readFileSync } from 'node:fs';
import { hasSystemCode } from '@tuckloft/agent/disk/system-errors';

const SAMPLE_INTERVAL_MS = 100;
const CLOCK_TICKS_PER_SECOND = 100;

export interface ProcessUsage {
  durationSeconds: number;
  /** User and system time of all measured processes. */
  cpuSeconds: number;
  /** The largest resident size that any one of them reached. */
  peakMemoryBytes: number;
}

/** Returns an empty string when the process has exited. */
function readProcFile(pid: number, name: string): string {
  try {
    return readFileSync(`/proc/${pid}/${name}`, 'utf8');
  } catch (error) {
    if (hasSystemCode(error, 'ENOENT', 'ESRCH')) return '';
    throw error;
  }
}

function readProcessStat(pid: number) {
  const text = readProcFile(pid, 'stat');
  // The command name can contain spaces. The fields after it start at number 3 of proc(5).
  const fields = text.slice(text.lastIndexOf(')') + 2).split(' ');
  const getField = (number: number) => Number(fields[number - 3] ?? 0);
  return {
    pid,
    parentPid: getField(4),
    ownTicks: getField(14) + getField(15),
    exitedChildTicks: getField(16) + getField(17),
  };
}

export function readPeakMemoryBytes(pid: number): number {
  return Number(/VmHWM:\s*(\d+)/.exec(readProcFile(pid, 'status'))?.[1] ?? 0) * 1024;
}

function listDescendants() {
  const stats = readdirSync('/proc').map(Number).filter(Number.isInteger).map(readProcessStat);
  const descendants = stats.filter(({ parentPid }) => parentPid === process.pid);
  for (const { pid } of descendants)
    descendants.push(...stats.filter(({ parentPid }) => parentPid === pid));
  // esbuild stays resident after it has built the programs, and is no part of any measurement.
  return descendants.filter(({ pid }) => readProcFile(pid, 'comm').trim() !== 'esbuild');
}

function readCpuSeconds(): number {
  const ticks = listDescendants().reduce(
    (sum, { ownTicks, exitedChildTicks }) => sum + ownTicks + exitedChildTicks,
    readProcessStat(process.pid).exitedChildTicks,
  );
  return ticks / CLOCK_TICKS_PER_SECOND;
}

/** Measures every descendant of this process while `operation` runs. Needs Linux's /proc. */
export async function measureProcessUsage(
  operation: () => Promise<unknown>,
): Promise<ProcessUsage> {
  let peakMemoryBytes = 0;
  function sampleMemory(): void {
    peakMemoryBytes = Math.max(
      peakMemoryBytes,
      ...listDescendants().map(({ pid }) => readPeakMemoryBytes(pid)),
    );
  }
  const initialCpuSeconds = readCpuSeconds();
  const sampleTimer = setInterval(sampleMemory, SAMPLE_INTERVAL_MS);
  const startedAt = performance.now();
  await operation().finally(() => clearInterval(sampleTimer));
  const durationSeconds = (performance.now() - startedAt) / 1000;
  sampleMemory();
  return { durationSeconds, cpuSeconds: readCpuSeconds() - initialCpuSeconds, peakMemoryBytes };
}
