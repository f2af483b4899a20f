/** Formats `seconds` as `m:ss`. */
export function formatDuration(seconds) {
  const wholeSeconds = Math.floor(seconds);
  const remainder = String(wholeSeconds % 60).padStart(2, '0');
  return `${Math.floor(wholeSeconds / 60)}:${remainder}`;
}
