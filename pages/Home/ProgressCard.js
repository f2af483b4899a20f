import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';

import Card from '../../components/Card';
import {usePresentation} from '../../components/presentation';
import Tag from '../../components/Tag';
import Text from '../../components/text/Text';
import {useRecord, useSetting} from '../../data/store/storeHooks';
import {SECTION_COUNT} from '../../logic/content/structure';
import {DEFAULT_LANGUAGE} from '../../logic/localization/languages';
import {computeStreak} from '../../logic/progress/computeStreak';

const SEGMENT_COLORS = {
  read: 'primary',
  started: 'outline',
  unread: 'primaryContainer',
};

function StreakTag({readLog, todayDate}) {
  const {translate} = usePresentation();
  const dayCount = useMemo(
    () =>
      computeStreak(
        readLog.map(({readAt}) => readAt),
        todayDate,
      ),
    [readLog, todayDate],
  );
  return (
    <Tag
      tone="accent"
      icon={dayCount > 0 ? 'wb-sunny' : 'wb-twilight'}
      label={
        dayCount > 0
          ? translate('home.streak', {count: dayCount})
          : translate('home.noStreak')
      }
      testID="home.streak"
    />
  );
}

export default function ProgressCard({sectionStates, todayDate}) {
  const {colors, translate} = usePresentation();
  const readLog = useRecord('readLog');
  const isStreakHidden = useSetting('isStreakHidden');
  const states = [...sectionStates.values()];
  const readCount = states.filter((state) => state === 'read').length;
  const hasReadToday = readLog.some(({readAt}) => readAt.startsWith(todayDate));

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View accessible style={styles.count}>
          <Text
            variant="title"
            lang={DEFAULT_LANGUAGE}
            testID="home.readCount"
            style={styles.figure}>
            {`${readCount}/${SECTION_COUNT}`}
          </Text>
          <Text color="textSecondary" style={styles.countLabel}>
            {translate('home.sectionsRead')}
          </Text>
        </View>
        {!isStreakHidden && (
          <StreakTag readLog={readLog} todayDate={todayDate} />
        )}
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={translate('home.sectionsRead')}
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
          label={translate('home.allCompleted')}
          style={styles.badge}
        />
      )}
      {hasReadToday && (
        <Text variant="caption" color="textSecondary">
          {translate('home.readToday')}
        </Text>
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
