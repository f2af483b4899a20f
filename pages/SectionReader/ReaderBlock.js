import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import FooterBlock from './FooterBlock';
import ParagraphBlock from './ParagraphBlock';
import PartHeaderBlock from './PartHeaderBlock';
import ReflectionsBlock from './ReflectionsBlock';
import {CaseBlock, PracticeBlock, TermsBlock} from './studyBlocks';
import SectionTitle from '../../components/SectionTitle';
import ThemeTags from '../../components/ThemeTags';
import {READER_MARGIN} from '../../styles/layout';

function TitleBlock({sectionId}) {
  return (
    <View style={styles.title}>
      <SectionTitle sectionId={sectionId} />
      <ThemeTags sectionId={sectionId} style={styles.themes} />
    </View>
  );
}

const BLOCK_COMPONENTS = {
  title: TitleBlock,
  partHeader: PartHeaderBlock,
  paragraph: ParagraphBlock,
  terms: TermsBlock,
  case: CaseBlock,
  practice: PracticeBlock,
  reflections: ReflectionsBlock,
  footer: FooterBlock,
};

function ReaderBlock(props) {
  const BlockComponent = BLOCK_COMPONENTS[props.block.type];
  return <BlockComponent {...props} />;
}

export default memo(ReaderBlock);

const styles = StyleSheet.create({
  title: {
    gap: 12,
    paddingHorizontal: READER_MARGIN,
    paddingTop: 28,
    paddingBottom: 8,
  },
  themes: {justifyContent: 'center'},
});
