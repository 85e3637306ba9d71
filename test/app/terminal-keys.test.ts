import {
  encodeCharacter,
  encodeKey,
  NO_MODIFIERS,
} from '@tuckloft/app/src/features/remote-apps/terminal/terminal-keys';
import { expect, it } from 'vitest';

const CTRL = { hasCtrl: true, hasAlt: false };
const ALT = { hasCtrl: false, hasAlt: true };

it.each([
  ['c', CTRL, '\x03'],
  ['C', CTRL, '\x03'],
  ['[', CTRL, '\x1b'],
  [' ', CTRL, '\0'],
  ['1', CTRL, '1'],
  ['b', ALT, '\x1bb'],
])('encodes the character %j with %j', (character, modifiers, expected) => {
  expect(encodeCharacter(character, modifiers)).toBe(expected);
});

it.each([
  ['up', NO_MODIFIERS, false, '\x1b[A'],
  ['up', NO_MODIFIERS, true, '\x1bOA'],
  ['left', CTRL, true, '\x1b[1;5D'],
  ['end', ALT, false, '\x1b[1;3F'],
  ['tab', NO_MODIFIERS, false, '\t'],
] as const)(
  'encodes the key %s with %j (application mode: %s)',
  (key, modifiers, isApplicationMode, expected) => {
    expect(encodeKey(key, modifiers, isApplicationMode)).toBe(expected);
  },
);
