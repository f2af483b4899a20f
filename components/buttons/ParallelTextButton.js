import {useState} from 'react';

import PillButton from './PillButton';
import {isChinese, ORIGINAL_LANGUAGE} from '../../logic/localization/languages';
import {COMPACT_FONT_SCALE} from '../../styles/layout';
import ParallelTextSheet from '../popups/ParallelTextSheet';
import {usePresentation} from '../presentation';
import {useScriptureDisplay} from '../useScriptureDisplay';

/** "Original text", in Chinese. */
const ORIGINAL_TEXT_LABEL = '原文';

/** Opens the parallel text and pinyin options, and is filled while one is on. */
export default function ParallelTextButton({testID}) {
  const {lang, getText} = usePresentation();
  const {parallelLang, pinyinLang} = useScriptureDisplay();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = getText('parallel.title');
  return (
    <>
      <PillButton
        kind={parallelLang || pinyinLang ? 'primary' : 'outlined'}
        label={isChinese(lang) ? title : ORIGINAL_TEXT_LABEL}
        labelLang={isChinese(lang) ? lang : ORIGINAL_LANGUAGE}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        aria-label={
          isChinese(lang) ? title : `${title}, ${ORIGINAL_TEXT_LABEL}`
        }
        aria-expanded={isSheetOpen}
        testID={testID}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ParallelTextSheet onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
