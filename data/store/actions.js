// Action creators are named for the event that they report.

export function settingsChanged(changes) {
  return {type: 'settingsChanged', changes};
}

export function bookmarkAdded(bookmark) {
  return {type: 'bookmarkAdded', bookmark};
}

export function bookmarkRemoved(sectionId) {
  return {type: 'bookmarkRemoved', sectionId};
}

export function sectionPositionChanged(progress) {
  return {type: 'sectionPositionChanged', progress};
}

export function fullTextPositionChanged(position) {
  return {type: 'fullTextPositionChanged', position};
}

export function sectionRead(entry) {
  return {type: 'sectionRead', entry};
}

export function sectionReadUndone(entry) {
  return {type: 'sectionReadUndone', entry};
}

export function progressReset() {
  return {type: 'progressReset'};
}

export function quizFinished(attempt) {
  return {type: 'quizFinished', attempt};
}

export function draftChanged(draft) {
  return {type: 'draftChanged', draft};
}

export function reflectionSaved(reflection) {
  return {type: 'reflectionSaved', reflection};
}

export function reflectionDeleted({sectionId, id}) {
  return {type: 'reflectionDeleted', reflection: {sectionId, id}};
}

export function sourceChecked(check) {
  return {type: 'sourceChecked', check};
}

export function backupImported(backup) {
  return {type: 'backupImported', backup};
}
