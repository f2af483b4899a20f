import {useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import Touchable from '../../components/buttons/Touchable';
import Icon from '../../components/Icon';
import {
  useIsMotionReduced,
  usePresentation,
} from '../../components/presentation';
import ContentText from '../../components/text/ContentText';
import StyledText from '../../components/text/StyledText';
import {useAnnouncement} from '../../components/useAnnouncement';
import {PAGE_CONTENT_STYLE} from '../../styles/layout';

const OPTION_STATES = {
  open: {background: 'surface', border: 'outline', text: 'text'},
  other: {background: 'surface', border: 'divider', text: 'textSecondary'},
  correct: {
    background: 'primaryContainer',
    border: 'primary',
    text: 'text',
    icon: 'check-circle',
    labelKey: 'quiz.correctAnswer',
  },
  incorrect: {
    background: 'errorContainer',
    border: 'error',
    text: 'text',
    icon: 'cancel',
    labelKey: 'quiz.yourAnswer',
  },
};

function getOptionState(optionIndex, answerIndex, correctIndex) {
  if (answerIndex === undefined) {
    return OPTION_STATES.open;
  }
  if (optionIndex === correctIndex) {
    return OPTION_STATES.correct;
  }
  return optionIndex === answerIndex
    ? OPTION_STATES.incorrect
    : OPTION_STATES.other;
}

export default function QuizQuestion({
  sectionText,
  question,
  answerIndex,
  onAnswer,
}) {
  const {colors, getText} = usePresentation();
  const isMotionReduced = useIsMotionReduced();
  const scrollViewRef = useRef(null);
  const {prompt, options, explanation, correctIndex} = question;
  const isAnswered = answerIndex !== undefined;
  const isCorrect = answerIndex === correctIndex;
  const feedbackText = getText(isCorrect ? 'quiz.correct' : 'quiz.incorrect');
  useAnnouncement(isAnswered ? `${feedbackText}. ${explanation}` : prompt);

  function revealFeedback({nativeEvent: {layout}}) {
    scrollViewRef.current.scrollTo({y: layout.y, animated: !isMotionReduced});
  }

  return (
    <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
      <StyledText variant="overline" color="textSecondary">
        {`${getText('common.section', sectionText)} · ${getText('reader.quiz')}`}
      </StyledText>
      <ContentText
        record={sectionText}
        field="quiz"
        role="heading"
        aria-level={1}
        variant="readingTitle"
        style={styles.prompt}>
        {prompt}
      </ContentText>
      {options.map((option, optionIndex) => {
        const state = getOptionState(optionIndex, answerIndex, correctIndex);
        return (
          <Touchable
            key={optionIndex}
            aria-label={
              state.labelKey ? `${getText(state.labelKey)}: ${option}` : option
            }
            disabled={isAnswered}
            testID={`quiz.option.${optionIndex}`}
            onPress={() => onAnswer(optionIndex)}
            style={[
              styles.option,
              isAnswered && styles.answeredOption,
              {
                backgroundColor: colors[state.background],
                borderColor: colors[state.border],
              },
            ]}>
            <ContentText
              record={sectionText}
              field="quiz"
              variant="readingSmall"
              color={state.text}
              style={styles.optionText}>
              {option}
            </ContentText>
            <View style={styles.optionIcon}>
              {state.icon && <Icon name={state.icon} color={state.border} />}
            </View>
          </Touchable>
        );
      })}
      {isAnswered && (
        <View
          testID="quiz.feedback"
          onLayout={revealFeedback}
          style={styles.feedback}>
          <StyledText variant="label" color={isCorrect ? 'primary' : 'error'}>
            {feedbackText}
          </StyledText>
          <ContentText
            selectable
            record={sectionText}
            field="quiz"
            variant="readingSmall">
            {explanation}
          </ContentText>
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {...PAGE_CONTENT_STYLE, gap: 10, paddingTop: 12},
  prompt: {marginTop: -4, marginBottom: 6},
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 52,
    paddingLeft: 16,
    paddingRight: 12,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: 12,
  },
  answeredOption: {opacity: 1},
  optionText: {flex: 1},
  optionIcon: {width: 24},
  feedback: {gap: 4, paddingTop: 10},
});
