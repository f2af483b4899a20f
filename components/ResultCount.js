import {StyleSheet} from 'react-native';

import StyledText from './text/StyledText';
import {useAnnouncement} from './useAnnouncement';

/** The line above a list that says how many items it has. Screen readers hear it change. */
export default function ResultCount({children, testID}) {
  useAnnouncement(children);
  return (
    <StyledText
      variant="caption"
      color="textSecondary"
      testID={testID}
      style={styles.count}>
      {children}
    </StyledText>
  );
}

const styles = StyleSheet.create({
  count: {paddingBottom: 8},
});
