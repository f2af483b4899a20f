import {useMemo} from 'react';

import {usePresentation} from './presentation';
import {useSetting} from '../data/store/storeHooks';
import {isChinese} from '../logic/localization/languages';

/** Returns the language paired with the scripture and the one that carries pinyin; each may be null. */
export function useScriptureDisplay() {
  const {lang} = usePresentation();
  const storedParallelLang = useSetting('parallelLang');
  const isPinyinShown = useSetting('isPinyinShown');
  const parallelLang = storedParallelLang === lang ? null : storedParallelLang;
  const chineseLang = [lang, parallelLang].find(isChinese) ?? null;
  const pinyinLang = isPinyinShown ? chineseLang : null;
  return useMemo(
    () => ({parallelLang, pinyinLang}),
    [parallelLang, pinyinLang],
  );
}
