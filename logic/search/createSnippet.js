import {foldCharacters} from './foldText';
import {getFoldedText} from './searchDocuments';

const WIDE_SCRIPT_PATTERN = /[\u3040-\u9fff\uac00-\ud7a3]/;
const CONTEXT_LENGTHS = {
  wide: {before: 10, after: 24},
  narrow: {before: 24, after: 56},
};
const MAX_WORD_LENGTH = 12;

// Combining marks of Latin, Devanagari and Thai, and low surrogates.
const CONTINUATION_PATTERN =
  /[\u0300-\u036f\u0900-\u0903\u093a-\u094f\u0e31\u0e33-\u0e3a\u0e47-\u0e4e\udc00-\udfff]/;

/** Converts an index into the folded text of `field` to an index into its text. */
function toTextIndex(field, foldedIndex) {
  const {text} = field;
  if (getFoldedText(field).length === text.length) {
    return foldedIndex;
  }
  const getShortfall = (index) =>
    foldedIndex - foldCharacters(text.slice(0, index)).length;

  let index = Math.min(foldedIndex, text.length);
  let shortfall = getShortfall(index);
  while (shortfall < 0) {
    index = Math.max(index + shortfall, 0);
    shortfall = getShortfall(index);
  }
  while (shortfall > 0 && index < text.length) {
    index += shortfall;
    shortfall = getShortfall(index);
  }
  return index;
}

/** Moves `index` forward until it does not split a character from its marks. */
function skipContinuations(text, index) {
  let boundary = Math.min(index, text.length);
  while (boundary < text.length && CONTINUATION_PATTERN.test(text[boundary])) {
    boundary += 1;
  }
  return boundary;
}

/** Returns the space that follows `index` within one word's length, or else `index`. */
function findCutIndex(text, index) {
  const spaceIndex = text.indexOf(' ', index);
  return spaceIndex >= 0 && spaceIndex - index <= MAX_WORD_LENGTH
    ? spaceIndex
    : skipContinuations(text, index);
}

/** Splits the text of a matching `field` into `{before, match, after}` at its first match. */
export function splitAtMatch(field, matchers) {
  const {text} = field;
  const foldedText = getFoldedText(field);
  const range = matchers.map((matcher) => matcher(foldedText)).find(Boolean);
  const start = toTextIndex(field, range.start);
  const end = skipContinuations(text, toTextIndex(field, range.end));
  return {
    before: text.slice(0, start),
    match: text.slice(start, end),
    after: text.slice(end),
  };
}

/** Like `splitAtMatch`, with the context shortened to about two lines. */
export function createSnippet(field, matchers) {
  const {before, match, after} = splitAtMatch(field, matchers);
  const lengths =
    CONTEXT_LENGTHS[WIDE_SCRIPT_PATTERN.test(match) ? 'wide' : 'narrow'];
  const start =
    before.length > lengths.before
      ? findCutIndex(before, before.length - lengths.before)
      : 0;
  const end = findCutIndex(after, lengths.after);
  const prefix = start > 0 ? `…${before.slice(start).trimStart()}` : before;
  const suffix = end < after.length ? `${after.slice(0, end)}…` : after;
  return {
    before: prefix.replaceAll('\n', ' '),
    match,
    after: suffix.replaceAll('\n', ' '),
  };
}
