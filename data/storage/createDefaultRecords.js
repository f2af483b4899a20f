import {toLocalDate} from '../../logic/dates/storedDates';
import {resolveLanguage} from '../../logic/localization/resolveLanguage';
import {DEFAULT_TEXT_SIZE_STEP} from '../../logic/reading/textSize';

/** Returns the launch records of a fresh install. */
export function createDefaultRecords({getLanguageTags, getCurrentTime}) {
  return {
    settings: {
      lang: resolveLanguage(getLanguageTags()),
      textSizeStep: DEFAULT_TEXT_SIZE_STEP,
      audioRate: 1,
      dailyMode: 'sequential',
      startDate: toLocalDate(getCurrentTime()),
      appearance: 'system',
      parallelLang: null,
      isPinyinShown: false,
      isStreakHidden: false,
    },
    bookmarks: [],
    progress: [],
    readLog: [],
  };
}
