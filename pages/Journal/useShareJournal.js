import {useShowMessage} from '../../components/messages';
import {usePresentation} from '../../components/presentation';
import {useExclusiveTask} from '../../components/useExclusiveTask';
import {
  getQuestionText,
  getSectionText,
} from '../../data/content/sectionAccessors';
import {useServices} from '../../data/store/servicesContext';
import {formatDate} from '../../logic/dates/formatDate';
import {getRecordedDate, toLocalDate} from '../../logic/dates/storedDates';

const ENTRY_SEPARATOR = '\n\n* * *\n\n';

/** Returns `[isSharing, shareJournal]`, which offers `notes` as a plain text file. */
export function useShareJournal(notes) {
  const {lang, translate} = usePresentation();
  const {fileTransfer, getCurrentTime} = useServices();
  const showMessage = useShowMessage();

  function formatEntry(note) {
    const heading = [
      formatDate(getRecordedDate(note.createdAt), lang),
      translate('common.section', {sectionId: note.sectionId}),
      getSectionText(note.sectionId, lang).title,
      ...(note.isSaved ? [] : [translate('reflection.draft')]),
    ].join(' · ');
    return `${heading}\n${getQuestionText(note, lang)}\n\n${note.text}`;
  }

  return useExclusiveTask(async () => {
    const title = `${translate('app.name')} · ${translate('journal.title')}`;
    try {
      await fileTransfer.shareFile({
        name: `dewlight-journal-${toLocalDate(getCurrentTime())}.txt`,
        mimeType: 'text/plain',
        text: `${[title, ...notes.map(formatEntry)].join(ENTRY_SEPARATOR)}\n`,
      });
    } catch {
      showMessage({text: translate('journal.shareFailed'), isError: true});
    }
  });
}
