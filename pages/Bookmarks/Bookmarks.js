import {ScrollView, StyleSheet} from 'react-native';

import BookmarkRow from './BookmarkRow';
import LabeledButton from '../../components/buttons/LabeledButton';
import EmptyState from '../../components/EmptyState';
import ListCardItem from '../../components/ListCardItem';
import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import {usePresentation} from '../../components/presentation';
import StyledText from '../../components/text/StyledText';
import {useRemoveBookmark} from '../../components/useRemoveBookmark';
import {useSectionStates} from '../../data/store/progressHooks';
import {useRecord} from '../../data/store/storeHooks';
import {sortNewestFirst} from '../../logic/dates/storedDates';
import {PAGE_CONTENT_STYLE} from '../../styles/layout';

export default function Bookmarks({navigation}) {
  const {getText} = usePresentation();
  const bookmarks = sortNewestFirst(useRecord('bookmarks'), 'createdAt');
  const sectionStates = useSectionStates();
  const removeBookmark = useRemoveBookmark();

  return (
    <Page
      testID="bookmarks"
      header={<PageHeader title={getText('bookmarks.title')} />}>
      {bookmarks.length === 0 ? (
        <EmptyState icon="bookmark-border" message={getText('bookmarks.empty')}>
          <LabeledButton
            label={getText('bookmarks.openLibrary')}
            onPress={() => navigation.replace('Library')}
          />
        </EmptyState>
      ) : (
        <ScrollView contentContainerStyle={PAGE_CONTENT_STYLE}>
          {bookmarks.map((bookmark, index) => (
            <ListCardItem
              key={bookmark.id}
              index={index}
              count={bookmarks.length}>
              <BookmarkRow
                bookmark={bookmark}
                state={sectionStates.get(bookmark.sectionId)}
                onPress={() =>
                  navigation.navigate('SectionReader', {
                    sectionId: bookmark.sectionId,
                  })
                }
                onRemove={() => removeBookmark(bookmark)}
              />
            </ListCardItem>
          ))}
          <StyledText
            variant="caption"
            color="textSecondary"
            style={styles.hint}>
            {getText('bookmarks.swipeHint')}
          </StyledText>
        </ScrollView>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  hint: {textAlign: 'center', marginTop: 16},
});
