import { getCategory, getMimeType } from '@tuckloft/core/rules/categories';
import { expect, it } from 'vitest';

it.each([
  ['image', 'jpg jpeg png heic heif gif webp avif dng cr3'],
  ['video', 'mp4 mov mkv webm'],
  ['music', 'mp3 flac aac m4a wav'],
  ['document', 'pdf doc docx xls xlsx ppt pptx txt md'],
  ['other', 'zip exe json unknown'],
])('sorts these extensions as %s in any letter case: %s', (category, extensions) => {
  const names = extensions
    .split(' ')
    .flatMap((extension) => [`a.${extension}`, `A.${extension.toUpperCase()}`]);

  expect(names.filter((name) => getCategory(name) !== category)).toEqual([]);
});

it('uses the declared MIME type only for a name without a known extension', () => {
  expect([getMimeType('scan', 'image/png'), getMimeType('scan.pdf', 'image/png')]).toEqual([
    'image/png',
    'application/pdf',
  ]);
});
