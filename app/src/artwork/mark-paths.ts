/** The mark in a 100 by 100 box: a roof over a gable with a round loft window. Fill with evenodd. */
export const MARK_PATHS = [
  'M46.5 11.5a5 5 0 0 1 7 0l41 41a5 5 0 0 1-7 7L50 22 12.5 59.5a5 5 0 0 1-7-7z',
  'M50 31.5 80 61.5V82a7 7 0 0 1-7 7H27a7 7 0 0 1-7-7V61.5z' +
    'M48.5 51.1A13 13 0 0 0 37.1 62.5H48.5z' +
    'M51.5 51.1A13 13 0 0 1 62.9 62.5H51.5z' +
    'M48.5 76.9A13 13 0 0 1 37.1 65.5H48.5z' +
    'M51.5 76.9A13 13 0 0 0 62.9 65.5H51.5z',
];
