import type { TextStyle } from 'react-native';

/** Each weight is a family of its own, so styles set `fontFamily` and never `fontWeight`. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  monospace: 'JetBrainsMono_400Regular',
} as const;

export const textStyles = {
  pageTitle: { fontFamily: fontFamilies.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.7 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  section: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  title: { fontFamily: fontFamilies.semibold, fontSize: 18, lineHeight: 26, letterSpacing: -0.2 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24, letterSpacing: -0.1 },
  bodyStrong: {
    fontFamily: fontFamilies.semibold,
    fontSize: 16,
    lineHeight: 24,
    letterSpacing: -0.1,
  },
  detail: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  detailStrong: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 18 },
  code: {
    fontFamily: fontFamilies.monospace,
    fontSize: 14,
    lineHeight: 20,
    fontVariant: ['no-contextual'],
  },
  largeCode: { fontFamily: fontFamilies.monospace, fontSize: 24, lineHeight: 32, letterSpacing: 3 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
