import {ActivityIndicator, StyleSheet, View} from 'react-native';

import Card from '../../components/Card';
import Icon from '../../components/Icon';
import {usePresentation} from '../../components/presentation';
import StyledText from '../../components/text/StyledText';
import UserText from '../../components/text/UserText';
import {useAnnouncement} from '../../components/useAnnouncement';
import {useTodayDate} from '../../data/store/useTodayDate';
import {formatDisplayDate} from '../../logic/dates/formatDisplayDate';
import {getRecordedDate} from '../../logic/dates/storedDates';

const OUTCOMES = {
  checking: {
    titleKey: 'source.checking',
    tint: 'primaryContainer',
    color: 'onPrimaryContainer',
  },
  found: {
    titleKey: 'source.found',
    icon: 'verified',
    tint: 'primaryContainer',
    color: 'onPrimaryContainer',
  },
  retracted: {
    titleKey: 'source.retracted',
    detailKey: 'source.retractedDetail',
    icon: 'report',
    tint: 'errorContainer',
    color: 'error',
  },
  failed: {
    titleKey: 'source.failed',
    detailKey: 'source.failedDetail',
    icon: 'help-outline',
    tint: 'accentContainer',
    color: 'accent',
  },
  offline: {
    titleKey: 'common.offline',
    icon: 'cloud-off',
    tint: 'accentContainer',
    color: 'accent',
  },
};

function WorkRecord({check}) {
  const {lang, getText} = usePresentation();
  const checkedDate = getRecordedDate(check.checkedAt);
  const checkedText =
    checkedDate === useTodayDate()
      ? getText('source.checkedToday')
      : getText('source.checkedOn', {
          date: formatDisplayDate(checkedDate, lang),
        });
  return (
    <View>
      <UserText selectable style={styles.workTitle}>
        {check.title ?? getText('source.untitled')}
      </UserText>
      <StyledText variant="caption" color="textSecondary">
        {[check.year, 'Crossref', checkedText].filter(Boolean).join(' · ')}
      </StyledText>
    </View>
  );
}

export default function VerificationResult({status, check, onLayout}) {
  const {colors, getText} = usePresentation();
  const outcome = OUTCOMES[check?.isRetracted ? 'retracted' : status];
  const title = outcome && getText(outcome.titleKey);
  useAnnouncement(title);
  if (!outcome) {
    return null;
  }
  return (
    <Card
      tint={outcome.tint}
      testID="source.result"
      onLayout={onLayout}
      style={styles.card}>
      <View style={styles.heading}>
        {outcome.icon ? (
          <Icon name={outcome.icon} size={22} color={outcome.color} />
        ) : (
          <ActivityIndicator
            accessibilityLabel={title}
            color={colors.primary}
          />
        )}
        <StyledText variant="label" color={outcome.color} style={styles.title}>
          {title}
        </StyledText>
      </View>
      {outcome.detailKey && (
        <StyledText>{getText(outcome.detailKey)}</StyledText>
      )}
      {status === 'found' && <WorkRecord check={check} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 8},
  heading: {flexDirection: 'row', alignItems: 'center', gap: 8},
  title: {flex: 1},
  workTitle: {fontWeight: '600'},
});
