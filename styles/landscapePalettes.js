import {SECTION_COUNT} from '../logic/content/structure';

// The Today card moves from dawn at section 1 to night at section 32. Within each
// group of stops the sky keeps a contrast of 4.5:1 or more with `skyText`.
const DAY_STOPS = [
  {
    skyTop: '#f3e2d4',
    skyBottom: '#f6ecd2',
    orb: '#f2b987',
    far: '#bcc5bb',
    middle: '#80a8a0',
    near: '#1b7f76',
  },
  {
    skyTop: '#e8efe2',
    skyBottom: '#cfe0d8',
    orb: '#f3d9a0',
    far: '#a9c6c0',
    middle: '#6fa6a0',
    near: '#0f7a72',
  },
  {
    skyTop: '#cfe7ec',
    skyBottom: '#e9f2e6',
    orb: '#fbeebb',
    far: '#a3c9c6',
    middle: '#62a8a0',
    near: '#12857a',
  },
  {
    skyTop: '#e6e9d8',
    skyBottom: '#f5e3bb',
    orb: '#f1c677',
    far: '#b7c3ab',
    middle: '#7aa292',
    near: '#1c776b',
  },
  {
    skyTop: '#dccbd6',
    skyBottom: '#f3c9a2',
    orb: '#e8935f',
    far: '#a3a3ae',
    middle: '#628a92',
    near: '#176a6a',
  },
];
const DARK_THEME_DAY_STOPS = [
  {
    skyTop: '#232f4a',
    skyBottom: '#7a5a5c',
    orb: '#eeb383',
    far: '#44505f',
    middle: '#2c4e56',
    near: '#1a4a49',
  },
  {
    skyTop: '#173a44',
    skyBottom: '#3d6b68',
    orb: '#ecd39b',
    far: '#2e5a5a',
    middle: '#22504f',
    near: '#194544',
  },
  {
    skyTop: '#143f58',
    skyBottom: '#356c7a',
    orb: '#f5e8b5',
    far: '#2a5c66',
    middle: '#205256',
    near: '#184646',
  },
  {
    skyTop: '#203c48',
    skyBottom: '#6f6446',
    orb: '#ebc174',
    far: '#465a50',
    middle: '#2c514c',
    near: '#1a4542',
  },
  {
    skyTop: '#322c4e',
    skyBottom: '#8a5648',
    orb: '#e8935f',
    far: '#4c4559',
    middle: '#2e4554',
    near: '#1a4146',
  },
];
const NIGHT_STOPS = [
  {
    skyTop: '#33446b',
    skyBottom: '#6b6488',
    orb: '#f6e7c1',
    far: '#47587a',
    middle: '#2d5668',
    near: '#155a5e',
  },
  {
    skyTop: '#0f1f38',
    skyBottom: '#254560',
    orb: '#f6e7c1',
    far: '#27495f',
    middle: '#1b4c58',
    near: '#115555',
  },
];
const LAST_DAY_SECTION_ID = 26;

const FOREGROUND = {
  light: {
    ground: '#0a4d48',
    onGround: '#ffffff',
    onGroundSecondary: '#cfe3df',
    button: '#f2f6f5',
    onButton: '#0a5750',
  },
  dark: {
    ground: '#123433',
    onGround: '#f2f6f5',
    onGroundSecondary: '#b5cdc9',
    button: '#6cc9bd',
    onButton: '#06302c',
  },
};

function mixColors(from, to, fraction) {
  const channels = [1, 3, 5].map((index) => {
    const start = parseInt(from.slice(index, index + 2), 16);
    const end = parseInt(to.slice(index, index + 2), 16);
    const value = Math.round(start + (end - start) * fraction);
    return value.toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

function interpolateStops(stops, fraction) {
  const position = fraction * (stops.length - 1);
  const index = Math.min(Math.floor(position), stops.length - 2);
  return Object.fromEntries(
    Object.entries(stops[index]).map(([name, color]) => [
      name,
      mixColors(color, stops[index + 1][name], position - index),
    ]),
  );
}

/** Returns the colors of a section's landscape, and how far its sun or moon has travelled (0 to 1). */
export function getLandscapePalette(sectionId, isDark) {
  const isNight = sectionId > LAST_DAY_SECTION_ID;
  const firstId = isNight ? LAST_DAY_SECTION_ID + 1 : 1;
  const lastId = isNight ? SECTION_COUNT : LAST_DAY_SECTION_ID;
  const orbProgress = (sectionId - firstId) / (lastId - firstId);
  const dayStops = isDark ? DARK_THEME_DAY_STOPS : DAY_STOPS;

  return {
    ...interpolateStops(isNight ? NIGHT_STOPS : dayStops, orbProgress),
    ...FOREGROUND[isDark ? 'dark' : 'light'],
    skyText: isDark || isNight ? '#f2f6f5' : '#0a4d48',
    isNight,
    orbProgress,
  };
}
