import {Text as NativeText} from 'react-native';

import {getUserTextStyle} from '../../styles/typography';
import {usePresentation} from '../presentation';

/** Text from outside the bundled content, drawn in the system font. */
export default function UserText({style, ...props}) {
  const {colors, textScale} = usePresentation();
  return (
    <NativeText
      style={[getUserTextStyle(textScale), {color: colors.text}, style]}
      {...props}
    />
  );
}
