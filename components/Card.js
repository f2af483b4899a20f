import {StyleSheet, View} from 'react-native';

import {usePresentation} from './presentation';
import {RADII} from '../styles/layout';

/** Returns the style of a raised surface, for cards that are also buttons. */
export function getCardStyle(colors) {
  return {
    backgroundColor: colors.surface,
    borderRadius: RADII.card,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  };
}

/** A rounded surface. With a `tint` color token it is flat instead of raised. */
export default function Card({tint, style, ...props}) {
  const {colors} = usePresentation();
  const surfaceStyle = tint
    ? {backgroundColor: colors[tint]}
    : getCardStyle(colors);
  return <View style={[styles.card, surfaceStyle, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {borderRadius: RADII.card, padding: 16},
});
