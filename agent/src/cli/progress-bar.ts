import { formatBytes, formatSpeed } from '@tuckloft/core/format/format-bytes';
import { formatDuration } from '@tuckloft/core/format/format-duration';
import { systemClock } from '@tuckloft/core/ports/clock';
import { createSpeedMeter } from '@tuckloft/core/transfers/speed-meter';
import { SingleBar } from 'cli-progress';

export interface ProgressBar {
  setProgress(progress: { doneBytes: number; totalBytes: number }): void;
  /** Erases the bar. */
  stop(): void;
}

/** Draws on standard error when that is a terminal, and otherwise does nothing. */
export function startProgressBar(): ProgressBar {
  const speedMeter = createSpeedMeter(systemClock);
  let latest = { doneBytes: 0, totalBytes: 0 };

  function formatDetails(): string {
    const { doneBytes, totalBytes } = latest;
    const amount = `${formatBytes(doneBytes)} of ${formatBytes(totalBytes)}`;
    const bytesPerSecond = speedMeter.getBytesPerSecond();
    if (bytesPerSecond === 0) return amount;
    const remainingMs = ((totalBytes - doneBytes) / bytesPerSecond) * 1000;
    return `${amount}, ${formatSpeed(bytesPerSecond)}, ${formatDuration(remainingMs)} left`;
  }

  const bar = new SingleBar({
    format: '[{bar}] {value}',
    formatValue: (value, _options, type) => (type === 'value' ? formatDetails() : String(value)),
    barsize: 24,
    clearOnComplete: true,
    emptyOnZero: true,
    // Otherwise the library turns line wrapping off, and Ctrl-C would leave it off.
    linewrap: true,
  });
  bar.start(0, 0);
  return {
    setProgress(progress) {
      if (progress.doneBytes > latest.doneBytes)
        speedMeter.addBytes(progress.doneBytes - latest.doneBytes);
      latest = { doneBytes: progress.doneBytes, totalBytes: progress.totalBytes };
      bar.setTotal(latest.totalBytes);
      bar.update(latest.doneBytes);
    },
    stop: () => bar.stop(),
  };
}
