import {ScrollView, StyleSheet} from 'react-native';

import BookmarkRow from './BookmarkRow';
import TextButton from '../../components/buttons/TextButton';
import EmptyState from '../../components/EmptyState';
import ListCardItem from '../../components/ListCardItem';
import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import {usePresentation} from '../../components/presentation';
import Text from '../../components/text/Text';
import {useRemoveBookmark} from '../../components/useRemoveBookmark';
import {useSectionStates} from '../../data/store/progressHooks';
import {useRecord} from '../../data/store/storeHooks';
import {sortNewestFirst} from '../../logic/dates/storedDates';
import {PAGE_CONTENT_STYLE} from '../../styles/layout';

export default function Bookmarks({navigation}) {
  const {translate} = usePresentation();
  const bookmarks = sortNewestFirst(useRecord('bookmarks'), 'createdAt');
  const sectionStates = useSectionStates();
  const removeBookmark = useRemoveBookmark();

  return (
    <Page
      testID="bookmarks"
      header={<PageHeader title={translate('bookmarks.title')} />}>
      {bookmarks.length === 0 ? (
        <EmptyState
          icon="bookmark-border"
          message={translate('bookmarks.empty')}>
          <TextButton
            label={translate('bookmarks.openLibrary')}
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
          <Text variant="caption" color="textSecondary" style={styles.hint}>
            {translate('bookmarks.swipeHint')}
          </Text>
        </ScrollView>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  hint: {textAlign: 'center', marginTop: 16},
});
