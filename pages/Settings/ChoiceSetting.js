import {StyleSheet, View} from 'react-native';

import IconRow from '../../components/IconRow';
import SegmentedControl from '../../components/inputs/SegmentedControl';
import {useDispatch} from '../../components/messages';
import {settingsChanged} from '../../data/store/actions';
import {useSetting} from '../../data/store/storeHooks';

/** Edits the settings `field` with a segmented control between `preview` and `children`. */
export default function ChoiceSetting({
  field,
  icon,
  label,
  options,
  preview,
  children,
}) {
  const value = useSetting(field);
  const dispatch = useDispatch();
  return (
    <View style={styles.setting}>
      <IconRow icon={icon} label={label} style={styles.label} />
      {preview}
      <SegmentedControl
        label={label}
        options={options}
        value={value}
        testID={`settings.${field}`}
        onChange={(nextValue) =>
          dispatch(settingsChanged({[field]: nextValue}))
        }
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  setting: {gap: 8, paddingBottom: 14},
  label: {minHeight: 0, paddingTop: 14, paddingBottom: 2},
});
