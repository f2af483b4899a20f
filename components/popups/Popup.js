import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {RADII} from '../../styles/layout';
import ButtonRow, {ROW_BUTTON_STYLE} from '../buttons/ButtonRow';
import TextButton from '../buttons/TextButton';
import {usePresentation} from '../presentation';
import Overlay from './Overlay';
import Heading from '../text/Heading';
import Text from '../text/Text';

/** A centered dialog: a confirmation when `onConfirm` is given, and a notice otherwise. */
export default function Popup({
  title,
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onClose,
  children,
}) {
  const {colors, translate} = usePresentation();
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
        <ScrollView contentContainerStyle={styles.content}>
          <Heading variant="title">{title}</Heading>
          <Text color="textSecondary">{message}</Text>
          {children}
          <ButtonRow style={styles.buttons}>
            <TextButton
              label={translate(onConfirm ? 'common.cancel' : 'common.ok')}
              testID="popup.close"
              onPress={onClose}
              style={ROW_BUTTON_STYLE}
            />
            {onConfirm && (
              <TextButton
                kind={isDestructive ? 'destructive' : 'primary'}
                label={confirmLabel}
                testID="popup.confirm"
                onPress={onConfirm}
                style={ROW_BUTTON_STYLE}
              />
            )}
          </ButtonRow>
        </ScrollView>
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
  content: {padding: 24, gap: 12},
  buttons: {marginTop: 12},
});
