import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {COLUMN_STYLE, READER_MARGIN} from '../../styles/layout';
import SymbolButton from '../buttons/SymbolButton';
import {usePresentation} from '../presentation';
import Overlay from './Overlay';
import HeadingText from '../text/HeadingText';

/** A bottom sheet. With `hasOwnHeading`, `title` labels it and the content draws the heading. */
export default function Sheet({
  title,
  hasOwnHeading = false,
  onClose,
  testID,
  children,
}) {
  const {colors, getText} = usePresentation();
  const insets = useSafeAreaInsets();
  return (
    <Overlay
      label={title}
      onClose={onClose}
      style={[
        styles.overlay,
        {
          paddingTop: insets.top + 32,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      <View
        testID={testID}
        style={[styles.sheet, {backgroundColor: colors.surface}]}>
        <SymbolButton
          icon="close"
          color="textSecondary"
          label={getText('common.close')}
          testID={`${testID}.close`}
          onPress={onClose}
          style={[styles.closeButton, {backgroundColor: colors.surface}]}
        />
        {!hasOwnHeading && (
          <HeadingText variant="header" style={styles.title}>
            {title}
          </HeadingText>
        )}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            {paddingBottom: insets.bottom + 20},
          ]}>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: {justifyContent: 'flex-end'},
  sheet: {
    ...COLUMN_STYLE,
    flexShrink: 1,
    paddingTop: 24,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  title: {paddingLeft: READER_MARGIN, paddingRight: 60, paddingBottom: 12},
  closeButton: {
    position: 'absolute',
    top: 14,
    right: 12,
    zIndex: 1,
    borderRadius: 22,
  },
  content: {paddingHorizontal: READER_MARGIN},
});
