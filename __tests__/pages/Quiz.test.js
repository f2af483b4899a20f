import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {getQuizQuestions} from '../../data/content/sectionAccessors';
import storageFixture from '../fixtures/storage-v1.json';
import {answerQuiz} from '../support/reader';
import {
  getStoredValue,
  pressElements,
  pressText,
  renderApp,
} from '../support/renderApp';

const [firstQuestion] = getQuizQuestions(1, 'en');
const WRONG_INDEX = (firstQuestion.correctIndex + 1) % 4;

async function openQuiz(records) {
  const services = await renderApp({records});
  await pressElements('home.today', 'reader.quiz');
  return services;
}

test('Next question waits for an answer', async () => {
  await openQuiz();
  expect(screen.getByTestId('quiz.next')).toBeDisabled();
});

test('a wrong answer names the correct one and explains it', async () => {
  await openQuiz();
  await pressElements(`quiz.option.${WRONG_INDEX}`);
  expect(screen.getByTestId('quiz.feedback')).toHaveTextContent(
    `Not quite${firstQuestion.explanation}`,
  );
  expect(
    screen.getByTestId(`quiz.option.${firstQuestion.correctIndex}`),
  ).toHaveAccessibleName(/^Correct answer: /);
});

test('feedback is announced to a screen reader', async () => {
  await openQuiz();
  await pressElements(`quiz.option.${firstQuestion.correctIndex}`);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    `That’s right. ${firstQuestion.explanation}`,
  );
});

test('an answer cannot be changed', async () => {
  await openQuiz();
  await pressElements(
    `quiz.option.${WRONG_INDEX}`,
    `quiz.option.${firstQuestion.correctIndex}`,
  );
  expect(screen.getByText('Not quite')).toBeOnTheScreen();
});

test('an abandoned attempt is not stored', async () => {
  const services = await openQuiz();
  await pressElements('quiz.option.0', 'header.back');
  expect(getStoredValue(services, 'quizAttempts:1')).toBeNull();
});

test('each finished attempt is stored once', async () => {
  const services = await openQuiz();
  await answerQuiz(1, 4);
  await pressElements('quiz.retry');
  await answerQuiz(1, 1);
  expect(getStoredValue(services, 'quizAttempts:1')).toMatchObject([
    {score: 4, total: 4, lang: 'en'},
    {score: 1, total: 4, lang: 'en'},
  ]);
});

test('the best score includes earlier attempts in another language', async () => {
  await openQuiz({'quizAttempts:1': storageFixture['quizAttempts:1']});
  await answerQuiz(1, 1);
  expect(screen.getByText('Best quiz score: 3 of 4')).toBeOnTheScreen();
});

test('a result that could not be stored can be saved again', async () => {
  const services = await openQuiz();
  services.storage.failures.write = true;
  await answerQuiz(1, 2);
  expect(screen.getByText('This result has not been saved.')).toBeOnTheScreen();
  services.storage.failures.write = false;
  await pressText('Save');
  expect(getStoredValue(services, 'quizAttempts:1')).toMatchObject([
    {score: 2},
  ]);
});
