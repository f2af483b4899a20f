import {Pressable, StyleSheet} from 'react-native';

/** The base of every control: a button role and the pressed and disabled looks. */
export default function Touchable({style, disabled = false, ...props}) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({pressed}) => [
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.45},
});
