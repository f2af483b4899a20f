import {fireEvent, screen, within} from '@testing-library/react-native';
import {ScrollView} from 'react-native';

import {createSettings} from '../support/records';
import {
  advanceTime,
  getStoredValue,
  pressElements,
  renderApp,
  typeText,
} from '../support/renderApp';

async function openFullText(options) {
  const services = await renderApp(options);
  await pressElements('home.library', 'library.fullText');
  return services;
}

test('starts at section 1 and renders only what is near the viewport', async () => {
  await openFullText();
  fireEvent(
    screen.getByTestId('fullText.list').findByType(ScrollView),
    'layout',
    {
      nativeEvent: {layout: {x: 0, y: 0, width: 390, height: 700}},
    },
  );
  await advanceTime();
  expect(screen.getByTestId('fullText.block.1.1')).toBeOnTheScreen();
  expect(screen.queryByTestId('fullText.block.32.1')).toBeNull();
});

test('a jump to a section saves the position', async () => {
  const services = await openFullText();
  await pressElements(
    'fullText.contents',
    'contentsSheet.section.26',
    'header.back',
  );
  expect(getStoredValue(services, 'fullTextPosition')).toEqual({
    sectionId: 26,
    scrollOffset: 0,
  });
});

test('finds a remembered line across its punctuation and line break', async () => {
  await openFullText({languageTags: ['zh-CN']});
  await pressElements('fullText.openSearch');
  await typeText('scriptureSearch.search', '一切有为法如梦');
  expect(
    within(screen.getByTestId('scriptureSearch.result.32.2')).getByTestId(
      'search.match',
    ),
  ).toHaveTextContent('一切有为法， 如梦');
});

test('searches the parallel text too', async () => {
  await openFullText({
    records: {settings: createSettings({parallelLang: 'zh-Hant'})},
  });
  await pressElements('fullText.openSearch');
  await typeText('scriptureSearch.search', '如露');
  expect(screen.getByTestId('scriptureSearch.count')).toHaveTextContent(
    '1 passage',
  );
});

test('says when no passage matches', async () => {
  await openFullText();
  await pressElements('fullText.openSearch');
  await typeText('scriptureSearch.search', 'zzzz');
  expect(screen.getByText('No passages match')).toBeOnTheScreen();
});

test('Back closes the search before the page', async () => {
  await openFullText();
  await pressElements('fullText.openSearch', 'header.back');
  expect(screen.getByTestId('fullText.list')).toBeOnTheScreen();
});
