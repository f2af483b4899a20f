// A block offset is the index of the block at the top of the viewport plus the
// fraction of that block above it. It does not depend on language or text size.

export function toBlockOffset(blockHeights, y) {
  let remainingHeight = Math.max(y, 0);
  for (let index = 0; index < blockHeights.length; index += 1) {
    if (remainingHeight < blockHeights[index]) {
      return index + remainingHeight / blockHeights[index];
    }
    remainingHeight -= blockHeights[index];
  }
  return blockHeights.length;
}

export function toPixelOffset(blockHeights, blockOffset) {
  return blockHeights.reduce((y, height, index) => {
    const fractionAbove = Math.min(Math.max(blockOffset - index, 0), 1);
    return y + height * fractionAbove;
  }, 0);
}
