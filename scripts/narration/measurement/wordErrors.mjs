import {SANSKRIT_LEXICON} from '../english/text.mjs';

// The text has British spelling, and the recognizer has American spelling.
const SPELLING_VARIANTS = [
  [/^(hon|neighb|col|fav)our/, '$1or'],
  [/^(real|recogn|memor)is(?=e|ing)/, '$1iz'],
  [/^practis/, 'practic'],
  [/^lifespan/, 'life span'],
];

/** Gives one spelling to the variants of a word, so that a variant is not an error. */
export function normalizeSpelling(words) {
  return words.flatMap((word) =>
    SPELLING_VARIANTS.reduce(
      (spelling, [pattern, replacement]) =>
        spelling.replace(pattern, replacement),
      word,
    ).split(' '),
  );
}

function countSanskritSyllables(word) {
  return Object.hasOwn(SANSKRIT_LEXICON, word)
    ? SANSKRIT_LEXICON[word].match(/\d/g).length
    : 0;
}

/**
 * Returns the word-level edit distance and the number of reference words scored.
 * A Sanskrit word is not scored: it matches up to one recognized word for each of its syllables.
 */
export function countWordErrors(referenceWords, recognizedWords) {
  // distances[n] is the distance from the reference so far to the first n recognized words.
  let distances = [...Array(recognizedWords.length + 1).keys()];
  let wordCount = 0;

  for (const word of referenceWords) {
    const previous = distances;
    const syllableCount = countSanskritSyllables(word);
    if (syllableCount > 0) {
      distances = previous.map((_, index) => {
        const start = Math.max(0, index - syllableCount);
        return Math.min(...previous.slice(start, index + 1));
      });
      continue;
    }

    wordCount += 1;
    distances = [previous[0] + 1];
    for (const [index, recognizedWord] of recognizedWords.entries()) {
      const substitution = previous[index] + (word === recognizedWord ? 0 : 1);
      const deletion = previous[index + 1] + 1;
      const insertion = distances[index] + 1;
      distances.push(Math.min(substitution, deletion, insertion));
    }
  }
  return {errorCount: distances.at(-1), wordCount};
}
