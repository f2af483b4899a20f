import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import Icon from '../../components/Icon';
import {usePresentation} from '../../components/presentation';
import SectionRow from '../../components/SectionRow';
import MatchText from '../../components/text/MatchText';
import Text from '../../components/text/Text';
import {createSnippet, splitAtMatch} from '../../logic/search/createSnippet';

/** A section with its marks, and the search match if there is one. */
function LibraryRow({sectionId, state, isBookmarked, bestAttempt, match}) {
  const navigation = useNavigation();
  const {translate} = usePresentation();
  const blockKey = match?.field.blockKey;
  const isTitleMatch = blockKey === 'title';
  const snippet = match && !isTitleMatch ? createSnippet(match) : null;

  const marks = (
    <View style={styles.marks}>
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
        <Text variant="caption" color="textSecondary">
          {`${bestAttempt.score}/${bestAttempt.total}`}
        </Text>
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
      details={[
        isBookmarked && translate('library.bookmarked'),
        bestAttempt && translate('library.bestScore', bestAttempt),
        snippet && snippet.before + snippet.match + snippet.after,
      ]}
      testID={`library.section.${sectionId}`}
      onPress={() =>
        navigation.navigate('SectionReader', {
          sectionId,
          blockKey,
        })
      }>
      {snippet && (
        <Text variant="serifSmall" color="textSecondary">
          {blockKey === 'terms' && `${translate('reader.keyTerms')} · `}
          <MatchText snippet={snippet} />
        </Text>
      )}
    </SectionRow>
  );
}

export default memo(LibraryRow);

const styles = StyleSheet.create({
  marks: {alignItems: 'flex-end', gap: 4, paddingTop: 2},
  icons: {flexDirection: 'row'},
});
