import {FlatList, StyleSheet, View} from 'react-native';

import {PAGE_CONTENT_STYLE} from '../styles/layout';
import SearchInput from './inputs/SearchInput';
import ListCardItem from './ListCardItem';

/** A search field fixed above a virtualized list, whose rows form one card. */
export default function SearchableList({
  searchLabel,
  query,
  onQueryChange,
  autoFocus,
  items,
  initialRowCount = 12,
  getKey,
  renderRow,
  header,
  emptyState,
  testID,
}) {
  return (
    <>
      <View style={styles.search}>
        <SearchInput
          label={searchLabel}
          value={query}
          autoFocus={autoFocus}
          testID={`${testID}.search`}
          onChangeText={onQueryChange}
        />
      </View>
      <FlatList
        data={items}
        keyExtractor={getKey}
        renderItem={({item, index}) => (
          <ListCardItem index={index} count={items.length}>
            {renderRow(item)}
          </ListCardItem>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        initialNumToRender={initialRowCount}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        testID={`${testID}.list`}
        contentContainerStyle={PAGE_CONTENT_STYLE}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: {...PAGE_CONTENT_STYLE, paddingTop: 0, paddingBottom: 4},
});
