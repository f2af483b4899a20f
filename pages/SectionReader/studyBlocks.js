import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import PillButton from '../../components/buttons/PillButton';
import Touchable from '../../components/buttons/Touchable';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import Icon from '../../components/Icon';
import {usePresentation} from '../../components/presentation';
import ContentText from '../../components/text/ContentText';
import HeadingText from '../../components/text/HeadingText';
import StyledText from '../../components/text/StyledText';
import TermOriginal from '../../components/text/TermOriginal';
import {
  getSection,
  getSectionText,
  getSource,
} from '../../data/content/sectionAccessors';
import {getTerm} from '../../data/content/termAccessors';
import {DEFAULT_LANGUAGE} from '../../logic/localization/languages';
import {MIN_TOUCH_SIZE, PAGE_MARGIN, RADII} from '../../styles/layout';

/** The frame of a block below the three parts, with an optional heading. */
export function StudyBlock({title, children}) {
  return (
    <View style={styles.block}>
      {title && (
        <HeadingText color="primary" style={styles.heading}>
          {title}
        </HeadingText>
      )}
      {children}
    </View>
  );
}

export function TermsBlock({sectionId, onTermPress}) {
  const {colors, lang, getText} = usePresentation();
  const terms = getSection(sectionId).termIds.map((id) => getTerm(id, lang));
  return (
    <>
      <Divider style={styles.divider} />
      <StudyBlock title={getText('reader.keyTerms')}>
        <View style={styles.terms}>
          {terms.map((term) => (
            <Touchable
              key={term.id}
              testID={`reader.term.${term.id}`}
              onPress={() => onTermPress(term.id)}
              style={[
                styles.term,
                {backgroundColor: colors.surface, borderColor: colors.divider},
              ]}>
              <TermOriginal term={term} />
              <ContentText
                record={term}
                field="name"
                variant="labelSmall"
                style={styles.shrinking}
              />
            </Touchable>
          ))}
        </View>
      </StudyBlock>
    </>
  );
}

export function CaseBlock({block: {caseId, index}, sectionId}) {
  const navigation = useNavigation();
  const {lang, getText} = usePresentation();
  const sectionText = getSectionText(sectionId, lang);
  const {title, summary} = sectionText.cases[index];
  const source = getSource(caseId);
  return (
    <StudyBlock title={index === 0 && getText('reader.cases')}>
      <Card style={styles.caseCard}>
        <ContentText
          record={sectionText}
          field="cases"
          role="heading"
          aria-level={3}
          variant="readingHeading">
          {title}
        </ContentText>
        <ContentText
          selectable
          record={sectionText}
          field="cases"
          variant="readingSmall">
          {summary}
        </ContentText>
        <View style={styles.caseFooter}>
          <StyledText
            variant="caption"
            lang={DEFAULT_LANGUAGE}
            color="textSecondary"
            style={styles.shrinking}>
            {source.shortCitation}
          </StyledText>
          <PillButton
            icon="fact-check"
            label={getText('reader.source')}
            aria-label={`${getText('reader.source')}: ${title}`}
            testID={`reader.source.${caseId}`}
            onPress={() =>
              navigation.navigate('CaseSource', {sectionId, caseId})
            }
          />
        </View>
      </Card>
    </StudyBlock>
  );
}

export function PracticeBlock({sectionId}) {
  const {lang, getText} = usePresentation();
  return (
    <StudyBlock>
      <Card tint="accentContainer" style={styles.practiceCard}>
        <View style={styles.practiceHeading}>
          <Icon name="spa" size={20} color="accent" />
          <HeadingText color="accent" style={styles.shrinking}>
            {getText('reader.practice')}
          </HeadingText>
        </View>
        <ContentText
          selectable
          record={getSectionText(sectionId, lang)}
          field="practice"
          variant="readingSmall"
        />
      </Card>
    </StudyBlock>
  );
}

const styles = StyleSheet.create({
  block: {gap: 12, paddingHorizontal: PAGE_MARGIN, paddingTop: 12},
  heading: {marginTop: 12},
  divider: {marginHorizontal: PAGE_MARGIN, marginTop: 12},
  shrinking: {flexShrink: 1},
  terms: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  term: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 8,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  caseCard: {gap: 4, paddingBottom: 12},
  caseFooter: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  practiceCard: {gap: 8},
  practiceHeading: {flexDirection: 'row', alignItems: 'center', gap: 8},
});
