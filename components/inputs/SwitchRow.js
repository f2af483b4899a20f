import {Switch} from 'react-native';

import IconRow from '../IconRow';
import {usePresentation} from '../presentation';

export default function SwitchRow({
  icon,
  label,
  hint,
  value,
  onChange,
  testID,
}) {
  const {colors} = usePresentation();
  return (
    <IconRow icon={icon} label={label} hint={hint}>
      <Switch
        accessibilityLabel={label}
        testID={testID}
        value={value}
        onValueChange={onChange}
        trackColor={{false: colors.outline, true: colors.primary}}
        ios_backgroundColor={colors.outline}
        thumbColor="#ffffff"
      />
    </IconRow>
  );
}
