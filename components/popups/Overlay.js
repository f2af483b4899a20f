import {Modal, Pressable, StyleSheet, View} from 'react-native';

import {usePresentation, useIsMotionReduced} from '../presentation';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/** A modal layer that closes on Android Back, the escape gesture or a tap outside its content. */
export default function Overlay({label, onClose, style, children}) {
  const {colors} = usePresentation();
  const isMotionReduced = useIsMotionReduced();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}>
      <View
        onAccessibilityEscape={onClose}
        style={[styles.overlay, {backgroundColor: colors.scrim}, style]}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          testID="popup.scrim"
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: {flex: 1, alignItems: 'center'},
});
