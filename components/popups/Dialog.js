import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {RADII} from '../../styles/layout';
import ButtonRow, {ROW_BUTTON_STYLE} from '../buttons/ButtonRow';
import LabeledButton from '../buttons/LabeledButton';
import {usePresentation} from '../presentation';
import Overlay from './Overlay';
import HeadingText from '../text/HeadingText';
import StyledText from '../text/StyledText';

/** A centered dialog: a confirmation when `onConfirm` is given, and a notice otherwise. */
export default function Dialog({
  title,
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onClose,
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
        {paddingTop: insets.top + 20, paddingBottom: insets.bottom + 20},
      ]}>
      <View
        testID="popup"
        style={[styles.popup, {backgroundColor: colors.surface}]}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          <HeadingText variant="title">{title}</HeadingText>
          <StyledText color="textSecondary">{message}</StyledText>
          {children}
        </ScrollView>
        <ButtonRow style={styles.buttons}>
          <LabeledButton
            label={getText(onConfirm ? 'common.cancel' : 'common.ok')}
            testID="popup.close"
            onPress={onClose}
            style={ROW_BUTTON_STYLE}
          />
          {onConfirm && (
            <LabeledButton
              kind={isDestructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              testID="popup.confirm"
              onPress={onConfirm}
              style={ROW_BUTTON_STYLE}
            />
          )}
        </ButtonRow>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: {justifyContent: 'center', paddingHorizontal: 20},
  popup: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    borderRadius: RADII.todayCard,
  },
  content: {padding: 24, paddingBottom: 8, gap: 12},
  buttons: {padding: 24, paddingTop: 16},
});
