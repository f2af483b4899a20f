import {useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {useVerification} from './useVerification';
import VerificationResult from './VerificationResult';
import ButtonRow, {ROW_BUTTON_STYLE} from '../../components/buttons/ButtonRow';
import LabeledButton from '../../components/buttons/LabeledButton';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import {
  useIsMotionReduced,
  usePresentation,
} from '../../components/presentation';
import ContentText from '../../components/text/ContentText';
import HeadingText from '../../components/text/HeadingText';
import StyledText from '../../components/text/StyledText';
import {getSectionText, getSource} from '../../data/content/sectionAccessors';
import {DEFAULT_LANGUAGE} from '../../logic/localization/languages';
import {PAGE_CONTENT_STYLE} from '../../styles/layout';

function Citation({source: {citation, container}}) {
  const index = citation.lastIndexOf(container);
  return (
    <StyledText selectable variant="serif" lang={DEFAULT_LANGUAGE}>
      {citation.slice(0, index)}
      <StyledText
        variant="serifItalic"
        lang={DEFAULT_LANGUAGE}
        style={styles.container}>
        {container}
      </StyledText>
      {citation.slice(index + container.length)}
    </StyledText>
  );
}

export default function CaseSource({navigation, route}) {
  const {sectionId, caseId} = route.params;
  const source = getSource(caseId);
  const {lang, getText} = usePresentation();
  const sectionText = getSectionText(sectionId, lang);
  const {status, check, isRequested, verifySource} = useVerification(
    source.doi,
  );
  const isMotionReduced = useIsMotionReduced();
  const scrollViewRef = useRef(null);

  // On a short screen the result appears below the edge.
  function revealResult({nativeEvent: {layout}}) {
    if (isRequested) {
      scrollViewRef.current.scrollTo({y: layout.y, animated: !isMotionReduced});
    }
  }

  return (
    <Page
      testID="source"
      header={<PageHeader title={getText('source.title')} />}>
      <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        <StyledText
          variant="overline"
          color="textSecondary"
          style={styles.context}>
          {`${getText('common.section', {sectionId})} · ${getText('source.case')}`}
        </StyledText>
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
          <HeadingText level={3}>{getText('source.citation')}</HeadingText>
          <Citation source={source} />
          {source.doi && (
            <>
              <Divider />
              <StyledText
                selectable
                variant="caption"
                lang={DEFAULT_LANGUAGE}
                color="textSecondary">
                {`DOI ${source.doi}`}
              </StyledText>
            </>
          )}
        </Card>
        <ButtonRow>
          {source.url && (
            <LabeledButton
              kind="primary"
              icon="open-in-new"
              label={getText('source.open')}
              testID="source.open"
              onPress={() => navigation.navigate('Browser', {url: source.url})}
              style={styles.openButton}
            />
          )}
          {source.doi && (
            <LabeledButton
              icon="verified"
              label={getText('source.verify')}
              disabled={status === 'checking'}
              aria-busy={status === 'checking'}
              testID="source.verify"
              onPress={verifySource}
              style={ROW_BUTTON_STYLE}
            />
          )}
        </ButtonRow>
        <VerificationResult
          status={status}
          check={check}
          onLayout={revealResult}
        />
        <StyledText variant="caption" color="textSecondary">
          {getText(source.doi ? 'source.privacy' : 'source.noDoi')}
        </StyledText>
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
