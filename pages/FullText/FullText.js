import {useCallback, useState} from 'react';
import {Keyboard, useWindowDimensions} from 'react-native';

import ContentsSheet from './ContentsSheet';
import ScriptureList from './ScriptureList';
import ScriptureSearch from './ScriptureSearch';
import {useFullTextPosition} from './useFullTextPosition';
import ParallelTextButton from '../../components/buttons/ParallelTextButton';
import SymbolButton from '../../components/buttons/SymbolButton';
import Divider from '../../components/Divider';
import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import TermSheet from '../../components/popups/TermSheet';
import {usePresentation} from '../../components/presentation';
import {useScriptureDisplay} from '../../components/useScriptureDisplay';

/** The scripture of all sections on one page. `route.params.query` opens it in search. */
export default function FullText({navigation, route}) {
  const {lang, textScale, getText} = usePresentation();
  const {parallelLang, pinyinLang} = useScriptureDisplay();
  const {width} = useWindowDimensions();
  const {getPosition, setPosition} = useFullTextPosition();
  const [query, setQuery] = useState(route.params?.query ?? '');
  const [isSearching, setIsSearching] = useState(query !== '');
  const [jump, setJump] = useState({count: 0, target: null});
  const [isContentsOpen, setIsContentsOpen] = useState(false);
  const [openTermId, setOpenTermId] = useState(null);

  const openSection = useCallback(
    (sectionId) => navigation.navigate('SectionReader', {sectionId}),
    [navigation],
  );

  function jumpTo(position) {
    Keyboard.dismiss();
    setPosition(position);
    setJump({count: jump.count + 1, target: position});
    setIsSearching(false);
    setIsContentsOpen(false);
  }

  if (isSearching) {
    const isOpenedForSearch = Boolean(route.params?.query) && jump.count === 0;
    return (
      <ScriptureSearch
        query={query}
        onQueryChange={setQuery}
        onSelect={jumpTo}
        onClose={isOpenedForSearch ? null : () => setIsSearching(false)}
      />
    );
  }

  const header = (
    <>
      <PageHeader title={getText('fullText.title')}>
        <ParallelTextButton testID="fullText.parallel" />
        <SymbolButton
          icon="search"
          label={getText('fullText.search')}
          testID="fullText.openSearch"
          onPress={() => setIsSearching(true)}
        />
        <SymbolButton
          icon="format-list-numbered"
          label={getText('fullText.contents')}
          testID="fullText.contents"
          onPress={() => setIsContentsOpen(true)}
        />
      </PageHeader>
      <Divider />
    </>
  );

  return (
    <Page testID="fullText" header={header}>
      <ScriptureList
        // A jump or a reflow mounts a new list at the current position, so no stale item height is used.
        key={[
          jump.count,
          lang,
          parallelLang,
          pinyinLang,
          textScale,
          width,
        ].join()}
        getPosition={getPosition}
        target={jump.target}
        onPositionChange={setPosition}
        onTermPress={setOpenTermId}
        onSectionPress={openSection}
      />
      {isContentsOpen && (
        <ContentsSheet
          currentSectionId={getPosition().sectionId}
          onSelect={(sectionId) => jumpTo({sectionId, scrollOffset: 0})}
          onClose={() => setIsContentsOpen(false)}
        />
      )}
      {openTermId && (
        <TermSheet
          termId={openTermId}
          onSectionPress={openSection}
          onClose={() => setOpenTermId(null)}
        />
      )}
    </Page>
  );
}
