import { createHash } from 'node:crypto';

/** Returns a number from `min` up to `max`. */
export type RandomInRange = (min: number, max: number) => number;

/** The same seed gives the same sequence, so sample files keep their hashes between runs. */
export function createSeededRandom(seed: number): RandomInRange {
  let callCount = 0;
  return (min, max) => {
    callCount += 1;
    const fraction =
      createHash('sha256').update(`${seed}:${callCount}`).digest().readUInt32BE() / 2 ** 32;
    return min + fraction * (max - min);
  };
}
