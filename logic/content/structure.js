export const SECTION_COUNT = 32;

export const SECTION_IDS = Array.from(
  {length: SECTION_COUNT},
  (_, index) => index + 1,
);

export const THEME_IDS = [
  'non-abiding',
  'non-form',
  'generosity',
  'compassion',
  'emptiness',
];

/** The narrated parts of a section, in reading order. */
export const PARTS = ['scripture', 'rendering', 'beginner'];

/** Returns the key of the reader block that holds paragraph `index` of `part`. */
export function getParagraphKey(part, index) {
  return `${part}.${index}`;
}
