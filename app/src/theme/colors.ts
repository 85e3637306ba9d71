export const lightColors = {
  page: '#FFFFFF',
  /** Sheets, grouped pages and notices. */
  surface: '#F2F3F5',
  /** Form groups, menus and fields that lie on `surface`. */
  raised: '#FFFFFF',
  /** Tiles and quiet buttons. */
  tile: '#E5E7EA',
  text: '#000000',
  muted: '#5F6268',
  hairline: '#C8CACD',
  /** The edge of a control, with a contrast of 3. */
  outline: '#80848B',
  accent: '#0A6C66',
  onAccent: '#FFFFFF',
  good: '#1B6E37',
  warning: '#8A5300',
  danger: '#B3261E',
  /** Translucent layers, drawn over any background. */
  hovered: '#0000000A',
  pressed: '#00000017',
  selected: '#0A6C661A',
  scrim: '#00000066',
};

export type Colors = typeof lightColors;
export type ColorRole = keyof Colors;

export const darkColors: Colors = {
  page: '#000000',
  surface: '#1B1C1E',
  raised: '#2B2D30',
  tile: '#2B2D30',
  text: '#FFFFFF',
  muted: '#B4B8BE',
  hairline: '#3A3C3F',
  outline: '#8B8F96',
  accent: '#4FD1C5',
  onAccent: '#00302C',
  good: '#5BD07F',
  warning: '#F5B34C',
  danger: '#FF8A80',
  hovered: '#FFFFFF12',
  pressed: '#FFFFFF21',
  selected: '#4FD1C529',
  scrim: '#000000A6',
};

/** Colours of file categories in charts and icons. Each has a contrast of 3 in both themes. */
export const categoryColors = {
  image: '#12897F',
  video: '#3B7DD8',
  music: '#D2497A',
  document: '#B06F0A',
  other: '#8A6BD1',
};

/** Chart colours of stored bytes that belong to no category. */
export const usageColors = { trash: '#D95B43', versions: '#7C8F2E', elsewhere: '#868B93' };
