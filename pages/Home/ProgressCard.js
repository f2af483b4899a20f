import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';

import Card from '../../components/Card';
import {usePresentation} from '../../components/presentation';
import Tag from '../../components/Tag';
import StyledText from '../../components/text/StyledText';
import {useRecord, useSetting} from '../../data/store/storeHooks';
import {SECTION_COUNT} from '../../logic/content/structure';
import {getRecordedDate} from '../../logic/dates/storedDates';
import {DEFAULT_LANGUAGE} from '../../logic/localization/languages';
import {computeStreak} from '../../logic/progress/computeStreak';

const SEGMENT_COLORS = {
  read: 'primary',
  started: 'outline',
  unread: 'primaryContainer',
};

function StreakTag({readLog, todayDate}) {
  const {getText} = usePresentation();
  const dayCount = useMemo(
    () =>
      computeStreak(
        readLog.map(({readAt}) => readAt),
        todayDate,
      ),
    [readLog, todayDate],
  );
  if (dayCount === 0 && readLog.length > 0) {
    return null;
  }
  return (
    <Tag
      tone="accent"
      icon={dayCount > 0 ? 'wb-sunny' : 'wb-twilight'}
      label={
        dayCount > 0
          ? getText('home.streak', {count: dayCount})
          : getText('home.noStreak')
      }
      testID="home.streak"
    />
  );
}

export default function ProgressCard({sectionStates, todayDate}) {
  const {colors, getText} = usePresentation();
  const readLog = useRecord('readLog');
  const isStreakHidden = useSetting('isStreakHidden');
  const states = [...sectionStates.values()];
  const readCount = states.filter((state) => state === 'read').length;
  const hasReadToday = readLog.some(
    ({readAt}) => getRecordedDate(readAt) === todayDate,
  );

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View accessible style={styles.count}>
          <StyledText
            variant="title"
            lang={DEFAULT_LANGUAGE}
            testID="home.readCount"
            style={styles.figure}>
            {`${readCount}/${SECTION_COUNT}`}
          </StyledText>
          <StyledText color="textSecondary" style={styles.countLabel}>
            {getText('home.sectionsRead')}
          </StyledText>
        </View>
        {!isStreakHidden && (
          <StreakTag readLog={readLog} todayDate={todayDate} />
        )}
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={getText('home.sectionsRead')}
        aria-valuemin={0}
        aria-valuemax={SECTION_COUNT}
        aria-valuenow={readCount}
        style={styles.segments}>
        {states.map((state, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              {backgroundColor: colors[SEGMENT_COLORS[state]]},
            ]}
          />
        ))}
      </View>
      {readCount === SECTION_COUNT && (
        <Tag
          icon="verified"
          label={getText('home.allCompleted')}
          style={styles.badge}
        />
      )}
      {hasReadToday && (
        <StyledText variant="caption" color="textSecondary">
          {getText('home.readToday')}
        </StyledText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 12},
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  count: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    maxWidth: '100%',
  },
  figure: {fontSize: 20},
  countLabel: {fontSize: 15, flexShrink: 1},
  segments: {flexDirection: 'row', gap: 3},
  segment: {flex: 1, height: 14, borderRadius: 4},
  badge: {alignSelf: 'flex-start'},
});
