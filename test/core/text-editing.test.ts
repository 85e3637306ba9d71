import { streamBytes } from '@tuckloft/core/streams/byte-stream';
import { applyEdit, toEditorText } from '@tuckloft/core/text/editor-text';
import { decodeTextFile, MAX_TEXT_BYTES, readTextFile } from '@tuckloft/core/text/text-file';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

const fileTextArbitrary = fc
  .tuple(
    fc.constantFrom('', '\ufeff'),
    fc.string({ unit: fc.constantFrom('a', 'é', '\r', '\n', '\r\n') }),
  )
  .map((parts) => parts.join(''));
const editorTextArbitrary = fc.string({ unit: fc.constantFrom('a', 'b', '\n') });

describe('applyEdit', () => {
  it.each([
    ['CRLF endings', 'a\r\nb\r\n', 'a\nnew\nb\n', 'a\r\nnew\r\nb\r\n'],
    ['CR endings', 'a\rb', 'a\nb\nc', 'a\rb\rc'],
    ['a byte-order mark', '\ufeffa\n', 'b\n', '\ufeffb\n'],
    ['a missing final line ending', 'a\r\nb', 'a\nbc', 'a\r\nbc'],
    [
      'the ending of each edited line',
      'a\r\nb\nc\r\nd\ne\n',
      'A\nb\nC\nd\ne\n',
      'A\r\nb\nC\r\nd\ne\n',
    ],
    [
      'mixed endings around an inserted line',
      'a\nb\r\nc\r\n',
      'x\na\nb\nc\n',
      'x\r\na\nb\r\nc\r\n',
    ],
    ['mixed endings around a deleted line', 'a\nb\r\nc\nd\r\n', 'b\nc\nd\n', 'b\r\nc\nd\r\n'],
  ])('preserves %s', (_name, fileText, editorText, expected) => {
    expect(applyEdit(fileText, editorText)).toBe(expected);
  });

  it('returns the file unchanged when nothing was edited', () => {
    fc.assert(
      fc.property(fileTextArbitrary, (fileText) => {
        expect(applyEdit(fileText, toEditorText(fileText))).toBe(fileText);
      }),
      { numRuns: 1000 },
    );
  });

  it('produces a file that opens as the edited text', () => {
    fc.assert(
      fc.property(fileTextArbitrary, editorTextArbitrary, (fileText, editorText) => {
        expect(toEditorText(applyEdit(fileText, editorText))).toBe(editorText);
      }),
      { numRuns: 3000 },
    );
  });

  it('uses the most frequent ending when a long file with mixed endings is rewritten', () => {
    const fileText = `first\n${'old\r\n'.repeat(5000)}`;
    expect(applyEdit(fileText, 'new\n'.repeat(5000))).toBe('new\r\n'.repeat(5000));
  });
});

describe('decodeTextFile', () => {
  it('keeps the byte-order mark', () => {
    expect(decodeTextFile(Buffer.from('\ufeffcafé'))).toBe('\ufeffcafé');
  });

  it.each([
    ['Latin-1', Buffer.from('café', 'latin1')],
    ['UTF-16', Buffer.from('\ufeffnotes', 'utf16le')],
    ['UTF-16 without a byte-order mark', Buffer.from('notes', 'utf16le')],
  ])('rejects %s', (_name, bytes) => {
    expect(() => decodeTextFile(bytes)).toThrow('not UTF-8');
  });
});

describe('readTextFile', () => {
  function readTextOfSize(sizeBytes: number) {
    const readRange = () => streamBytes(Buffer.alloc(sizeBytes, 'a'));
    const source = { name: 'a.txt', mimeType: 'text/plain', sizeBytes, readRange };
    return readTextFile(source, new AbortController().signal);
  }

  it('reads a file at the size limit', async () => {
    expect(await readTextOfSize(MAX_TEXT_BYTES)).toHaveLength(MAX_TEXT_BYTES);
  });

  it('rejects a file over the size limit', async () => {
    await expect(readTextOfSize(MAX_TEXT_BYTES + 1)).rejects.toThrow('over 2 MB');
  });
});
