import {sortNewestFirst} from '../dates/storedDates';

/**
 * Returns reflections and drafts as one list, newest first. A reflection with
 * unsaved edits appears once, with its saved text and `hasDraft`.
 */
export function combineNotes(reflections, drafts) {
  const draftsById = new Map(drafts.map((draft) => [draft.id, draft]));
  const reflectionIds = new Set(reflections.map(({id}) => id));
  const savedNotes = reflections.map((reflection) => ({
    ...reflection,
    isSaved: true,
    hasDraft:
      (draftsById.get(reflection.id) ?? reflection).text !== reflection.text,
  }));
  const unsavedNotes = drafts
    .filter(({id}) => !reflectionIds.has(id))
    .map((draft) => ({
      ...draft,
      createdAt: draft.updatedAt,
      isSaved: false,
      hasDraft: true,
    }));
  return sortNewestFirst([...savedNotes, ...unsavedNotes], 'createdAt');
}
