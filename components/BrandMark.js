import Svg, {Path} from 'react-native-svg';

import mark from '../assets/images/mark.json';
import {MARK_COLORS} from '../styles/colors';

/** The dewdrop holding a spark. */
export default function BrandMark({size}) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={mark.viewBox}>
      <Path d={mark.drop} fill={MARK_COLORS.drop} />
      <Path d={mark.spark} fill={MARK_COLORS.spark} />
    </Svg>
  );
}
