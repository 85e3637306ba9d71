/** "12,500". `toLocaleString` would load locale data, which takes a tenth of a short command. */
export function formatNumber(integer: number): string {
  return String(integer).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 file", "12,500 files" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
