import {StyleSheet} from 'react-native';

import StyledText from './StyledText';
import {ORIGINAL_LANGUAGE} from '../../logic/localization/languages';
import {foldText} from '../../logic/search/foldText';

/** A term's Chinese original beside its name. Omitted where the name is the same characters. */
export default function TermOriginal({term}) {
  const isNamedInHan = /^[\u3400-\u9fff]/.test(term.name);
  if (
    isNamedInHan &&
    foldText(term.name).replaceAll(' ', '').startsWith(foldText(term.original))
  ) {
    return null;
  }
  return (
    <StyledText
      variant="serif"
      lang={ORIGINAL_LANGUAGE}
      color="accent"
      style={styles.original}>
      {term.original}
    </StyledText>
  );
}

const styles = StyleSheet.create({
  original: {flexShrink: 1},
});
