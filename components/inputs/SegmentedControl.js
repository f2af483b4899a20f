import {StyleSheet, View} from 'react-native';

import {MIN_TOUCH_SIZE, RADII} from '../../styles/layout';
import Touchable from '../buttons/Touchable';
import {usePresentation} from '../presentation';
import StyledText from '../text/StyledText';

/** A choice among `options`: `{value, label}`, with optional `content` drawn instead of the label. */
export default function SegmentedControl({
  label,
  options,
  value,
  onChange,
  testID,
}) {
  const {colors, isDark} = usePresentation();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, {backgroundColor: colors.primaryContainer}]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            testID={`${testID}.${option.value}`}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              {borderColor: colors.primaryContainer},
              isSelected && {
                backgroundColor: isDark ? colors.outline : colors.surface,
              },
            ]}>
            {option.content ?? (
              <StyledText
                variant="labelSmall"
                color={isSelected ? 'text' : 'onPrimaryContainer'}
                style={styles.label}>
                {option.label}
              </StyledText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.control + 2,
  },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderWidth: 3,
    borderRadius: RADII.control + 2,
  },
  label: {textAlign: 'center'},
});
