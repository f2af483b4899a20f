import {StyleSheet, View} from 'react-native';

import Touchable from './buttons/Touchable';
import Icon from './Icon';
import StyledText from './text/StyledText';

/** An icon, a label with its value, and a hint, followed by `children`. With `onPress` it is a button. */
export default function IconRow({
  icon,
  label,
  hint,
  value,
  isDestructive = false,
  onPress,
  children,
  style,
  ...props
}) {
  const content = (
    <>
      <Icon name={icon} size={22} color={isDestructive ? 'error' : 'primary'} />
      <View style={styles.labels}>
        <View style={styles.firstLine}>
          <StyledText
            color={isDestructive ? 'error' : 'text'}
            style={styles.label}>
            {label}
          </StyledText>
          {value && <StyledText color="textSecondary">{value}</StyledText>}
        </View>
        {hint && (
          <StyledText variant="caption" color="textSecondary">
            {hint}
          </StyledText>
        )}
      </View>
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.row, style]} {...props}>
      {content}
      {!isDestructive && <Icon name="chevron-right" color="textSecondary" />}
    </Touchable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingVertical: 12,
  },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  label: {flexShrink: 1},
  labels: {flex: 1, gap: 2},
});
