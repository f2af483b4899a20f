import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import MessageBar from './MessageBar';
import {usePresentation} from './presentation';

/** The frame of every screen: safe areas, keyboard avoidance, header, footer and message. */
export default function Page({header, footer, testID, children}) {
  const {colors} = usePresentation();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    // "padding" on both platforms: Android 15 and later do not resize the window.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      testID={testID}
      style={[styles.fill, {backgroundColor: colors.background}]}>
      <View style={[styles.fill, insetStyle]}>
        {header}
        <View style={styles.fill}>
          {children}
          <MessageBar />
        </View>
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
