import fc from 'fast-check';

const edgeCaseFragments = fc.constantFrom(
  ...[
    '.',
    '..',
    ' ',
    '\\',
    '\0',
    '\n',
    ':',
    '*',
    '%2e',
    'con',
    'NUL.txt',
    '.tuckloft',
    'C:',
    'a',
    'A',
  ],
  ...['e\u0301', '\u00e9', '\u03a3', '\u0130', '\ud800', '\u{1f600}', 'x'.repeat(250)],
);

/** Names that mix any Unicode with fragments that file systems treat specially. Some are invalid. */
export const edgeCaseNames = fc
  .array(fc.oneof(edgeCaseFragments, fc.string({ unit: 'binary', maxLength: 4 })), {
    minLength: 1,
    maxLength: 3,
  })
  .map((fragments) => fragments.join(''));

export const edgeCasePaths = fc
  .array(edgeCaseNames, { minLength: 1, maxLength: 4 })
  .map((names) => `/${names.join('/')}`);
