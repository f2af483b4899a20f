import {fireEvent, screen} from '@testing-library/react-native';

import {SECTION_IDS} from '../../logic/content/structure';
import {createReadLog, createSettings} from '../support/records';
import {
  advanceTime,
  changeAppState,
  pressElements,
  relaunchApp,
  renderApp,
} from '../support/renderApp';

const getTodayDetails = () => screen.getByTestId('home.todayDetails');

test('opening a section moves it to started', async () => {
  await renderApp();
  await pressElements('home.today', 'header.back');
  expect(getTodayDetails()).toHaveTextContent(/^Section 1 · Started/);
});

test('a section marked as read is still read after a restart', async () => {
  const services = await renderApp();
  await pressElements('home.today', 'reader.markAsRead');
  await relaunchApp(services);
  expect(screen.getByTestId('home.readCount')).toHaveTextContent('1/32');
});

test('shows the disclaimer', async () => {
  await renderApp();
  expect(
    screen.getByText(/does not replace medical, psychological/),
  ).toBeOnTheScreen();
});

test('after all 32 sections it keeps 32/32, shows the badge and cycles', async () => {
  await renderApp({
    records: {
      readLog: [
        ...createReadLog(SECTION_IDS, '2026-03-08'),
        ...createReadLog([1]),
      ],
    },
  });
  expect(screen.getByTestId('home.readCount')).toHaveTextContent('32/32');
  expect(screen.getByText('All sections completed')).toBeOnTheScreen();
  expect(getTodayDetails()).toHaveTextContent(
    /^Section 2 · Last read on March 8, 2026/,
  );
});

test('a section opened in the second cycle is started again', async () => {
  await renderApp({records: {readLog: createReadLog(SECTION_IDS)}});
  await pressElements('home.today', 'header.back');
  expect(screen.getByText('Continue reading')).toBeOnTheScreen();
});

test('a broken streak is not shown', async () => {
  await renderApp({records: {readLog: createReadLog([1], '2026-03-01')}});
  expect(screen.queryByTestId('home.streak')).toBeNull();
});

describe('in calendar mode', () => {
  const records = {
    settings: createSettings({dailyMode: 'calendar', startDate: '2026-03-08'}),
  };

  test('Today advances at local midnight', async () => {
    await renderApp({records, now: '2026-03-10T23:59:00-04:00'});
    expect(getTodayDetails()).toHaveTextContent(/^Section 3 /);
    await advanceTime(60_000);
    expect(getTodayDetails()).toHaveTextContent(/^Section 4 /);
  });

  test('Today refreshes on returning to the foreground', async () => {
    await renderApp({records});
    jest.setSystemTime(new Date('2026-03-12T09:00:00-04:00'));
    await changeAppState('active');
    expect(getTodayDetails()).toHaveTextContent(/^Section 5 /);
  });

  test('Restart from today returns to section 1', async () => {
    await renderApp({records});
    await pressElements(
      'home.settings',
      'settings.restartCalendar',
      'header.back',
    );
    expect(getTodayDetails()).toHaveTextContent(/^Section 1 /);
  });
});

test('the streak counts from yesterday while nothing is read today', async () => {
  await renderApp({
    records: {
      readLog: [
        ...createReadLog([1], '2026-03-08'),
        ...createReadLog([2], '2026-03-09'),
      ],
    },
  });
  expect(screen.getByText('2-day streak')).toBeOnTheScreen();
});

test('Hide the streak removes it from Home', async () => {
  await renderApp({records: {readLog: createReadLog([1])}});
  await pressElements('home.settings');
  fireEvent(screen.getByTestId('settings.hideStreak'), 'valueChange', true);
  await pressElements('header.back');
  expect(screen.queryByTestId('home.streak')).toBeNull();
});

test.each(['sequential', 'calendar'])(
  '35 days of daily reading in %s mode visit each section in turn',
  async (dailyMode) => {
    await renderApp({records: {settings: createSettings({dailyMode})}});
    const visitedNumbers = [];
    for (let dayIndex = 0; dayIndex < 35; dayIndex += 1) {
      jest.setSystemTime(new Date(2026, 2, 10 + dayIndex, 9));
      await changeAppState('active');
      await pressElements('home.today');
      visitedNumbers.push(screen.getByTestId('reader.number').props.children);
      await pressElements('reader.markAsRead', 'header.back');
    }
    expect(visitedNumbers).toEqual(
      [...SECTION_IDS, 1, 2, 3].map((id) => `${id}/32`),
    );
    expect(screen.getByText('35-day streak')).toBeOnTheScreen();
  },
  240_000,
);
