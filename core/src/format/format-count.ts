/** "12,500" */
export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** "1 file", "12,500 files" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
