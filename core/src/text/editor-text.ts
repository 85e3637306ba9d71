import { diffArrays } from 'diff';

const BYTE_ORDER_MARK = '\ufeff';
const LINE_ENDING_PATTERN = /\r\n|\r|\n/g;
/** Bounds the quadratic line diff. Past it, every line gets the file's most frequent ending. */
const MAX_CHANGED_LINE_COUNT = 2000;

/** What a text input can hold unchanged: no byte-order mark, and LF line endings. */
export function toEditorText(fileText: string): string {
  return fileText.replace(/^\ufeff/, '').replace(LINE_ENDING_PATTERN, '\n');
}

function getMostFrequentEnding(endings: string[]): string {
  const countEnding = (candidate: string) =>
    endings.filter((ending) => ending === candidate).length;
  return ['\n', '\r\n', '\r'].reduce((best, candidate) =>
    countEnding(candidate) > countEnding(best) ? candidate : best,
  );
}

/** For each edited line, the index of the original line that it equals or replaces, if any. */
function matchLines(originalLines: string[], editedLines: string[]): (number | null)[] {
  const changes = diffArrays(originalLines, editedLines, { maxEditLength: MAX_CHANGED_LINE_COUNT });
  const matches: (number | null)[] = [];
  let originalIndex = 0;
  let removedCount = 0;
  for (const { added, removed, count } of changes ?? []) {
    for (let offset = 0; offset < count && !removed; offset++) {
      const isInserted = added && offset >= removedCount;
      matches.push(isInserted ? null : originalIndex + offset - (added ? removedCount : 0));
    }
    if (!added) originalIndex += count;
    removedCount = removed ? count : 0;
  }
  return matches;
}

function restoreLineEndings(fileText: string, editorText: string): string {
  const endings: string[] = fileText.match(LINE_ENDING_PATTERN) ?? [];
  const defaultEnding = getMostFrequentEnding(endings);
  const editedLines = editorText.split('\n');
  if (endings.every((ending) => ending === defaultEnding)) return editedLines.join(defaultEnding);

  const matches = matchLines(toEditorText(fileText).split('\n'), editedLines);
  let previousEnding = '';
  const terminatedLines = editedLines.slice(0, -1).map((line, index) => {
    const ending = endings[matches[index] ?? -1] ?? defaultEnding;
    // CR, then an empty line that ends in LF, would be read back as a single CRLF.
    previousEnding = `${previousEnding}${line}${ending}` === '\r\n' ? '\r\n' : ending;
    return line + previousEnding;
  });
  return [...terminatedLines, editedLines.at(-1)].join('');
}

/** Returns `editorText` with the byte-order mark and the line endings of `fileText`. */
export function applyEdit(fileText: string, editorText: string): string {
  const prefix = fileText.startsWith(BYTE_ORDER_MARK) ? BYTE_ORDER_MARK : '';
  return prefix + restoreLineEndings(fileText, editorText);
}
