import {usePreventRemove} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import TextButton from '../../components/buttons/TextButton';
import Touchable from '../../components/buttons/Touchable';
import {EmptyStateContent} from '../../components/EmptyState';
import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import {usePresentation} from '../../components/presentation';
import ResultCount from '../../components/ResultCount';
import SearchableList from '../../components/SearchableList';
import MatchText from '../../components/text/MatchText';
import Text from '../../components/text/Text';
import {useScriptureDisplay} from '../../components/useScriptureDisplay';
import {useSearch} from '../../components/useSearch';
import {getScriptureDocuments} from '../../data/content/searchCorpora';
import {getSectionText} from '../../data/content/sectionAccessors';
import {createSnippet} from '../../logic/search/createSnippet';

/** Searches the scripture as it is displayed. `onSelect` receives the position of a passage. */
export default function ScriptureSearch({
  query,
  onQueryChange,
  onSelect,
  onClose,
}) {
  const {lang, translate} = usePresentation();
  const {parallelLang} = useScriptureDisplay();
  const {results, matchers} = useSearch(
    getScriptureDocuments(lang, parallelLang),
    query,
  );
  const passages = matchers === null ? [] : results;
  // Back closes the search before it closes the page.
  usePreventRemove(true, onClose);

  function renderRow({document: {sectionId, paragraphIndex}, match}) {
    return (
      <Touchable
        testID={`scriptureSearch.result.${sectionId}.${paragraphIndex}`}
        onPress={() => onSelect({sectionId, scrollOffset: paragraphIndex + 1})}
        style={styles.row}>
        <Text variant="caption" color="textSecondary">
          {`${translate('common.section', {sectionId})} · ${getSectionText(sectionId, lang).title}`}
        </Text>
        <Text variant="serif" lang={match.field.lang}>
          <MatchText snippet={createSnippet(match)} />
        </Text>
      </Touchable>
    );
  }

  const emptyState =
    matchers === null ? (
      <EmptyStateContent
        icon="manage-search"
        message={translate('fullText.searchHint')}
      />
    ) : (
      <EmptyStateContent
        icon="search-off"
        message={translate('fullText.noMatches')}>
        <TextButton
          label={translate('common.clear')}
          onPress={() => onQueryChange('')}
        />
      </EmptyStateContent>
    );

  return (
    <Page
      testID="scriptureSearch"
      header={<PageHeader isCloseable title={translate('fullText.title')} />}>
      <SearchableList
        autoFocus={query === ''}
        searchLabel={translate('fullText.search')}
        query={query}
        onQueryChange={onQueryChange}
        items={passages}
        getKey={({document}) =>
          `${document.sectionId}.${document.paragraphIndex}`
        }
        renderRow={renderRow}
        header={
          passages.length > 0 ? (
            <ResultCount testID="scriptureSearch.count">
              {translate('fullText.passageCount', {count: passages.length})}
            </ResultCount>
          ) : null
        }
        emptyState={emptyState}
        testID="scriptureSearch"
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  row: {gap: 2, paddingHorizontal: 16, paddingVertical: 12},
});
