import path from 'node:path';

import {getElement, openSection, pressElements} from './openPreview';
import {getTerm} from '../../data/content/termAccessors';

const BACKUP_FIXTURE_PATH = path.join(
  __dirname,
  '../../__tests__/fixtures/backup-v1.json',
);

// A step is a test id to click, or a function of the page.
const open = (sectionId) => (page) => openSection(page, sectionId);
const type = (testId, text) => (page) => getElement(page, testId).fill(text);
const waitFor = (testId) => (page) => getElement(page, testId).waitFor();
const wait = (durationMs) => (page) => page.waitForTimeout(durationMs);
const scrollTo = (testId) => (page) =>
  getElement(page, testId).evaluate((element) => element.scrollIntoView());
const failStorage = (operation) => (page) =>
  page.evaluate((name) => {
    window.previewServices.storage.failures[name] = true;
  }, operation);
const importFile = (file) => async (page) => {
  const chooser = page.waitForEvent('filechooser');
  await pressElements(page, 'home.settings', 'settings.importBackup');
  await (await chooser).setFiles(file);
};
const searchTermName = (testId, termId) => (page) => {
  const lang = new URL(page.url()).searchParams.get('lang') ?? 'en';
  return getElement(page, testId).fill(getTerm(termId, lang).name);
};

const TO_SOURCE = [open(1), 'reader.source.hanley-2015'];
const TO_VERIFIED = [...TO_SOURCE, 'source.verify', wait(900)];
const TO_BROWSER = [...TO_SOURCE, 'source.open'];
const TO_QUIZ = [open(6), 'reader.quiz'];
const TO_EDITOR = [open(5), 'reader.write.s05-r2'];
const TO_FULL_TEXT = ['home.library', 'library.fullText'];
const ANSWER_ALL = [1, 2, 2, 0].flatMap((index) => [
  `quiz.option.${index}`,
  'quiz.next',
]);
const TYPE_NOTE = type(
  'reflection.input',
  'I took the new neighbour’s silence for coldness. She was only unsure of the language.',
);

/** Every screen and state, as preview `parameters` and the `steps` that reach it from launch. */
export const SCENES = {
  home: {},
  'home-first-use': {parameters: {sample: 'fresh'}},
  'home-dusk': {parameters: {sample: 'day26'}},
  'home-night': {parameters: {sample: 'day32'}},
  'home-completed': {parameters: {sample: 'complete'}},
  library: {steps: ['home.library']},
  'library-search': {
    steps: ['home.library', searchTermName('library.search', 'merit')],
  },
  'library-no-match': {
    steps: [
      'home.library',
      'library.theme.compassion',
      type('library.search', 'zzzz'),
    ],
  },
  reader: {steps: [open(5)]},
  'reader-study': {steps: [open(5), scrollTo('reader.block.terms')]},
  'reader-reflections': {steps: [open(1), scrollTo('reader.block.practice')]},
  'reader-end': {
    steps: [open(6), 'reader.markAsRead', scrollTo('reader.block.footer')],
  },
  'reader-parallel-options': {steps: [open(5), 'reader.parallel']},
  'reader-parallel': {
    steps: [
      open(32),
      'reader.parallel',
      'parallelSheet.zh-Hant',
      scrollTo('reader.block.scripture.1'),
    ],
  },
  'reader-pinyin': {
    steps: [
      open(5),
      'reader.parallel',
      'parallelSheet.pinyin',
      'parallelSheet.close',
    ],
  },
  'reader-playing': {
    needsAudio: true,
    steps: [open(5), 'reader.playAll', wait(1500)],
  },
  'reader-audio-error': {
    needsAudio: true,
    parameters: {corruptAudio: 'scripture'},
    steps: [open(5), 'reader.playAll', waitFor('message'), wait(700)],
  },
  'term-sheet': {steps: [open(5), 'reader.term.marks']},
  'term-sheet-long': {steps: [open(2), 'reader.term.complete-awakening']},
  source: {steps: TO_SOURCE},
  'source-checking': {parameters: {verify: 'timeout'}, steps: TO_VERIFIED},
  'source-found': {steps: TO_VERIFIED},
  'source-cached': {steps: [open(2), 'reader.source.flynn-2008']},
  'source-retracted': {parameters: {verify: 'retracted'}, steps: TO_VERIFIED},
  'source-failed': {parameters: {verify: 'notFound'}, steps: TO_VERIFIED},
  'source-offline': {parameters: {network: 'offline'}, steps: TO_VERIFIED},
  'source-no-doi': {parameters: {doi: 'missing'}, steps: TO_SOURCE},
  'browser-loading': {parameters: {browser: 'loading'}, steps: TO_BROWSER},
  'browser-error': {parameters: {browser: 'error'}, steps: TO_BROWSER},
  'browser-insecure': {parameters: {browser: 'insecure'}, steps: TO_BROWSER},
  'browser-offline': {parameters: {network: 'offline'}, steps: TO_BROWSER},
  quiz: {steps: TO_QUIZ},
  'quiz-feedback': {steps: [...TO_QUIZ, 'quiz.option.0', wait(400)]},
  'quiz-result': {steps: [...TO_QUIZ, ...ANSWER_ALL]},
  'reflection-empty': {steps: TO_EDITOR},
  reflection: {steps: [...TO_EDITOR, TYPE_NOTE]},
  'reflection-edit': {steps: [open(1), 'reader.note', TYPE_NOTE]},
  'reflection-over-limit': {
    steps: [...TO_EDITOR, type('reflection.input', 'Like dew. '.repeat(502))],
  },
  'reflection-delete': {steps: [...TO_EDITOR, TYPE_NOTE, 'reflection.delete']},
  'reflection-write-failure': {
    steps: [...TO_EDITOR, failStorage('write'), TYPE_NOTE, 'header.back'],
  },
  bookmarks: {steps: ['home.bookmarks']},
  'bookmarks-undo': {steps: ['home.bookmarks', 'bookmarks.remove.14']},
  'bookmarks-empty': {parameters: {sample: 'fresh'}, steps: ['home.bookmarks']},
  glossary: {steps: ['home.glossary']},
  'glossary-no-match': {
    steps: ['home.glossary', type('glossary.search', 'zzzz')],
  },
  journal: {steps: ['home.journal']},
  'journal-search': {steps: ['home.journal', type('journal.search', 'list')]},
  'journal-empty': {parameters: {sample: 'fresh'}, steps: ['home.journal']},
  'journal-read-failure': {steps: [failStorage('read'), 'home.journal']},
  'full-text': {steps: TO_FULL_TEXT},
  'full-text-contents': {steps: [...TO_FULL_TEXT, 'fullText.contents']},
  'full-text-pinyin': {
    steps: [
      ...TO_FULL_TEXT,
      'fullText.contents',
      'contentsSheet.section.26',
      'fullText.parallel',
      'parallelSheet.pinyin',
      'parallelSheet.close',
    ],
  },
  'full-text-search-empty': {steps: [...TO_FULL_TEXT, 'fullText.openSearch']},
  'full-text-search': {
    steps: [
      ...TO_FULL_TEXT,
      'fullText.openSearch',
      searchTermName('scriptureSearch.search', 'tathagata'),
    ],
  },
  settings: {steps: ['home.settings']},
  'settings-data': {
    steps: [
      'home.settings',
      'settings.dailyMode.calendar',
      scrollTo('settings.about'),
    ],
  },
  'settings-reset': {steps: ['home.settings', 'settings.reset']},
  'settings-import': {
    steps: [importFile(BACKUP_FIXTURE_PATH), waitFor('popup')],
  },
  'settings-import-error': {
    steps: [
      importFile({
        name: 'notes.txt',
        mimeType: 'text/plain',
        buffer: Buffer.from('notes'),
      }),
      waitFor('popup'),
    ],
  },
  language: {steps: ['home.settings', 'settings.language']},
  about: {steps: ['home.settings', 'settings.about']},
  licenses: {steps: ['home.settings', 'settings.about', 'about.licenses']},
  'storage-damaged': {parameters: {sample: 'damaged'}},
  'storage-read-failure': {parameters: {storage: 'readFailure'}},
  'storage-newer-version': {parameters: {sample: 'newerVersion'}},
  recovery: {
    parameters: {browser: 'crash'},
    expectedError: /Simulated rendering error/,
    steps: TO_BROWSER,
  },
};

/** The parameters that every scene starts from. */
export const SCENE_PARAMETERS = {sample: 'week', now: '2027-01-10T09:00:00'};

export async function runSteps(page, steps = []) {
  for (const step of steps) {
    await (typeof step === 'string' ? pressElements(page, step) : step(page));
  }
}
