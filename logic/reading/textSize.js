const TEXT_SCALES = [0.85, 1, 1.15, 1.3, 1.5];

export const TEXT_SIZE_STEPS = TEXT_SCALES.map((_, index) => index + 1);

export const DEFAULT_TEXT_SIZE_STEP = 3;

export function getTextScale(textSizeStep) {
  return TEXT_SCALES[textSizeStep - 1];
}
