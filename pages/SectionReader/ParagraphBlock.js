import {useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';

import {getSpokenBlockKey} from './useReadAlong';
import {useParagraphSeek} from './useSectionPlayback';
import {usePresentation} from '../../components/presentation';
import LinkedText from '../../components/text/LinkedText';
import ScriptureParagraph from '../../components/text/ScriptureParagraph';
import {useScriptureDisplay} from '../../components/useScriptureDisplay';
import {getSectionText} from '../../data/content/sectionAccessors';
import {usePlaybackState} from '../../data/store/playbackContext';
import {RADII, READER_MARGIN} from '../../styles/layout';

/** The paragraphs that can be on screen together with the parallel text button. */
const URGENT_PARAGRAPH_COUNT = 2;

/** Pinyin makes hundreds of cells, so paragraphs further down change after the first ones have painted. */
function DisplayedScripture(props) {
  const display = useScriptureDisplay();
  const deferredDisplay = useDeferredValue(display);
  return (
    <ScriptureParagraph
      {...props}
      display={props.index < URGENT_PARAGRAPH_COUNT ? display : deferredDisplay}
    />
  );
}

export default function ParagraphBlock({
  block: {key, part, index},
  sectionId,
  isTarget,
  onTermPress,
}) {
  const {colors, lang} = usePresentation();
  const isSpoken = usePlaybackState(
    (state) => getSpokenBlockKey(state, sectionId) === key,
  );
  const seekToParagraph = useParagraphSeek(sectionId, part, index);
  const sectionText = getSectionText(sectionId, lang);

  return (
    <View
      testID={isSpoken ? 'reader.spokenParagraph' : undefined}
      style={[
        styles.paragraph,
        isTarget && {backgroundColor: colors.accentContainer},
        isSpoken && {backgroundColor: colors.primaryContainer},
      ]}>
      {part === 'scripture' ? (
        <DisplayedScripture
          sectionId={sectionId}
          index={index}
          onTermPress={onTermPress}
          onPress={seekToParagraph}
        />
      ) : (
        <LinkedText
          record={sectionText}
          field={part}
          paragraph={sectionText[part][index]}
          onTermPress={onTermPress}
          onPress={seekToParagraph}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: {
    marginHorizontal: READER_MARGIN / 2,
    paddingHorizontal: READER_MARGIN / 2,
    paddingVertical: 8,
    borderRadius: RADII.control,
  },
});
