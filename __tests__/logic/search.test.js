import fc from 'fast-check';

import {compileQuery} from '../../logic/search/compileQuery';
import {createSnippet, splitAtMatch} from '../../logic/search/createSnippet';
import {foldText} from '../../logic/search/foldText';
import {searchDocuments} from '../../logic/search/searchDocuments';

const createDocument = (...texts) => ({
  fields: texts.map((text, rank) => ({text, rank})),
});

function findMatch(query, text, lang) {
  return searchDocuments([createDocument(text)], compileQuery(query, lang))[0]
    ?.match;
}

function isMatch(query, text, lang) {
  return findMatch(query, text, lang) !== undefined;
}

describe('foldText', () => {
  test.each([
    ['Subhūti', 'subhuti'],
    ['công đức', 'cong duc'],
    ['Großzügigkeit', 'grosszugigkeit'],
    ['Cœur', 'coeur'],
    ['無相', '无相'],
    ['仏と経', '佛と经'],
    ['ダーナ', 'だーな'],
    ['ﾀﾞｰﾅ　ＡＢＣ', 'だーな abc'],
    [' “Non-abiding,”\n he said… ', 'non abiding he said'],
    ['दान', 'दान'],
    ['공덕', '공덕'],
    ['คำที่', 'คำที่'],
  ])('folds %s to %s', (text, expected) => {
    expect(foldText(text)).toBe(expected);
  });

  test('gives the same result for decomposed input', () => {
    const text = 'Chỗ が 공';
    expect(foldText(text.normalize('NFD'))).toBe(foldText(text));
  });
});

describe('matching', () => {
  test.each([
    ['subhuti', 'Subhūti', 'en'],
    ['cong duc', 'công đức', 'vi'],
    ['grosszugigkeit', 'Großzügigkeit', 'de'],
    ['无相', '無相', 'zh-Hant'],
    ['無相', '无相', 'zh-Hans'],
    ['执着', '执著', 'zh-Hans'],
    ['一切有为法如梦', '一切有为法，如梦', 'zh-Hans'],
    ['一切 有为法', '一切有为法', 'zh-Hans'],
    ['だーな', 'ダーナ', 'ja'],
    ['ทาน', 'การให้ทานนั้น', 'th'],
    ['raft tea', 'the teaching is like a raft', 'en'],
    ['eveil', 'l’éveil', 'fr'],
    ['공', '그 공덕은', 'ko'],
    ['(raft)*', 'a raft', 'en'],
  ])('"%s" matches "%s" in %s', (query, text, lang) => {
    expect(isMatch(query, text, lang)).toBe(true);
  });

  test.each([
    ['かく', 'がく', 'ja'],
    ['か', 'がく', 'ja'],
    ['दिन', 'दान', 'hi'],
    ['고', '공', 'ko'],
    ['aft', 'raft', 'en'],
    ['ra.t', 'raft', 'en'],
    ['raft boat', 'a raft', 'en'],
  ])('"%s" does not match "%s" in %s', (query, text, lang) => {
    expect(isMatch(query, text, lang)).toBe(false);
  });

  test.each([
    ['a', 'en'],
    ['द', 'hi'],
    ['?!', 'en'],
    ['，', 'zh-Hans'],
  ])('"%s" is too short to filter in %s', (query, lang) => {
    expect(compileQuery(query, lang)).toBeNull();
  });

  test('query words may match different fields', () => {
    expect(
      searchDocuments(
        [createDocument('raft', 'shore')],
        compileQuery('shore raft', 'en'),
      ),
    ).toHaveLength(1);
  });

  test('a substring does not match across two fields', () => {
    expect(
      searchDocuments(
        [createDocument('如露', '如电')],
        compileQuery('露如', 'zh-Hans'),
      ),
    ).toEqual([]);
  });

  test('results are ordered by the rank of the matching field', () => {
    const documents = [createDocument('shore', 'raft'), createDocument('raft')];
    const results = searchDocuments(documents, compileQuery('raft', 'en'));
    expect(results.map(({document}) => documents.indexOf(document))).toEqual([
      1, 0,
    ]);
  });
});

describe('snippets', () => {
  test.each([
    ['gabe', 'Die große, maßlose Gabe', 'de', 'Gabe'],
    ['grosse', 'Die große Gabe', 'de', 'große'],
    ['gift', 'the ﬁrst ﬁne gift', 'en', 'gift'],
    ['duc', 'công đức'.normalize('NFD'), 'vi', 'đức'.normalize('NFD')],
    ['法如梦', '有为法，如梦幻', 'zh-Hans', '法，如梦'],
    ['ท', 'คำที่', 'th', 'ที่'],
  ])('"%s" in "%s" (%s) highlights "%s"', (query, text, lang, expected) => {
    expect(splitAtMatch(findMatch(query, text, lang)).match).toBe(expected);
  });

  test('long context is cut between words', () => {
    const filler = 'sand of the Ganges '.repeat(9);
    const {before, after} = createSnippet(
      findMatch('raft', `${filler}raft ${filler}`, 'en'),
    );
    expect(before).toMatch(/^…(sand|of|the|Ganges) /);
    expect(after).toMatch(/ (sand|of|the|Ganges)…$/);
  });

  test('splitting any text loses no character', () => {
    const anyText = fc.string({unit: 'grapheme'});
    const property = fc.property(anyText, anyText, (before, after) => {
      const text = `${before} raft ${after}`;
      const parts = splitAtMatch(findMatch('raft', text, 'en'));
      expect(parts.before + parts.match + parts.after).toBe(text);
    });
    fc.assert(property, {seed: 32});
  });
});
