import {StyleSheet} from 'react-native';

import {getSectionText} from '../../data/content/sectionAccessors';
import Icon from '../Icon';
import {usePresentation} from '../presentation';
import SectionBadge from '../SectionBadge';
import Touchable from './Touchable';
import ContentText from '../text/ContentText';

/** A compact row with a section's number and title. */
export default function SectionLink({sectionId, isCurrent = false, ...props}) {
  const {lang, getText} = usePresentation();
  const sectionText = getSectionText(sectionId, lang);
  return (
    <Touchable
      aria-label={`${getText('common.section', {sectionId})}, ${sectionText.title}`}
      style={styles.row}
      {...props}>
      <SectionBadge sectionId={sectionId} size={32} isFilled={isCurrent} />
      <ContentText
        record={sectionText}
        field="title"
        variant="serif"
        style={styles.title}
      />
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingVertical: 8,
  },
  title: {flex: 1},
});
