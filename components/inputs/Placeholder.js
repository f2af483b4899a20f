import {StyleSheet, View} from 'react-native';

import StyledText from '../text/StyledText';

/** The hint of an empty input. It is drawn over the input, whose own font is the system's. */
export default function Placeholder({text, style}) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer, style]}>
      <StyledText
        color="textSecondary"
        numberOfLines={2}
        allowFontScaling={false}>
        {text}
      </StyledText>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {overflow: 'hidden', pointerEvents: 'none'},
});
