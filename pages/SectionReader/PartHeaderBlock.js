import {StyleSheet, View} from 'react-native';

import {getActiveTrack, usePlayParts} from './useSectionPlayback';
import ParallelTextButton from '../../components/buttons/ParallelTextButton';
import PillButton from '../../components/buttons/PillButton';
import Divider from '../../components/Divider';
import Icon from '../../components/Icon';
import {usePresentation} from '../../components/presentation';
import HeadingText from '../../components/text/HeadingText';
import StyledText from '../../components/text/StyledText';
import {getSectionAudio} from '../../data/content/audioAccessors';
import {
  usePlaybackController,
  usePlaybackState,
} from '../../data/store/playbackContext';
import {formatDuration} from '../../logic/dates/formatDuration';
import {isAdvancing} from '../../logic/playback/playbackReducer';
import {READER_MARGIN} from '../../styles/layout';

function PlayPartButton({audio: {sectionId, part, durationSec}}) {
  const {getText} = usePresentation();
  const controller = usePlaybackController();
  const playParts = usePlayParts(sectionId);
  const isCurrent = usePlaybackState(
    (state) => getActiveTrack(state, sectionId)?.part === part,
  );
  const isPlaying = usePlaybackState(isAdvancing) && isCurrent;
  const durationText = formatDuration(durationSec);
  const actionText = getText(isPlaying ? 'audio.pausePart' : 'audio.playPart', {
    part: getText(`parts.${part}`),
  });
  return (
    <PillButton
      kind={isCurrent ? 'primary' : 'secondary'}
      icon={isPlaying ? 'pause' : 'play-arrow'}
      label={durationText}
      aria-label={`${actionText}, ${durationText}`}
      testID={`reader.play.${part}`}
      onPress={isCurrent ? controller.togglePause : () => playParts([part])}
    />
  );
}

export default function PartHeaderBlock({block: {part}, sectionId}) {
  const {lang, getText} = usePresentation();
  const audio = getSectionAudio(sectionId, lang).find(
    (record) => record.part === part,
  );
  return (
    <View style={styles.block}>
      {part !== 'scripture' && <Divider style={styles.divider} />}
      <View style={styles.row}>
        <View style={styles.labels}>
          <HeadingText color="primary">{getText(`parts.${part}`)}</HeadingText>
          {!audio && (
            <View style={styles.note}>
              <Icon name="volume-off" size={14} color="textSecondary" />
              <StyledText
                variant="caption"
                color="textSecondary"
                style={styles.noteText}>
                {getText('audio.unavailable')}
              </StyledText>
            </View>
          )}
        </View>
        {part === 'scripture' && (
          <ParallelTextButton testID="reader.parallel" />
        )}
        {audio && <PlayPartButton audio={audio} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {paddingHorizontal: READER_MARGIN, paddingTop: 12},
  divider: {marginBottom: 16},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    minHeight: 44,
  },
  labels: {flexGrow: 1, flexBasis: 100, gap: 2},
  note: {flexDirection: 'row', alignItems: 'center', gap: 4},
  noteText: {flexShrink: 1},
});
