import {foldCharacters} from './foldText';

// A document is `{fields}` plus any data of the caller. A field is `{text, rank}`
// plus any data of the caller. Fields are ordered by rank; a lower rank sorts first.

// Folded text has no line break of its own, so no match spans two fields.
const FIELD_SEPARATOR = '\n ';

const foldedDocuments = new WeakMap();

/** Returns the folded text of each field and of the whole `document`, computed once. */
export function foldDocument(document) {
  let folded = foldedDocuments.get(document);
  if (folded === undefined) {
    const fieldTexts = document.fields.map(({text}) => foldCharacters(text));
    folded = {fieldTexts, text: fieldTexts.join(FIELD_SEPARATOR)};
    foldedDocuments.set(document, folded);
  }
  return folded;
}

function countMatches(foldedText, matchers) {
  let count = 0;
  for (let index = 0; index < matchers.length; index += 1) {
    count += matchers[index](foldedText) === null ? 0 : 1;
  }
  return count;
}

/** Returns the index of the first field that satisfies the most `matchers`. */
function findBestFieldIndex(fieldTexts, matchers) {
  let bestIndex = 0;
  let bestCount = 0;
  for (
    let index = 0;
    index < fieldTexts.length && bestCount < matchers.length;
    index += 1
  ) {
    const count = countMatches(fieldTexts[index], matchers);
    if (count > bestCount) {
      bestIndex = index;
      bestCount = count;
    }
  }
  return bestIndex;
}

/**
 * Returns `{document, match}` for each document that satisfies all `matchers`, ordered
 * by the rank of `match.field`. Null `matchers` filter nothing, and `match` is null.
 */
export function searchDocuments(documents, matchers) {
  if (matchers === null) {
    return documents.map((document) => ({document, match: null}));
  }
  const results = [];
  for (const document of documents) {
    const {text, fieldTexts} = foldDocument(document);
    if (countMatches(text, matchers) === matchers.length) {
      const index = findBestFieldIndex(fieldTexts, matchers);
      results.push({
        document,
        match: {
          field: document.fields[index],
          foldedText: fieldTexts[index],
          matchers,
        },
      });
    }
  }
  return results.sort(
    (first, second) => first.match.field.rank - second.match.field.rank,
  );
}
