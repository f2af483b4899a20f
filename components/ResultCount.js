import {StyleSheet} from 'react-native';

import Text from './text/Text';

/** The line above a list that says how many items it has. Screen readers hear it change. */
export default function ResultCount({children, testID}) {
  return (
    <Text
      aria-live="polite"
      variant="caption"
      color="textSecondary"
      testID={testID}
      style={styles.count}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  count: {paddingBottom: 8},
});
