import {useDeferredValue, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import LibraryRow from './LibraryRow';
import LabeledButton from '../../components/buttons/LabeledButton';
import PillButton from '../../components/buttons/PillButton';
import Card from '../../components/Card';
import IconRow from '../../components/IconRow';
import NoMatches from '../../components/NoMatches';
import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import {usePresentation} from '../../components/presentation';
import RecordsStatus from '../../components/RecordsStatus';
import ResultCount from '../../components/ResultCount';
import SearchableList from '../../components/SearchableList';
import {useSearch} from '../../components/useSearch';
import {getLibraryDocuments} from '../../data/content/searchCorpora';
import {getSection} from '../../data/content/sectionAccessors';
import {useSectionStates} from '../../data/store/progressHooks';
import {useLazyRecords, useRecord} from '../../data/store/storeHooks';
import {THEME_IDS} from '../../logic/content/structure';
import {getBestAttempt} from '../../logic/quiz/scoring';

function ThemeFilters({selectedThemeIds, onChange}) {
  const {getText} = usePresentation();
  return (
    <View
      role="group"
      aria-label={getText('library.themeFilters')}
      style={styles.filters}>
      {THEME_IDS.map((themeId) => {
        const isSelected = selectedThemeIds.includes(themeId);
        const otherThemeIds = selectedThemeIds.filter((id) => id !== themeId);
        return (
          <PillButton
            key={themeId}
            role="checkbox"
            aria-checked={isSelected}
            kind={isSelected ? 'primary' : 'outlined'}
            icon={isSelected ? 'check' : undefined}
            label={getText(`themes.${themeId}`)}
            testID={`library.theme.${themeId}`}
            onPress={() =>
              onChange(isSelected ? otherThemeIds : [...otherThemeIds, themeId])
            }
          />
        );
      })}
    </View>
  );
}

export default function Library({navigation}) {
  const {lang, getText} = usePresentation();
  const [query, setQuery] = useState('');
  const [themeIds, setThemeIds] = useState([]);
  const sectionStates = useSectionStates();
  const bookmarks = useRecord('bookmarks');
  const attempts = useLazyRecords('quizAttempts');
  const attemptLists = useDeferredValue(attempts.values);
  const bestAttempts = useMemo(
    () => attemptLists.map(getBestAttempt),
    [attemptLists],
  );

  const {results, matchers} = useSearch(getLibraryDocuments(lang), query);
  const rows = results.filter(({document}) =>
    themeIds.every((id) => getSection(document.sectionId).themes.includes(id)),
  );
  const isFiltered = matchers !== null || themeIds.length > 0;

  function clearFilters() {
    setQuery('');
    setThemeIds([]);
  }

  const header = (
    <>
      <ThemeFilters selectedThemeIds={themeIds} onChange={setThemeIds} />
      {attempts.status === 'failed' && (
        <RecordsStatus status="failed" onRetry={attempts.retry} />
      )}
      {isFiltered && rows.length > 0 && (
        <ResultCount testID="library.count">
          {getText('common.sectionCount', {count: rows.length})}
        </ResultCount>
      )}
      {!isFiltered && (
        <Card tint="primaryContainer" style={styles.fullTextCard}>
          <IconRow
            icon="auto-stories"
            label={getText('fullText.title')}
            hint={getText('fullText.description')}
            testID="library.fullText"
            onPress={() => navigation.navigate('FullText')}
          />
        </Card>
      )}
    </>
  );

  const emptyState = (
    <NoMatches message={getText('library.noMatches')} onClear={clearFilters}>
      {matchers !== null && (
        <LabeledButton
          kind="primary"
          label={getText('library.searchScripture')}
          testID="library.searchScripture"
          onPress={() => navigation.navigate('FullText', {query})}
        />
      )}
    </NoMatches>
  );

  function renderRow({document: {sectionId}, match}) {
    const isInSection = (record) => record?.sectionId === sectionId;
    return (
      <LibraryRow
        sectionId={sectionId}
        state={sectionStates.get(sectionId)}
        isBookmarked={bookmarks.some(isInSection)}
        bestAttempt={bestAttempts.find(isInSection)}
        match={match}
      />
    );
  }

  return (
    <Page
      testID="library"
      header={<PageHeader title={getText('library.title')} />}>
      <SearchableList
        searchLabel={getText('library.search')}
        query={query}
        onQueryChange={setQuery}
        items={rows}
        initialRowCount={7}
        getKey={({document}) => String(document.sectionId)}
        renderRow={renderRow}
        header={header}
        emptyState={emptyState}
        testID="library"
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    marginBottom: 8,
  },
  fullTextCard: {paddingVertical: 0, marginBottom: 12},
});
