import { isValidDestination } from '@tuckloft/app/src/features/files/actions/destination-rules';
import type {
  BrowserEntry,
  BrowserQuery,
} from '@tuckloft/app/src/features/files/browser/browser-source';
import { filterEntries } from '@tuckloft/app/src/features/files/browser/filter-entries';
import {
  extendToId,
  moveCursor,
  selectIds,
  toggleId,
  type Selection,
} from '@tuckloft/app/src/features/files/browser/selection';
import { getCategory, getMimeType } from '@tuckloft/core/rules/categories';
import { describe, expect, it } from 'vitest';

function createEntry(name: string, sizeBytes = 0): BrowserEntry {
  const isFolder = !name.includes('.');
  return {
    id: name,
    name,
    path: `/${name}`,
    isFolder,
    sizeBytes,
    mimeType: getMimeType(name),
    category: getCategory(name),
    modifiedAt: null,
  };
}

describe('selection', () => {
  const ids = ['a', 'b', 'c', 'd', 'e'];
  const getSelectedIds = ({ selectedIds }: Selection) => [...selectedIds].sort().join('');

  it('deselects a selected id on toggle', () => {
    expect(getSelectedIds(toggleId(selectIds(['a', 'b']), 'a'))).toBe('b');
  });

  it('extends backwards from the anchor', () => {
    expect(getSelectedIds(extendToId(selectIds(['d']), ids, 'b'))).toBe('bcd');
  });

  it('replaces the previous range and keeps ids that were toggled', () => {
    const selection = extendToId(toggleId(selectIds(['a']), 'c'), ids, 'e');
    expect(getSelectedIds(extendToId(selection, ids, 'd'))).toBe('acd');
  });

  it('starts a range when there is no anchor', () => {
    expect(getSelectedIds(extendToId(selectIds([]), ids, 'c'))).toBe('c');
  });

  it.each([
    ['starts at the first id', [], 3, 'a'],
    ['moves by the step', ['a'], 3, 'd'],
    ['stops at the last id', ['d'], 3, 'e'],
  ])('has a cursor that %s', (_name, initialIds, step, expected) => {
    const selection = moveCursor(selectIds(initialIds), ids, { step, isExtending: false });
    expect(getSelectedIds(selection)).toBe(expected);
  });
});

describe('filterEntries', () => {
  const entries = [
    createEntry('img_10.jpg', 9),
    createEntry('Zoo'),
    createEntry('IMG_2.jpg', 10),
    createEntry('café.txt', 1),
  ];

  it.each<[Partial<BrowserQuery>, string[]]>([
    [{}, ['Zoo', 'café.txt', 'IMG_2.jpg', 'img_10.jpg']],
    [{ sort: 'sizeBytes', order: 'desc' }, ['Zoo', 'IMG_2.jpg', 'img_10.jpg', 'café.txt']],
    [{ category: 'other' }, []],
    [{ search: 'CAFE\u0301' }, ['café.txt']],
  ])('applies %j', (query, expectedNames) => {
    const filtered = filterEntries(entries, { path: '/', sort: 'name', order: 'asc', ...query });
    expect(filtered.map(({ name }) => name)).toEqual(expectedNames);
  });
});

describe('isValidDestination', () => {
  it.each([
    ['Move', 'home', '/Trips/Rome', false],
    ['Copy', 'home', '/trips', false],
    ['Move', 'home', '/', false],
    ['Copy', 'home', '/', true],
    ['Move', 'home', '/Trips 2', true],
    ['Move', 'other', '/Trips', true],
  ] as const)('for a %s of home:/Trips to %s:%s is %s', (purpose, spaceId, path, expected) => {
    const request = {
      purpose,
      entries: [createEntry('Trips')],
      source: { nodeId: 'node', spaceId: 'home' },
    };
    expect(isValidDestination(request, { nodeId: 'node', spaceId, path })).toBe(expected);
  });
});
