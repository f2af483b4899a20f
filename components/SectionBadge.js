import {StyleSheet, View} from 'react-native';

import {usePresentation} from './presentation';
import {DEFAULT_LANGUAGE} from '../logic/localization/languages';
import {COMPACT_FONT_SCALE} from '../styles/layout';
import StyledText from './text/StyledText';

/** A section number in a circle. */
export default function SectionBadge({sectionId, isFilled = false, size = 38}) {
  const {colors} = usePresentation();
  const backgroundColor = isFilled ? colors.primary : colors.primaryContainer;
  return (
    <View style={[styles.badge, {width: size, height: size, backgroundColor}]}>
      <StyledText
        variant="subtitle"
        lang={DEFAULT_LANGUAGE}
        color={isFilled ? 'onPrimary' : 'onPrimaryContainer'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={{fontSize: size * 0.41}}>
        {sectionId}
      </StyledText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {alignItems: 'center', justifyContent: 'center', borderRadius: 32},
});
