import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import Icon from '../../components/Icon';
import {usePresentation} from '../../components/presentation';
import SectionRow from '../../components/SectionRow';
import MatchText from '../../components/text/MatchText';
import StyledText from '../../components/text/StyledText';
import {createSnippet, splitAtMatch} from '../../logic/search/createSnippet';

/** A section with its marks, and the search match if there is one. */
function LibraryRow({sectionId, state, isBookmarked, bestAttempt, match}) {
  const navigation = useNavigation();
  const {getText} = usePresentation();
  const blockKey = match?.field.blockKey;
  const isTitleMatch = blockKey === 'title';
  const snippet = match && !isTitleMatch ? createSnippet(match) : null;

  const markLabels = [
    getText(`states.${state}`),
    isBookmarked && getText('library.bookmarked'),
    bestAttempt && getText('library.bestScore', bestAttempt),
  ];
  const marks = (
    <View
      role="img"
      aria-label={markLabels.filter(Boolean).join(', ')}
      style={styles.marks}>
      <View style={styles.icons}>
        {isBookmarked && <Icon name="bookmark" size={20} color="accent" />}
        {state === 'read' && (
          <Icon name="check-circle" size={20} color="primary" />
        )}
        {state === 'started' && (
          <Icon name="timelapse" size={20} color="textSecondary" />
        )}
      </View>
      {bestAttempt && (
        <StyledText variant="caption" color="textSecondary">
          {`${bestAttempt.score}/${bestAttempt.total}`}
        </StyledText>
      )}
    </View>
  );

  return (
    <SectionRow
      sectionId={sectionId}
      state={state}
      title={
        isTitleMatch ? <MatchText snippet={splitAtMatch(match)} /> : undefined
      }
      marks={(isBookmarked || bestAttempt || state !== 'unread') && marks}
      testID={`library.section.${sectionId}`}
      onPress={() =>
        navigation.navigate('SectionReader', {
          sectionId,
          blockKey: isTitleMatch ? undefined : blockKey,
        })
      }>
      {snippet && (
        <StyledText variant="serifSmall" color="textSecondary">
          {blockKey === 'terms' && `${getText('reader.keyTerms')} · `}
          <MatchText snippet={snippet} />
        </StyledText>
      )}
    </SectionRow>
  );
}

export default memo(LibraryRow);

const styles = StyleSheet.create({
  marks: {alignItems: 'flex-end', gap: 4, paddingTop: 2},
  icons: {flexDirection: 'row'},
});
