import {LegendList} from '@legendapp/list/react-native';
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

const ESTIMATED_BLOCK_HEIGHT = 180;

/** A block with less than this on screen is not the one being read. */
const MIN_VISIBLE_HEIGHT = 24;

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
  const {colors, getText} = usePresentation();
  const display = useScriptureDisplay();
  const testID = `fullText.block.${sectionId}.${blockIndex}`;
  if (blockIndex === 0) {
    return (
      <View testID={testID} style={[styles.block, styles.title]}>
        <SectionTitle sectionId={sectionId} variant="title" level={2} />
        <LinkButton
          label={`${getText('common.section', {sectionId})} · ${getText('fullText.study')}`}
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
  const [initialPosition] = useState(getPosition);
  const initialIndex = Math.max(
    blocks.findIndex((block) => isAtPosition(block, initialPosition)),
    0,
  );
  const listRef = useRef(null);
  const isLoadedRef = useRef(false);

  function reportPosition() {
    const {scroll, start, positionAtIndex} = listRef.current.getState();
    if (isLoadedRef.current && blocks[start]) {
      const isScrolledPast =
        positionAtIndex(start + 1) - scroll < MIN_VISIBLE_HEIGHT;
      const {sectionId, blockIndex} =
        blocks[isScrolledPast ? start + 1 : start];
      onPositionChange({sectionId, scrollOffset: blockIndex});
    }
  }

  return (
    <View testID="fullText.list" style={styles.list}>
      <LegendList
        ref={listRef}
        recycleItems={false}
        estimatedItemSize={ESTIMATED_BLOCK_HEIGHT}
        initialScrollIndex={initialIndex}
        onLoad={() => {
          isLoadedRef.current = true;
        }}
        onScroll={reportPosition}
        style={styles.list}
        data={blocks}
        keyExtractor={({sectionId, blockIndex}) => `${sectionId}.${blockIndex}`}
        getItemType={({blockIndex}) =>
          blockIndex === 0 ? 'title' : 'paragraph'
        }
        renderItem={({item}) => (
          <ScriptureBlock
            block={item}
            isTarget={isAtPosition(item, target)}
            onTermPress={onTermPress}
            onSectionPress={onSectionPress}
          />
        )}
        ListFooterComponent={<View style={styles.footer} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
  block: {
    ...COLUMN_STYLE,
    paddingHorizontal: READER_MARGIN,
    paddingVertical: 8,
  },
  title: {paddingTop: 32, paddingBottom: 0},
  studyButton: {alignSelf: 'center'},
  footer: {height: 96},
});
