import {StyleSheet, TextInput, View} from 'react-native';

import {RADII} from '../../styles/layout';
import IconButton from '../buttons/IconButton';
import Icon from '../Icon';
import {usePresentation} from '../presentation';

export default function SearchInput({
  label,
  value,
  onChangeText,
  style,
  ...props
}) {
  const {colors, isDark, translate} = usePresentation();
  return (
    <View
      style={[
        styles.field,
        {backgroundColor: colors.surface, borderColor: colors.outline},
        style,
      ]}>
      <Icon name="search" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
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
        <IconButton
          icon="close"
          color="textSecondary"
          label={`${translate('common.clear')}: ${label}`}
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
