import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';

import {useShowMessage} from '../../components/messages';
import {usePresentation} from '../../components/presentation';
import {
  getAudioAsset,
  getSectionAudio,
} from '../../data/content/audioAccessors';
import {getSectionText} from '../../data/content/sectionAccessors';
import {
  usePlaybackController,
  usePlaybackState,
} from '../../data/store/playbackContext';
import {isAdvancing} from '../../logic/playback/playbackReducer';

/** Returns the active track of `sectionId`, or null. */
export function getActiveTrack(state, sectionId) {
  return state.isActive && state.sectionId === sectionId
    ? state.queue[state.index]
    : null;
}

/** Pauses under another screen, stops when the section closes, and reports tracks that fail. */
export function useSectionPlayback() {
  const controller = usePlaybackController();
  const showMessage = useShowMessage();
  const {getText} = usePresentation();

  useFocusEffect(useCallback(() => controller.pause, [controller]));
  // Without the player bar, the lock screen must not be able to resume.
  useEffect(() => controller.stop, [controller]);

  useEffect(() => {
    let reportedCount = controller.getState().errorCount;
    return controller.subscribe(() => {
      const {errorCount} = controller.getState();
      if (errorCount > reportedCount) {
        reportedCount = errorCount;
        showMessage({text: getText('audio.failed'), isError: true});
      }
    });
  }, [controller, showMessage, getText]);
}

/** Returns `playParts(parts, start)`, which replaces the queue. `start` is `{index, positionSec}`. */
export function usePlayParts(sectionId) {
  const controller = usePlaybackController();
  const {lang, getText} = usePresentation();
  return function playParts(parts, start) {
    const {title} = getSectionText(sectionId, lang);
    const tracks = getSectionAudio(sectionId, lang)
      .filter(({part}) => parts.includes(part))
      .map((record) => ({
        ...record,
        asset: getAudioAsset(record.file),
        title: `${title} · ${getText(`parts.${record.part}`)}`,
        artist: getText('app.sutraTitle'),
      }));
    controller.playQueue(sectionId, tracks, start);
  };
}

/** Returns the handler that seeks to a paragraph while the section plays, and otherwise undefined. */
export function useParagraphSeek(sectionId, part, paragraphIndex) {
  const controller = usePlaybackController();
  const playParts = usePlayParts(sectionId);
  const {lang} = usePresentation();
  const isPlaying = usePlaybackState(
    (state) => state.sectionId === sectionId && isAdvancing(state),
  );

  function seekToParagraph() {
    const {queue, index} = controller.getState();
    const record = getSectionAudio(sectionId, lang).find(
      (audio) => audio.part === part,
    );
    const positionSec = record.paragraphStartsSec[paragraphIndex];
    if (queue[index].part === part) {
      controller.seekTo(positionSec);
    } else {
      const parts =
        queue.length > 1 ? queue.map((track) => track.part) : [part];
      playParts(parts, {index: parts.indexOf(part), positionSec});
    }
  }

  return isPlaying ? seekToParagraph : undefined;
}
