import {useIsFocused} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {ScrollView} from 'react-native';

import JournalRow from './JournalRow';
import ReadingCalendar from './ReadingCalendar';
import {useJournalDocuments} from './useJournalDocuments';
import {useShareJournal} from './useShareJournal';
import LabeledButton from '../../components/buttons/LabeledButton';
import SymbolButton from '../../components/buttons/SymbolButton';
import {EmptyStateContent} from '../../components/EmptyState';
import NoMatches from '../../components/NoMatches';
import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import {usePresentation} from '../../components/presentation';
import RecordsStatus from '../../components/RecordsStatus';
import ResultCount from '../../components/ResultCount';
import SearchableList from '../../components/SearchableList';
import {useSearch} from '../../components/useSearch';
import {useTodaySectionId} from '../../data/store/progressHooks';
import {useNotes} from '../../data/store/storeHooks';
import {useTodayDate} from '../../data/store/useTodayDate';
import {combineNotes} from '../../logic/reflections/combineNotes';
import {PAGE_CONTENT_STYLE} from '../../styles/layout';

function JournalList({notes, todayDate}) {
  const {getText} = usePresentation();
  const [query, setQuery] = useState('');
  const {results, matchers} = useSearch(useJournalDocuments(notes), query);
  return (
    <SearchableList
      searchLabel={getText('journal.search')}
      query={query}
      onQueryChange={setQuery}
      items={results}
      initialRowCount={5}
      getKey={({document: {note}}) => `${note.sectionId}:${note.id}`}
      renderRow={({document, match}) => (
        <JournalRow document={document} match={match} />
      )}
      header={
        <>
          {matchers === null && <ReadingCalendar todayDate={todayDate} />}
          {results.length > 0 && (
            <ResultCount testID="journal.count">
              {getText('journal.reflectionCount', {count: results.length})}
            </ResultCount>
          )}
        </>
      }
      emptyState={
        <NoMatches
          message={getText('journal.noMatches')}
          onClear={() => setQuery('')}
        />
      }
      testID="journal"
    />
  );
}

export default function Journal({navigation}) {
  const {getText} = usePresentation();
  const todayDate = useTodayDate();
  const todaySectionId = useTodaySectionId(todayDate);
  const {reflections, drafts, status, retry} = useNotes({
    isLive: useIsFocused(),
  });
  const notes = useMemo(
    () => combineNotes(reflections, drafts),
    [reflections, drafts],
  );
  const [isSharing, shareJournal] = useShareJournal(notes);
  const hasNotes = status === 'ready' && notes.length > 0;

  const header = (
    <PageHeader title={getText('journal.title')}>
      {hasNotes && (
        <SymbolButton
          icon="ios-share"
          label={getText('journal.share')}
          disabled={isSharing}
          testID="journal.share"
          onPress={shareJournal}
        />
      )}
    </PageHeader>
  );

  return (
    <Page testID="journal" header={header}>
      {hasNotes ? (
        <JournalList notes={notes} todayDate={todayDate} />
      ) : (
        <ScrollView contentContainerStyle={PAGE_CONTENT_STYLE}>
          <RecordsStatus status={status} onRetry={retry} />
          {status === 'ready' && (
            <>
              <ReadingCalendar todayDate={todayDate} />
              <EmptyStateContent
                icon="edit-note"
                message={getText('journal.empty')}>
                <LabeledButton
                  label={getText('journal.openToday')}
                  onPress={() =>
                    navigation.navigate('SectionReader', {
                      sectionId: todaySectionId,
                    })
                  }
                />
              </EmptyStateContent>
            </>
          )}
        </ScrollView>
      )}
    </Page>
  );
}
