import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {COLUMN_STYLE, COMPACT_FONT_SCALE} from '../styles/layout';
import IconButton from './buttons/IconButton';
import {usePresentation} from './presentation';
import Heading from './text/Heading';

/** A back or close button, an optional `title`, and `children` after them. */
export default function PageHeader({title, isCloseable = false, children}) {
  const navigation = useNavigation();
  const {translate} = usePresentation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isCloseable ? 'close' : 'arrow-back'}
        label={translate(isCloseable ? 'common.close' : 'common.back')}
        testID="header.back"
        onPress={() => navigation.goBack()}
      />
      {title && (
        <Heading
          variant="header"
          level={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}>
          {title}
        </Heading>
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
  title: {flex: 1, paddingHorizontal: 4},
});
