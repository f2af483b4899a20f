import {StyleSheet, View} from 'react-native';

import {settingsChanged} from '../../data/store/actions';
import {
  isChinese,
  LANGUAGE_CODES,
  LANGUAGES,
  ORIGINAL_LANGUAGE,
} from '../../logic/localization/languages';
import Divider from '../Divider';
import Sheet from './Sheet';
import RadioRow from '../inputs/RadioRow';
import SwitchRow from '../inputs/SwitchRow';
import {useDispatch} from '../messages';
import {usePresentation} from '../presentation';
import HeadingText from '../text/HeadingText';
import {useScriptureDisplay} from '../useScriptureDisplay';

/** Chooses the language paired with the scripture, and pinyin. */
export default function ParallelTextSheet({onClose}) {
  const {lang, getText} = usePresentation();
  const {parallelLang, pinyinLang} = useScriptureDisplay();
  const dispatch = useDispatch();

  const options = [
    {value: null, label: getText('parallel.none')},
    ...(isChinese(lang)
      ? []
      : [{value: ORIGINAL_LANGUAGE, label: getText('parallel.original')}]),
    ...LANGUAGE_CODES.filter(
      (code) =>
        code !== lang && (isChinese(lang) || code !== ORIGINAL_LANGUAGE),
    ).map((code) => ({value: code, label: LANGUAGES[code].name, lang: code})),
  ];

  function changePinyin(isPinyinShown) {
    const needsChinese = isPinyinShown && ![lang, parallelLang].some(isChinese);
    dispatch(
      settingsChanged({
        isPinyinShown,
        ...(needsChinese && {parallelLang: ORIGINAL_LANGUAGE}),
      }),
    );
  }

  async function selectLanguage(value) {
    await dispatch(settingsChanged({parallelLang: value}));
    onClose();
  }

  return (
    <Sheet
      title={getText('parallel.title')}
      testID="parallelSheet"
      onClose={onClose}>
      <SwitchRow
        icon="record-voice-over"
        label={getText('parallel.pinyin')}
        testID="parallelSheet.pinyin"
        value={pinyinLang !== null}
        onChange={changePinyin}
      />
      <Divider />
      <HeadingText level={3} style={styles.heading}>
        {getText('parallel.showBeside')}
      </HeadingText>
      <View role="radiogroup" aria-label={getText('parallel.showBeside')}>
        {options.map((option) => (
          <RadioRow
            key={option.value}
            label={option.label}
            lang={option.lang}
            isSelected={option.value === parallelLang}
            testID={`parallelSheet.${option.value ?? 'none'}`}
            onPress={() => selectLanguage(option.value)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: {marginTop: 16, marginBottom: 4},
});
