import {StyleSheet} from 'react-native';

import {RADII} from '../../styles/layout';
import Icon from '../Icon';
import {usePresentation} from '../presentation';
import Touchable from './Touchable';
import StyledText from '../text/StyledText';

const KINDS = {
  primary: {background: 'primary', foreground: 'onPrimary'},
  secondary: {background: 'primaryContainer', foreground: 'onPrimaryContainer'},
  destructive: {background: 'error', foreground: 'surface'},
};

export default function LabeledButton({
  label,
  icon,
  kind = 'secondary',
  style,
  ...props
}) {
  const {colors} = usePresentation();
  const {background, foreground} = KINDS[kind];
  return (
    <Touchable
      style={[styles.button, {backgroundColor: colors[background]}, style]}
      {...props}>
      {icon && <Icon name={icon} size={20} color={foreground} />}
      <StyledText variant="label" color={foreground} style={styles.label}>
        {label}
      </StyledText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 50,
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.control,
  },
  label: {flexShrink: 1, textAlign: 'center'},
});
