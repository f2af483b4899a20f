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

/** Returns all terms in the alphabetical order of `lang`. */
export function getSortedTerms(lang) {
  const collator = new Intl.Collator(lang);
  return terms
    .map(({id}) => getTerm(id, lang))
    .sort((first, second) => collator.compare(first.name, second.name));
}
