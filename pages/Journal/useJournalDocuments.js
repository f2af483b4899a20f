import {useEffect, useMemo} from 'react';

import {usePresentation} from '../../components/presentation';
import {
  getQuestionText,
  getSectionText,
} from '../../data/content/sectionAccessors';
import {foldDocument} from '../../logic/search/searchDocuments';

const FOLD_BATCH_SIZE = 25;

/** Leaves the first paint of the list undisturbed. */
const FOLD_DELAY_MS = 150;

/** Returns one search document per note, and folds their text in the background. */
export function useJournalDocuments(notes) {
  const {lang} = usePresentation();
  const documents = useMemo(
    () =>
      notes.map((note) => ({
        note,
        fields: [
          {name: 'text', text: note.text, rank: 0},
          {name: 'question', text: getQuestionText(note, lang), rank: 0},
          {
            name: 'title',
            text: getSectionText(note.sectionId, lang).title,
            rank: 0,
          },
        ],
      })),
    [notes, lang],
  );

  // Without this, the first keystroke would fold years of notes at once.
  useEffect(() => {
    let timeoutId;
    function scheduleBatch(start) {
      if (start < documents.length) {
        timeoutId = setTimeout(() => {
          const batch = documents.slice(start, start + FOLD_BATCH_SIZE);
          batch.forEach(foldDocument);
          scheduleBatch(start + FOLD_BATCH_SIZE);
        });
      }
    }
    timeoutId = setTimeout(() => scheduleBatch(0), FOLD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [documents]);

  return documents;
}
