import {StyleSheet, View} from 'react-native';

import {MIN_TOUCH_SIZE} from '../../styles/layout';
import Icon from '../Icon';
import {usePresentation} from '../presentation';
import Touchable from './Touchable';
import StyledText from '../text/StyledText';

const KINDS = {
  primary: {background: 'primary', border: 'primary', foreground: 'onPrimary'},
  secondary: {
    background: 'primaryContainer',
    border: 'primaryContainer',
    foreground: 'onPrimaryContainer',
  },
  outlined: {background: 'background', border: 'outline', foreground: 'text'},
};

/** A compact rounded button, drawn smaller than its touch target. */
export default function PillButton({
  label,
  labelLang,
  icon,
  kind = 'secondary',
  maxFontSizeMultiplier,
  style,
  ...props
}) {
  const {colors} = usePresentation();
  const {background, border, foreground} = KINDS[kind];
  return (
    <Touchable style={[styles.target, style]} {...props}>
      <View
        style={[
          styles.pill,
          {backgroundColor: colors[background], borderColor: colors[border]},
        ]}>
        {icon && (
          <Icon name={icon} size={18} color={foreground} style={styles.icon} />
        )}
        <StyledText
          variant="labelSmall"
          lang={labelLang}
          color={foreground}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={styles.label}>
          {label}
        </StyledText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 36,
    paddingHorizontal: 13,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: 20,
  },
  icon: {marginLeft: -3},
  label: {flexShrink: 1, fontVariant: ['tabular-nums']},
});
