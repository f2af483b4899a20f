import {ScrollView, StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import LinkButton from '../../components/buttons/LinkButton';
import Icon from '../../components/Icon';
import ListCardItem from '../../components/ListCardItem';
import {usePresentation} from '../../components/presentation';
import ContentText from '../../components/text/ContentText';
import HeadingText from '../../components/text/HeadingText';
import StyledText from '../../components/text/StyledText';
import {useAnnouncement} from '../../components/useAnnouncement';
import {getQuizAttemptsKey} from '../../data/storage/recordKeys';
import {useRecord} from '../../data/store/storeHooks';
import {DEFAULT_LANGUAGE} from '../../logic/localization/languages';
import {
  countCorrectAnswers,
  getBestAttempt,
  isBetterAttempt,
} from '../../logic/quiz/scoring';
import {PAGE_CONTENT_STYLE} from '../../styles/layout';

const RING_SIZE = 168;
const RING_WIDTH = 12;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

function ScoreRing({score, total, label}) {
  const {colors} = usePresentation();
  const center = RING_SIZE / 2;
  const circle = {
    cx: center,
    cy: center,
    r: RING_RADIUS,
    strokeWidth: RING_WIDTH,
    fill: 'none',
  };
  return (
    <View accessible role="img" aria-label={label} style={styles.ring}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...circle} stroke={colors.primaryContainer} />
          {score > 0 && (
            <Circle
              {...circle}
              stroke={colors.primary}
              strokeLinecap="round"
              strokeDasharray={[(RING_LENGTH * score) / total, RING_LENGTH]}
              transform={`rotate(-90 ${center} ${center})`}
            />
          )}
        </Svg>
      </View>
      <StyledText
        variant="display"
        lang={DEFAULT_LANGUAGE}
        allowFontScaling={false}
        testID="quiz.score"
        style={styles.score}>
        {`${score}/${total}`}
      </StyledText>
    </View>
  );
}

function getTitleKey(ratio) {
  if (ratio === 1) {
    return 'quiz.resultPerfect';
  }
  return ratio > 0.5 ? 'quiz.resultGood' : 'quiz.resultLow';
}

/** The score and each question's outcome. `onSaveAgain` is given when the attempt could not be stored. */
export default function QuizResult({
  sectionText,
  questions,
  answerIndexes,
  onSaveAgain,
}) {
  const {getText} = usePresentation();
  const {sectionId} = sectionText;
  const total = questions.length;
  const score = countCorrectAnswers(questions, answerIndexes);
  const scoreText = getText('quiz.score', {score, total});
  const best = getBestAttempt(useRecord(getQuizAttemptsKey(sectionId)) ?? []);
  const hasBetterAttempt =
    best !== null && isBetterAttempt(best, {score, total});
  const bestText = hasBetterAttempt
    ? getText('library.bestScore', best)
    : getText('quiz.isBest', {sectionId});
  useAnnouncement(scoreText);

  return (
    <ScrollView contentContainerStyle={PAGE_CONTENT_STYLE}>
      <View style={styles.summary}>
        <ScoreRing score={score} total={total} label={scoreText} />
        <HeadingText variant="display" level={1} style={styles.centered}>
          {getText(getTitleKey(score / total))}
        </HeadingText>
        <StyledText
          color={onSaveAgain ? 'error' : 'textSecondary'}
          style={styles.centered}>
          {onSaveAgain ? getText('quiz.notSaved') : bestText}
        </StyledText>
        {onSaveAgain && (
          <LinkButton
            icon="save"
            label={getText('reflection.save')}
            onPress={onSaveAgain}
          />
        )}
      </View>
      {questions.map(({id, prompt, correctIndex}, index) => {
        const isCorrect = answerIndexes[index] === correctIndex;
        const outcome = getText(
          isCorrect ? 'quiz.answeredCorrectly' : 'quiz.answeredIncorrectly',
        );
        return (
          <ListCardItem key={id} index={index} count={total}>
            <View
              accessible
              role="group"
              aria-label={`${outcome}: ${prompt}`}
              style={styles.question}>
              <Icon
                name={isCorrect ? 'check-circle' : 'cancel'}
                size={20}
                color={isCorrect ? 'primary' : 'error'}
              />
              <ContentText
                record={sectionText}
                field="quiz"
                variant="serifSmall"
                style={styles.prompt}>
                {prompt}
              </ContentText>
            </View>
          </ListCardItem>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  summary: {alignItems: 'center', gap: 4, paddingTop: 8, paddingBottom: 24},
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 20,
  },
  score: {fontSize: 44, lineHeight: 56},
  centered: {textAlign: 'center'},
  question: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  prompt: {flex: 1},
});
