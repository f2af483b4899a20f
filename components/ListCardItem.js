import {StyleSheet, View} from 'react-native';

import Divider from './Divider';
import {usePresentation} from './presentation';
import {RADII} from '../styles/layout';

/** Draws item `index` of `count` list items, so that the items form one card together. */
export default function ListCardItem({index, count, children}) {
  const {colors} = usePresentation();
  return (
    <View
      style={[
        styles.item,
        {backgroundColor: colors.surface},
        index === 0 && styles.firstItem,
        index === count - 1 && styles.lastItem,
      ]}>
      {index > 0 && <Divider style={styles.divider} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {overflow: 'hidden'},
  firstItem: {
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastItem: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  divider: {marginHorizontal: 16},
});
