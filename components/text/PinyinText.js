import {StyleSheet, Text as NativeText, View} from 'react-native';

import {createPinyinLines} from '../../logic/content/pinyin';
import {stripTermLinks} from '../../logic/content/termLinks';
import {memoize} from '../../logic/memoize';
import {DARK_COLORS, LIGHT_COLORS} from '../../styles/colors';
import {SCRIPT_FONTS} from '../../styles/fonts';
import {getTextStyle} from '../../styles/typography';
import {usePresentation} from '../presentation';

// A section has hundreds of cells, so they share registered styles.
const getCellStyles = memoize((lang, textScale, isDark, color) => {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const {fontFamily, fontSize: readingSize} = getTextStyle(
    'reading',
    lang,
    textScale,
  );
  const fontSize = Math.round(readingSize * 1.2);
  const punctuation = {
    fontFamily,
    fontSize,
    lineHeight: Math.round(fontSize * 1.2),
    color: colors[color],
  };
  const character = {
    ...punctuation,
    minWidth: fontSize * 1.45,
    textAlign: 'center',
  };
  return StyleSheet.create({
    punctuation,
    character,
    term: {...character, color: colors.primary},
    syllable: {
      fontFamily: SCRIPT_FONTS.Latn.regular,
      fontSize: fontSize * 0.52,
      color: colors.textSecondary,
    },
  });
});

/** A Chinese paragraph with the syllable of each character above it. */
export default function PinyinText({
  paragraph,
  syllables,
  lang,
  color,
  onTermPress,
  onPress,
}) {
  const {isDark, textScale} = usePresentation();
  const cellStyles = getCellStyles(lang, textScale, isDark, color);

  function renderCell({prefix, character, suffix, syllable, termId}, index) {
    const cell = (
      <NativeText
        key={index}
        onPress={termId ? () => onTermPress(termId) : onPress}
        style={termId ? cellStyles.term : cellStyles.character}>
        <NativeText style={cellStyles.syllable}>{syllable}</NativeText>
        {`\n${character}`}
      </NativeText>
    );
    return prefix === '' && suffix === '' ? (
      cell
    ) : (
      <View key={index} style={styles.punctuatedCell}>
        {prefix !== '' && (
          <NativeText style={cellStyles.punctuation}>{prefix}</NativeText>
        )}
        {cell}
        {suffix !== '' && (
          <NativeText style={cellStyles.punctuation}>{suffix}</NativeText>
        )}
      </View>
    );
  }

  // A screen reader reads the paragraph once, not cell by cell.
  return (
    <View
      accessible
      role="group"
      aria-label={stripTermLinks(paragraph)}
      accessibilityLanguage={lang}
      lang={lang}
      testID="pinyin.paragraph">
      {createPinyinLines(paragraph, syllables).map((cells, lineIndex) => (
        <View
          key={lineIndex}
          importantForAccessibility="no-hide-descendants"
          style={styles.line}>
          {cells.map(renderCell)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: 2,
    rowGap: 2,
    paddingBottom: 4,
  },
  punctuatedCell: {flexDirection: 'row', alignItems: 'flex-end'},
});
