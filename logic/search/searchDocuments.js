import {foldCharacters} from './foldText';

// A document is `{fields}` plus any data of the caller. A field is `{text, rank}`
// plus any data of the caller. Fields are ordered by rank; a lower rank sorts first.

const foldedTexts = new WeakMap();

/** Returns the folded text of `field`, which is computed once and on demand. */
export function getFoldedText(field) {
  let foldedText = foldedTexts.get(field);
  if (foldedText === undefined) {
    foldedText = foldCharacters(field.text);
    foldedTexts.set(field, foldedText);
  }
  return foldedText;
}

/** Returns the first field with the most matchers, or null if a matcher fits no field. */
function findBestField(fields, matchers) {
  const satisfiedMatchers = new Set();
  let bestField = null;
  let bestCount = 0;
  for (const field of fields) {
    const foldedText = getFoldedText(field);
    let count = 0;
    for (const matcher of matchers) {
      if (matcher(foldedText)) {
        satisfiedMatchers.add(matcher);
        count += 1;
      }
    }
    if (count === matchers.length) {
      return field;
    }
    if (count > bestCount) {
      bestField = field;
      bestCount = count;
    }
  }
  return satisfiedMatchers.size === matchers.length ? bestField : null;
}

/**
 * Returns `{document, field}` for each document that satisfies all `matchers`,
 * ordered by the rank of the matching field. Null `matchers` filter nothing.
 */
export function searchDocuments(documents, matchers) {
  if (matchers === null) {
    return documents.map((document) => ({document, field: null}));
  }
  const results = [];
  for (const document of documents) {
    const field = findBestField(document.fields, matchers);
    if (field) {
      results.push({document, field});
    }
  }
  return results.sort((first, second) => first.field.rank - second.field.rank);
}
