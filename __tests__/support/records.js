import {createDefaultRecords} from '../../data/storage/createDefaultRecords';
import {getReflectionKey} from '../../data/storage/recordKeys';

export const NOW = '2026-03-10T09:00:00.000-04:00';

export const DEVICE = {
  getLanguageTags: () => ['en-US'],
  getCurrentTime: () => new Date(NOW),
};

export function createSettings(changes) {
  return {...createDefaultRecords(DEVICE).settings, ...changes};
}

export function createReadLog(sectionIds, date = '2026-03-09') {
  return sectionIds.map((sectionId) => ({
    sectionId,
    readAt: `${date}T08:00:00.000-04:00`,
  }));
}

export function createBookmark(sectionId, createdAt = NOW) {
  return {id: `bookmark-${sectionId}`, sectionId, createdAt};
}

export function createReflection(changes) {
  const createdAt = changes?.createdAt ?? '2026-03-01T08:00:00.000-05:00';
  return {
    id: 'note-1',
    sectionId: 1,
    questionId: 's01-r1',
    text: 'Washing the bowls',
    createdAt,
    updatedAt: createdAt,
    ...changes,
  };
}

/** Returns `reflections` as stored records. */
export function indexReflections(...reflections) {
  return Object.fromEntries(
    reflections.map((reflection) => [getReflectionKey(reflection), reflection]),
  );
}
