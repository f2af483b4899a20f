import {FlashList} from '@shopify/flash-list';
import {memo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import LinkButton from '../../components/buttons/LinkButton';
import {usePresentation} from '../../components/presentation';
import SectionTitle from '../../components/SectionTitle';
import ScriptureParagraph from '../../components/text/ScriptureParagraph';
import {useScriptureDisplay} from '../../components/useScriptureDisplay';
import {getSectionText} from '../../data/content/sectionAccessors';
import {SECTION_IDS} from '../../logic/content/structure';
import {memoize} from '../../logic/memoize';
import {COLUMN_STYLE, READER_MARGIN} from '../../styles/layout';

/** Lists the blocks of all sections. Block 0 of a section is its title. */
const getBlocks = memoize((lang) =>
  SECTION_IDS.flatMap((sectionId) =>
    Array.from(
      {length: getSectionText(sectionId, lang).scripture.length + 1},
      (_, blockIndex) => ({sectionId, blockIndex}),
    ),
  ),
);

function isAtPosition({sectionId, blockIndex}, position) {
  return (
    sectionId === position?.sectionId &&
    blockIndex === Math.floor(position.scrollOffset)
  );
}

const ScriptureBlock = memo(function ScriptureBlock({
  block: {sectionId, blockIndex},
  isTarget,
  onTermPress,
  onSectionPress,
}) {
  const {colors, translate} = usePresentation();
  const display = useScriptureDisplay();
  const testID = `fullText.block.${sectionId}.${blockIndex}`;
  if (blockIndex === 0) {
    return (
      <View testID={testID} style={[styles.block, styles.title]}>
        <SectionTitle sectionId={sectionId} variant="title" level={2} />
        <LinkButton
          label={`${translate('common.section', {sectionId})} · ${translate('fullText.study')}`}
          testID={`fullText.study.${sectionId}`}
          onPress={() => onSectionPress(sectionId)}
          style={styles.studyButton}
        />
      </View>
    );
  }
  return (
    <View
      testID={testID}
      style={[
        styles.block,
        isTarget && {backgroundColor: colors.accentContainer},
      ]}>
      <ScriptureParagraph
        display={display}
        sectionId={sectionId}
        index={blockIndex - 1}
        onTermPress={onTermPress}
      />
    </View>
  );
});

/** The virtualized scripture, opened at `getPosition()`. The paragraph at `target` is highlighted. */
export default function ScriptureList({
  getPosition,
  target,
  onPositionChange,
  onTermPress,
  onSectionPress,
}) {
  const {lang} = usePresentation();
  const blocks = getBlocks(lang);
  const listRef = useRef(null);
  const isRestoredRef = useRef(false);
  const [initialPosition] = useState(getPosition);
  const initialIndex = Math.max(
    blocks.findIndex((block) => isAtPosition(block, initialPosition)),
    0,
  );

  async function restorePosition() {
    const {height} = listRef.current.getLayout(initialIndex);
    const viewOffset = height * (initialPosition.scrollOffset % 1);
    if (viewOffset > 0) {
      await listRef.current.scrollToIndex({
        index: initialIndex,
        viewOffset,
        animated: false,
      });
    }
    isRestoredRef.current = true;
  }

  function trackPosition({nativeEvent: {contentOffset}}) {
    if (!isRestoredRef.current) {
      return;
    }
    const y = contentOffset.y + 1;
    const index = blocks.findIndex((_, blockIndex) => {
      const layout = listRef.current.getLayout(blockIndex);
      return y < layout.y + layout.height;
    });
    if (index >= 0) {
      const layout = listRef.current.getLayout(index);
      const fraction = Math.max(
        (contentOffset.y - layout.y) / layout.height,
        0,
      );
      onPositionChange({
        sectionId: blocks[index].sectionId,
        scrollOffset: blocks[index].blockIndex + fraction,
      });
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={blocks}
      keyExtractor={({sectionId, blockIndex}) => `${sectionId}.${blockIndex}`}
      getItemType={({blockIndex}) => (blockIndex === 0 ? 'title' : 'paragraph')}
      renderItem={({item}) => (
        <ScriptureBlock
          block={item}
          isTarget={isAtPosition(item, target)}
          onTermPress={onTermPress}
          onSectionPress={onSectionPress}
        />
      )}
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      onLoad={restorePosition}
      onScroll={trackPosition}
      ListFooterComponent={<View style={styles.footer} />}
      testID="fullText.list"
    />
  );
}

const styles = StyleSheet.create({
  block: {
    ...COLUMN_STYLE,
    paddingHorizontal: READER_MARGIN,
    paddingVertical: 8,
  },
  title: {paddingTop: 32, paddingBottom: 0},
  studyButton: {alignSelf: 'center'},
  footer: {height: 96},
});
