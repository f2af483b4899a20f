import {SCRIPT_FONTS} from './fonts';
import {LANGUAGES} from '../logic/localization/languages';
import {memoize} from '../logic/memoize';

// `isScaled` variants follow the text size setting. `isControl` variants use the
// system font in Latin scripts. No `lineHeight` means the script's reading height.
const VARIANTS = {
  display: {face: 'semibold', size: 28, lineHeight: 1.28},
  title: {face: 'semibold', size: 22, lineHeight: 1.3},
  subtitle: {face: 'semibold', size: 17, lineHeight: 1.35},
  serif: {face: 'regular', size: 16, lineHeight: 1.5},
  serifSmall: {face: 'regular', size: 14.5, lineHeight: 1.5},
  serifItalic: {face: 'italic', size: 15, lineHeight: 1.5},

  reading: {face: 'regular', size: 16, isScaled: true},
  verse: {face: 'italic', size: 16, isScaled: true},
  readingSmall: {face: 'regular', size: 14.5, lineHeight: 1.55, isScaled: true},
  readingHeading: {
    face: 'semibold',
    size: 15,
    lineHeight: 1.35,
    isScaled: true,
  },
  readingTitle: {
    face: 'semibold',
    size: 18.5,
    lineHeight: 1.32,
    isScaled: true,
  },

  header: {face: 'semibold', size: 19, lineHeight: 1.3, isControl: true},
  body: {face: 'regular', size: 16, lineHeight: 1.4, isControl: true},
  label: {face: 'semibold', size: 16, lineHeight: 1.3, isControl: true},
  labelSmall: {face: 'semibold', size: 14, lineHeight: 1.3, isControl: true},
  tag: {face: 'semibold', size: 12, lineHeight: 1.35, isControl: true},
  overline: {face: 'semibold', size: 13, lineHeight: 1.35, isControl: true},
  caption: {face: 'regular', size: 13, lineHeight: 1.45, isControl: true},
};

// Titles are large already. Beyond this system font scale their words would break on a small phone.
const MAX_FONT_SCALES = {display: 1.3, title: 1.4, subtitle: 1.4};

export function getMaxFontScale(variant) {
  return MAX_FONT_SCALES[variant];
}

const LATIN_OVERLINE_STYLE = {
  fontSize: 12,
  letterSpacing: 1,
  textTransform: 'uppercase',
};

// Stacked marks need this much height, or the first line clips them.
const MIN_LINE_HEIGHTS = {Latn: 1.25, Deva: 1.65, Thai: 1.7};
const MIN_VIETNAMESE_LINE_HEIGHT = 1.5;
const MIN_CJK_LINE_HEIGHT = 1.5;

/** Returns the text style of `variant`. The platform applies the system font scale on top. */
export const getTextStyle = memoize((variant, lang, textScale) => {
  const {face, size, lineHeight, isScaled, isControl} = VARIANTS[variant];
  const {script} = LANGUAGES[lang];
  const fonts = SCRIPT_FONTS[script];
  const fontSize = isScaled ? size * textScale : size;
  const isLatin = script === 'Latn';
  const scriptLineHeight = Math.max(
    lineHeight ?? fonts.lineHeight,
    MIN_LINE_HEIGHTS[script] ?? MIN_CJK_LINE_HEIGHT,
    lang === 'vi' ? MIN_VIETNAMESE_LINE_HEIGHT : 0,
    variant === 'readingSmall' ? fonts.lineHeight - 0.1 : 0,
  );

  return {
    fontSize,
    lineHeight: Math.round(fontSize * scriptLineHeight),
    ...(isControl && isLatin
      ? {fontWeight: face === 'semibold' ? '500' : '400'}
      : {fontFamily: fonts[face]}),
    ...(variant === 'overline' && isLatin && LATIN_OVERLINE_STYLE),
  };
});

/** Text that the reader typed can be in any script, so it uses the system font. */
export function getUserTextStyle(textScale) {
  const fontSize = 15 * textScale;
  return {fontSize, lineHeight: Math.round(fontSize * 1.6)};
}
