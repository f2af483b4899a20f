import {usePreventRemove} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import Touchable from '../../components/buttons/Touchable';
import {EmptyStateContent} from '../../components/EmptyState';
import NoMatches from '../../components/NoMatches';
import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import {usePresentation} from '../../components/presentation';
import ResultCount from '../../components/ResultCount';
import SearchableList from '../../components/SearchableList';
import MatchText from '../../components/text/MatchText';
import StyledText from '../../components/text/StyledText';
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
  const {lang, getText} = usePresentation();
  const {parallelLang} = useScriptureDisplay();
  const {results, matchers} = useSearch(
    getScriptureDocuments(lang, parallelLang),
    query,
  );
  const passages = matchers === null ? [] : results;
  // With `onClose`, Back closes the search and not the page.
  usePreventRemove(onClose !== null, onClose);

  function renderRow({document: {sectionId, paragraphIndex}, match}) {
    return (
      <Touchable
        testID={`scriptureSearch.result.${sectionId}.${paragraphIndex}`}
        onPress={() => onSelect({sectionId, scrollOffset: paragraphIndex + 1})}
        style={styles.row}>
        <StyledText variant="caption" color="textSecondary">
          {`${getText('common.section', {sectionId})} · ${getSectionText(sectionId, lang).title}`}
        </StyledText>
        <StyledText variant="serif" lang={match.field.lang}>
          <MatchText snippet={createSnippet(match)} />
        </StyledText>
      </Touchable>
    );
  }

  const emptyState =
    matchers === null ? (
      <EmptyStateContent
        icon="manage-search"
        message={getText('fullText.searchHint')}
      />
    ) : (
      <NoMatches
        message={getText('fullText.noMatches')}
        onClear={() => onQueryChange('')}
      />
    );

  return (
    <Page
      testID="scriptureSearch"
      header={<PageHeader isCloseable title={getText('fullText.title')} />}>
      <SearchableList
        autoFocus={query === ''}
        searchLabel={getText('fullText.search')}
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
              {getText('fullText.passageCount', {count: passages.length})}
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
