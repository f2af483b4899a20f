const TERM_LINK_PATTERN = /\[([^\]]+)\]\(([a-z-]+)\)/g;

/** Replaces each `[text](term-id)` link in `paragraph` with its text. */
export function stripTermLinks(paragraph) {
  return paragraph.replace(TERM_LINK_PATTERN, '$1');
}

/** Splits `paragraph` into `{text, termId}` spans; `termId` is null outside links. */
export function parseTermLinks(paragraph) {
  const spans = [];
  let index = 0;
  for (const match of paragraph.matchAll(TERM_LINK_PATTERN)) {
    spans.push({text: paragraph.slice(index, match.index), termId: null});
    spans.push({text: match[1], termId: match[2]});
    index = match.index + match[0].length;
  }
  spans.push({text: paragraph.slice(index), termId: null});
  return spans.filter((span) => span.text !== '');
}
