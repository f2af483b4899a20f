import {loadLanguageContent} from '../../data/content/loadLanguageContent';
import pinyin from '../../data/content/pinyin.json';
import sections from '../../data/content/sections.json';
import sources from '../../data/content/sources.json';
import terms from '../../data/content/terms.json';
import {formatChineseOrdinal} from '../../logic/content/formatChineseOrdinal';
import {getDateLocale} from '../../logic/dates/formatDisplayDate';
import {LANGUAGE_CODES, LANGUAGES} from '../../logic/localization/languages';
import {loadTranslations} from '../../logic/localization/loadTranslations';
import {SCRIPT_FONTS} from '../../styles/fonts';

const ASCII_TEXT = String.fromCharCode(
  ...Array.from({length: 95}, (_, index) => index + 32),
);

/** Characters that components add around translated text. */
const JOINING_TEXT = '·×…';

/** Their glyphs are large, so their semibold faces cover headings and controls only. */
const CJK_SCRIPTS = ['Hans', 'Hant', 'Jpan', 'Kore'];

function collectStrings(value) {
  if (typeof value === 'string') {
    return [value];
  }
  return typeof value === 'object' && value !== null
    ? Object.values(value).flatMap(collectStrings)
    : [];
}

function getInterfaceTexts(lang) {
  const locale = getDateLocale(lang);
  return collectStrings([
    ASCII_TEXT,
    JOINING_TEXT,
    LANGUAGES[lang].name,
    loadTranslations(lang),
    locale.months(),
    locale.monthsShort(),
    locale.weekdays(),
    locale.weekdaysShort(),
    locale.weekdaysMin(),
    locale.longDateFormat('LL'),
  ]);
}

/** Returns the content fields that screens set in a semibold face. */
function getHeadingTexts(content) {
  return collectStrings([
    Object.values(content.terms).map(({name}) => name),
    content.sections.map((section) => [
      section.title,
      section.reflectionQuestions,
      section.cases.map(({title}) => title),
      section.quiz.map(({prompt}) => prompt),
    ]),
  ]);
}

/** Text that is set in one script's face whatever the interface language. */
const SHARED_TEXTS = {
  // Text shaping draws SARA AM with NIKHAHIT, which no text contains.
  Thai: '\u0e4d',
  Latn: [pinyin, sources, terms.map((term) => [term.pinyin, term.sanskrit])],
  Hant: [
    '原文',
    terms.map(({original}) => original),
    sections.map(
      ({id, originalTitle}) => originalTitle + formatChineseOrdinal(id),
    ),
  ],
};

/** Maps the name of each bundled font to the set of characters that it draws. */
export function getFontCharacters() {
  const fontCharacters = new Map();
  function addTexts(fontName, texts) {
    const characters = [...collectStrings(texts).join('').replaceAll('\n', '')];
    fontCharacters.set(
      fontName,
      new Set([...(fontCharacters.get(fontName) ?? []), ...characters]),
    );
  }

  for (const lang of LANGUAGE_CODES) {
    const {script} = LANGUAGES[lang];
    const {regular, italic, semibold} = SCRIPT_FONTS[script];
    const content = loadLanguageContent(lang);
    const interfaceTexts = getInterfaceTexts(lang);
    const allTexts = [interfaceTexts, content, SHARED_TEXTS[script]];
    addTexts(regular, allTexts);
    addTexts(italic, allTexts);
    addTexts(
      semibold,
      CJK_SCRIPTS.includes(script)
        ? [interfaceTexts, getHeadingTexts(content)]
        : allTexts,
    );
  }
  return fontCharacters;
}
