import {StyleSheet, View} from 'react-native';

import Icon from './Icon';
import {usePresentation} from './presentation';
import {RADII} from '../styles/layout';
import StyledText from './text/StyledText';

const TONES = {
  primary: {background: 'primaryContainer', foreground: 'onPrimaryContainer'},
  accent: {background: 'accentContainer', foreground: 'accent'},
};

/** A small label on a tinted pill. With an `icon` it is one size larger. */
export default function Tag({label, icon, tone = 'primary', style, testID}) {
  const {colors} = usePresentation();
  const {background, foreground} = TONES[tone];
  return (
    <View
      testID={testID}
      style={[
        styles.tag,
        icon && styles.largeTag,
        {backgroundColor: colors[background]},
        style,
      ]}>
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <StyledText
        variant={icon ? 'labelSmall' : 'tag'}
        color={foreground}
        style={styles.label}>
        {label}
      </StyledText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderRadius: RADII.pill,
    paddingHorizontal: 8,
    paddingVertical: 2,
  },
  largeTag: {gap: 6, paddingHorizontal: 12, paddingVertical: 6},
  label: {flexShrink: 1},
});
