import {StyleSheet} from 'react-native';

import {RADII} from '../../styles/layout';
import Icon from '../Icon';
import {usePresentation} from '../presentation';
import Touchable from './Touchable';
import Text from '../text/Text';

const KINDS = {
  primary: {background: 'primary', foreground: 'onPrimary'},
  secondary: {background: 'primaryContainer', foreground: 'onPrimaryContainer'},
  destructive: {background: 'error', foreground: 'surface'},
};

export default function TextButton({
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
      <Text variant="label" color={foreground} style={styles.label}>
        {label}
      </Text>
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
