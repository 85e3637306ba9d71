import { posix } from 'node:path';
import { hasErrorCode } from '@tuckloft/core/contract/errors';
import { MAX_NAME_BYTES } from '@tuckloft/core/rules/limits';
import {
  countUtf8Bytes,
  foldCase,
  getBaseName,
  getNumberedName,
  getParentPath,
  isWithinPath,
  joinPath,
  normalizeName,
  normalizePath,
  splitPath,
} from '@tuckloft/core/rules/paths';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { edgeCaseNames, edgeCasePaths } from '../support/data/path-arbitraries';

/** Keeps the values that `normalize` accepts. Anything but a clear refusal fails the test. */
function selectValid(
  values: fc.Arbitrary<string>,
  normalize: (text: string) => string,
): fc.Arbitrary<string> {
  return values
    .map((value) => {
      try {
        return normalize(value);
      } catch (error) {
        if (hasErrorCode(error, 'invalid_name', 'invalid_path')) return null;
        throw error;
      }
    })
    .filter((value) => value !== null);
}

const validPaths = selectValid(edgeCasePaths, normalizePath);
const validNames = selectValid(edgeCaseNames, normalizeName);

describe('a normalized path', () => {
  it('does not change when it is normalized again', () => {
    fc.assert(fc.property(validPaths, (path) => normalizePath(path) === path));
  });

  it('has no segment that a file system would resolve', () => {
    fc.assert(
      fc.property(validPaths, (path) => posix.normalize(path) === path && !path.includes('\0')),
    );
  });

  it('is its parent joined with its base name', () => {
    fc.assert(
      fc.property(validPaths, (path) => joinPath(getParentPath(path), getBaseName(path)) === path),
    );
  });

  it('folds its case one segment at a time', () => {
    fc.assert(
      fc.property(
        validPaths,
        (path) => foldCase(path) === `/${splitPath(path).map(foldCase).join('/')}`,
      ),
    );
  });
});

describe('isWithinPath', () => {
  it.each([
    ['/Photos/a.jpg', '/photos', true],
    ['/Photos', '/Photos', true],
    ['/Photos 2', '/Photos', false],
    ['/a', '/', true],
  ])('says of %s and %s: %s', (path, ancestorPath, expected) => {
    expect(isWithinPath(path, ancestorPath)).toBe(expected);
  });
});

describe('getNumberedName', () => {
  it.each([
    ['a.txt', 'a (2).txt'],
    ['.profile', '.profile (2)'],
    ['Trip', 'Trip (2)'],
  ])('turns %s into %s', (name, expected) => {
    expect(getNumberedName(name, 2)).toBe(expected);
  });

  it('gives a valid name within the length limit', () => {
    fc.assert(
      fc.property(validNames, fc.integer({ min: 2 }), (name, number) => {
        const numberedName = normalizeName(getNumberedName(name, number));
        return (
          countUtf8Bytes(numberedName) <= MAX_NAME_BYTES && numberedName.includes(`(${number})`)
        );
      }),
    );
  });
});
