import {toBlockOffset, toPixelOffset} from './blockOffsets';

const TOLERANCE_PX = 2;
const END_THRESHOLD_PX = 8;
const SCROLL_COMMAND_TIMEOUT_MS = 800;

function isNear(first, second) {
  return Math.abs(first - second) <= TOLERANCE_PX;
}

/**
 * Keeps a page of blocks at its block offset through reflows, and separates the
 * user's scrolling from scroll events that a reflow or a command caused.
 */
export function createScrollTracker({blockCount, initialOffset}) {
  const blockHeights = new Array(blockCount).fill(0);
  let scrollView = null;
  let blockOffset = initialOffset;
  let viewportHeight = 0;
  let contentHeight = 0;
  let currentY = 0;
  let pendingCommand = null;
  let isFollowing = true;

  function isMeasured() {
    return viewportHeight > 0 && contentHeight > 0 && !blockHeights.includes(0);
  }

  function moveTo(y, isAnimated) {
    const targetY = Math.max(0, Math.min(y, contentHeight - viewportHeight));
    if (!isNear(targetY, pendingCommand?.y ?? currentY)) {
      const deadline = Date.now() + SCROLL_COMMAND_TIMEOUT_MS;
      pendingCommand = {y: targetY, deadline};
      scrollView?.scrollTo({y: targetY, animated: isAnimated});
    }
  }

  function restoreOffset() {
    if (isMeasured()) {
      moveTo(toPixelOffset(blockHeights, blockOffset), false);
    }
  }

  function consumeCommandEvent(y) {
    if (pendingCommand === null) {
      return false;
    }
    const hasArrived = isNear(y, pendingCommand.y);
    const hasExpired = Date.now() > pendingCommand.deadline;
    if (hasArrived || hasExpired) {
      pendingCommand = null;
    }
    return hasArrived || !hasExpired;
  }

  return {
    initialOffset,
    getBlockOffset: () => blockOffset,

    setScrollView(view) {
      scrollView = view;
    },

    setBlockHeight(index, height) {
      blockHeights[index] = height;
      restoreOffset();
    },

    setViewportHeight(height) {
      viewportHeight = height;
      restoreOffset();
    },

    setContentHeight(height) {
      contentHeight = height;
      restoreOffset();
    },

    handleDragStart() {
      pendingCommand = null;
    },

    /** Returns `{isAtEnd}` for the user's own scrolling, and null for any other event. */
    handleScroll({contentOffset: {y}, contentSize, layoutMeasurement}) {
      const previousY = currentY;
      currentY = y;
      const isReflow =
        !isMeasured() ||
        !isNear(contentSize.height, contentHeight) ||
        !isNear(layoutMeasurement.height, viewportHeight);
      if (consumeCommandEvent(y) || isReflow || y === previousY) {
        return null;
      }
      isFollowing = false;
      blockOffset = toBlockOffset(blockHeights, y);
      const isAtEnd = y + viewportHeight >= contentHeight - END_THRESHOLD_PX;
      return {isAtEnd: isAtEnd && y > previousY};
    },

    /**
     * Brings block `index` fully into view, unless the user has scrolled and the
     * block is off screen. `isForced` overrides the user's scrolling.
     */
    followBlock(index, {isForced, isAnimated}) {
      const top = toPixelOffset(blockHeights, index) - currentY;
      const height = blockHeights[index];
      const remainingHeight = Math.max(viewportHeight - height, 0);
      isFollowing ||= isForced || (top < viewportHeight && top + height > 0);
      if (isMeasured() && isFollowing && (top < 0 || top > remainingHeight)) {
        const y = currentY + top - remainingHeight / 4;
        blockOffset = toBlockOffset(blockHeights, y);
        moveTo(y, isAnimated);
      }
    },
  };
}
