import {ScrollView, StyleSheet} from 'react-native';

import {useVerification} from './useVerification';
import VerificationResult from './VerificationResult';
import ButtonRow, {ROW_BUTTON_STYLE} from '../../components/buttons/ButtonRow';
import TextButton from '../../components/buttons/TextButton';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import {usePresentation} from '../../components/presentation';
import ContentText from '../../components/text/ContentText';
import Heading from '../../components/text/Heading';
import Text from '../../components/text/Text';
import {getSectionText, getSource} from '../../data/content/sectionAccessors';
import {DEFAULT_LANGUAGE} from '../../logic/localization/languages';
import {PAGE_CONTENT_STYLE} from '../../styles/layout';

function Citation({source: {citation, container}}) {
  const index = citation.lastIndexOf(container);
  return (
    <Text selectable variant="serif" lang={DEFAULT_LANGUAGE}>
      {citation.slice(0, index)}
      <Text
        variant="serifItalic"
        lang={DEFAULT_LANGUAGE}
        style={styles.container}>
        {container}
      </Text>
      {citation.slice(index + container.length)}
    </Text>
  );
}

export default function CaseSource({navigation, route}) {
  const {sectionId, caseId} = route.params;
  const source = getSource(caseId);
  const {lang, translate} = usePresentation();
  const sectionText = getSectionText(sectionId, lang);
  const {status, check, verifySource} = useVerification(source.doi);

  return (
    <Page
      testID="source"
      header={<PageHeader title={translate('source.title')} />}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text variant="overline" color="textSecondary" style={styles.context}>
          {`${translate('common.section', {sectionId})} · ${translate('source.case')}`}
        </Text>
        <ContentText
          record={sectionText}
          field="cases"
          role="heading"
          aria-level={2}
          variant="display"
          style={styles.title}>
          {sectionText.cases.find(({id}) => id === caseId).title}
        </ContentText>
        <Card style={styles.citationCard}>
          <Heading level={3}>{translate('source.citation')}</Heading>
          <Citation source={source} />
          {source.doi && (
            <>
              <Divider />
              <Text
                selectable
                variant="caption"
                lang={DEFAULT_LANGUAGE}
                color="textSecondary">
                {`DOI ${source.doi}`}
              </Text>
            </>
          )}
        </Card>
        <ButtonRow>
          {source.url && (
            <TextButton
              kind="primary"
              icon="open-in-new"
              label={translate('source.open')}
              testID="source.open"
              onPress={() => navigation.navigate('Browser', {url: source.url})}
              style={styles.openButton}
            />
          )}
          {source.doi && (
            <TextButton
              icon="verified"
              label={translate('source.verify')}
              disabled={status === 'checking'}
              aria-busy={status === 'checking'}
              testID="source.verify"
              onPress={verifySource}
              style={ROW_BUTTON_STYLE}
            />
          )}
        </ButtonRow>
        <VerificationResult status={status} check={check} />
        <Text variant="caption" color="textSecondary">
          {translate(source.doi ? 'source.privacy' : 'source.noDoi')}
        </Text>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {...PAGE_CONTENT_STYLE, gap: 12},
  context: {marginTop: 8, marginBottom: -8},
  title: {fontSize: 25, marginBottom: 4},
  citationCard: {gap: 10},
  container: {fontSize: 16, lineHeight: 24},
  openButton: {flexGrow: 6},
});
