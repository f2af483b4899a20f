import {useCallback, useDeferredValue, useMemo, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {createBlocks} from './createBlocks';
import PlayerBar from './PlayerBar';
import ReaderBlock from './ReaderBlock';
import ReaderHeader from './ReaderHeader';
import {useMarkAsRead} from './useMarkAsRead';
import {useReadAlong} from './useReadAlong';
import {useReadingPosition} from './useReadingPosition';
import {useSectionPlayback} from './useSectionPlayback';
import Page from '../../components/Page';
import TermSheet from '../../components/popups/TermSheet';
import {usePresentation} from '../../components/presentation';
import {getSectionText} from '../../data/content/sectionAccessors';
import {COLUMN_STYLE} from '../../styles/layout';

const FIRST_SCREEN_BLOCK_COUNT = 8;

/** One visit to one section. `targetBlockKey` names a search match to open at. */
function SectionVisit({sectionId, targetBlockKey, onSectionChange}) {
  const {lang} = usePresentation();
  const blocks = useMemo(
    () => createBlocks(getSectionText(sectionId, lang)),
    [sectionId, lang],
  );
  const [openTermId, setOpenTermId] = useState(null);
  const {markAsRead, markOnScrollEnd} = useMarkAsRead(sectionId);
  const position = useReadingPosition({
    sectionId,
    blocks,
    targetBlockKey,
    onScrollEnd: markOnScrollEnd,
  });
  // A page that opens at its top paints its first screen before the rest is rendered.
  const renderedCount = useDeferredValue(
    blocks.length,
    position.isOpenedAtTop ? FIRST_SCREEN_BLOCK_COUNT : blocks.length,
  );
  useSectionPlayback();
  useReadAlong({sectionId, blocks, position});

  return (
    <Page
      testID="reader"
      header={
        <ReaderHeader
          sectionId={sectionId}
          scrollFraction={position.scrollFraction}
        />
      }
      footer={<PlayerBar sectionId={sectionId} />}>
      <ScrollView
        testID="reader.scroll"
        contentContainerStyle={styles.content}
        {...position.scrollViewProps}>
        {blocks.slice(0, renderedCount).map((block, index) => (
          <View
            key={block.key}
            testID={`reader.block.${block.key}`}
            onLayout={({nativeEvent}) =>
              position.setBlockHeight(index, nativeEvent.layout.height)
            }>
            <ReaderBlock
              block={block}
              sectionId={sectionId}
              isTarget={block.key === targetBlockKey}
              onTermPress={setOpenTermId}
              onMarkAsRead={markAsRead}
              onSectionChange={onSectionChange}
            />
          </View>
        ))}
      </ScrollView>
      {openTermId && (
        <TermSheet
          termId={openTermId}
          currentSectionId={sectionId}
          onSectionPress={onSectionChange}
          onClose={() => setOpenTermId(null)}
        />
      )}
    </Page>
  );
}

export default function SectionReader({navigation, route}) {
  const {sectionId, blockKey} = route.params;
  // Another section replaces this one in the same route, so the stack does not grow.
  const changeSection = useCallback(
    (nextSectionId) => navigation.replaceParams({sectionId: nextSectionId}),
    [navigation],
  );
  return (
    <SectionVisit
      key={sectionId}
      sectionId={sectionId}
      targetBlockKey={blockKey}
      onSectionChange={changeSection}
    />
  );
}

const styles = StyleSheet.create({
  // No vertical padding or gap: the block heights must add up to the content height.
  content: COLUMN_STYLE,
});
