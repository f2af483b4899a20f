import {StyleSheet, View} from 'react-native';

/** The style of a button that fills its share of a `ButtonRow`. */
export const ROW_BUTTON_STYLE = {flexGrow: 1};

/** Sets buttons side by side, and stacks them when their labels do not fit. */
export default function ButtonRow({style, ...props}) {
  return <View style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
});
