import {useMemo} from 'react';

import {usePresentation} from './presentation';
import {compileQuery} from '../logic/search/compileQuery';
import {searchDocuments} from '../logic/search/searchDocuments';

/** Returns `{results, matchers}` for `query`. `matchers` is null while the query filters nothing. */
export function useSearch(documents, query) {
  const {lang} = usePresentation();
  return useMemo(() => {
    const matchers = compileQuery(query, lang);
    return {matchers, results: searchDocuments(documents, matchers)};
  }, [documents, query, lang]);
}
