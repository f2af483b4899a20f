import {StyleSheet} from 'react-native';

import Touchable from '../buttons/Touchable';
import Icon from '../Icon';
import StyledText from '../text/StyledText';

/** One option of a vertical single-choice list. `lang` is the language of `label`. */
export default function RadioRow({label, lang, isSelected, ...props}) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={styles.row}
      {...props}>
      <Icon
        name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
        color={isSelected ? 'primary' : 'textSecondary'}
        size={22}
      />
      <StyledText lang={lang} style={styles.label}>
        {label}
      </StyledText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 46},
  label: {flex: 1},
});
