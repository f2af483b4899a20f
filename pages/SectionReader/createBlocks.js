import {getParagraphKey, PARTS} from '../../logic/content/structure';

/** Lists the blocks of the reader page. Every language gives the same list. */
export function createBlocks(sectionText) {
  const partBlocks = PARTS.flatMap((part) => [
    {key: part, type: 'partHeader', part},
    ...sectionText[part].map((_, index) => ({
      key: getParagraphKey(part, index),
      type: 'paragraph',
      part,
      index,
    })),
  ]);
  return [
    {key: 'title', type: 'title'},
    ...partBlocks,
    {key: 'terms', type: 'terms'},
    ...sectionText.cases.map(({id}, index) => ({
      key: `case.${id}`,
      type: 'case',
      caseId: id,
      index,
    })),
    {key: 'practice', type: 'practice'},
    {key: 'reflections', type: 'reflections'},
    {key: 'footer', type: 'footer'},
  ];
}
