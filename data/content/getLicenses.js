import {memoize} from '../../logic/memoize';

/** Returns `{name, license, paragraphs}` for each third-party work that ships. */
export const getLicenses = memoize(() => {
  // The file stores each distinct paragraph once, since most licenses share theirs.
  const {works, paragraphs} = require('./licenses.json');
  return works.map(({name, license, paragraphIndexes}) => ({
    name,
    license,
    paragraphs: paragraphIndexes.map((index) => paragraphs[index]),
  }));
});
