import {screen, within} from '@testing-library/react-native';

import {getSectionText} from '../../data/content/sectionAccessors';
import {
  createReadLog,
  createReflection,
  indexReflections,
  NOW,
} from '../support/records';
import {
  pressElements,
  pressText,
  renderApp,
  typeText,
} from '../support/renderApp';

const RECORDS = {
  readLog: [
    ...createReadLog([1], '2026-02-27'),
    ...createReadLog([2, 3], '2026-03-09'),
  ],
  ...indexReflections(
    createReflection(),
    createReflection({
      id: 'note-2',
      sectionId: 6,
      questionId: 's06-r1',
      text: 'Le radeau, déjà posé 筏喻',
      createdAt: NOW,
    }),
  ),
};

async function openJournal(records = RECORDS) {
  const services = await renderApp({records});
  await pressElements('home.journal');
  return services;
}

test('lists reflections newest first, with section, date and question', async () => {
  await openJournal();
  const [newest, oldest] = screen.getAllByTestId('journal.note');
  expect(newest).toHaveTextContent(
    /^Section 6 · True trust is rare · March 10, 2026/,
  );
  expect(
    within(oldest).getByText(
      getSectionText(1, 'en').reflectionQuestions[0].text,
    ),
  ).toBeOnTheScreen();
});

test.each(['deja', '喻'])(
  'finds a reflection in another language by "%s"',
  async (query) => {
    await openJournal();
    await typeText('journal.search', query);
    expect(screen.getByTestId('journal.note')).toHaveTextContent(/Le radeau/);
  },
);

test('says when no reflection matches', async () => {
  await openJournal();
  await typeText('journal.search', 'zzzz');
  expect(screen.getByText('No reflections match')).toBeOnTheScreen();
});

test('shows an edit on return', async () => {
  await openJournal();
  await pressText('Washing the bowls');
  await typeText('reflection.input', 'Drying the bowls');
  await pressElements('reflection.save');
  expect(screen.getByText('Drying the bowls')).toBeOnTheScreen();
});

test('shares every reflection as plain text', async () => {
  const {fileTransfer} = await openJournal();
  await pressElements('journal.share');
  expect(fileTransfer.shareFile).toHaveBeenCalledWith({
    name: 'dewlight-journal-2026-03-10.txt',
    mimeType: 'text/plain',
    text: expect.stringMatching(
      /March 10, 2026 · Section 6.*Le radeau.*Washing the bowls\n$/s,
    ),
  });
});

test('says when sharing fails', async () => {
  const {fileTransfer} = await openJournal();
  fileTransfer.shareFile.mockRejectedValue(new Error('No space'));
  await pressElements('journal.share');
  expect(screen.getByText(/could not be shared/)).toBeOnTheScreen();
});

test('the calendar marks the days read in each month', async () => {
  await openJournal();
  expect(screen.getByLabelText(/: Read$/)).toHaveAccessibleName(
    'March 9, 2026: Read',
  );
  await pressElements('journal.previousMonth');
  expect(screen.getByLabelText(/: Read$/)).toHaveAccessibleName(
    'February 27, 2026: Read',
  );
});

test('an empty journal leads to today’s section', async () => {
  await openJournal({});
  await pressText('Open today’s section');
  expect(screen.getByTestId('reader.number')).toHaveTextContent('1/32');
});

test('a failed read can be tried again', async () => {
  const {storage} = await renderApp({records: RECORDS});
  storage.failures.read = true;
  await pressElements('home.journal');
  storage.failures.read = false;
  await pressText('Try again');
  expect(screen.getAllByTestId('journal.note')).toHaveLength(2);
});
