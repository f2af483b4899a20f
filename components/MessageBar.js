import {useFocusEffect, useIsFocused} from '@react-navigation/native';
import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';

import {RADII} from '../styles/layout';
import LinkButton from './buttons/LinkButton';
import Icon from './Icon';
import {useCurrentMessage, useShowMessage} from './messages';
import {usePresentation} from './presentation';
import StyledText from './text/StyledText';

/** Shows the current message at the foot of the focused page. */
export default function MessageBar() {
  const {colors, getText} = usePresentation();
  const message = useCurrentMessage();
  const showMessage = useShowMessage();
  const isFocused = useIsFocused();
  // An Undo offer belongs to the page on which the action happened.
  useFocusEffect(
    useCallback(
      () => () => showMessage((current) => (current?.onUndo ? null : current)),
      [showMessage],
    ),
  );

  if (message === null || !isFocused) {
    return null;
  }

  function undoAction() {
    showMessage(null);
    message.onUndo();
  }

  return (
    <View style={styles.layer}>
      <View
        testID="message"
        style={[styles.bar, {backgroundColor: colors.inverseSurface}]}>
        {message.isError && (
          <Icon name="error-outline" size={20} color="onInverseSurface" />
        )}
        <StyledText color="onInverseSurface" style={styles.text}>
          {message.text}
        </StyledText>
        {message.onUndo && (
          <LinkButton
            label={getText('common.undo')}
            color="inversePrimary"
            testID="message.undo"
            onPress={undoAction}
            style={styles.undoButton}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: 16,
    right: 16,
    bottom: 12,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    width: '100%',
    maxWidth: 520,
    paddingHorizontal: 16,
    borderRadius: RADII.control,
  },
  text: {flex: 1, paddingVertical: 12, fontSize: 15},
  undoButton: {minWidth: 44, maxWidth: '50%', justifyContent: 'center'},
});
