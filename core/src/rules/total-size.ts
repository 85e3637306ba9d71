export function sumSizeBytes(items: readonly { sizeBytes: number }[]): number {
  return items.reduce((totalBytes, { sizeBytes }) => totalBytes + sizeBytes, 0);
}
