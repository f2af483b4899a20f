import {fillFromEnglish} from './fillFromEnglish';
import sections from './sections.json';
import {splitPinyinByParagraph} from '../../logic/content/pinyin';
import {PARTS} from '../../logic/content/structure';
import {ORIGINAL_LANGUAGE} from '../../logic/localization/languages';
import {memoize} from '../../logic/memoize';

const TEXT_FIELDS = [
  'title',
  ...PARTS,
  'practice',
  'reflectionQuestions',
  'cases',
  'quiz',
];

/** Returns the language-independent record of a section. */
export function getSection(sectionId) {
  return sections[sectionId - 1];
}

export const getSectionText = memoize((sectionId, lang) => ({
  sectionId,
  ...fillFromEnglish(
    lang,
    TEXT_FIELDS,
    (content) => content.sections[sectionId - 1],
  ),
}));

/** Returns the quiz questions of a section, each with its `correctIndex`. */
export function getQuizQuestions(sectionId, lang) {
  const {quiz: answerKey} = getSection(sectionId);
  return getSectionText(sectionId, lang).quiz.map((question) => ({
    ...question,
    ...answerKey.find(({id}) => id === question.id),
  }));
}

/** Returns the text of a reflection question, or '' for an unknown `questionId`. */
export function getQuestionText({sectionId, questionId}, lang) {
  const {reflectionQuestions} = getSectionText(sectionId, lang);
  return reflectionQuestions.find(({id}) => id === questionId)?.text ?? '';
}

/** Returns the citation, URL and DOI of a case. */
export function getSource(caseId) {
  return require('./sources.json').find(({id}) => id === caseId);
}

/** Returns the pinyin of a section: syllable arrays for the title and each paragraph. */
export const getSectionPinyin = memoize((sectionId) => {
  const {title, scripture} = require('./pinyin.json')[sectionId];
  const paragraphs = getSectionText(sectionId, ORIGINAL_LANGUAGE).scripture;
  return {
    title: title.split(' '),
    scripture: splitPinyinByParagraph(paragraphs, scripture),
  };
});
