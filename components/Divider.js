import {StyleSheet, View} from 'react-native';

import {usePresentation} from './presentation';

export default function Divider({style}) {
  const {colors} = usePresentation();
  return (
    <View style={[styles.divider, {backgroundColor: colors.divider}, style]} />
  );
}

const styles = StyleSheet.create({
  divider: {height: 1},
});
