import {createScrollTracker} from '../../logic/reading/createScrollTracker';

const BLOCK_COUNT = 10;
const VIEWPORT_HEIGHT = 300;

function layOutBlocks(tracker, blockHeight) {
  for (let index = 0; index < BLOCK_COUNT; index += 1) {
    tracker.setBlockHeight(index, blockHeight);
  }
  tracker.setContentHeight(BLOCK_COUNT * blockHeight);
}

function createTracker(initialOffset) {
  const scrollTo = jest.fn();
  const tracker = createScrollTracker({
    blockCount: BLOCK_COUNT,
    initialOffset,
  });
  tracker.setScrollView({scrollTo});
  tracker.setViewportHeight(VIEWPORT_HEIGHT);
  layOutBlocks(tracker, 100);
  return {tracker, scrollTo};
}

function createScrollEvent(y, contentHeight = 1000) {
  return {
    contentOffset: {y},
    contentSize: {height: contentHeight},
    layoutMeasurement: {height: VIEWPORT_HEIGHT},
  };
}

test('a reflow returns to the same block and fraction', () => {
  const {tracker, scrollTo} = createTracker(0);
  tracker.handleScroll(createScrollEvent(450));
  layOutBlocks(tracker, 200);
  expect(scrollTo).toHaveBeenLastCalledWith({y: 900, animated: false});
});

test('a scroll event caused by a reflow is not the user’s', () => {
  const {tracker} = createTracker(0);
  expect(tracker.handleScroll(createScrollEvent(200, 500))).toBeNull();
});

test('read-along scrolling to the end is not the user’s', () => {
  const {tracker} = createTracker(0);
  tracker.followBlock(9, {isForced: true, isAnimated: true});
  expect(
    [350, 700].map((y) => tracker.handleScroll(createScrollEvent(y))),
  ).toEqual([null, null]);
});

test('scrolling up from the end does not count as reaching it', () => {
  const {tracker} = createTracker(9);
  tracker.handleScroll(createScrollEvent(700));
  expect(tracker.handleScroll(createScrollEvent(696))).toEqual({
    isAtEnd: false,
  });
});

test('a drag takes over from a pending scroll command', () => {
  const {tracker} = createTracker(5);
  tracker.handleDragStart();
  tracker.handleScroll(createScrollEvent(120));
  expect(tracker.getBlockOffset()).toBe(1.2);
});
