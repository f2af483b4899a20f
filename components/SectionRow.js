import {StyleSheet, View} from 'react-native';

import Touchable from './buttons/Touchable';
import {usePresentation} from './presentation';
import SectionBadge from './SectionBadge';
import ContentText from './text/ContentText';
import ThemeTags from './ThemeTags';
import {getSectionText} from '../data/content/sectionAccessors';

/**
 * A section in a list: number, title, `children`, themes, and `marks` at the side.
 * `title` replaces the plain title.
 */
export default function SectionRow({
  sectionId,
  state,
  title,
  marks,
  children,
  ...props
}) {
  const {lang} = usePresentation();
  const sectionText = getSectionText(sectionId, lang);
  return (
    <Touchable style={styles.row} {...props}>
      <SectionBadge sectionId={sectionId} isFilled={state === 'read'} />
      <View style={styles.body}>
        <ContentText record={sectionText} field="title" variant="subtitle">
          {title}
        </ContentText>
        {children}
        <ThemeTags sectionId={sectionId} style={styles.themes} />
      </View>
      {marks}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 14,
  },
  body: {flex: 1, gap: 2},
  themes: {marginTop: 3},
});
