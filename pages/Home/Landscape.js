import {StyleSheet, View} from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

const WIDTH = 700;
const HEIGHT = 220;
const RIDGE_POINT_COUNT = 8;
const STAR_COUNT = 26;

const RIDGES = [
  {color: 'far', baseline: 112, amplitude: 30},
  {color: 'middle', baseline: 151, amplitude: 19},
  {color: 'near', baseline: 183, amplitude: 10},
  {color: 'ground', baseline: 207, amplitude: 6},
];

/** Returns a repeatable pseudo-random number in [0, 1) for `seed`. */
function getNoise(seed) {
  const value = Math.sin(seed * 12.9898) * 43758.5453;
  return value - Math.floor(value);
}

function createRidgePath({baseline, amplitude}, seed) {
  const step = WIDTH / (RIDGE_POINT_COUNT - 1);
  const shift = getNoise(seed) * step * 2;
  const points = Array.from({length: RIDGE_POINT_COUNT + 2}, (_, index) => {
    const direction = index % 2 === 0 ? 1 : -1;
    const height = amplitude * (0.3 + 0.7 * getNoise(seed + index + 1));
    return {x: index * step - shift, y: baseline + direction * height};
  });
  const curves = points.slice(1).map(({x, y}, index) => {
    const middleX = x - step / 2;
    return `C${middleX} ${points[index].y} ${middleX} ${y} ${x} ${y}`;
  });
  return `M${points[0].x} ${HEIGHT + 2}V${points[0].y}${curves.join('')}V${HEIGHT + 2}Z`;
}

/** Layered hills under a sun or moon. A phone shows the middle half of the drawing. */
export default function Landscape({sectionId, palette}) {
  const {orbProgress, isNight} = palette;
  const orbX = 265 + 150 * orbProgress;
  const orbY = isNight ? 78 : 104 - 34 * Math.sin(Math.PI * orbProgress);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMax slice">
        <Defs>
          <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="0.65">
            <Stop offset="0" stopColor={palette.skyTop} />
            <Stop offset="1" stopColor={palette.skyBottom} />
          </LinearGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT} fill="url(#sky)" />
        {isNight &&
          Array.from({length: STAR_COUNT}, (_, index) => (
            <Circle
              key={index}
              cx={WIDTH * getNoise(sectionId + index * 3)}
              cy={42 + 60 * getNoise(sectionId + index * 7)}
              r={0.6 + 0.7 * getNoise(index + 1)}
              fill={palette.orb}
              opacity={0.7}
            />
          ))}
        <Circle
          cx={orbX}
          cy={orbY}
          r={isNight ? 30 : 40}
          fill={palette.orb}
          opacity={0.16}
        />
        <Circle cx={orbX} cy={orbY} r={isNight ? 19 : 28} fill={palette.orb} />
        {RIDGES.map((ridge, index) => (
          <Path
            key={ridge.color}
            d={createRidgePath(ridge, sectionId * 100 + index * 20)}
            fill={palette[ridge.color]}
          />
        ))}
      </Svg>
    </View>
  );
}
