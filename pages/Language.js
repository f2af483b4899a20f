import {ScrollView, StyleSheet, View} from 'react-native';

import RadioRow from '../components/inputs/RadioRow';
import ListCardItem from '../components/ListCardItem';
import {useDispatch} from '../components/messages';
import Page from '../components/Page';
import PageHeader from '../components/PageHeader';
import {usePresentation} from '../components/presentation';
import {settingsChanged} from '../data/store/actions';
import {LANGUAGE_CODES, LANGUAGES} from '../logic/localization/languages';
import {PAGE_CONTENT_STYLE} from '../styles/layout';

export default function Language() {
  const {lang, getText} = usePresentation();
  const dispatch = useDispatch();
  const title = getText('settings.language');
  return (
    <Page testID="language" header={<PageHeader title={title} />}>
      <ScrollView contentContainerStyle={PAGE_CONTENT_STYLE}>
        <View role="radiogroup" aria-label={title}>
          {LANGUAGE_CODES.map((code, index) => (
            <ListCardItem
              key={code}
              index={index}
              count={LANGUAGE_CODES.length}>
              <View style={styles.option}>
                <RadioRow
                  label={LANGUAGES[code].name}
                  lang={code}
                  isSelected={code === lang}
                  testID={`language.${code}`}
                  onPress={() => dispatch(settingsChanged({lang: code}))}
                />
              </View>
            </ListCardItem>
          ))}
        </View>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  option: {paddingHorizontal: 16, paddingVertical: 4},
});
