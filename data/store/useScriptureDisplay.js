import {isChinese} from '../../logic/localization/languages';
import {useSetting} from './storeHooks';

/** Returns the language paired with the scripture and the one that carries pinyin; each may be null. */
export function useScriptureDisplay() {
  const lang = useSetting('lang');
  const storedParallelLang = useSetting('parallelLang');
  const isPinyinShown = useSetting('isPinyinShown');
  const parallelLang = storedParallelLang === lang ? null : storedParallelLang;
  const chineseLang = [lang, parallelLang].find(isChinese) ?? null;
  return {parallelLang, pinyinLang: isPinyinShown ? chineseLang : null};
}
