import {parseTermLinks, stripTermLinks} from './termLinks';

const HAN_PATTERN = /[\u3400-\u9fff]/g;
const CELL_PATTERN =
  /([“‘「『《]*)([\u3400-\u9fff])([^\u3400-\u9fff“‘「『《\n]*)(\n?)/g;

/** Divides the space-separated syllables of a section among its Chinese `paragraphs`. */
export function splitPinyinByParagraph(paragraphs, sectionPinyin) {
  const syllables = sectionPinyin.split(' ');
  return paragraphs.map((paragraph) =>
    syllables.splice(0, paragraph.match(HAN_PATTERN).length),
  );
}

/**
 * Returns the lines of a Chinese `paragraph`, each an array with one cell per
 * character. Punctuation belongs to the adjacent cell, so wrapping cannot isolate it.
 */
export function createPinyinLines(paragraph, syllables) {
  const termIds = parseTermLinks(paragraph).flatMap(({text, termId}) =>
    (text.match(HAN_PATTERN) ?? []).map(() => termId),
  );
  const matches = [...stripTermLinks(paragraph).matchAll(CELL_PATTERN)];
  const lines = [[]];
  matches.forEach(([, prefix, character, suffix, lineBreak], index) => {
    lines[lines.length - 1].push({
      prefix,
      character,
      suffix,
      syllable: syllables[index],
      termId: termIds[index],
    });
    if (lineBreak) {
      lines.push([]);
    }
  });
  return lines;
}
