import {StyleSheet, TextInput, View} from 'react-native';

import {RADII} from '../../styles/layout';
import SymbolButton from '../buttons/SymbolButton';
import Icon from '../Icon';
import {usePresentation} from '../presentation';
import Placeholder from './Placeholder';

export default function SearchInput({
  label,
  value,
  onChangeText,
  style,
  ...props
}) {
  const {colors, isDark, getText} = usePresentation();
  return (
    <View
      style={[
        styles.field,
        {backgroundColor: colors.surface, borderColor: colors.outline},
        style,
      ]}>
      <Icon name="search" color="textSecondary" />
      {value === '' && <Placeholder text={label} style={styles.placeholder} />}
      <TextInput
        role="searchbox"
        aria-label={label}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        style={[styles.input, {color: colors.text}]}
        {...props}
      />
      {value !== '' && (
        <SymbolButton
          icon="close"
          color="textSecondary"
          label={`${getText('common.clear')}: ${label}`}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  placeholder: {left: 48, right: 8, justifyContent: 'center'},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 12,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
