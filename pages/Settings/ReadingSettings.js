import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import ChoiceSetting from './ChoiceSetting';
import SettingsGroup from './SettingsGroup';
import Card from '../../components/Card';
import IconRow from '../../components/IconRow';
import {usePresentation} from '../../components/presentation';
import Text from '../../components/text/Text';
import {APPEARANCES} from '../../data/storage/recordValidators';
import {DEFAULT_LANGUAGE, LANGUAGES} from '../../logic/localization/languages';
import {getTextScale, TEXT_SIZE_STEPS} from '../../logic/reading/textSize';
import {COMPACT_FONT_SCALE, RADII} from '../../styles/layout';

export default function ReadingSettings() {
  const navigation = useNavigation();
  const {lang, translate} = usePresentation();

  const textSizeOptions = TEXT_SIZE_STEPS.map((step) => ({
    value: step,
    label: translate('settings.textSizeStep', {step}),
    content: (
      <Text
        variant="serif"
        lang={DEFAULT_LANGUAGE}
        color="onPrimaryContainer"
        allowFontScaling={false}
        style={[styles.sizeLetter, {fontSize: 15 * getTextScale(step)}]}>
        A
      </Text>
    ),
  }));

  return (
    <SettingsGroup title={translate('settings.readingGroup')}>
      <IconRow
        icon="language"
        label={translate('settings.language')}
        testID="settings.language"
        onPress={() => navigation.navigate('Language')}>
        <Text
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.languageName}>
          {LANGUAGES[lang].name}
        </Text>
      </IconRow>
      <ChoiceSetting
        field="textSizeStep"
        icon="text-fields"
        label={translate('settings.textSize')}
        options={textSizeOptions}
        preview={
          <Card tint="background" style={styles.preview}>
            <Text variant="reading" testID="settings.textSample">
              {translate('settings.textSample')}
            </Text>
          </Card>
        }
      />
      <ChoiceSetting
        field="appearance"
        icon="dark-mode"
        label={translate('settings.appearance')}
        options={APPEARANCES.map((value) => ({
          value,
          label: translate(`settings.${value}`),
        }))}
      />
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  languageName: {fontSize: 15},
  preview: {borderRadius: RADII.control, paddingVertical: 12},
  sizeLetter: {width: 24, lineHeight: 30, textAlign: 'center'},
});
