import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import ChoiceSetting from './ChoiceSetting';
import SettingsGroup from './SettingsGroup';
import Card from '../../components/Card';
import IconRow from '../../components/IconRow';
import {usePresentation} from '../../components/presentation';
import StyledText from '../../components/text/StyledText';
import {APPEARANCES} from '../../data/storage/recordValidators';
import {DEFAULT_LANGUAGE, LANGUAGES} from '../../logic/localization/languages';
import {getTextScale, TEXT_SIZE_STEPS} from '../../logic/reading/textSize';
import {RADII} from '../../styles/layout';

export default function ReadingSettings() {
  const navigation = useNavigation();
  const {lang, getText} = usePresentation();

  const textSizeOptions = TEXT_SIZE_STEPS.map((step) => ({
    value: step,
    label: getText('settings.textSizeStep', {step}),
    content: (
      <StyledText
        variant="serif"
        lang={DEFAULT_LANGUAGE}
        allowFontScaling={false}
        style={[styles.sizeLetter, {fontSize: 15 * getTextScale(step)}]}>
        A
      </StyledText>
    ),
  }));

  return (
    <SettingsGroup title={getText('settings.readingGroup')}>
      <IconRow
        icon="language"
        label={getText('settings.language')}
        testID="settings.language"
        onPress={() => navigation.navigate('Language')}
        value={LANGUAGES[lang].name}
      />
      <ChoiceSetting
        field="textSizeStep"
        icon="text-fields"
        label={getText('settings.textSize')}
        options={textSizeOptions}
        preview={
          <Card tint="background" style={styles.preview}>
            <StyledText variant="reading" testID="settings.textSample">
              {getText('settings.textSample')}
            </StyledText>
          </Card>
        }
      />
      <ChoiceSetting
        field="appearance"
        icon="dark-mode"
        label={getText('settings.appearance')}
        options={APPEARANCES.map((value) => ({
          value,
          label: getText(`settings.${value}`),
        }))}
      />
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  preview: {borderRadius: RADII.control, paddingVertical: 12},
  sizeLetter: {width: 24, lineHeight: 30, textAlign: 'center'},
});
