import {StyleSheet, View} from 'react-native';

import {usePresentation} from './presentation';
import ContentText from './text/ContentText';
import StyledText from './text/StyledText';
import {useScriptureDisplay} from './useScriptureDisplay';
import {
  getSection,
  getSectionPinyin,
  getSectionText,
} from '../data/content/sectionAccessors';
import {formatChineseOrdinal} from '../logic/content/formatChineseOrdinal';
import {
  DEFAULT_LANGUAGE,
  isChinese,
  ORIGINAL_LANGUAGE,
} from '../logic/localization/languages';

/** A section's centered title under its traditional heading. */
export default function SectionTitle({
  sectionId,
  variant = 'display',
  level = 1,
}) {
  const {lang} = usePresentation();
  const {pinyinLang} = useScriptureDisplay();
  const originalTitle = isChinese(lang)
    ? ''
    : getSection(sectionId).originalTitle;
  return (
    <View style={styles.title}>
      <StyledText
        variant="serif"
        lang={ORIGINAL_LANGUAGE}
        color="accent"
        style={[styles.centered, styles.original]}>
        {originalTitle + formatChineseOrdinal(sectionId)}
      </StyledText>
      {pinyinLang && (
        <StyledText
          variant="serifSmall"
          lang={DEFAULT_LANGUAGE}
          color="textSecondary"
          style={styles.centered}>
          {getSectionPinyin(sectionId).title.join(' ')}
        </StyledText>
      )}
      <ContentText
        record={getSectionText(sectionId, lang)}
        field="title"
        role="heading"
        aria-level={level}
        variant={variant}
        style={styles.centered}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  title: {gap: 8},
  centered: {textAlign: 'center'},
  original: {letterSpacing: 4},
});
