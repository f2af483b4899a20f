import {loadLanguageContent} from '../../data/content/loadLanguageContent';
import {parseTermLinks, stripTermLinks} from '../../logic/content/termLinks';
import {LANGUAGE_CODES, LANGUAGES} from '../../logic/localization/languages';
import {loadTranslations} from '../../logic/localization/loadTranslations';

const MIN_PASSAGE_LENGTH = 120;
const MIN_SENTENCE_LENGTH = 40;

/** A passage is abridged below this share of its language's median length ratio to the source. */
const MIN_RELATIVE_LENGTH = 0.6;

function flattenStrings(value, path = '') {
  return typeof value === 'string'
    ? [[path, value]]
    : Object.entries(value).flatMap(([key, child]) =>
        flattenStrings(child, `${path}/${key}`),
      );
}

// Languages without a singular omit the "one" form.
const getInterfaceStrings = (lang) =>
  flattenStrings(loadTranslations(lang)).filter(
    ([path]) => !path.endsWith('/one'),
  );
const getContentStrings = (lang) => flattenStrings(loadLanguageContent(lang));
const getAllStrings = (lang) =>
  new Map([...getInterfaceStrings(lang), ...getContentStrings(lang)]);

const ENGLISH_STRINGS = getAllStrings('en');
const ORIGINAL_STRINGS = getAllStrings('zh-Hant');

const isPassage = ({english}) => english.length > MIN_PASSAGE_LENGTH;
const isScripture = ({path}) => path.includes('/scripture/');

function findAbridgedPaths(passages, sourceStrings) {
  const ratios = passages
    .map(({path, text}) => ({
      path,
      ratio:
        stripTermLinks(text).length /
        stripTermLinks(sourceStrings.get(path)).length,
    }))
    .sort((first, second) => first.ratio - second.ratio);
  const medianRatio = ratios[Math.floor(ratios.length / 2)].ratio;
  return ratios
    .filter(({ratio}) => ratio < medianRatio * MIN_RELATIVE_LENGTH)
    .map(({path}) => path);
}

describe.each(LANGUAGE_CODES.filter((lang) => lang !== 'en'))('%s', (lang) => {
  const strings = getAllStrings(lang);
  const pairs = [...ENGLISH_STRINGS].map(([path, english]) => ({
    path,
    english,
    text: strings.get(path) ?? '',
  }));
  const findPaths = (isFaulty) => pairs.filter(isFaulty).map(({path}) => path);
  const findMismatches = (extract) =>
    findPaths(
      ({english, text}) => String(extract(english)) !== String(extract(text)),
    );

  test('has the keys, paragraphs and options of the English', () => {
    expect([...strings.keys()].sort()).toEqual(
      [...ENGLISH_STRINGS.keys()].sort(),
    );
  });

  test('has no empty string', () => {
    expect(findPaths(({text}) => text.trim() === '')).toEqual([]);
  });

  test('has the same ids', () => {
    expect(
      findPaths(
        ({path, english, text}) => path.endsWith('/id') && text !== english,
      ),
    ).toEqual([]);
  });

  test('has the same placeholders', () => {
    expect(findMismatches((text) => text.match(/%\{\w+\}/g)?.sort())).toEqual(
      [],
    );
  });

  test('has the same term links', () => {
    const getTermIds = (text) =>
      parseTermLinks(text).flatMap(({termId}) => termId ?? []);
    expect(findMismatches((text) => getTermIds(text).sort())).toEqual([]);
  });

  test('has the same verse lines', () => {
    expect(findMismatches((text) => text.split('\n').length)).toEqual([]);
  });

  test('leaves no text in English', () => {
    const isLatin = LANGUAGES[lang].script === 'Latn';
    const isEnglish = ({path, english, text}) =>
      (text === english &&
        (english.length > MIN_SENTENCE_LENGTH ||
          (!isLatin &&
            /[a-z]/.test(english) &&
            !/\/id$|^\/formats/.test(path)))) ||
      /\b(the|and|with|that|this)\b.*\b(the|and|with|that|this)\b/.test(
        stripTermLinks(text),
      );
    expect(findPaths(isEnglish)).toEqual([]);
  });

  test('abridges no scripture passage', () => {
    const passages = pairs.filter(
      (pair) => isPassage(pair) && isScripture(pair),
    );
    expect(findAbridgedPaths(passages, ORIGINAL_STRINGS)).toEqual([]);
  });

  test('abridges no study passage', () => {
    const passages = pairs.filter(
      (pair) => isPassage(pair) && !isScripture(pair),
    );
    expect(findAbridgedPaths(passages, ENGLISH_STRINGS)).toEqual([]);
  });

  test('is in Unicode normalization form C', () => {
    expect(findPaths(({text}) => text !== text.normalize('NFC'))).toEqual([]);
  });
});
