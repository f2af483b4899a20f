import {PARTS} from './structure';
import {stripTermLinks} from './termLinks';
import {LANGUAGES} from '../localization/languages';

/** Estimates the time to read a section's three parts, cases and practice. */
export function estimateReadingMinutes(sectionText) {
  const text = [
    ...PARTS.flatMap((part) => sectionText[part]),
    ...sectionText.cases.map(({summary}) => summary),
    sectionText.practice,
  ].join('');
  const {charactersPerMinute} = LANGUAGES[sectionText.lang];
  return Math.ceil(stripTermLinks(text).length / charactersPerMinute);
}
