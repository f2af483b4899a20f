import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import SymbolButton from '../../components/buttons/SymbolButton';
import Card from '../../components/Card';
import {usePresentation} from '../../components/presentation';
import HeadingText from '../../components/text/HeadingText';
import StyledText from '../../components/text/StyledText';
import {useRecord} from '../../data/store/storeHooks';
import {createMonthWeeks, getMonthStart} from '../../logic/dates/calendarMonth';
import {
  formatDisplayDate,
  getDateLocale,
} from '../../logic/dates/formatDisplayDate';
import {getRecordedDate} from '../../logic/dates/storedDates';
import {COMPACT_FONT_SCALE} from '../../styles/layout';

function DayCell({date, isRead, isToday}) {
  const {colors, lang, getText} = usePresentation();
  // A screen reader stops only at the days that were read.
  const accessibilityProps = isRead
    ? {
        accessible: true,
        role: 'img',
        'aria-label': `${formatDisplayDate(date, lang)}: ${getText('states.read')}`,
      }
    : {'aria-hidden': true};
  return (
    <View
      {...accessibilityProps}
      style={[
        styles.day,
        isRead && {backgroundColor: colors.primary},
        isToday && {borderColor: colors.accent},
      ]}>
      <StyledText
        variant="caption"
        color={isRead ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {Number(date.slice(-2))}
      </StyledText>
    </View>
  );
}

/** A month in which the days with a read section are marked. */
export default function ReadingCalendar({todayDate}) {
  const {lang, getText} = usePresentation();
  const readLog = useRecord('readLog');
  const readDates = useMemo(
    () => new Set(readLog.map(({readAt}) => getRecordedDate(readAt))),
    [readLog],
  );
  const [monthOffset, setMonthOffset] = useState(0);
  const monthStart = getMonthStart(todayDate, monthOffset);
  const locale = getDateLocale(lang);
  const weeks = createMonthWeeks(monthStart, locale.firstDayOfWeek());
  const readCount = weeks.flat().filter((date) => readDates.has(date)).length;

  return (
    <Card testID="journal.calendar" style={styles.card}>
      <View style={styles.header}>
        <SymbolButton
          icon="chevron-left"
          label={getText('journal.previousMonth')}
          testID="journal.previousMonth"
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <View aria-live="polite" style={styles.labels}>
          <HeadingText variant="subtitle" style={styles.centered}>
            {formatDisplayDate(
              monthStart,
              lang,
              getText('formats.monthAndYear'),
            )}
          </HeadingText>
          <StyledText
            variant="caption"
            color="textSecondary"
            style={styles.centered}>
            {getText('journal.daysRead', {count: readCount})}
          </StyledText>
        </View>
        <SymbolButton
          icon="chevron-right"
          label={getText('journal.nextMonth')}
          disabled={monthOffset === 0}
          testID="journal.nextMonth"
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {locale.weekdaysMin(true).map((weekday) => (
          <StyledText
            key={weekday}
            variant="tag"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.weekday}>
            {weekday}
          </StyledText>
        ))}
      </View>
      {weeks.map((dates, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {dates.map((date, dayIndex) => (
            <View key={dayIndex} style={styles.cell}>
              {date && (
                <DayCell
                  date={date}
                  isRead={readDates.has(date)}
                  isToday={date === todayDate}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 2,
    marginTop: 4,
    marginBottom: 16,
    paddingHorizontal: 8,
    paddingVertical: 12,
  },
  header: {flexDirection: 'row', alignItems: 'center', marginBottom: 8},
  labels: {flex: 1},
  centered: {textAlign: 'center'},
  week: {flexDirection: 'row'},
  weekday: {flex: 1, textAlign: 'center', marginBottom: 4},
  cell: {flex: 1, alignItems: 'center'},
  day: {
    width: 32,
    height: 32,
    borderRadius: 16,
    borderWidth: 2,
    borderColor: 'transparent',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
