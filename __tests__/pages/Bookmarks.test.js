import {fireEvent, screen} from '@testing-library/react-native';

import {createBookmark} from '../support/records';
import {
  advanceTime,
  getListedIds,
  pressElements,
  renderApp,
} from '../support/renderApp';

async function openBookmarks() {
  const bookmarks = [
    createBookmark(7, '2026-03-02T08:00:00.000-05:00'),
    createBookmark(2, '2026-03-04T08:00:00.000-05:00'),
    createBookmark(9, '2026-03-01T08:00:00.000-05:00'),
  ];
  await renderApp({records: {bookmarks}});
  await pressElements('home.bookmarks');
}

test('lists bookmarks newest first', async () => {
  await openBookmarks();
  expect(getListedIds('bookmarks.section')).toEqual([2, 7, 9]);
});

test('the accessibility action removes a bookmark', async () => {
  await openBookmarks();
  fireEvent(screen.getByTestId('bookmarks.section.7'), 'accessibilityAction', {
    nativeEvent: {actionName: 'remove'},
  });
  await advanceTime();
  expect(getListedIds('bookmarks.section')).toEqual([2, 9]);
});

test('Undo restores a bookmark at its index', async () => {
  await openBookmarks();
  await pressElements('bookmarks.remove.7', 'message.undo');
  expect(getListedIds('bookmarks.section')).toEqual([2, 7, 9]);
});
