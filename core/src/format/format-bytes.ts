const UNITS = ['B', 'KB', 'MB', 'GB', 'TB', 'PB'];

/** Formats in decimal units with at most three significant digits: "980 KB", "1.25 GB". */
export function formatBytes(byteCount: number): string {
  let value = Number(Math.round(byteCount).toPrecision(3));
  let unitIndex = 0;
  while (value >= 1000 && unitIndex < UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(2))} ${UNITS[unitIndex]}`;
}

export function formatSpeed(bytesPerSecond: number): string {
  return `${formatBytes(bytesPerSecond)}/s`;
}
