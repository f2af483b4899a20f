import fc from 'fast-check';

import * as actions from '../../data/store/actions';
import {LANGUAGE_CODES} from '../../logic/localization/languages';

// Small ranges make actions collide on the same section, note and date.
const sectionId = fc.integer({min: 1, max: 3});
const dateTime = fc
  .tuple(fc.integer({min: 10, max: 14}), fc.constantFrom('-05:00', '+09:00'))
  .map(([day, offset]) => `2026-03-${day}T08:00:00.000${offset}`);
const scrollOffset = fc.integer({min: 0, max: 400}).map((value) => value / 8);
const lang = fc.constantFrom(...LANGUAGE_CODES);
const text = fc.oneof(
  fc.constant('Same text'),
  fc.string({unit: 'binary'}).map((value) => `a${value}`),
);
const createRecord = (fields) => fc.record(fields, {noNullPrototype: true});

const draft = createRecord({
  id: fc.constantFrom('a', 'b', 'c'),
  sectionId,
  text,
  updatedAt: dateTime,
}).map((note) => ({
  ...note,
  questionId: `s0${note.sectionId}-r1`,
}));
const readEntry = createRecord({sectionId, readAt: dateTime});

/** Any action that a reader can cause, other than an import. */
const readerAction = fc.oneof(
  createRecord({
    lang,
    textSizeStep: fc.integer({min: 1, max: 5}),
    isStreakHidden: fc.boolean(),
  }).map(actions.settingsChanged),
  createRecord({id: fc.uuid(), sectionId, createdAt: dateTime}).map(
    actions.bookmarkAdded,
  ),
  sectionId.map(actions.bookmarkRemoved),
  createRecord({sectionId, scrollOffset, lastOpenedAt: dateTime}).map(
    actions.sectionPositionChanged,
  ),
  createRecord({sectionId, scrollOffset}).map(actions.fullTextPositionChanged),
  readEntry.map(actions.sectionRead),
  readEntry.map(actions.sectionReadUndone),
  fc.constant(actions.progressReset()),
  createRecord({
    id: fc.uuid(),
    sectionId,
    lang,
    score: fc.nat(4),
    total: fc.constant(4),
    takenAt: dateTime,
  }).map(actions.quizFinished),
  draft.map(actions.draftChanged),
  draft.map((note) =>
    actions.reflectionSaved({...note, createdAt: note.updatedAt}),
  ),
  draft.map(actions.reflectionDeleted),
  createRecord({
    doi: fc.constantFrom('10.1000/a', '10.1000/b:c'),
    title: fc.option(text),
    year: fc.option(fc.integer({min: 1900, max: 2030})),
    isRetracted: fc.boolean(),
    checkedAt: dateTime,
    ok: fc.boolean(),
  }).map(actions.sourceChecked),
);

export const readerActions = fc.array(readerAction, {
  minLength: 1,
  maxLength: 30,
  size: 'max',
});
