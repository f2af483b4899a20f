import {screen} from '@testing-library/react-native';

import {pressElements, renderApp, typeText} from '../support/renderApp';

async function searchGlossary(query) {
  await renderApp();
  await pressElements('home.glossary');
  await typeText('glossary.search', query);
}

test('lists terms alphabetically, ignoring accents', async () => {
  await searchGlossary('');
  expect(screen.getByTestId('glossary.list')).toHaveTextContent(
    /Annihilation.*Araṇā.*Arhat/,
  );
});

test.each(['generosity', '布施', 'bù shī', 'bushi', 'dana'])(
  'finds a term by "%s"',
  async (query) => {
    await searchGlossary(query);
    expect(screen.getByTestId('glossary.term.generosity')).toBeOnTheScreen();
    expect(screen.queryByTestId('glossary.term.acceptance')).toBeNull();
  },
);

test('says when no term matches', async () => {
  await searchGlossary('zzzz');
  expect(screen.getByText('No terms match')).toBeOnTheScreen();
});

test('a term leads to a section that uses it', async () => {
  await searchGlossary('raft');
  await pressElements('glossary.term.raft', 'termSheet.section.6');
  expect(screen.getByTestId('reader.number')).toHaveTextContent('6/32');
});

test('Japanese terms are in the order of their readings', async () => {
  await renderApp({languageTags: ['ja-JP']});
  await pressElements('home.glossary');
  expect(screen.getByTestId('glossary.list')).toHaveTextContent(
    /悪道.*阿修羅.*阿羅漢.*筏のたとえ/,
  );
});

test('Simplified Chinese terms are in the order of their Buddhist readings', async () => {
  await renderApp({languageTags: ['zh-CN']});
  await pressElements('home.glossary');
  expect(screen.getByTestId('glossary.list')).toHaveTextContent(
    /比丘.*般若波罗蜜/,
  );
});
