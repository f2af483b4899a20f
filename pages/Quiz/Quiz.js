import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import uuid from 'react-native-uuid';

import QuizQuestion from './QuizQuestion';
import QuizResult from './QuizResult';
import ButtonRow, {ROW_BUTTON_STYLE} from '../../components/buttons/ButtonRow';
import LabeledButton from '../../components/buttons/LabeledButton';
import {useDispatch} from '../../components/messages';
import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import {usePresentation} from '../../components/presentation';
import StyledText from '../../components/text/StyledText';
import {
  getQuizQuestions,
  getSectionText,
} from '../../data/content/sectionAccessors';
import {quizFinished} from '../../data/store/actions';
import {useServices} from '../../data/store/servicesContext';
import {toStoredDateTime} from '../../logic/dates/storedDates';
import {countCorrectAnswers} from '../../logic/quiz/scoring';
import {
  COLUMN_STYLE,
  COMPACT_FONT_SCALE,
  PAGE_MARGIN,
} from '../../styles/layout';

function QuizProgress({index, total}) {
  const {colors, getText} = usePresentation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={getText('quiz.progress', {index: index + 1, total})}
      style={styles.progress}>
      {Array.from({length: total}, (_, segmentIndex) => (
        <View
          key={segmentIndex}
          style={[
            styles.segment,
            {
              backgroundColor:
                segmentIndex <= index ? colors.primary : colors.divider,
            },
          ]}
        />
      ))}
      <StyledText
        variant="labelSmall"
        color="textSecondary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.progressText}>
        {`${index + 1}/${total}`}
      </StyledText>
    </View>
  );
}

export default function Quiz({navigation, route}) {
  const {sectionId} = route.params;
  const {lang, getText} = usePresentation();
  const {getCurrentTime} = useServices();
  const dispatch = useDispatch();
  const [attemptId, setAttemptId] = useState(() => uuid.v4());
  const [index, setIndex] = useState(0);
  const [answerIndexes, setAnswerIndexes] = useState([]);
  const [unsavedAttempt, setUnsavedAttempt] = useState(null);
  const sectionText = getSectionText(sectionId, lang);
  const questions = getQuizQuestions(sectionId, lang);
  const total = questions.length;
  const isFinished = index === total;

  async function saveAttempt(attempt) {
    setUnsavedAttempt((await dispatch(quizFinished(attempt))) ? null : attempt);
  }

  function answerQuestion(optionIndex) {
    const nextAnswerIndexes = [...answerIndexes, optionIndex];
    setAnswerIndexes(nextAnswerIndexes);
    if (nextAnswerIndexes.length === total) {
      const score = countCorrectAnswers(questions, nextAnswerIndexes);
      const takenAt = toStoredDateTime(getCurrentTime());
      saveAttempt({id: attemptId, sectionId, lang, score, total, takenAt});
    }
  }

  function restartQuiz() {
    setAttemptId(uuid.v4());
    setIndex(0);
    setAnswerIndexes([]);
    setUnsavedAttempt(null);
  }

  const footer = (
    <ButtonRow style={styles.footer}>
      {isFinished && (
        <LabeledButton
          icon="replay"
          label={getText('quiz.retry')}
          testID="quiz.retry"
          onPress={restartQuiz}
          style={ROW_BUTTON_STYLE}
        />
      )}
      {isFinished ? (
        <LabeledButton
          kind="primary"
          label={getText('quiz.backToSection')}
          testID="quiz.backToSection"
          onPress={() => navigation.goBack()}
          style={styles.mainButton}
        />
      ) : (
        <LabeledButton
          kind="primary"
          label={getText(index + 1 < total ? 'quiz.next' : 'quiz.seeResult')}
          disabled={answerIndexes.length === index}
          testID="quiz.next"
          onPress={() => setIndex(index + 1)}
          style={styles.mainButton}
        />
      )}
    </ButtonRow>
  );

  return (
    <Page
      testID="quiz"
      header={
        <PageHeader isCloseable>
          {!isFinished && <QuizProgress index={index} total={total} />}
        </PageHeader>
      }
      footer={footer}>
      {isFinished ? (
        <QuizResult
          sectionText={sectionText}
          questions={questions}
          answerIndexes={answerIndexes}
          onSaveAgain={unsavedAttempt && (() => saveAttempt(unsavedAttempt))}
        />
      ) : (
        <QuizQuestion
          key={index}
          sectionText={sectionText}
          question={questions[index]}
          answerIndex={answerIndexes[index]}
          onAnswer={answerQuestion}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  progress: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 8,
    paddingRight: 12,
  },
  segment: {flex: 1, height: 6, borderRadius: 3},
  progressText: {marginLeft: 12},
  footer: {
    ...COLUMN_STYLE,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 8,
    paddingBottom: 20,
  },
  mainButton: {flexGrow: 6},
});
