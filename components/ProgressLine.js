import {Animated, StyleSheet, View} from 'react-native';

import {usePresentation} from './presentation';

/** A thin decorative line filled to `fraction` (0 to 1), a number or an Animated value. */
export default function ProgressLine({fraction}) {
  const {colors} = usePresentation();
  return (
    <View style={[styles.track, {backgroundColor: colors.divider}]}>
      <Animated.View
        style={[
          styles.fill,
          {backgroundColor: colors.primary, transform: [{scaleX: fraction}]},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {height: 2},
  fill: {height: 2, transformOrigin: 'left'},
});
