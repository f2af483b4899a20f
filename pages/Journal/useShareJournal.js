import {useShowMessage} from '../../components/messages';
import {usePresentation} from '../../components/presentation';
import {useExclusiveTask} from '../../components/useExclusiveTask';
import {
  getQuestionText,
  getSectionText,
} from '../../data/content/sectionAccessors';
import {useServices} from '../../data/store/servicesContext';
import {formatDisplayDate} from '../../logic/dates/formatDisplayDate';
import {getRecordedDate, toLocalDate} from '../../logic/dates/storedDates';

const ENTRY_SEPARATOR = '\n\n* * *\n\n';

/** Returns `[isSharing, shareJournal]`, which offers `notes` as a plain text file. */
export function useShareJournal(notes) {
  const {lang, getText} = usePresentation();
  const {fileTransfer, getCurrentTime} = useServices();
  const showMessage = useShowMessage();

  function formatEntry(note) {
    const heading = [
      formatDisplayDate(getRecordedDate(note.createdAt), lang),
      getText('common.section', {sectionId: note.sectionId}),
      getSectionText(note.sectionId, lang).title,
      ...(note.isSaved ? [] : [getText('reflection.draft')]),
    ].join(' · ');
    return `${heading}\n${getQuestionText(note, lang)}\n\n${note.text}`;
  }

  return useExclusiveTask(async () => {
    const title = `${getText('app.name')} · ${getText('journal.title')}`;
    try {
      await fileTransfer.shareFile({
        name: `dewlight-journal-${toLocalDate(getCurrentTime())}.txt`,
        mimeType: 'text/plain',
        text: `${[title, ...notes.map(formatEntry)].join(ENTRY_SEPARATOR)}\n`,
      });
    } catch {
      showMessage({text: getText('journal.shareFailed'), isError: true});
    }
  });
}
