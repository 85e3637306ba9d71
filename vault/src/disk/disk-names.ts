import { addNameSuffix } from '@tuckloft/core/rules/paths';
import type { DiskVolume } from './disk';

const ID_SUFFIX_LENGTH = 6;
const WINDOWS_FORBIDDEN_PATTERN = /[<>:"\\|?*\p{Cc}]|[. ]$/gu;
const WINDOWS_DEVICE_PATTERN = /^(con|prn|aux|nul|conin\$|conout\$|(com|lpt)[\d¹²³]) *(\.|$)/i;

function isNameAllowed(name: string, nameRules: DiskVolume['nameRules']): boolean {
  return nameRules === 'posix' || toWindowsName(name) === name;
}

function toWindowsName(name: string): string {
  const replaced = name.replace(WINDOWS_FORBIDDEN_PATTERN, '_');
  return WINDOWS_DEVICE_PATTERN.test(replaced) ? `_${replaced}` : replaced;
}

/** Returns `name` if the disk allows it. Otherwise the end of `id` keeps the safe name unique. */
export function toDiskName(name: string, id: string, nameRules: DiskVolume['nameRules']): string {
  if (isNameAllowed(name, nameRules)) return name;
  return addIdSuffix(toWindowsName(name), id);
}

export function addIdSuffix(name: string, id: string): string {
  return addNameSuffix(name, `~${id.slice(-ID_SUFFIX_LENGTH)}`);
}
