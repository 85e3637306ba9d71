import { Platform } from 'react-native';

const isIos = Platform.OS === 'ios';

export const spacing = { xs: 4, sm: 8, md: 12, gutter: 16, group: 24, section: 32 };

export const radii = {
  badge: 4,
  thumbnail: 6,
  input: 12,
  notice: 16,
  dialog: 28,
  group: isIos ? 26 : 16,
  tile: isIos ? 40 : 20,
  capsule: 999,
};

export const sizes = {
  touchTarget: 44,
  minRowHeight: isIos ? 44 : 56,
  header: 56,
  dialogWidth: 400,
  formWidth: 450,
  /** Widest column of form groups or prose. */
  columnWidth: 680,
  sidebarWidth: 230,
};

export const breakpoints = { twoColumns: 600, sidebar: 900 };
