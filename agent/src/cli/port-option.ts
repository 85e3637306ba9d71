import { InvalidArgumentError } from 'commander';

const MAX_PORT = 65_535;

export function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > MAX_PORT) {
    throw new InvalidArgumentError(`Use a number from 0 to ${MAX_PORT}.`);
  }
  return Number(text);
}
