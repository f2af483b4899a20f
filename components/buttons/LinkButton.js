import {StyleSheet} from 'react-native';

import {MIN_TOUCH_SIZE} from '../../styles/layout';
import Icon from '../Icon';
import Touchable from './Touchable';
import StyledText from '../text/StyledText';

/** A button with no background, for a minor action. */
export default function LinkButton({
  label,
  icon,
  color = 'primary',
  style,
  ...props
}) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <StyledText variant="labelSmall" color={color} style={styles.label}>
        {label}
      </StyledText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
  },
  label: {flexShrink: 1},
});
