/** Counts the `answerIndexes` that equal the `correctIndex` of their question. */
export function countCorrectAnswers(questions, answerIndexes) {
  return questions.filter(
    ({correctIndex}, index) => answerIndexes[index] === correctIndex,
  ).length;
}

export function isBetterAttempt(attempt, other) {
  return attempt.score / attempt.total > other.score / other.total;
}

/** Returns the attempt with the highest ratio, or null when `attempts` is empty. */
export function getBestAttempt(attempts) {
  return attempts.reduce(
    (best, attempt) =>
      best === null || isBetterAttempt(attempt, best) ? attempt : best,
    null,
  );
}
