import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';

import {getTerm, getTermSectionIds} from '../../data/content/termAccessors';
import {
  DEFAULT_LANGUAGE,
  ORIGINAL_LANGUAGE,
} from '../../logic/localization/languages';
import {RADII} from '../../styles/layout';
import SectionLink from '../buttons/SectionLink';
import Divider from '../Divider';
import {usePresentation} from '../presentation';
import Sheet from './Sheet';
import ContentText from '../text/ContentText';
import HeadingText from '../text/HeadingText';
import StyledText from '../text/StyledText';

const MAX_INLINE_ORIGINAL_LENGTH = 2;

/** A term with its gloss and the sections that use it, other than `currentSectionId`. */
export default function TermSheet({
  termId,
  currentSectionId,
  onSectionPress,
  onClose,
}) {
  const {colors, lang, getText} = usePresentation();
  const term = getTerm(termId, lang);
  const sectionIds = getTermSectionIds(termId).filter(
    (id) => id !== currentSectionId,
  );
  const isInline = term.original.length <= MAX_INLINE_ORIGINAL_LENGTH;

  function openSection(sectionId) {
    onClose();
    onSectionPress(sectionId);
  }

  return (
    <Sheet hasOwnHeading title={term.name} testID="termSheet" onClose={onClose}>
      <View style={[styles.header, isInline && styles.inlineHeader]}>
        <View
          style={[
            styles.tile,
            isInline && styles.inlineTile,
            {backgroundColor: colors.accentContainer},
          ]}>
          <StyledText
            selectable
            variant="serif"
            lang={ORIGINAL_LANGUAGE}
            color="accent"
            style={isInline ? styles.largeOriginal : styles.original}>
            {term.original}
          </StyledText>
        </View>
        <View style={isInline && styles.inlineNames}>
          <ContentText
            record={term}
            field="name"
            role="heading"
            aria-level={2}
            variant="title"
          />
          <StyledText
            selectable
            variant="serifSmall"
            lang={DEFAULT_LANGUAGE}
            color="textSecondary">
            {term.pinyin}
            {term.sanskrit && (
              <StyledText
                variant="serifItalic"
                lang={DEFAULT_LANGUAGE}
                color="textSecondary">
                {` · ${term.sanskrit}`}
              </StyledText>
            )}
          </StyledText>
        </View>
      </View>
      <ContentText
        selectable
        record={term}
        field="gloss"
        variant="readingSmall"
        style={styles.gloss}
      />
      {sectionIds.length === 0 ? (
        <StyledText variant="caption" color="textSecondary">
          {getText('term.onlyHere')}
        </StyledText>
      ) : (
        <HeadingText level={3}>
          {getText(currentSectionId ? 'term.alsoIn' : 'term.appearsIn')}
        </HeadingText>
      )}
      {sectionIds.map((sectionId, index) => (
        <Fragment key={sectionId}>
          {index > 0 && <Divider />}
          <SectionLink
            sectionId={sectionId}
            testID={`termSheet.section.${sectionId}`}
            onPress={() => openSection(sectionId)}
          />
        </Fragment>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {alignItems: 'flex-start', gap: 12, paddingRight: 36},
  inlineHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 16,
  },
  tile: {
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.card,
  },
  inlineTile: {
    minWidth: 76,
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
  },
  original: {fontSize: 26, lineHeight: 40},
  largeOriginal: {fontSize: 34, lineHeight: 50},
  inlineNames: {flexGrow: 1, flexBasis: 150},
  gloss: {marginVertical: 20},
});
