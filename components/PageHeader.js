import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {COLUMN_STYLE, COMPACT_FONT_SCALE} from '../styles/layout';
import SymbolButton from './buttons/SymbolButton';
import {usePresentation} from './presentation';
import HeadingText from './text/HeadingText';

/** A back or close button, an optional `title`, and `children` after them. */
export default function PageHeader({title, isCloseable = false, children}) {
  const navigation = useNavigation();
  const {getText} = usePresentation();
  return (
    <View style={styles.header}>
      <SymbolButton
        icon={isCloseable ? 'close' : 'arrow-back'}
        label={getText(isCloseable ? 'common.close' : 'common.back')}
        testID="header.back"
        onPress={() => navigation.goBack()}
      />
      {title && (
        <HeadingText
          variant="header"
          level={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}>
          {title}
        </HeadingText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...COLUMN_STYLE,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: 8,
  },
  title: {flex: 1, minWidth: 0, paddingHorizontal: 4},
});
