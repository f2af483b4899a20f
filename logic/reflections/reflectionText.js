export const MAX_REFLECTION_LENGTH = 5000;

const PREVIEW_LENGTH = 700;
const SURROGATE_PAIR_PATTERN = /[\ud800-\udbff][\udc00-\udfff]/g;

export function countCodePoints(text) {
  return text.length - (text.match(SURROGATE_PAIR_PATTERN)?.length ?? 0);
}

export function isBlank(text) {
  return text.trim() === '';
}

export function canSaveReflection(text) {
  return !isBlank(text) && countCodePoints(text) <= MAX_REFLECTION_LENGTH;
}

/** Returns the start of `text`, long enough to fill a preview that is clamped by lines. */
export function getPreviewText(text) {
  return text.slice(0, PREVIEW_LENGTH);
}
