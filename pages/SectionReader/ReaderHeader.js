import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import uuid from 'react-native-uuid';

import {getActiveTrack, usePlayParts} from './useSectionPlayback';
import PillButton from '../../components/buttons/PillButton';
import SymbolButton from '../../components/buttons/SymbolButton';
import {useDispatch} from '../../components/messages';
import PageHeader from '../../components/PageHeader';
import {usePresentation} from '../../components/presentation';
import ProgressLine from '../../components/ProgressLine';
import StyledText from '../../components/text/StyledText';
import {useRemoveBookmark} from '../../components/useRemoveBookmark';
import {getSectionAudio} from '../../data/content/audioAccessors';
import {bookmarkAdded} from '../../data/store/actions';
import {
  usePlaybackController,
  usePlaybackState,
} from '../../data/store/playbackContext';
import {useServices} from '../../data/store/servicesContext';
import {useRecord} from '../../data/store/storeHooks';
import {PARTS, SECTION_COUNT} from '../../logic/content/structure';
import {toStoredDateTime} from '../../logic/dates/storedDates';
import {isAdvancing} from '../../logic/playback/playbackReducer';
import {COMPACT_FONT_SCALE} from '../../styles/layout';

function PlayAllButton({sectionId}) {
  const {getText} = usePresentation();
  const controller = usePlaybackController();
  const playParts = usePlayParts(sectionId);
  const isQueued = usePlaybackState(
    (state) =>
      getActiveTrack(state, sectionId) !== null &&
      state.queue.length === PARTS.length,
  );
  const isPlaying = usePlaybackState(isAdvancing) && isQueued;
  const queuedLabelKey = isPlaying ? 'audio.pause' : 'audio.resume';
  return (
    <PillButton
      kind="primary"
      icon={isPlaying ? 'pause' : 'play-arrow'}
      label={getText(isQueued ? queuedLabelKey : 'audio.playAll')}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      testID="reader.playAll"
      onPress={isQueued ? controller.togglePause : () => playParts(PARTS)}
      style={styles.playAllButton}
    />
  );
}

function BookmarkButton({sectionId}) {
  const {getText} = usePresentation();
  const {getCurrentTime} = useServices();
  const dispatch = useDispatch();
  const removeBookmark = useRemoveBookmark();
  const bookmark = useRecord('bookmarks').find(
    (entry) => entry.sectionId === sectionId,
  );

  function addBookmark() {
    dispatch(
      bookmarkAdded({
        id: uuid.v4(),
        sectionId,
        createdAt: toStoredDateTime(getCurrentTime()),
      }),
    );
  }

  return (
    <SymbolButton
      role="checkbox"
      aria-checked={Boolean(bookmark)}
      icon={bookmark ? 'bookmark' : 'bookmark-border'}
      color={bookmark ? 'accent' : 'text'}
      label={getText('reader.bookmark')}
      testID="reader.bookmark"
      onPress={bookmark ? () => removeBookmark(bookmark) : addBookmark}
    />
  );
}

export default function ReaderHeader({sectionId, scrollFraction}) {
  const navigation = useNavigation();
  const {lang, getText} = usePresentation();
  return (
    <>
      <PageHeader>
        <StyledText
          variant="labelSmall"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          accessibilityLabel={getText('common.section', {sectionId})}
          testID="reader.number"
          style={styles.number}>
          {`${sectionId}/${SECTION_COUNT}`}
        </StyledText>
        {getSectionAudio(sectionId, lang).length > 0 && (
          <PlayAllButton sectionId={sectionId} />
        )}
        <SymbolButton
          icon="text-fields"
          label={getText('reader.textSize')}
          testID="reader.textSize"
          onPress={() => navigation.navigate('Settings')}
        />
        <BookmarkButton sectionId={sectionId} />
      </PageHeader>
      <ProgressLine fraction={scrollFraction} />
    </>
  );
}

const styles = StyleSheet.create({
  number: {flexGrow: 1, flexShrink: 0, paddingRight: 4},
  playAllButton: {flexShrink: 1},
});
