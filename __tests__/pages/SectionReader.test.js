import {fireEvent, screen, within} from '@testing-library/react-native';
import {ScrollView} from 'react-native';

import {getSectionText} from '../../data/content/sectionAccessors';
import {getTerm} from '../../data/content/termAccessors';
import {stripTermLinks} from '../../logic/content/termLinks';
import {
  BLOCK_HEIGHT,
  dragReader,
  getEndOffset,
  layOutReader,
  reportScroll,
} from '../support/reader';
import {createReadLog, createSettings, NOW} from '../support/records';
import {
  advanceTime,
  getListedIds,
  getStoredValue,
  openSection,
  pressElements,
  relaunchApp,
  renderApp,
} from '../support/renderApp';

async function openFirstSection(records) {
  const services = await renderApp({records});
  await openSection(1);
  layOutReader();
  return services;
}

const createProgress = (scrollOffset, lastOpenedAt = NOW) => [
  {sectionId: 1, scrollOffset, lastOpenedAt},
];

describe('marking as read', () => {
  test('scrolling to the end marks the section', async () => {
    const services = await openFirstSection();
    await dragReader(getEndOffset());
    expect(getStoredValue(services, 'readLog')).toMatchObject([{sectionId: 1}]);
  });

  test('a restored position at the end does not mark it', async () => {
    const services = await openFirstSection({progress: createProgress(999)});
    await reportScroll(getEndOffset());
    expect(getStoredValue(services, 'readLog')).toBeNull();
  });

  test('after Undo, scrolling does not mark it again', async () => {
    const services = await openFirstSection();
    await dragReader(getEndOffset());
    await pressElements('message.undo');
    await dragReader(0);
    await dragReader(getEndOffset());
    expect(getStoredValue(services, 'readLog')).toEqual([]);
  });

  test('a section has one log entry per date', async () => {
    const services = await openFirstSection({
      readLog: createReadLog([1], '2026-03-10'),
    });
    await dragReader(getEndOffset());
    expect(getStoredValue(services, 'readLog')).toHaveLength(1);
  });

  test('reading again on a later date appends an entry', async () => {
    const services = await openFirstSection({readLog: createReadLog([1])});
    await pressElements('reader.markAsRead');
    expect(getStoredValue(services, 'readLog')).toHaveLength(2);
  });

  test('readAt keeps ASCII digits and the UTC offset in Hindi', async () => {
    const services = await openFirstSection({
      settings: createSettings({lang: 'hi'}),
    });
    await pressElements('reader.markAsRead');
    expect(getStoredValue(services, 'readLog')[0].readAt).toMatch(
      /^2026-03-10T09:00:\d\d\.\d{3}-04:00$/,
    );
  });

  test('a failed write is shown and the section stays unread', async () => {
    const services = await openFirstSection();
    services.storage.failures.write = true;
    await pressElements('reader.markAsRead');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByText('Mark as read')).toBeOnTheScreen();
  });
});

describe('the reading position', () => {
  test('is restored after a kill', async () => {
    const services = await openFirstSection();
    await dragReader(3.5 * BLOCK_HEIGHT);
    await advanceTime(1000);
    await relaunchApp(services);
    await pressElements('home.today');
    layOutReader();
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
      y: 3.5 * BLOCK_HEIGHT,
      animated: false,
    });
  });

  test('stays cleared after a reset from the section’s own Settings button', async () => {
    const services = await openFirstSection();
    await dragReader(3.5 * BLOCK_HEIGHT);
    await pressElements(
      'reader.textSize',
      'settings.reset',
      'popup.confirm',
      'header.back',
      'header.back',
    );
    expect(getStoredValue(services, 'progress')).toEqual([]);
  });

  test('starts at the top for a section finished on an earlier day', async () => {
    await openFirstSection({
      readLog: createReadLog([1]),
      progress: createProgress(12, '2026-03-09T08:00:00.000-04:00'),
    });
    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });
});

describe('terms', () => {
  test('a linked term opens its sheet with the original, pinyin and Sanskrit', async () => {
    await renderApp();
    await openSection(5);
    fireEvent.press(screen.getAllByRole('link', {name: 'Tathāgata'})[0]);
    const sheet = screen.getByTestId('termSheet');
    expect(sheet).toHaveTextContent(/如來.*rú lái · tathāgata/);
    expect(
      within(sheet).getByText(getTerm('tathagata', 'en').gloss),
    ).toBeOnTheScreen();
  });

  test('the sheet lists the other sections that use the term', async () => {
    await renderApp();
    await openSection(5);
    await pressElements('reader.term.marks');
    expect(getListedIds('termSheet.section')).toEqual([4, 20, 27]);
  });

  test('opening other sections does not grow the stack', async () => {
    await renderApp();
    await openSection(5);
    await pressElements(
      'reader.term.marks',
      'termSheet.section.20',
      'reader.next',
    );
    expect(screen.getByTestId('reader.number')).toHaveTextContent('21/32');
    await pressElements('header.back');
    expect(screen.getByTestId('library')).toBeOnTheScreen();
  });
});

describe('parallel text', () => {
  const getParagraph = (lang) =>
    stripTermLinks(getSectionText(1, lang).scripture[0]);

  test.each(['zh-Hant', 'th'])('pairs each paragraph with %s', async (lang) => {
    await openFirstSection();
    await pressElements('reader.parallel', `parallelSheet.${lang}`);
    const block = within(screen.getByTestId('reader.block.scripture.0'));
    expect(block.getByText(getParagraph(lang))).toBeOnTheScreen();
    expect(block.getByText(getParagraph('en'))).toBeOnTheScreen();
  });

  test('is remembered after a restart', async () => {
    const services = await openFirstSection();
    await pressElements('reader.parallel', 'parallelSheet.zh-Hant');
    await relaunchApp(services);
    await pressElements('home.today');
    expect(screen.getByText(getParagraph('zh-Hant'))).toBeOnTheScreen();
  });

  test('turning on pinyin also shows the Chinese, with the Buddhist readings', async () => {
    await openFirstSection();
    await pressElements('reader.parallel');
    fireEvent(screen.getByTestId('parallelSheet.pinyin'), 'valueChange', true);
    await pressElements('parallelSheet.close');
    expect(screen.getAllByTestId('pinyin.paragraph')[0]).toHaveTextContent(
      /qí 祇shù 樹jǐ 給/,
    );
  });
});
