import {fireEvent, screen} from '@testing-library/react-native';

import {advanceTime, pressElements} from './renderApp';
import {getSection} from '../../data/content/sectionAccessors';

export const BLOCK_HEIGHT = 100;
const VIEWPORT_HEIGHT = 600;

const getBlocks = () => screen.getAllByTestId(/^reader\.block\./);

export function getEndOffset() {
  return getBlocks().length * BLOCK_HEIGHT - VIEWPORT_HEIGHT;
}

/** Reports the layout that a device would measure for the open section. */
export function layOutReader() {
  const scrollView = screen.getByTestId('reader.scroll');
  fireEvent(scrollView, 'layout', {
    nativeEvent: {layout: {height: VIEWPORT_HEIGHT}},
  });
  getBlocks().forEach((block) =>
    fireEvent(block, 'layout', {nativeEvent: {layout: {height: BLOCK_HEIGHT}}}),
  );
  fireEvent(
    scrollView,
    'contentSizeChange',
    390,
    getBlocks().length * BLOCK_HEIGHT,
  );
}

/** Reports a scroll event that no drag preceded. */
export async function reportScroll(y) {
  fireEvent.scroll(screen.getByTestId('reader.scroll'), {
    nativeEvent: {
      contentOffset: {y},
      contentSize: {height: getBlocks().length * BLOCK_HEIGHT},
      layoutMeasurement: {height: VIEWPORT_HEIGHT},
    },
  });
  await advanceTime(0);
}

export function dragReader(y) {
  fireEvent(screen.getByTestId('reader.scroll'), 'scrollBeginDrag');
  return reportScroll(y);
}

/** Answers the open quiz, the first `correctCount` questions correctly, and shows the result. */
export async function answerQuiz(sectionId, correctCount) {
  for (const [index, {correctIndex}] of getSection(sectionId).quiz.entries()) {
    const optionIndex =
      index < correctCount ? correctIndex : (correctIndex + 1) % 4;
    await pressElements(`quiz.option.${optionIndex}`, 'quiz.next');
  }
}
