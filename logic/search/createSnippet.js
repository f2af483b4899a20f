import {foldCharacters} from './foldText';

const WIDE_SCRIPT_PATTERN = /[\u3040-\u9fff\uac00-\ud7a3]/;
const BEFORE_WIDTH = 24;
const AFTER_WIDTH = 56;
const MAX_WORD_LENGTH = 12;

// Combining marks of Latin, Devanagari and Thai, and low surrogates.
const CONTINUATION_PATTERN =
  /[\u0300-\u036f\u0900-\u0903\u093a-\u094f\u0e31\u0e33-\u0e3a\u0e47-\u0e4e\udc00-\udfff]/;

/** Returns the length of the start of `text` that folds to `foldedLength` characters. */
function measurePrefix(text, foldedLength) {
  const getMissingLength = (length) =>
    foldedLength - foldCharacters(text.slice(0, length)).length;

  let length = Math.min(foldedLength, text.length);
  let missingLength = getMissingLength(length);
  while (missingLength < 0) {
    length = Math.max(length + missingLength, 0);
    missingLength = getMissingLength(length);
  }
  while (missingLength > 0 && length < text.length) {
    length += missingLength;
    missingLength = getMissingLength(length);
  }
  return length;
}

/** Converts a range of `foldedText` to the range of `text` that it came from. */
function toTextRange(text, foldedText, range) {
  if (foldedText.length === text.length) {
    return range;
  }
  const start = measurePrefix(text, range.start);
  return {
    start,
    end: start + measurePrefix(text.slice(start), range.end - range.start),
  };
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

/** Returns how many characters of `context` fit in `width` Latin characters. */
function getContextLength(context, width) {
  return WIDE_SCRIPT_PATTERN.test(context.slice(0, width / 4))
    ? width / 2
    : width;
}

/** Splits the field of a search `match` into `{before, match, after}` at the first matching word. */
export function splitAtMatch({field: {text}, foldedText, matchers}) {
  const range = matchers.map((matcher) => matcher(foldedText)).find(Boolean);
  const {start, end: matchEnd} = toTextRange(text, foldedText, range);
  const end = skipContinuations(text, matchEnd);
  return {
    before: text.slice(0, start),
    match: text.slice(start, end),
    after: text.slice(end),
  };
}

/** Like `splitAtMatch`, with the context shortened to about two lines. */
export function createSnippet(searchMatch) {
  const {before, match, after} = splitAtMatch(searchMatch);
  const beforeLength = getContextLength(
    before.slice(-BEFORE_WIDTH),
    BEFORE_WIDTH,
  );
  const afterLength = getContextLength(
    after.slice(0, AFTER_WIDTH),
    AFTER_WIDTH,
  );
  const start =
    before.length > beforeLength
      ? findCutIndex(before, before.length - beforeLength)
      : 0;
  const end = findCutIndex(after, afterLength);
  const prefix = start > 0 ? `…${before.slice(start).trimStart()}` : before;
  const suffix = end < after.length ? `${after.slice(0, end)}…` : after;
  return {
    before: prefix.replaceAll('\n', ' '),
    match,
    after: suffix.replaceAll('\n', ' '),
  };
}
