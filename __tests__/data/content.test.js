import {createHash} from 'node:crypto';

import {getLibraryDocuments} from '../../data/content/searchCorpora';
import {
  getQuizQuestions,
  getSection,
  getSectionPinyin,
  getSectionText,
} from '../../data/content/sectionAccessors';
import sections from '../../data/content/sections.json';
import sources from '../../data/content/sources.json';
import terms from '../../data/content/terms.json';
import {createPinyinLines} from '../../logic/content/pinyin';
import {PARTS, SECTION_IDS, THEME_IDS} from '../../logic/content/structure';
import {parseTermLinks, stripTermLinks} from '../../logic/content/termLinks';
import {LANGUAGE_CODES} from '../../logic/localization/languages';
import {compileQuery} from '../../logic/search/compileQuery';
import {searchDocuments} from '../../logic/search/searchDocuments';
import checksums from '../fixtures/scripture-checksums.json';

const getIds = (records) => records.map(({id}) => id);
const countWords = (text) => stripTermLinks(text).split(/\s+/).length;
const getHanText = (paragraphs) =>
  paragraphs.join('').replace(/\P{Script=Han}/gu, '');

function expectBetween(value, minimum, maximum) {
  expect(value).toBeGreaterThanOrEqual(minimum);
  expect(value).toBeLessThanOrEqual(maximum);
}

test('the sections are numbered 1 to 32', () => {
  expect(getIds(sections)).toEqual(SECTION_IDS);
});

test('the sections use exactly the terms of the glossary', () => {
  expect(new Set(sections.flatMap(({termIds}) => termIds))).toEqual(
    new Set(getIds(terms)),
  );
});

test('each of the 75 sources is the case of one section', () => {
  expect(sections.flatMap(({caseIds}) => caseIds)).toEqual(getIds(sources));
  expect(sources).toHaveLength(75);
});

test('each source links to its DOI', () => {
  expect(sources.map(({url}) => url)).toEqual(
    sources.map(({doi}) => `https://doi.org/${doi}`),
  );
});

test('every English section that matches "generosity" has that theme', () => {
  const results = searchDocuments(
    getLibraryDocuments('en'),
    compileQuery('generosity', 'en'),
  );
  const themeLists = results.map(
    ({document}) => getSection(document.sectionId).themes,
  );
  expect(themeLists.length).toBeGreaterThan(0);
  expect(themeLists.filter((themes) => !themes.includes('generosity'))).toEqual(
    [],
  );
});

test.each([0, 1, 2, 3])(
  'option %i is correct in at most 35%% of the questions',
  (optionIndex) => {
    const questions = sections.flatMap(({quiz}) => quiz);
    const count = questions.filter(
      ({correctIndex}) => correctIndex === optionIndex,
    ).length;
    expect(count / questions.length).toBeLessThanOrEqual(0.35);
  },
);

test.each(LANGUAGE_CODES)(
  'in %s the correct option is the longest in at most 40%% of the questions',
  (lang) => {
    const questions = SECTION_IDS.flatMap((id) => getQuizQuestions(id, lang));
    const longestCount = questions.filter(({options, correctIndex}) =>
      options.every(
        (option, index) =>
          index === correctIndex ||
          option.length < options[correctIndex].length,
      ),
    ).length;
    expect(longestCount / questions.length).toBeLessThanOrEqual(0.4);
  },
);

describe.each(sections)(
  'section $id',
  ({id, originalTitle, themes, termIds, caseIds, quiz}) => {
    const english = getSectionText(id, 'en');
    const original = getSectionText(id, 'zh-Hant');

    test.each(['zh-Hant', 'zh-Hans'])(
      'has the collated characters in %s',
      (lang) => {
        const {title, scripture} = getSectionText(id, lang);
        const checksum = createHash('sha256')
          .update(title + getHanText(scripture))
          .digest('hex');
        expect(checksum).toBe(checksums[lang][id - 1]);
      },
    );

    test('has known themes', () => {
      expectBetween(themes.length, 1, THEME_IDS.length);
      expect(THEME_IDS).toEqual(expect.arrayContaining(themes));
    });

    test('lists only terms of its scripture, heading or themes', () => {
      const text = getHanText([originalTitle, ...original.scripture]);
      const unsupportedTerms = terms.filter(
        (term) =>
          termIds.includes(term.id) &&
          !themes.includes(term.id) &&
          !text.includes(term.original),
      );
      expect(unsupportedTerms).toEqual([]);
    });

    test.each(PARTS)(
      'links only its own terms in the %s, each once',
      (part) => {
        const linkedIds = english[part]
          .flatMap(parseTermLinks)
          .flatMap(({termId}) => termId ?? []);
        expect(linkedIds.sort()).toEqual(
          termIds.filter((termId) => linkedIds.includes(termId)).sort(),
        );
      },
    );

    test('has text for its cases and quiz questions', () => {
      expect([getIds(english.cases), getIds(english.quiz)]).toEqual([
        caseIds,
        getIds(quiz),
      ]);
    });

    test('has an option at each correct index', () => {
      const correctOptions = getQuizQuestions(id, 'en').map(
        ({options, correctIndex}) => options[correctIndex],
      );
      expect(correctOptions).not.toContain(undefined);
    });

    test('has material of the standard lengths', () => {
      expectBetween(termIds.length, 3, 6);
      expectBetween(caseIds.length, 2, 3);
      expectBetween(quiz.length, 3, 5);
      expectBetween(english.reflectionQuestions.length, 2, 3);
      expectBetween(countWords(english.beginner.join(' ')), 180, 300);
      expectBetween(countWords(english.practice), 40, 80);
      english.cases.forEach(({summary}) =>
        expectBetween(countWords(summary), 70, 120),
      );
    });

    test.each(['zh-Hant', 'zh-Hans'])(
      'keeps every character of %s when set with pinyin',
      (lang) => {
        getSectionText(id, lang).scripture.forEach((paragraph, index) => {
          const lines = createPinyinLines(
            paragraph,
            getSectionPinyin(id).scripture[index],
          );
          const text = lines
            .map((cells) =>
              cells
                .map((cell) => cell.prefix + cell.character + cell.suffix)
                .join(''),
            )
            .join('\n');
          expect(text).toBe(stripTermLinks(paragraph));
        });
      },
    );

    test('has one pinyin syllable per character', () => {
      const {title, scripture} = require('../../data/content/pinyin.json')[id];
      expect(`${title} ${scripture}`.split(' ')).toHaveLength(
        getHanText([originalTitle, ...original.scripture]).length,
      );
    });
  },
);
