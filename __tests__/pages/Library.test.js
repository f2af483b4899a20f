import {screen, within} from '@testing-library/react-native';
import {ScrollView} from 'react-native';

import {BLOCK_HEIGHT, layOutReader} from '../support/reader';
import {createBookmark, createReadLog} from '../support/records';
import {
  getListedIds,
  pressElements,
  renderApp,
  typeText,
} from '../support/renderApp';

async function searchLibrary(query, lang = 'en') {
  await renderApp({languageTags: [lang]});
  await pressElements('home.library');
  await typeText('library.search', query);
}

test('a query of one Latin letter filters nothing', async () => {
  await searchLibrary('z');
  expect(getListedIds('library.section').slice(0, 3)).toEqual([1, 2, 3]);
});

test('title matches come before term matches', async () => {
  await searchLibrary('subhuti');
  expect(getListedIds('library.section').slice(0, 2)).toEqual([2, 21]);
});

test('a result highlights the match as it is written', async () => {
  await searchLibrary('subhuti');
  expect(
    within(screen.getByTestId('library.section.2')).getByTestId('search.match'),
  ).toHaveTextContent('Subhūti');
});

test('a result opens the reader at the matching paragraph', async () => {
  await searchLibrary('misleading');
  await pressElements('library.section.5');
  layOutReader();
  const blockIndex = screen
    .getAllByTestId(/^reader\.block\./)
    .findIndex((block) => within(block).queryByText('misleading'));
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    y: blockIndex * BLOCK_HEIGHT,
    animated: false,
  });
});

test('a Simplified query finds Traditional text', async () => {
  await searchLibrary('一相无相', 'zh-TW');
  expect(getListedIds('library.section')).toEqual([9]);
});

test('theme filters combine with AND', async () => {
  await searchLibrary('');
  await pressElements('library.theme.compassion', 'library.theme.emptiness');
  expect(getListedIds('library.section')).toEqual([14, 17, 25]);
});

test('Clear removes the query and the filters', async () => {
  await searchLibrary('zzzz');
  await pressElements('library.theme.compassion', 'search.clear');
  expect(getListedIds('library.section').slice(0, 3)).toEqual([1, 2, 3]);
});

test('with no match, the query can be taken to the scripture', async () => {
  await searchLibrary('contemplated');
  await pressElements('library.searchScripture');
  expect(screen.getByTestId('scriptureSearch.result.32.2')).toBeOnTheScreen();
});

test('a row speaks its state and bookmark', async () => {
  await renderApp({
    records: {readLog: createReadLog([1]), bookmarks: [createBookmark(1)]},
  });
  await pressElements('home.library');
  expect(
    within(screen.getByTestId('library.section.1')).getByLabelText(
      'Read, Bookmarked',
    ),
  ).toBeOnTheScreen();
});
