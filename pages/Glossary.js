import {useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import Touchable from '../components/buttons/Touchable';
import NoMatches from '../components/NoMatches';
import Page from '../components/Page';
import PageHeader from '../components/PageHeader';
import TermSheet from '../components/popups/TermSheet';
import {usePresentation} from '../components/presentation';
import ResultCount from '../components/ResultCount';
import SearchableList from '../components/SearchableList';
import ContentText from '../components/text/ContentText';
import StyledText from '../components/text/StyledText';
import TermOriginal from '../components/text/TermOriginal';
import {useSearch} from '../components/useSearch';
import {getGlossaryDocuments} from '../data/content/searchCorpora';
import {DEFAULT_LANGUAGE} from '../logic/localization/languages';

function TermRow({term, onPress}) {
  return (
    <Touchable
      testID={`glossary.term.${term.id}`}
      onPress={onPress}
      style={styles.row}>
      <View style={styles.names}>
        <ContentText
          record={term}
          field="name"
          variant="subtitle"
          style={styles.name}
        />
        <TermOriginal term={term} />
      </View>
      <StyledText
        variant="serifSmall"
        lang={DEFAULT_LANGUAGE}
        color="textSecondary">
        {[term.pinyin, term.sanskrit].filter(Boolean).join(' · ')}
      </StyledText>
    </Touchable>
  );
}

export default function Glossary({navigation}) {
  const {lang, getText} = usePresentation();
  const [query, setQuery] = useState('');
  const [openTermId, setOpenTermId] = useState(null);
  const {results} = useSearch(getGlossaryDocuments(lang), query);

  function openTerm(termId) {
    Keyboard.dismiss();
    setOpenTermId(termId);
  }

  return (
    <Page
      testID="glossary"
      header={<PageHeader title={getText('glossary.title')} />}>
      <SearchableList
        searchLabel={getText('glossary.search')}
        query={query}
        onQueryChange={setQuery}
        items={results}
        getKey={({document}) => document.term.id}
        renderRow={({document: {term}}) => (
          <TermRow term={term} onPress={() => openTerm(term.id)} />
        )}
        header={
          results.length > 0 ? (
            <ResultCount testID="glossary.count">
              {getText('glossary.termCount', {count: results.length})}
            </ResultCount>
          ) : null
        }
        emptyState={
          <NoMatches
            message={getText('glossary.noMatches')}
            onClear={() => setQuery('')}
          />
        }
        testID="glossary"
      />
      {openTermId && (
        <TermSheet
          termId={openTermId}
          onSectionPress={(sectionId) =>
            navigation.navigate('SectionReader', {sectionId})
          }
          onClose={() => setOpenTermId(null)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  row: {gap: 2, paddingHorizontal: 16, paddingVertical: 12},
  names: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  name: {flexShrink: 1},
});
