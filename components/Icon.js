import {MaterialIcons} from '@react-native-vector-icons/material-icons/static';

import {usePresentation} from './presentation';

/** A decorative Material icon in a `color` token. Its control carries the label. */
export default function Icon({name, size = 24, color = 'text', style}) {
  const {colors} = usePresentation();
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
