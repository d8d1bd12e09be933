import type {TextStyle} from 'react-native';

/** File name and PostScript name are equal, so each family resolves on Android and iOS. */
export const FONTS = {regular: 'Barlow-Medium', bold: 'Barlow-Bold'};

/** Limits of the system's text scale. `compact` is for text in an area that does not scroll. */
export const MAX_TEXT_SCALE = {default: 2, compact: 1.4};

export const TYPOGRAPHY = {
  display: {fontFamily: FONTS.bold, fontSize: 44, lineHeight: 52, fontVariant: ['tabular-nums']},
  title: {fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32},
  heading: {fontFamily: FONTS.bold, fontSize: 20, lineHeight: 25, fontVariant: ['tabular-nums']},
  label: {fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22, fontVariant: ['tabular-nums']},
  body: {fontFamily: FONTS.regular, fontSize: 17, lineHeight: 23},
  caption: {fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20},
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  key: {fontFamily: FONTS.bold, fontSize: 15, lineHeight: 18},
  tab: {fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
