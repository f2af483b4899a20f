export const MAX_REFLECTION_LENGTH = 5000;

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
