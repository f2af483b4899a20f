export const PAGE_MARGIN = 20;
export const READER_MARGIN = 24;
export const MIN_TOUCH_SIZE = 44;

export const RADII = {control: 10, card: 16, todayCard: 20, pill: 999};

/** Centers content in a column that stays readable on a tablet. */
export const COLUMN_STYLE = {width: '100%', maxWidth: 680, alignSelf: 'center'};

/** The content container of a scrolling page. */
export const PAGE_CONTENT_STYLE = {
  ...COLUMN_STYLE,
  paddingHorizontal: PAGE_MARGIN,
  paddingTop: 4,
  paddingBottom: 24,
};

/** Limits the system font scale where a control has a fixed height. */
export const COMPACT_FONT_SCALE = 1.3;
