import Slider from '@react-native-community/slider';
import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {getActiveTrack} from './useSectionPlayback';
import SymbolButton from '../../components/buttons/SymbolButton';
import Touchable from '../../components/buttons/Touchable';
import {useDispatch} from '../../components/messages';
import {usePresentation} from '../../components/presentation';
import StyledText from '../../components/text/StyledText';
import {settingsChanged} from '../../data/store/actions';
import {
  usePlaybackController,
  usePlaybackState,
} from '../../data/store/playbackContext';
import {useSetting} from '../../data/store/storeHooks';
import {formatDuration} from '../../logic/dates/formatDuration';
import {formatAudioRate} from '../../logic/localization/formatNumber';
import {AUDIO_RATES, isAdvancing} from '../../logic/playback/playbackReducer';
import {
  COLUMN_STYLE,
  COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
} from '../../styles/layout';

function RateButton() {
  const {lang, getText} = usePresentation();
  const audioRate = useSetting('audioRate');
  const dispatch = useDispatch();
  const nextRate =
    AUDIO_RATES[(AUDIO_RATES.indexOf(audioRate) + 1) % AUDIO_RATES.length];
  const rateText = formatAudioRate(audioRate, lang);
  return (
    <Touchable
      aria-label={`${getText('settings.audioRate')}: ${rateText}`}
      testID="player.rate"
      onPress={() => dispatch(settingsChanged({audioRate: nextRate}))}
      style={styles.rateButton}>
      <StyledText
        variant="labelSmall"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {rateText}
      </StyledText>
    </Touchable>
  );
}

function PlayerControls() {
  const {colors, getText} = usePresentation();
  const controller = usePlaybackController();
  const state = usePlaybackState((playbackState) => playbackState);
  const [draggedSec, setDraggedSec] = useState(null);
  const isDraggingRef = useRef(false);
  const {queue, index} = state;
  const {part, durationSec} = queue[index];
  const positionSec = Math.min(draggedSec ?? state.positionSec, durationSec);
  const isPlaying = isAdvancing(state);
  const timeText = `${formatDuration(positionSec)} / ${formatDuration(durationSec)}`;
  const queueText = getText('audio.queuePosition', {
    index: index + 1,
    total: queue.length,
  });

  function startSeek() {
    isDraggingRef.current = true;
  }

  // A screen reader changes the value without starting a drag.
  function changeSeek(value) {
    if (isDraggingRef.current) {
      setDraggedSec(value);
    } else {
      controller.seekTo(value);
    }
  }

  function finishSeek(value) {
    isDraggingRef.current = false;
    controller.seekTo(value);
    setDraggedSec(null);
  }

  return (
    <View
      testID="player"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          boxShadow: `0 -4px 16px ${colors.shadow}`,
        },
      ]}>
      <View style={styles.row}>
        <Slider
          accessibilityLabel={getText('audio.position')}
          accessibilityValue={{text: timeText}}
          aria-valuemin={0}
          aria-valuemax={durationSec}
          aria-valuenow={Math.floor(positionSec)}
          aria-valuetext={timeText}
          testID="player.seek"
          value={positionSec}
          maximumValue={durationSec}
          tapToSeek
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          onSlidingStart={startSeek}
          onValueChange={changeSeek}
          onSlidingComplete={finishSeek}
          style={styles.slider}
        />
        <SymbolButton
          icon="close"
          size={20}
          color="textSecondary"
          label={getText('audio.stop')}
          testID="player.stop"
          onPress={controller.stop}
        />
      </View>
      <View style={styles.row}>
        <View style={styles.labels}>
          <StyledText
            variant="labelSmall"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            testID="player.part">
            {getText(`parts.${part}`)}
          </StyledText>
          <StyledText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            testID="player.time"
            style={styles.time}>
            {queue.length > 1 ? `${queueText} · ${timeText}` : timeText}
          </StyledText>
        </View>
        <RateButton />
        <SymbolButton
          icon="replay-10"
          label={getText('audio.rewind')}
          testID="player.rewind"
          onPress={controller.rewind}
        />
        <SymbolButton
          icon={isPlaying ? 'pause' : 'play-arrow'}
          size={28}
          color="onPrimary"
          label={getText(isPlaying ? 'audio.pause' : 'audio.resume')}
          aria-busy={state.status === 'loading'}
          testID="player.toggle"
          onPress={controller.togglePause}
          style={[styles.toggleButton, {backgroundColor: colors.primary}]}
        />
        <SymbolButton
          icon="skip-next"
          label={getText('audio.nextPart')}
          disabled={index === queue.length - 1}
          testID="player.next"
          onPress={controller.skipToNext}
        />
      </View>
    </View>
  );
}

/** The playback controls, shown while `sectionId` has an active queue. */
export default function PlayerBar({sectionId}) {
  const isActive = usePlaybackState(
    (state) => getActiveTrack(state, sectionId) !== null,
  );
  return isActive ? <PlayerControls /> : null;
}

const styles = StyleSheet.create({
  bar: {
    ...COLUMN_STYLE,
    paddingLeft: 20,
    paddingRight: 8,
    paddingBottom: 12,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
  },
  row: {flexDirection: 'row', alignItems: 'center'},
  slider: {flex: 1, height: MIN_TOUCH_SIZE},
  labels: {flex: 1},
  time: {fontVariant: ['tabular-nums']},
  rateButton: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  toggleButton: {width: 48, height: 48, borderRadius: 24, marginHorizontal: 2},
});
