import {getSection, getSectionText} from './sectionAccessors';
import {getSortedTerms, getTerm, getTermReading} from './termAccessors';
import {getParagraphKey, SECTION_IDS} from '../../logic/content/structure';
import {stripTermLinks} from '../../logic/content/termLinks';
import {memoize} from '../../logic/memoize';

// These functions build documents for logic/search/searchDocuments.js.

/** One document per section. `blockKey` names the reader block that holds a field. */
export const getLibraryDocuments = memoize((lang) =>
  SECTION_IDS.map((sectionId) => {
    const {title, rendering} = getSectionText(sectionId, lang);
    const termFields = getSection(sectionId).termIds.map((termId) => ({
      text: getTerm(termId, lang).name,
      rank: 1,
      blockKey: 'terms',
    }));
    const renderingFields = rendering.map((paragraph, index) => ({
      text: stripTermLinks(paragraph),
      rank: 2,
      blockKey: getParagraphKey('rendering', index),
    }));
    const titleField = {text: title, rank: 0, blockKey: 'title'};
    return {sectionId, fields: [titleField, ...termFields, ...renderingFields]};
  }),
);

/** One document per scripture paragraph, with its text in `lang` and in `parallelLang`. */
export const getScriptureDocuments = memoize((lang, parallelLang) =>
  SECTION_IDS.flatMap((sectionId) =>
    getSectionText(sectionId, lang).scripture.map((_, paragraphIndex) => ({
      sectionId,
      paragraphIndex,
      fields: [lang, parallelLang].filter(Boolean).map((fieldLang) => ({
        text: stripTermLinks(
          getSectionText(sectionId, fieldLang).scripture[paragraphIndex],
        ),
        rank: 0,
        lang: fieldLang,
      })),
    })),
  ),
);

/** One document per term, in alphabetical order. */
export const getGlossaryDocuments = memoize((lang) =>
  getSortedTerms(lang).map((term) => ({
    term,
    fields: [
      {text: term.name, rank: 0},
      {text: getTermReading(term) ?? '', rank: 0},
      {text: term.original, rank: 1},
      {text: term.pinyin, rank: 1},
      {text: term.pinyin.replaceAll(' ', ''), rank: 1},
      {text: term.sanskrit ?? '', rank: 1},
    ],
  })),
);
