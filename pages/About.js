import {ScrollView, StyleSheet, View} from 'react-native';

import appConfig from '../app.json';
import BrandMark from '../components/BrandMark';
import Card from '../components/Card';
import IconRow from '../components/IconRow';
import Page from '../components/Page';
import PageHeader from '../components/PageHeader';
import {usePresentation} from '../components/presentation';
import HeadingText from '../components/text/HeadingText';
import StyledText from '../components/text/StyledText';
import {PAGE_CONTENT_STYLE} from '../styles/layout';

const TOPICS = ['disclaimer', 'text', 'narration', 'privacy'];

export default function About({navigation}) {
  const {getText} = usePresentation();
  return (
    <Page testID="about" header={<PageHeader title={getText('about.title')} />}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.identity}>
          <BrandMark size={72} />
          <StyledText variant="display" style={styles.centered}>
            {getText('app.name')}
          </StyledText>
          <StyledText color="textSecondary" style={styles.centered}>
            {getText('app.subtitle')}
          </StyledText>
          <StyledText variant="caption" color="textSecondary">
            {getText('about.version', {version: appConfig.expo.version})}
          </StyledText>
          <StyledText
            variant="serifItalic"
            color="accent"
            style={[styles.centered, styles.origin]}>
            {getText('about.name')}
          </StyledText>
        </View>
        {TOPICS.map((topic) => (
          <Card key={topic} style={styles.topic}>
            <HeadingText variant="readingHeading">
              {getText(`about.${topic}Title`)}
            </HeadingText>
            <StyledText selectable variant="readingSmall">
              {getText(`about.${topic}`)}
            </StyledText>
          </Card>
        ))}
        <Card style={styles.licenses}>
          <IconRow
            icon="description"
            label={getText('about.licenses')}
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
