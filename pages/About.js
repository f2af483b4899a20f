import {ScrollView, StyleSheet, View} from 'react-native';

import appConfig from '../app.json';
import BrandMark from '../components/BrandMark';
import Card from '../components/Card';
import IconRow from '../components/IconRow';
import Page from '../components/Page';
import PageHeader from '../components/PageHeader';
import {usePresentation} from '../components/presentation';
import Heading from '../components/text/Heading';
import Text from '../components/text/Text';
import {PAGE_CONTENT_STYLE} from '../styles/layout';

const TOPICS = ['disclaimer', 'text', 'narration', 'privacy'];

export default function About({navigation}) {
  const {translate} = usePresentation();
  return (
    <Page
      testID="about"
      header={<PageHeader title={translate('about.title')} />}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.identity}>
          <BrandMark size={72} />
          <Text variant="display" style={styles.centered}>
            {translate('app.name')}
          </Text>
          <Text color="textSecondary" style={styles.centered}>
            {translate('app.subtitle')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {translate('about.version', {version: appConfig.expo.version})}
          </Text>
          <Text
            variant="serifItalic"
            color="accent"
            style={[styles.centered, styles.origin]}>
            {translate('about.name')}
          </Text>
        </View>
        {TOPICS.map((topic) => (
          <Card key={topic} style={styles.topic}>
            <Heading variant="readingHeading">
              {translate(`about.${topic}Title`)}
            </Heading>
            <Text selectable variant="readingSmall">
              {translate(`about.${topic}`)}
            </Text>
          </Card>
        ))}
        <Card style={styles.licenses}>
          <IconRow
            icon="description"
            label={translate('about.licenses')}
            testID="about.licenses"
            onPress={() => navigation.navigate('Licenses')}
          />
        </Card>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {...PAGE_CONTENT_STYLE, gap: 12},
  identity: {alignItems: 'center', gap: 4, paddingVertical: 12},
  centered: {textAlign: 'center'},
  origin: {marginTop: 8, maxWidth: 300},
  topic: {gap: 4},
  licenses: {paddingVertical: 0},
});
