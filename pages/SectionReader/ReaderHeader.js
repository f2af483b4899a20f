import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import uuid from 'react-native-uuid';

import {getActiveTrack, usePlayParts} from './useSectionPlayback';
import IconButton from '../../components/buttons/IconButton';
import PillButton from '../../components/buttons/PillButton';
import {useDispatch} from '../../components/messages';
import PageHeader from '../../components/PageHeader';
import {usePresentation} from '../../components/presentation';
import ProgressLine from '../../components/ProgressLine';
import Text from '../../components/text/Text';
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
  const {translate} = usePresentation();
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
      label={translate(isQueued ? queuedLabelKey : 'audio.playAll')}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      testID="reader.playAll"
      onPress={isQueued ? controller.togglePause : () => playParts(PARTS)}
      style={styles.playAllButton}
    />
  );
}

function BookmarkButton({sectionId}) {
  const {translate} = usePresentation();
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
    <IconButton
      role="checkbox"
      aria-checked={Boolean(bookmark)}
      icon={bookmark ? 'bookmark' : 'bookmark-border'}
      color={bookmark ? 'accent' : 'text'}
      label={translate('reader.bookmark')}
      testID="reader.bookmark"
      onPress={bookmark ? () => removeBookmark(bookmark) : addBookmark}
    />
  );
}

export default function ReaderHeader({sectionId, scrollFraction}) {
  const navigation = useNavigation();
  const {lang, translate} = usePresentation();
  return (
    <>
      <PageHeader>
        <Text
          variant="labelSmall"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          accessibilityLabel={translate('common.section', {sectionId})}
          testID="reader.number"
          style={styles.number}>
          {`${sectionId}/${SECTION_COUNT}`}
        </Text>
        {getSectionAudio(sectionId, lang).length > 0 && (
          <PlayAllButton sectionId={sectionId} />
        )}
        <IconButton
          icon="text-fields"
          label={translate('reader.textSize')}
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
