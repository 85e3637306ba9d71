import { foldCase, getNumberedName } from './paths';

/** `takenNameKeys` holds results of `foldCase`. */
export function getAvailableName(name: string, takenNameKeys: ReadonlySet<string>): string {
  let candidate = name;
  for (let number = 2; takenNameKeys.has(foldCase(candidate)); number++) {
    candidate = getNumberedName(name, number);
  }
  return candidate;
}
