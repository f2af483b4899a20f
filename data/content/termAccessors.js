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

/** Returns all terms in the alphabetical order of `lang`. */
export function getSortedTerms(lang) {
  const getSortKey = (term) => getTermReading(term) ?? term.name;
  const collator = new Intl.Collator(lang);
  return terms
    .map(({id}) => getTerm(id, lang))
    .sort((first, second) =>
      collator.compare(getSortKey(first), getSortKey(second)),
    );
}
