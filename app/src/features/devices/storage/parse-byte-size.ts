const SIZE_PATTERN = /^([\d.,]+)([KMGT]?B|[KMGT])?$/;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const UNIT_PREFIXES = ['B', 'K', 'M', 'G', 'T'];
const DEFAULT_UNIT = 'GB';

/**
 * Parses a typed size in decimal units, such as "500 GB", "1,5tb" or "1,500 MB". A bare number is
 * in gigabytes. Returns null for any other text.
 */
export function parseByteSize(text: string): number | null {
  const compactText = text.normalize('NFKC').replace(/\s/g, '').toUpperCase();
  const [, digits, unit = DEFAULT_UNIT] = SIZE_PATTERN.exec(compactText) ?? [];
  if (!digits) return null;
  const commaReplacement = THOUSANDS_PATTERN.test(digits) ? '' : '.';
  const value = Number(digits.replaceAll(',', commaReplacement));
  if (Number.isNaN(value)) return null;
  return Math.round(value * 1000 ** UNIT_PREFIXES.indexOf(unit.charAt(0)));
}
