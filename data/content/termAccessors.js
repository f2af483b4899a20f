import {fillFromEnglish} from './fillFromEnglish';
import sections from './sections.json';
import terms from './terms.json';
import {memoize} from '../../logic/memoize';

const termsById = new Map(terms.map((term) => [term.id, term]));

export const getTerm = memoize((termId, lang) => ({
  ...termsById.get(termId),
  ...fillFromEnglish(
    lang,
    ['name', 'gloss'],
    (content) => content.terms[termId],
  ),
}));

export function getTermSectionIds(termId) {
  return sections
    .filter(({termIds}) => termIds.includes(termId))
    .map(({id}) => id);
}

/** Returns the kana reading of a Japanese term's name, and undefined in other languages. */
export function getTermReading({id, lang}) {
  return lang === 'ja' ? require('./japaneseTermReadings.json')[id] : undefined;
}

/** A collator knows only a character's everyday reading, not its Buddhist one. */
function getSortKey(term) {
  return term.lang === 'zh-Hans'
    ? term.pinyin
    : (getTermReading(term) ?? term.name);
}

/** Returns all terms in the alphabetical order of `lang`. */
export function getSortedTerms(lang) {
  const collator = new Intl.Collator(lang);
  return terms
    .map(({id}) => getTerm(id, lang))
    .sort((first, second) =>
      collator.compare(getSortKey(first), getSortKey(second)),
    );
}
