// The twelve acceptance checks of docs/release.md, through the real screens.
import {screen, within} from '@testing-library/react-native';

import {getSection, getSectionText} from '../../data/content/sectionAccessors';
import {stripTermLinks} from '../../logic/content/termLinks';
import {loadTranslations} from '../../logic/localization/loadTranslations';
import {finishTrack, getPlayedParts} from '../support/playback';
import {answerQuiz, dragReader, layOutReader} from '../support/reader';
import {
  createBookmark,
  createReadLog,
  createReflection,
  createSettings,
  indexReflections,
} from '../support/records';
import {
  advanceTime,
  getListedIds,
  getStoredValue,
  getStoredValues,
  openSection,
  pressElements,
  relaunchApp,
  renderApp,
  typeText,
} from '../support/renderApp';

test('1. a fresh install shows section 1, 0/32 and no bookmarks', async () => {
  await renderApp();
  expect(screen.getByTestId('home.todayDetails')).toHaveTextContent(
    /^Section 1 · Not started/,
  );
  expect(screen.getByTestId('home.readCount')).toHaveTextContent('0/32');

  await pressElements('home.bookmarks');
  expect(
    screen.getByText('No bookmarks yet. Tap the bookmark icon while reading.'),
  ).toBeOnTheScreen();
});

test('2. Play all three plays the parts in order and ends', async () => {
  const services = await renderApp();
  await openSection(3);
  await pressElements('reader.playAll');
  await finishTrack();
  await finishTrack();
  await finishTrack();

  expect(getPlayedParts()).toEqual([
    'Scripture',
    'Modern rendering',
    'Beginner explanation',
  ]);
  expect(screen.queryByTestId('player')).toBeNull();
  expect(screen.getByText('Play all three')).toBeOnTheScreen();
  expect(services.keepAwake.isEnabled).toBe(false);
});

test('3. in German each part says that audio is not available', async () => {
  await renderApp({records: {settings: createSettings({lang: 'de'})}});
  await pressElements('home.today');

  expect(
    screen.getAllByText(loadTranslations('de').audio.unavailable),
  ).toHaveLength(3);
  expect(screen.queryAllByTestId(/^reader\.play/)).toEqual([]);
});

test('4. with sections 1 and 2 read, Today is section 3', async () => {
  await renderApp();
  await pressElements(
    'home.today',
    'reader.markAsRead',
    'reader.next',
    'reader.markAsRead',
    'header.back',
  );

  expect(screen.getByTestId('home.todayDetails')).toHaveTextContent(
    /^Section 3 /,
  );
});

test('5. search and theme filter combine, and an unknown word matches nothing', async () => {
  await renderApp();
  await pressElements('home.library');
  await typeText('library.search', 'generosity');
  await pressElements('library.theme.compassion');
  expect(getListedIds('library.section')).toEqual([14]);
  expect(getSection(14).themes).toEqual(
    expect.arrayContaining(['generosity', 'compassion']),
  );

  await typeText('library.search', 'zzzz');
  expect(screen.getByText('No sections match')).toBeOnTheScreen();
});

test('6. a bookmark survives a kill', async () => {
  const services = await renderApp();
  await pressElements('home.today', 'reader.bookmark');

  await relaunchApp(services);
  await pressElements('home.bookmarks', 'bookmarks.section.1');
  expect(screen.getByRole('checkbox', {name: 'Bookmark'})).toBeChecked();
});

test('7. size 5 and Japanese keep the section and position', async () => {
  const services = await renderApp();
  await openSection(5);
  layOutReader();
  await dragReader(450);
  await pressElements(
    'reader.textSize',
    'settings.textSizeStep.5',
    'settings.language',
    'language.ja',
    'header.back',
    'header.back',
  );

  const paragraph = stripTermLinks(getSectionText(5, 'ja').scripture[0]);
  expect(screen.getByText(paragraph)).toHaveStyle({
    fontSize: 24,
    fontFamily: 'NotoSerifJP-Regular',
  });
  expect(getStoredValue(services, 'progress')).toMatchObject([
    {sectionId: 5, scrollOffset: 4.5},
  ]);
});

test('8. three correct answers of four show 3/4 in the result and the Library', async () => {
  await renderApp();
  await openSection(2);
  await pressElements('reader.quiz');
  await answerQuiz(2, 3);
  expect(screen.getByTestId('quiz.score')).toHaveTextContent('3/4');

  await pressElements('quiz.backToSection', 'header.back');
  expect(
    within(screen.getByTestId('library.section.2')).getByText('3/4'),
  ).toBeOnTheScreen();
});

test('9. a reflection is saved, edited and deleted', async () => {
  const services = await renderApp();
  await pressElements('home.today', 'reader.write.s01-r1');
  await typeText('reflection.input', 'First thought');
  await pressElements('reflection.save');
  const [saved] = getStoredValues(services, 'reflection:');

  await advanceTime(60_000);
  await pressElements('reader.note');
  await typeText('reflection.input', 'Second thought');
  await pressElements('reflection.save');
  const [edited] = getStoredValues(services, 'reflection:');
  expect(edited).toMatchObject({
    id: saved.id,
    text: 'Second thought',
    createdAt: saved.createdAt,
  });
  expect(Date.parse(edited.updatedAt)).toBeGreaterThan(
    Date.parse(saved.updatedAt),
  );

  await pressElements('reader.note', 'reflection.delete', 'popup.confirm');
  expect(screen.queryByTestId('reader.note')).toBeNull();
  expect(getStoredValues(services, 'reflection:')).toEqual([]);
});

test('10. Verify while offline says so, and reading continues', async () => {
  const services = await renderApp();
  services.network.isConnected = false;
  await pressElements(
    'home.today',
    'reader.source.hanley-2015',
    'source.verify',
  );
  expect(
    screen.getByText("You're offline. Try again when connected."),
  ).toBeOnTheScreen();

  await pressElements('header.back');
  expect(screen.getByTestId('reader.block.scripture.0')).toBeOnTheScreen();
});

test('11. a 404 shows "Could not verify" and caches no success', async () => {
  const services = await renderApp();
  services.network.response = 'notFound';
  await pressElements(
    'home.today',
    'reader.source.hanley-2015',
    'source.verify',
  );

  expect(screen.getByText('Could not verify')).toBeOnTheScreen();
  expect(getStoredValues(services, 'sourceCheck:')).toMatchObject([
    {ok: false},
  ]);
});

test('12. Reset progress keeps bookmarks and reflections', async () => {
  await renderApp({
    records: {
      readLog: createReadLog([1, 2, 3, 4, 5]),
      bookmarks: [createBookmark(1)],
      ...indexReflections(createReflection()),
    },
  });
  await pressElements(
    'home.settings',
    'settings.reset',
    'popup.confirm',
    'header.back',
  );
  expect(screen.getByTestId('home.readCount')).toHaveTextContent('0/32');

  await pressElements('home.bookmarks', 'bookmarks.section.1');
  expect(screen.getByText('Washing the bowls')).toBeOnTheScreen();
});
