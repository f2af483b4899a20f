import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  getSectionPinyin,
  getSectionText,
} from '../../data/content/sectionAccessors';
import {isChinese} from '../../logic/localization/languages';
import {usePresentation} from '../presentation';
import LinkedText from './LinkedText';
import PinyinText from './PinyinText';

/** A scripture paragraph with the parallel text and pinyin of `display`, from useScriptureDisplay. */
function ScriptureParagraph({
  sectionId,
  index,
  display: {parallelLang, pinyinLang},
  onTermPress,
  onPress,
}) {
  const {lang} = usePresentation();
  // The Chinese original stands above its translation.
  const languages =
    isChinese(parallelLang) && !isChinese(lang)
      ? [parallelLang, lang]
      : [lang, parallelLang];

  return (
    <View style={styles.paragraphs}>
      {languages.filter(Boolean).map((textLang) => {
        const sectionText = getSectionText(sectionId, textLang);
        const color = textLang === lang ? 'text' : 'accent';
        return textLang === pinyinLang ? (
          <PinyinText
            key={textLang}
            paragraph={sectionText.scripture[index]}
            syllables={getSectionPinyin(sectionId).scripture[index]}
            lang={textLang}
            color={color}
            onTermPress={onTermPress}
            onPress={onPress}
          />
        ) : (
          <LinkedText
            key={textLang}
            record={sectionText}
            field="scripture"
            paragraph={sectionText.scripture[index]}
            color={color}
            onTermPress={onTermPress}
            onPress={onPress}
          />
        );
      })}
    </View>
  );
}

export default memo(ScriptureParagraph);

const styles = StyleSheet.create({
  paragraphs: {gap: 4},
});
