const DIGITS = ['', '一', '二', '三', '四', '五', '六', '七', '八', '九'];

/** Formats `number` (1 to 99) as in a traditional heading: 第一, 第十四, 第三十二. */
export function formatChineseOrdinal(number) {
  const tens = Math.floor(number / 10);
  const tensText = `${tens > 1 ? DIGITS[tens] : ''}${tens > 0 ? '十' : ''}`;
  return `第${tensText}${DIGITS[number % 10]}`;
}
